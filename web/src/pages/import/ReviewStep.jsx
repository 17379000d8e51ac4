import { getToday, systemClock } from '@madang/domain/dates';
import { planImport } from '@madang/domain/roster/planImport';
import { Button, Group, NativeSelect, Text } from '@mantine/core';
import filter from 'lodash/filter.js';
import map from 'lodash/map.js';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import ActionButton from '../../components/ActionButton.jsx';
import Card from '../../components/Card.jsx';
import NavigationGuard from '../../components/forms/NavigationGuard.jsx';
import Loadable from '../../components/Loadable.jsx';
import { useAcademyCollections } from '../../hooks/useAcademy.js';
import { listMissingFields } from '../../roster/columns.js';
import { parseTable } from '../../roster/tables.js';
import ColumnMapping from './ColumnMapping.jsx';
import classes from './import.module.css';
import Preview from './Preview.jsx';

const COLLECTION_NAMES = ['students', 'classSessions', 'shuttleRoutes'];

/** Returns a `useSubscription` result whose data is the live plan for importing `table`. */
const useImportPlan = (table) => {
    const { data, ...result } = useAcademyCollections(COLLECTION_NAMES);
    const today = getToday(systemClock);
    const entries = useMemo(() => parseTable(table, today), [table, today]);
    const plan = useMemo(
        () => data && planImport(entries, { ...data, today }),
        [entries, data, today],
    );
    return { ...result, data: plan };
};

const ReviewStep = ({ source, table, onChangeTable, submission, onRestart }) => {
    const { t } = useTranslation();
    const planResult = useImportPlan(table);
    const entries = planResult.data?.entries ?? [];
    const newCount = filter(entries, { status: 'new' }).length;

    const selectSheet = ({ target }) => onChangeTable(source.tables[target.selectedIndex]);
    const mapColumn = (field, columnIndex) =>
        onChangeTable({ ...table, mapping: { ...table.mapping, [field]: columnIndex } });

    return (
        <>
            <Card title={t('import.mappingTitle')} description={source.name}>
                {source.tables.length > 1 && (
                    <NativeSelect
                        label={t('import.sheet')}
                        description={t('import.sheetHint')}
                        data={map(source.tables, 'name')}
                        value={table.name}
                        onChange={selectSheet}
                    />
                )}
                <ColumnMapping table={table} onChange={mapColumn} />
            </Card>
            {listMissingFields(table.mapping).length === 0 && (
                <Loadable result={planResult}>
                    {(plan) => (
                        <Preview plan={plan} onSkipField={(field) => mapColumn(field, null)} />
                    )}
                </Loadable>
            )}
            <Group className={classes.actionBar} gap="sm" wrap="nowrap">
                <Text visibleFrom="sm" flex={1} size="sm" c="dimmed">
                    {t('import.notSavedYet')}
                </Text>
                <Button variant="default" flex="none" onClick={onRestart}>
                    {t('import.back')}
                </Button>
                <ActionButton
                    action={submission}
                    flex={{ base: 1, sm: 'none' }}
                    disabled={newCount === 0}
                    onClick={() => submission.run(entries)}
                >
                    {t('import.submit', { count: newCount })}
                </ActionButton>
            </Group>
            {newCount > 0 && <NavigationGuard />}
        </>
    );
};

export default ReviewStep;

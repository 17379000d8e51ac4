import { Button, Tabs, Text } from '@mantine/core';
import groupBy from 'lodash/groupBy.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Card from '../../components/Card.jsx';
import Notice from '../../components/Notice.jsx';
import EntryList from './EntryList.jsx';
import classes from './import.module.css';

const STATUS_COLORS = { new: 'success', present: 'neutral', invalid: 'error' };

/** The first of these that has entries is shown until the operator selects another. */
const STATUS_PRIORITY = ['invalid', 'new', 'present'];

/** Classes and stops are created in the app. A roster that names others can skip that column. */
const SKIPPABLE_FIELDS = { unknownClass: 'classes', unknownStop: 'stop' };

const Preview = ({ plan: { entries, overflows }, onSkipField }) => {
    const { t } = useTranslation();
    const [selectedStatus, setSelectedStatus] = useState(null);
    const groups = { new: [], present: [], invalid: [], ...groupBy(entries, 'status') };
    const defaultStatus = STATUS_PRIORITY.find((status) => groups[status].length > 0) ?? 'new';
    const errors = groups.invalid.flatMap((entry) => entry.errors);
    const skippableFields = new Set(errors.flatMap(({ reason }) => SKIPPABLE_FIELDS[reason] ?? []));

    return (
        <Card title={t('import.previewTitle')} description={t('import.previewBody')}>
            {[...skippableFields].map((field) => (
                <Notice
                    key={field}
                    color="info"
                    action={
                        <Button variant="default" size="sm" onClick={() => onSkipField(field)}>
                            {t(`import.skip.${field}.action`)}
                        </Button>
                    }
                >
                    {t(`import.skip.${field}.body`)}
                </Notice>
            ))}
            {overflows.length > 0 && (
                <Notice color="warning" title={t('import.overflowTitle')}>
                    {overflows.map(({ classSession, excessCount }) => (
                        <div key={classSession.id}>
                            {t('import.overflow', { ...classSession, excessCount })}
                        </div>
                    ))}
                </Notice>
            )}
            <Tabs
                variant="none"
                keepMounted={false}
                value={selectedStatus ?? defaultStatus}
                onChange={setSelectedStatus}
            >
                <Tabs.List className={classes.tabs}>
                    {Object.entries(STATUS_COLORS).map(([status, color]) => (
                        <Tabs.Tab key={status} value={status} className={classes.tab}>
                            <Text fz={26} fw={700} c={groups[status].length > 0 ? color : 'dimmed'}>
                                {groups[status].length.toLocaleString()}
                            </Text>
                            <Text size="sm">{t(`import.statuses.${status}`)}</Text>
                        </Tabs.Tab>
                    ))}
                </Tabs.List>
                {Object.entries(groups).map(([status, group]) => (
                    <Tabs.Panel key={status} value={status} pt="lg">
                        {group.length > 0 ? (
                            <EntryList entries={group} />
                        ) : (
                            <Text c="dimmed" ta="center" py="lg">
                                {t(`import.empty.${status}`)}
                            </Text>
                        )}
                    </Tabs.Panel>
                ))}
            </Tabs>
        </Card>
    );
};

export default Preview;

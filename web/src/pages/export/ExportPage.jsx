import { getMonthRange, getToday, systemClock, toKoreaDate } from '@madang/domain/dates';
import { Group, NativeSelect, SimpleGrid } from '@mantine/core';
import {
    mdiBusSide,
    mdiClipboardCheckOutline,
    mdiSchoolOutline,
    mdiTrayArrowDown,
    mdiWalletOutline,
} from '@mdi/js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import ActionButton from '../../components/ActionButton.jsx';
import Card from '../../components/Card.jsx';
import FailureNotice from '../../components/FailureNotice.jsx';
import Icon from '../../components/Icon.jsx';
import IconTile from '../../components/IconTile.jsx';
import Page from '../../components/Page.jsx';
import { useAcademy } from '../../hooks/useAcademy.js';
import { useAction } from '../../hooks/useAction.js';
import { useApi } from '../../hooks/useApi.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { downloadWorkbook } from '../../workbooks/downloadWorkbook.js';
import { exportWorkbook } from '../../workbooks/exportWorkbook.js';
import { listMonths, listQuarters } from '../../workbooks/periods.js';

/** Each of `options` is `{ label, period }`. */
const WorkbookCard = ({ kind, icon, color, options }) => {
    const { t, i18n } = useTranslation();
    const api = useApi();
    const academy = useAcademy();
    const [optionIndex, setOptionIndex] = useState('0');
    const title = t(`workbooks.${kind}.title`);

    const download = useAction(async () => {
        const today = getToday(systemClock);
        const { label, period } = options?.[optionIndex] ?? { label: today };
        const blob = await exportWorkbook({
            api,
            i18n,
            academyId: academy.id,
            kind,
            period,
            today,
        });
        downloadWorkbook(blob, `${academy.name} ${title} ${label}`);
    });

    return (
        <Card
            component="section"
            aria-label={title}
            leading={<IconTile path={icon} color={color} />}
            title={title}
            description={t(`workbooks.${kind}.description`)}
        >
            <FailureNotice failure={download.failure} />
            <Group gap="sm" mt="auto">
                {options && (
                    <NativeSelect
                        flex="1 1 10rem"
                        aria-label={t('workbooks.period')}
                        data={options.map(({ label }, index) => ({ label, value: String(index) }))}
                        value={optionIndex}
                        onChange={({ target }) => setOptionIndex(target.value)}
                    />
                )}
                <ActionButton
                    action={download}
                    variant="light"
                    flex="1 0 auto"
                    leftSection={<Icon path={mdiTrayArrowDown} />}
                    onClick={download.run}
                >
                    {t('workbooks.download')}
                </ActionButton>
            </Group>
        </Card>
    );
};

const ExportPage = () => {
    const { t } = useTranslation();
    const { formatMonth } = useFormatters();
    const { createdAt } = useAcademy();
    const months = listMonths(toKoreaDate(createdAt), getToday(systemClock));
    const monthOptions = months.map((month) => ({
        label: formatMonth(month),
        period: getMonthRange(month),
    }));
    const quarterOptions = listQuarters(months).map(({ period, ...values }) => ({
        label: t('workbooks.quarter', values),
        period,
    }));

    return (
        <Page title={t('nav.export')} description={t('workbooks.description')}>
            <SimpleGrid cols={{ base: 1, sm: 2 }} spacing="lg">
                <WorkbookCard kind="register" icon={mdiSchoolOutline} color="primary" />
                <WorkbookCard
                    kind="attendance"
                    icon={mdiClipboardCheckOutline}
                    color="success"
                    options={monthOptions}
                />
                <WorkbookCard
                    kind="ledger"
                    icon={mdiWalletOutline}
                    color="warning"
                    options={[...monthOptions, { label: t('workbooks.allMonths') }]}
                />
                <WorkbookCard
                    kind="shuttle"
                    icon={mdiBusSide}
                    color="info"
                    options={quarterOptions}
                />
            </SimpleGrid>
        </Page>
    );
};

export default ExportPage;

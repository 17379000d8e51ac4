import { toMonth } from '@madang/domain/dates';
import { isInvoiceOpen, isInvoicePayable } from '@madang/domain/tuition/invoices';
import map from 'lodash/map';
import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';
import { useState } from 'react';

import {
    Button,
    CardList,
    FilterChips,
    IconAction,
    LiveContent,
    NoMatches,
    Row,
    Screen,
    Section,
    StateMessage,
} from '../../../components';
import {
    queryInvoicesWithRefundDue,
    queryMonthInvoices,
    queryOpenInvoices,
} from '../../../src/api/tuition';
import { useMembership } from '../../../src/hooks/useMembership';
import { useSheet } from '../../../src/hooks/useSheet';
import { usePreviousData, useSubscription } from '../../../src/hooks/useSubscription';
import { useText } from '../../../src/hooks/useText';
import { useToday } from '../../../src/hooks/useTime';
import InvoiceRow from '../../tuition/InvoiceRow';
import ChargeSheet from './ChargeSheet';
import MonthSummary from './MonthSummary';
import ReminderSheet from './ReminderSheet';

const hasStatus = (status) => (invoice) => invoice.status === status;

const PREDICATES = {
    all: () => true,
    open: isInvoiceOpen,
    paid: hasStatus('paid'),
    pending: hasStatus('pending'),
    failed: hasStatus('failed'),
    cancelled: hasStatus('cancelled'),
};

/** Other months' open invoices stay listed, so that the unpaid count equals the one on Staff home. */
const buildSections = (invoices, month) => {
    const sortedInvoices = sortBy(invoices, [
        (invoice) => !isInvoiceOpen(invoice),
        'dueDate',
        'studentName',
    ]);
    return [
        { key: 'earlier', data: sortedInvoices.filter(({ billingMonth }) => billingMonth < month) },
        {
            key: 'selected',
            data: sortedInvoices.filter(({ billingMonth }) => billingMonth === month),
        },
        { key: 'later', data: sortedInvoices.filter(({ billingMonth }) => billingMonth > month) },
    ];
};

const TuitionScreen = ({ navigation, route }) => {
    const { t } = useText();
    const { academyId } = useMembership();
    const [month, setMonth] = useState(toMonth(useToday()));
    const [filter, setFilter] = useState(route.params?.filter ?? 'all');
    const sheet = useSheet();
    const subscription = usePreviousData(
        useSubscription({
            monthInvoices: queryMonthInvoices(academyId, month),
            openInvoices: queryOpenInvoices(academyId),
            refundInvoices: queryInvoicesWithRefundDue(academyId),
        }),
    );

    const renderList = ({ monthInvoices, openInvoices, refundInvoices }) => {
        const invoices = uniqBy([...monthInvoices, ...openInvoices, ...refundInvoices], 'id');
        const filterOptions = map(PREDICATES, (matches, value) => ({
            value,
            label: `${t(`tuition.filters.${value}`)} ${invoices.filter(matches).length}`,
        }));
        const header = (
            <>
                <MonthSummary month={month} onMonthChange={setMonth} invoices={invoices} />
                <Row>
                    <Button
                        isSmall
                        isFlexible
                        variant="secondary"
                        icon="file-multiple-outline"
                        label={t('billing.title')}
                        onPress={() => navigation.navigate('Billing', { month })}
                    />
                    <Button
                        isSmall
                        isFlexible
                        variant="secondary"
                        icon="bell-ring-outline"
                        label={t('reminders.title')}
                        isDisabled={!openInvoices.some(isInvoicePayable)}
                        onPress={() => sheet.open('remind')}
                    />
                </Row>
                {invoices.length > 0 && (
                    <FilterChips options={filterOptions} value={filter} onChange={setFilter} />
                )}
            </>
        );
        return (
            <>
                <CardList
                    header={header}
                    sections={buildSections(invoices.filter(PREDICATES[filter]), month)}
                    renderSectionHeader={({ key }) => (
                        <Section title={t(`tuition.sections.${key}`, { month })} />
                    )}
                    renderRow={(invoice) => <InvoiceRow invoice={invoice} />}
                    emptyState={
                        invoices.length > 0 ? (
                            <NoMatches onClear={() => setFilter('all')} />
                        ) : (
                            <StateMessage
                                icon="wallet-outline"
                                tone="warning"
                                title={t('tuition.empty')}
                                message={t('tuition.emptyHint')}
                            />
                        )
                    }
                />
                {sheet.name === 'remind' && (
                    <ReminderSheet
                        invoices={openInvoices.filter(isInvoicePayable)}
                        onClose={sheet.close}
                    />
                )}
            </>
        );
    };

    return (
        <Screen
            title={t('tuition.title')}
            trailing={
                <IconAction
                    icon="plus"
                    label={t('tuition.create')}
                    onPress={() => sheet.open('create')}
                />
            }
        >
            <LiveContent subscription={subscription}>{renderList}</LiveContent>
            {sheet.name === 'create' && <ChargeSheet onClose={sheet.close} />}
        </Screen>
    );
};

export default TuitionScreen;

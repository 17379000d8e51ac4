import { addMonths, MINUTE_MS } from '@madang/domain/dates';
import { filterStudents } from '@madang/domain/students/search';
import { previewBilling, suggestTuitionPlan } from '@madang/domain/tuition/billingPreview';
import { useNavigation } from '@react-navigation/native';
import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import { useState } from 'react';

import {
    ActionBar,
    Button,
    CardList,
    FilterChips,
    Footer,
    HeroCard,
    LiveContent,
    Screen,
    Section,
    StateMessage,
} from '../../../components';
import { billMonth, queryMonthInvoices, queryTuitionPlans } from '../../../src/api/tuition';
import { useAction } from '../../../src/hooks/useAction';
import { useClasses } from '../../../src/hooks/useClasses';
import { useMembership } from '../../../src/hooks/useMembership';
import { useSheet } from '../../../src/hooks/useSheet';
import { useText } from '../../../src/hooks/useText';
import { useToday } from '../../../src/hooks/useTime';
import { useToastMessage } from '../../../src/hooks/useToastMessage';
import { toTextOption } from '../../options';
import AmountSheet from './AmountSheet';
import BillingLine from './BillingLine';
import TuitionPlanSheet from './TuitionPlanSheet';

const BILLING_TIMEOUT_MS = MINUTE_MS;

const isAlreadyBilled = ({ skipReason }) => skipReason === 'alreadyBilled';

const BillingPreview = ({ billingMonth, students, classSessions, ...data }) => {
    const { t, formatKrw } = useText();
    const navigation = useNavigation();
    const { academyId, academy } = useMembership();
    const displayToast = useToastMessage();
    const today = useToday();
    const sheet = useSheet();
    const [program, setProgram] = useState(null);
    const [amountOverrides, setAmountOverrides] = useState({});
    const action = useAction(billMonth, {
        timeoutMs: BILLING_TIMEOUT_MS,
        onSuccess: ({ createdCount }) => {
            displayToast(t('billing.created', { count: createdCount }));
            navigation.goBack();
        },
    });

    const programStudents = filterStudents(students, { program, classSessions, today });
    const [skippedLines, billedLines] = partition(
        previewBilling({ ...data, billingMonth, students: programStudents, amountOverrides }),
        'skipReason',
    );
    const [unpricedLines, otherSkippedLines] = partition(skippedLines, { skipReason: 'noPlan' });
    const isFullyBilled = billedLines.length === 0 && skippedLines.some(isAlreadyBilled);
    const nextMonth = addMonths(billingMonth, 1);

    const createInvoices = () =>
        action.run({
            academyId,
            billingMonth,
            charges: billedLines.map(({ id, amountKrw }) => ({ studentId: id, amountKrw })),
        });

    const header = (
        <>
            <HeroCard
                caption={t('tuition.monthlyTuition', { month: billingMonth })}
                title={
                    isFullyBilled
                        ? t('billing.skipReasons.alreadyBilled')
                        : formatKrw(sumBy(billedLines, 'amountKrw'))
                }
            />
            <FilterChips
                options={[
                    { value: null, label: t('common.all') },
                    ...academy.programs.map(toTextOption),
                ]}
                value={program}
                onChange={setProgram}
            />
        </>
    );
    return (
        <>
            <CardList
                header={header}
                sections={[
                    { key: 'unpriced', data: unpricedLines },
                    { key: 'billed', data: billedLines },
                    { key: 'skipped', data: sortBy(otherSkippedLines, isAlreadyBilled) },
                ]}
                renderSectionHeader={(section) => (
                    <Section
                        title={t(`billing.sections.${section.key}`, {
                            studentCount: section.data.length,
                        })}
                    />
                )}
                renderRow={(line) => (
                    <BillingLine line={line} billingMonth={billingMonth} onOpenSheet={sheet.open} />
                )}
                emptyState={
                    <StateMessage
                        icon="account-group-outline"
                        title={t('billing.empty')}
                        message={t('billing.emptyHint')}
                    />
                }
            />
            <Footer>
                {isFullyBilled ? (
                    <Button
                        label={t('billing.openMonth', { month: nextMonth })}
                        onPress={() => navigation.setParams({ month: nextMonth })}
                    />
                ) : (
                    <ActionBar
                        action={action}
                        label={
                            billedLines.length > 0
                                ? t('billing.create', { count: billedLines.length })
                                : t('billing.empty')
                        }
                        isDisabled={billedLines.length === 0}
                        onPress={createInvoices}
                    />
                )}
            </Footer>
            {sheet.name === 'amount' && (
                <AmountSheet
                    line={sheet.subject}
                    onChange={(amountKrw) =>
                        setAmountOverrides({ ...amountOverrides, [sheet.subject.id]: amountKrw })
                    }
                    onClose={sheet.close}
                />
            )}
            {sheet.name === 'plan' && (
                <TuitionPlanSheet
                    student={sheet.subject.student}
                    suggestedPlan={suggestTuitionPlan(sheet.subject.student, {
                        ...data,
                        students,
                        today,
                    })}
                    onClose={sheet.close}
                />
            )}
        </>
    );
};

const BillingScreen = ({ route }) => {
    const { t } = useText();
    const { academyId } = useMembership();
    const { month } = route.params;
    const subscription = useClasses({
        plans: queryTuitionPlans(academyId),
        monthInvoices: queryMonthInvoices(academyId, month),
    });
    return (
        <Screen title={t('billing.title')}>
            <LiveContent subscription={subscription}>
                {(data) => <BillingPreview key={month} {...data} billingMonth={month} />}
            </LiveContent>
        </Screen>
    );
};

export default BillingScreen;

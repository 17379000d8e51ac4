import { joinDetails } from '@madang/domain/formatters';
import { getPlanAmountKrw } from '@madang/domain/tuition/billing';
import sortBy from 'lodash/sortBy';

import { Button, ConfirmSheet, LiveContent, MenuRow, RowGroup, Section } from '../../../components';
import { queryStudentTuitionPlans, saveTuitionPlan } from '../../../src/api/tuition';
import { useSheet } from '../../../src/hooks/useSheet';
import { useStudentInvoices } from '../../../src/hooks/useStudentInvoices';
import { combineSubscriptions, useSubscription } from '../../../src/hooks/useSubscription';
import { useText } from '../../../src/hooks/useText';
import InvoiceRow from '../../tuition/InvoiceRow';
import ChargeSheet from './ChargeSheet';
import TuitionPlanSheet from './TuitionPlanSheet';

const StudentInvoices = ({ student }) => {
    const { t } = useText();
    const sheet = useSheet();
    const { subscription, loadMore } = useStudentInvoices([student]);
    const planSubscription = useSubscription({ plans: queryStudentTuitionPlans(student) });

    const renderTuition = ({ plans: [plan], openInvoices, paidInvoices }) => (
        <>
            <Section title={t('plans.title')}>
                <RowGroup>
                    <MenuRow
                        icon="calendar-sync-outline"
                        tone="warning"
                        title={
                            plan
                                ? t('plans.perMonth', { amountKrw: getPlanAmountKrw(plan) })
                                : t('plans.add')
                        }
                        subtitle={
                            plan &&
                            joinDetails(
                                t('plans.dueDay', { day: plan.billingDay }),
                                plan.discountKrw > 0 && plan.discountName,
                            )
                        }
                        onPress={() => sheet.open('plan')}
                    />
                </RowGroup>
            </Section>
            <Section title={t('students.tabs.invoices')}>
                <RowGroup emptyMessage={t('payment.empty')}>
                    {[...sortBy(openInvoices, 'dueDate'), ...paidInvoices].map((invoice) => (
                        <InvoiceRow
                            key={`${invoice.id}/${invoice.status}`}
                            invoice={invoice}
                            hasStudentName={false}
                        />
                    ))}
                    {loadMore && (
                        <Button variant="text" label={t('common.showMore')} onPress={loadMore} />
                    )}
                </RowGroup>
            </Section>
            <Button
                variant="accent"
                icon="plus"
                label={t('tuition.create')}
                onPress={() => sheet.open('create')}
            />
            {sheet.name === 'plan' && (
                <TuitionPlanSheet
                    student={student}
                    plan={plan}
                    onRemove={() => sheet.open('removePlan')}
                    onClose={sheet.close}
                />
            )}
            {sheet.name === 'create' && (
                <ChargeSheet studentId={student.id} onClose={sheet.close} />
            )}
            {sheet.name === 'removePlan' && (
                <ConfirmSheet
                    title={t('plans.removeTitle', { name: student.name })}
                    message={t('plans.removeMessage')}
                    confirmLabel={t('plans.remove')}
                    perform={saveTuitionPlan}
                    input={{ academyId: student.academyId, studentId: student.id, plan: null }}
                    successMessage={t('common.deleted')}
                    onClose={sheet.close}
                />
            )}
        </>
    );

    return (
        <LiveContent subscription={combineSubscriptions(subscription, planSubscription)} isInline>
            {renderTuition}
        </LiveContent>
    );
};

export default StudentInvoices;

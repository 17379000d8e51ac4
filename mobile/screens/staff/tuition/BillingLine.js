import { joinDetails } from '@madang/domain/formatters';
import { getDueDate } from '@madang/domain/tuition/billing';

import { AppText, Icon, ListRow, NameBadge, Row } from '../../../components';
import { useText } from '../../../src/hooks/useText';

const BillingLine = ({ line, billingMonth, onOpenSheet }) => {
    const { t, formatKrw } = useText();
    const { student, plan, skipReason, amountKrw } = line;
    const nameProps = { leading: <NameBadge name={student.name} />, title: student.name };

    if (skipReason === 'noPlan') {
        return (
            <ListRow
                {...nameProps}
                subtitle={t('plans.add')}
                subtitleColor="primary"
                onPress={() => onOpenSheet('plan', line)}
            />
        );
    }
    if (skipReason) {
        return <ListRow {...nameProps} subtitle={t(`billing.skipReasons.${skipReason}`)} />;
    }
    return (
        <ListRow
            {...nameProps}
            subtitle={joinDetails(
                student.contacts[0]?.name,
                t('tuition.dueOn', { date: getDueDate(billingMonth, plan.billingDay) }),
                plan.discountKrw > 0 && plan.discountName,
            )}
            trailing={
                <Row gap="xs">
                    <AppText variant="bodyBold" isCompact>
                        {formatKrw(amountKrw)}
                    </AppText>
                    <Icon name="pencil-outline" size={16} color="onSurfaceVariant" />
                </Row>
            }
            onPress={() => onOpenSheet('amount', line)}
        />
    );
};

export default BillingLine;

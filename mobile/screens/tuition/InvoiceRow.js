import { toKoreaDate } from '@madang/domain/dates';
import { joinDetails } from '@madang/domain/formatters';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { AppText, IconTile, ListRow, NameBadge } from '../../components';
import { useMembership } from '../../src/hooks/useMembership';
import { useText } from '../../src/hooks/useText';
import { describeInvoice } from './describeInvoice';
import InvoicePill from './InvoicePill';
import { useIsConfirmationOverdue } from './useIsConfirmationOverdue';

const useProgressText = (invoice) => {
    const { t, formatMonthDay } = useText();
    const { view } = useMembership();
    const isUnconfirmed = useIsConfirmationOverdue(invoice);

    if (invoice.status === 'paid') {
        return joinDetails(
            t(`tuition.methods.${invoice.method}`),
            formatMonthDay(toKoreaDate(invoice.paidAt)),
        );
    }
    if (invoice.status === 'pending') {
        return t(isUnconfirmed ? `tuition.unconfirmed.${view}` : 'tuition.confirming');
    }
    return t('tuition.dueOn', { date: invoice.dueDate });
};

/** `hasStudentName` is false in a list that is about one student. */
const InvoiceRow = ({ invoice, hasStudentName = true }) => {
    const { t, formatKrw } = useText();
    const navigation = useNavigation();
    const { view } = useMembership();
    const progressText = useProgressText(invoice);
    const { id, studentName, memo, amountKrw } = invoice;

    const textProps = hasStudentName
        ? {
              leading: studentName ? (
                  <NameBadge name={studentName} />
              ) : (
                  <IconTile icon="account-off-outline" tone="neutral" />
              ),
              title: studentName ?? t('tuition.deletedStudent'),
              subtitle:
                  view === 'parent' || memo
                      ? `${describeInvoice(invoice, t)}\n${progressText}`
                      : joinDetails(...invoice.programs, progressText),
          }
        : { title: describeInvoice(invoice, t), subtitle: progressText };

    return (
        <ListRow
            {...textProps}
            trailing={
                <View style={styles.amount}>
                    <AppText variant="bodyBold" isCompact>
                        {formatKrw(amountKrw)}
                    </AppText>
                    <InvoicePill invoice={invoice} />
                </View>
            }
            onPress={() =>
                navigation.navigate(view === 'staff' ? 'Invoice' : 'Payment', { invoiceId: id })
            }
        />
    );
};

const styles = StyleSheet.create({ amount: { alignItems: 'flex-end', gap: 2 } });

export default InvoiceRow;

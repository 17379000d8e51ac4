import { formatPhone, joinDetails } from '@madang/domain/formatters';
import groupBy from 'lodash/groupBy';
import keyBy from 'lodash/keyBy';
import map from 'lodash/map';
import sumBy from 'lodash/sumBy';
import uniq from 'lodash/uniq';
import { useState } from 'react';

import {
    ActionBar,
    Button,
    ListRow,
    LiveContent,
    Notice,
    RowGroup,
    Section,
    Sheet,
} from '../../../components';
import { queryStudentsWithoutGuardian } from '../../../src/api/students';
import { remindUnpaid } from '../../../src/api/tuition';
import { useAction } from '../../../src/hooks/useAction';
import { useMembership } from '../../../src/hooks/useMembership';
import { useRuntime } from '../../../src/hooks/useRuntime';
import { useSubscription } from '../../../src/hooks/useSubscription';
import { useText } from '../../../src/hooks/useText';

/** Groups the invoices of students with no guardian in the app by their first contact. */
const listFamiliesWithoutApp = (invoices, students) => {
    const studentsById = keyBy(students, 'id');
    const debts = invoices
        .filter(({ studentId }) => studentsById[studentId]?.guardianIds.length === 0)
        .map((invoice) => ({ invoice, contact: studentsById[invoice.studentId].contacts[0] }));
    const families = groupBy(debts, ({ invoice, contact }) =>
        contact ? `${contact.name}/${contact.phone}` : invoice.studentId,
    );

    return map(families, (familyDebts, key) => ({
        key,
        contact: familyDebts[0].contact,
        names: uniq(map(familyDebts, 'invoice.studentName')).join(', '),
        amountKrw: sumBy(familyDebts, 'invoice.amountKrw'),
    }));
};

const ReminderSheet = ({ invoices, onClose }) => {
    const { t, formatKrw } = useText();
    const { device } = useRuntime();
    const { academyId, academy } = useMembership();
    const [notifiedCount, setNotifiedCount] = useState(null);
    const action = useAction(remindUnpaid, {
        onSuccess: (result) => setNotifiedCount(result.notifiedCount),
    });
    const subscription = useSubscription({ students: queryStudentsWithoutGuardian(academyId) });

    const shareReminder = ({ names, amountKrw }) => {
        const lines = [
            t('reminders.shareText', { academyName: academy.name, names, amountKrw }),
            academy.bankAccount && t('reminders.accountLine', academy.bankAccount),
        ];
        device.shareText(lines.filter(Boolean).join('\n'));
    };

    return (
        <Sheet
            title={t('reminders.title')}
            message={t('reminders.hint')}
            onClose={onClose}
            footer={
                notifiedCount === null ? (
                    <ActionBar
                        action={action}
                        label={t('reminders.send')}
                        onPress={() => action.run({ academyId })}
                    />
                ) : (
                    <Notice
                        tone="success"
                        icon="check-circle-outline"
                        message={
                            notifiedCount > 0
                                ? t('reminders.sent', { count: notifiedCount })
                                : t('reminders.nobodyNew')
                        }
                    />
                )
            }
        >
            <Section title={t('reminders.offlineFamilies')}>
                <LiveContent subscription={subscription} isInline>
                    {({ students }) => (
                        <RowGroup emptyMessage={t('reminders.allInApp')}>
                            {listFamiliesWithoutApp(invoices, students).map((family) => (
                                <ListRow
                                    key={family.key}
                                    title={joinDetails(family.names, formatKrw(family.amountKrw))}
                                    subtitle={family.contact && formatPhone(family.contact.phone)}
                                    controls={
                                        <Button
                                            isSmall
                                            variant="accent"
                                            label={t('reminders.share')}
                                            onPress={() => shareReminder(family)}
                                        />
                                    }
                                />
                            ))}
                        </RowGroup>
                    )}
                </LiveContent>
            </Section>
        </Sheet>
    );
};

export default ReminderSheet;

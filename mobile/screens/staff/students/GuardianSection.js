import { toKoreaDate } from '@madang/domain/dates';
import { formatInviteCode, formatPhone, joinDetails } from '@madang/domain/formatters';
import { isOperator } from '@madang/domain/members/roles';
import uniqBy from 'lodash/uniqBy';

import {
    Button,
    CallButton,
    ConfirmSheet,
    IconAction,
    ListRow,
    RowGroup,
    Section,
} from '../../../components';
import { revokeInvite } from '../../../src/api/invites';
import { removeGuardian } from '../../../src/api/students';
import { useMembership } from '../../../src/hooks/useMembership';
import { useOpenInvites } from '../../../src/hooks/useOpenInvites';
import { useShare } from '../../../src/hooks/useShare';
import { useSheet } from '../../../src/hooks/useSheet';
import { useText } from '../../../src/hooks/useText';
import GuardianInviteSheet from '../../student/GuardianInviteSheet';

const GuardianSection = ({ student, students }) => {
    const { t } = useText();
    const { academyId, member } = useMembership();
    const { shareInvite } = useShare();
    const invites = useOpenInvites(student);
    const sheet = useSheet();
    const canManage = isOperator(member);

    const renderContact = (contact) => (
        <ListRow
            key={`${contact.name}/${contact.phone}`}
            title={contact.name}
            subtitle={joinDetails(
                formatPhone(contact.phone),
                t(contact.guardianId ? 'students.usesApp' : 'students.notInApp'),
            )}
            controls={
                <>
                    {canManage && contact.guardianId && (
                        <IconAction
                            icon="account-remove-outline"
                            size={22}
                            color="onSurfaceVariant"
                            label={t('students.removeNamedGuardian', { name: contact.name })}
                            onPress={() => sheet.open('remove', contact)}
                        />
                    )}
                    <CallButton {...contact} />
                </>
            }
        />
    );
    const renderInvite = (invite) => (
        <ListRow
            key={invite.id}
            title={formatInviteCode(invite.inviteCode)}
            subtitle={t('invites.validUntil', { date: toKoreaDate(invite.expiresAt) })}
            controls={
                <>
                    <IconAction
                        icon="close-circle-outline"
                        size={22}
                        color="onSurfaceVariant"
                        label={t('invites.revoke')}
                        onPress={() => sheet.open('revoke', invite)}
                    />
                    <IconAction
                        icon="share-variant-outline"
                        size={22}
                        color="primary"
                        label={t('invites.share')}
                        onPress={() => shareInvite(invite.inviteCode)}
                    />
                </>
            }
        />
    );

    return (
        <Section title={t('students.guardians')}>
            <RowGroup emptyMessage={t('students.noGuardians')}>
                {student.contacts.map(renderContact)}
                {invites.map(renderInvite)}
                {canManage && (
                    <Button
                        variant="text"
                        icon="account-plus-outline"
                        label={t('invites.inviteGuardian')}
                        onPress={() => sheet.open('invite')}
                    />
                )}
            </RowGroup>
            {sheet.name === 'invite' && (
                <GuardianInviteSheet
                    students={uniqBy([student, ...students], 'id')}
                    studentIds={[student.id]}
                    onClose={sheet.close}
                />
            )}
            {sheet.name === 'remove' && (
                <ConfirmSheet
                    title={t('students.removeGuardianTitle', { name: sheet.subject.name })}
                    message={t('students.removeGuardianMessage', { name: student.name })}
                    confirmLabel={t('students.removeGuardian')}
                    perform={removeGuardian}
                    input={{
                        academyId,
                        studentId: student.id,
                        guardianId: sheet.subject.guardianId,
                    }}
                    successMessage={t('students.guardianRemoved')}
                    onClose={sheet.close}
                />
            )}
            {sheet.name === 'revoke' && (
                <ConfirmSheet
                    title={t('invites.revokeTitle')}
                    message={t('invites.revokeMessage', {
                        inviteCode: formatInviteCode(sheet.subject.inviteCode),
                    })}
                    confirmLabel={t('invites.revoke')}
                    perform={revokeInvite}
                    input={{ academyId, inviteId: sheet.subject.id }}
                    successMessage={t('invites.revoked')}
                    onClose={sheet.close}
                />
            )}
        </Section>
    );
};

export default GuardianSection;

import { formatInviteCode } from '@madang/domain/formatters';
import { guardianInviteFormSchema } from '@madang/domain/invites/schemas';
import { INVITE_VALIDITY_DAYS } from '@madang/domain/invites/validity';
import { useState } from 'react';

import { ActionBar, Button, CodeCard, SelectField, Sheet } from '../../components';
import { createInvite } from '../../src/api/invites';
import { useAction } from '../../src/hooks/useAction';
import { useDraftId } from '../../src/hooks/useDraft';
import { useMembership } from '../../src/hooks/useMembership';
import { useSchemaForm } from '../../src/hooks/useSchemaForm';
import { useShare } from '../../src/hooks/useShare';
import { useText } from '../../src/hooks/useText';
import { listStudentOptions } from '../options';

/** Creates one invite for any of `students`, starting with `studentIds` selected, and shows its code. */
const GuardianInviteSheet = ({ students, studentIds, recipientName = null, onClose }) => {
    const text = useText();
    const { t } = text;
    const { academyId } = useMembership();
    const id = useDraftId();
    const { shareInvite } = useShare();
    const [inviteCode, setInviteCode] = useState(null);
    const form = useSchemaForm(guardianInviteFormSchema, { studentIds });
    const action = useAction(createInvite, {
        onSuccess: (result) => setInviteCode(result.inviteCode),
    });
    const submitForm = form.handleSubmit((values) =>
        action.run({ ...values, academyId, id, role: 'parent', recipientName }),
    );

    if (inviteCode) {
        return (
            <Sheet
                title={t('invites.ready')}
                message={t('invites.readyHint', { dayCount: INVITE_VALIDITY_DAYS })}
                onClose={onClose}
                footer={
                    <Button
                        icon="share-variant-outline"
                        label={t('invites.share')}
                        onPress={() => shareInvite(inviteCode)}
                    />
                }
            >
                <CodeCard label={t('invites.code')} code={formatInviteCode(inviteCode)} />
            </Sheet>
        );
    }
    return (
        <Sheet
            title={t('invites.inviteGuardian')}
            message={t('invites.inviteGuardianHint')}
            onClose={onClose}
            footer={<ActionBar action={action} label={t('invites.create')} onPress={submitForm} />}
        >
            <SelectField
                control={form.control}
                name="studentIds"
                label={t('settings.children')}
                hint={t('invites.siblingHint')}
                options={listStudentOptions(students, text)}
            />
        </Sheet>
    );
};

export default GuardianInviteSheet;

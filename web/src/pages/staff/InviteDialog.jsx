import { formatInviteCode } from '@madang/domain/formatters';
import { generateId } from '@madang/domain/ids';
import { INVITE_VALIDITY_DAYS } from '@madang/domain/invites/validity';
import { STAFF_ROLES } from '@madang/domain/members/roles';
import { staffInviteFormSchema } from '@madang/domain/staff/schemas';
import { Button, Stack, Text } from '@mantine/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import CodePanel from '../../components/CodePanel.jsx';
import Dialog from '../../components/Dialog.jsx';
import ActionForm from '../../components/forms/ActionForm.jsx';
import Field from '../../components/forms/Field.jsx';
import RadioField from '../../components/forms/RadioField.jsx';
import { useAcademy } from '../../hooks/useAcademy.js';
import { useApi } from '../../hooks/useApi.js';
import CopyInviteButton from './CopyInviteButton.jsx';

const InviteDialog = ({ onClose }) => {
    const { t } = useTranslation();
    const api = useApi();
    const { id: academyId } = useAcademy();
    const [id] = useState(generateId);
    const [invite, setInvite] = useState(null);
    const roleOptions = STAFF_ROLES.toReversed().map((role) => ({
        value: role,
        label: t(`roles.${role}`),
        description: t(`roleHints.${role}`),
    }));

    const createInvite = async (values) => {
        const { inviteCode } = await api.createInvite({ academyId, id, ...values });
        setInvite({ inviteCode, name: values.recipientName });
    };

    return (
        <Dialog title={t('invite.title')} onClose={onClose}>
            {invite ? (
                <Stack>
                    <Text>
                        {t('invite.created', { name: invite.name, days: INVITE_VALIDITY_DAYS })}
                    </Text>
                    <CodePanel
                        label={t('common.inviteCode')}
                        code={formatInviteCode(invite.inviteCode)}
                    />
                    <CopyInviteButton inviteCode={invite.inviteCode} autoFocus />
                    <Button onClick={onClose}>{t('common.done')}</Button>
                </Stack>
            ) : (
                <ActionForm
                    schema={staffInviteFormSchema}
                    defaultValues={{ recipientName: '', role: 'instructor' }}
                    submitLabel={t('invite.submit')}
                    onSubmit={createInvite}
                    onCancel={onClose}
                >
                    <Field name="recipientName" label={t('invite.name')} data-autofocus />
                    <RadioField name="role" label={t('invite.role')} options={roleOptions} />
                </ActionForm>
            )}
        </Dialog>
    );
};

export default InviteDialog;

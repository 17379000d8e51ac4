import { formatInviteCode, joinDetails } from '@madang/domain/formatters';
import { Button, Text } from '@mantine/core';
import { mdiEmailOutline } from '@mdi/js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Card from '../../components/Card.jsx';
import ConfirmDialog from '../../components/ConfirmDialog.jsx';
import IconTile from '../../components/IconTile.jsx';
import RowList, { Row } from '../../components/RowList.jsx';
import { useApi } from '../../hooks/useApi.js';
import CopyInviteButton from './CopyInviteButton.jsx';
import RoleBadge from './RoleBadge.jsx';

const InviteRow = ({ invite }) => {
    const { t } = useTranslation();
    const api = useApi();
    const [isRevoking, setIsRevoking] = useState(false);
    const { id: inviteId, academyId, inviteCode, expiresAt } = invite;
    const name = invite.recipientName ?? t('invite.unnamed');
    const code = formatInviteCode(inviteCode);

    return (
        <Row
            leading={<IconTile path={mdiEmailOutline} color="neutral" />}
            title={name}
            badge={<RoleBadge role={invite.role} />}
            description={joinDetails(code, t('invite.expiry', { expiresAt }))}
        >
            <CopyInviteButton inviteCode={inviteCode} size="sm" />
            <Button variant="subtle" color="error" size="sm" onClick={() => setIsRevoking(true)}>
                {t('invite.revoke')}
            </Button>
            {isRevoking && (
                <ConfirmDialog
                    title={t('invite.revokeTitle', { name })}
                    body={t('invite.revokeBody', { code })}
                    submitLabel={t('invite.revoke')}
                    onConfirm={() => api.revokeInvite({ academyId, inviteId })}
                    onClose={() => setIsRevoking(false)}
                />
            )}
        </Row>
    );
};

const PendingInvites = ({ invites }) => {
    const { t } = useTranslation();
    return (
        <Card title={t('invite.pending')}>
            {invites.length === 0 ? (
                <Text c="dimmed">{t('invite.nonePending')}</Text>
            ) : (
                <RowList>
                    {invites.map((invite) => (
                        <InviteRow key={invite.id} invite={invite} />
                    ))}
                </RowList>
            )}
        </Card>
    );
};

export default PendingInvites;

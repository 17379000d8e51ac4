import { formatPhone, joinDetails } from '@madang/domain/formatters';
import { isOperator } from '@madang/domain/members/roles';
import { abbreviateName } from '@madang/domain/names';
import { listExposedInvites } from '@madang/domain/staff/invites';
import { Avatar, Button, Text } from '@mantine/core';
import countBy from 'lodash/countBy.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Card from '../../components/Card.jsx';
import RowList, { Row } from '../../components/RowList.jsx';
import { useAccount } from '../../hooks/useAccount.js';
import RoleBadge, { ROLE_COLORS } from './RoleBadge.jsx';
import { RemovalDialog, RoleDialog } from './StaffDialogs.jsx';

const StaffRow = ({ member, otherStaff, classCount, inviteCount }) => {
    const { t } = useTranslation();
    const { uid } = useAccount();
    const [dialogName, setDialogName] = useState(null);
    const { name, role, phone, authUserId } = member;
    const dialogProps = { member, inviteCount, onClose: () => setDialogName(null) };

    return (
        <Row
            leading={
                <Avatar size={44} color={ROLE_COLORS[role]} aria-hidden>
                    {abbreviateName(name)}
                </Avatar>
            }
            title={authUserId === uid ? t('staff.self', { name }) : name}
            badge={<RoleBadge role={role} />}
            description={joinDetails(
                formatPhone(phone),
                t('staff.classCount', { count: classCount }),
                member.deletionRequestedAt && t('staff.deletionRequested'),
            )}
        >
            {otherStaff.some(isOperator) ? (
                <>
                    <Button variant="default" size="sm" onClick={() => setDialogName('role')}>
                        {t('staff.changeRole')}
                    </Button>
                    <Button
                        variant="subtle"
                        color="error"
                        size="sm"
                        onClick={() => setDialogName('removal')}
                    >
                        {t('staff.remove')}
                    </Button>
                </>
            ) : (
                <Text size="sm" c="dimmed">
                    {t('staff.onlyOperator')}
                </Text>
            )}
            {dialogName === 'role' && <RoleDialog {...dialogProps} />}
            {dialogName === 'removal' && (
                <RemovalDialog {...dialogProps} otherStaff={otherStaff} classCount={classCount} />
            )}
        </Row>
    );
};

const StaffList = ({ staff, classSessions, openInvites }) => {
    const { t } = useTranslation();
    const classCounts = countBy(classSessions, 'instructorId');

    return (
        <Card title={t('staff.members', { count: staff.length })}>
            <RowList>
                {staff.map((member) => (
                    <StaffRow
                        key={member.id}
                        member={member}
                        otherStaff={staff.filter(({ id }) => id !== member.id)}
                        classCount={classCounts[member.authUserId] ?? 0}
                        inviteCount={listExposedInvites(member, openInvites).length}
                    />
                ))}
            </RowList>
        </Card>
    );
};

export default StaffList;

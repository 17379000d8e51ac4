import { isOperator } from '@madang/domain/members/roles';
import { successorFormSchema } from '@madang/domain/staff/schemas';
import { NativeSelect } from '@mantine/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import ConfirmDialog from '../../components/ConfirmDialog.jsx';
import Field from '../../components/forms/Field.jsx';
import Notice from '../../components/Notice.jsx';
import { useApi } from '../../hooks/useApi.js';

const RevocationNotice = ({ count }) => {
    const { t } = useTranslation();
    return count > 0 && <Notice color="warning">{t('staff.revocation', { count })}</Notice>;
};

export const RoleDialog = ({ member, inviteCount, onClose }) => {
    const { t } = useTranslation();
    const api = useApi();
    // Fixed when the dialog opens, so that a live update cannot reverse what is being confirmed.
    const [isDemotion] = useState(isOperator(member));
    const { academyId, authUserId, name } = member;
    const role = isDemotion ? 'instructor' : 'operator';

    return (
        <ConfirmDialog
            title={t(`staff.roleTitles.${role}`, { name })}
            body={t(`staff.roleBodies.${role}`)}
            submitLabel={t('staff.changeRole')}
            submitColor={isDemotion ? 'error' : 'primary'}
            onConfirm={() => api.changeStaffRole({ academyId, authUserId, role })}
            onClose={onClose}
        >
            {isDemotion && <RevocationNotice count={inviteCount} />}
        </ConfirmDialog>
    );
};

export const RemovalDialog = ({ member, otherStaff, classCount, inviteCount, onClose }) => {
    const { t } = useTranslation();
    const api = useApi();
    const { academyId, authUserId, name } = member;
    const successorOptions = [
        { value: '', label: t('common.choose') },
        ...otherStaff.map((other) => ({ value: other.authUserId, label: other.name })),
    ];

    return (
        <ConfirmDialog
            title={t('staff.removeTitle', { name })}
            body={t('staff.removeBody')}
            schema={classCount > 0 ? successorFormSchema : undefined}
            defaultValues={{ successorId: '' }}
            submitLabel={t('staff.remove')}
            onConfirm={(values) => api.removeStaffMember({ academyId, authUserId, ...values })}
            onClose={onClose}
        >
            {classCount > 0 && (
                <Field
                    name="successorId"
                    input={NativeSelect}
                    label={t('staff.successor', { count: classCount })}
                    data={successorOptions}
                />
            )}
            <RevocationNotice count={inviteCount} />
        </ConfirmDialog>
    );
};

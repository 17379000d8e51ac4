import { formatPhone } from '@madang/domain/formatters';
import { redeemInviteSchema } from '@madang/domain/invites/schemas';

import { FormSheet } from '../../components';
import { updateMemberships } from '../../src/api/members';
import { useMembership } from '../../src/hooks/useMembership';
import { useSchemaForm } from '../../src/hooks/useSchemaForm';
import { useText } from '../../src/hooks/useText';
import ProfileFields from './ProfileFields';

const profileSchema = redeemInviteSchema.pick({ name: true, phone: true });

const ProfileSheet = ({ onClose }) => {
    const { t } = useText();
    const { member, memberships } = useMembership();
    const form = useSchemaForm(profileSchema, {
        name: member.name,
        phone: formatPhone(member.phone),
    });

    return (
        <FormSheet
            title={t('settings.profile')}
            form={form}
            perform={updateMemberships}
            buildInput={(changes) => ({ memberships, changes })}
            onClose={onClose}
        >
            <ProfileFields control={form.control} />
        </FormSheet>
    );
};

export default ProfileSheet;

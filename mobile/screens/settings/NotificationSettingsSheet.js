import { IconTile, RowGroup, Sheet, SwitchRow } from '../../components';
import { updateMemberships } from '../../src/api/members';
import { useAction } from '../../src/hooks/useAction';
import { useMembership } from '../../src/hooks/useMembership';
import { useIsOnline } from '../../src/hooks/useRuntime';
import { useText } from '../../src/hooks/useText';
import { CATEGORY_APPEARANCE } from '../../src/theme/statuses';
import PermissionPrompt from '../inbox/PermissionPrompt';

const CATEGORIES_BY_ROLE = {
    parent: ['shuttle', 'attendance', 'tuition', 'schedule', 'news', 'admissions'],
    instructor: ['attendance'],
    operator: ['admissions', 'attendance'],
};

const CategorySwitch = ({ category }) => {
    const { t, describeFailure } = useText();
    const { member, view } = useMembership();
    const action = useAction(updateMemberships);

    return (
        <SwitchRow
            leading={<IconTile {...CATEGORY_APPEARANCE[category]} />}
            title={t(`settings.categories.${view}.${category}`)}
            subtitle={action.failure && describeFailure(action.failure)}
            subtitleColor="error"
            value={member.notificationSettings[category]}
            isDisabled={action.isUnavailable}
            onChange={(isEnabled) =>
                action.run({
                    memberships: [member],
                    changes: { [`notificationSettings.${category}`]: isEnabled },
                })
            }
        />
    );
};

const NotificationSettingsSheet = ({ onClose }) => {
    const { t } = useText();
    const { member, view } = useMembership();
    const categories = CATEGORIES_BY_ROLE[view === 'parent' ? 'parent' : member.role];

    return (
        <Sheet
            title={t('settings.notifications')}
            message={t(useIsOnline() ? 'settings.notificationsHint' : 'common.needsConnection')}
            onClose={onClose}
        >
            <PermissionPrompt message={t('settings.permissionReason')} />
            <RowGroup>
                {categories.map((category) => (
                    <CategorySwitch key={category} category={category} />
                ))}
            </RowGroup>
        </Sheet>
    );
};

export default NotificationSettingsSheet;

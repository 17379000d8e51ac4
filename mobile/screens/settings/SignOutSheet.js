import { ActionBar, Button, Notice, Sheet } from '../../components';
import { signOutUser } from '../../src/api/auth';
import { updateMemberships } from '../../src/api/members';
import { useAction } from '../../src/hooks/useAction';
import { usePendingCount } from '../../src/hooks/useMarkQueue';
import { useMembership } from '../../src/hooks/useMembership';
import { useText } from '../../src/hooks/useText';
import { enforceTimeout } from '../../src/utils/enforceTimeout';

const TOKEN_REMOVAL_TIMEOUT_MS = 3000;

/** Signing out must work with no signal, where the push token cannot be removed. */
const endSession = async (firebase, memberships) => {
    const tokenRemoval = updateMemberships(firebase, { memberships, changes: { pushToken: null } });
    await enforceTimeout(tokenRemoval, TOKEN_REMOVAL_TIMEOUT_MS).catch(() => {});
    await signOutUser(firebase);
};

const SignOutSheet = ({ onClose }) => {
    const { t } = useText();
    const { memberships } = useMembership();
    const pendingCount = usePendingCount();
    const action = useAction(endSession, { needsConnection: false });

    return (
        <Sheet
            title={t('settings.signOutTitle')}
            message={t('settings.signOutMessage')}
            onClose={onClose}
            footer={
                <ActionBar
                    action={action}
                    label={t('auth.signOut')}
                    onPress={() => action.run(memberships)}
                >
                    <Button variant="secondary" label={t('common.back')} onPress={onClose} />
                </ActionBar>
            }
        >
            {pendingCount > 0 && (
                <Notice
                    icon="cloud-upload-outline"
                    message={t('settings.unsentMarks', { count: pendingCount })}
                />
            )}
        </Sheet>
    );
};

export default SignOutSheet;

import { useRuntime, useSession } from '../../src/hooks/useRuntime';
import PermissionPrompt from './PermissionPrompt';

/** A `PermissionPrompt` on an everyday screen. Once dismissed, it stays only in Settings. */
const DismissiblePermissionPrompt = ({ message }) => {
    const { sessionStore } = useRuntime();
    const isDismissed = useSession((session) => session.hasDismissedPermissionPrompt);
    return (
        !isDismissed && (
            <PermissionPrompt
                message={message}
                onDismiss={() => sessionStore.setState({ hasDismissedPermissionPrompt: true })}
            />
        )
    );
};

export default DismissiblePermissionPrompt;

import { useAlerts } from '../src/hooks/useAlerts';
import { useDeepLinks } from '../src/hooks/useDeepLinks';
import { useAccount } from '../src/hooks/useRuntime';
import { GUEST_SCREENS } from './accountScreens';
import NavigationRoot from './NavigationRoot';
import SignedInNavigator from './SignedInNavigator';

const RootNavigator = () => {
    const account = useAccount();
    useDeepLinks();
    useAlerts();

    if (!account) {
        return <NavigationRoot screens={GUEST_SCREENS} />;
    }
    return <SignedInNavigator key={account.authUserId} authUserId={account.authUserId} />;
};

export default RootNavigator;

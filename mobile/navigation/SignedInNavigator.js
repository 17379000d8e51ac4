import JoinScreen from '../screens/auth/JoinScreen';
import StartupScreen from '../screens/auth/StartupScreen';
import { queryMemberships } from '../src/api/members';
import { usePendingJoin } from '../src/hooks/useApplicant';
import { MarkQueueContext } from '../src/hooks/useMarkQueue';
import { useRunningMarkQueue } from '../src/hooks/useRunningMarkQueue';
import { useSubscription } from '../src/hooks/useSubscription';
import AcademyNavigator from './AcademyNavigator';
import { NO_ACADEMY_SCREENS } from './accountScreens';
import NavigationRoot from './NavigationRoot';

const JOIN_SCREENS = { Join: JoinScreen };

const SignedInNavigator = ({ authUserId }) => {
    const queue = useRunningMarkQueue(authUserId);
    const { pendingJoin } = usePendingJoin();
    const subscription = useSubscription({ memberships: queryMemberships(authUserId) });
    const memberships = subscription.data?.memberships;

    if (pendingJoin) {
        return <NavigationRoot key={`join/${pendingJoin.inviteCode}`} screens={JOIN_SCREENS} />;
    }
    if (!memberships) {
        return <StartupScreen subscription={subscription} />;
    }
    if (memberships.length === 0) {
        return <NavigationRoot key="noAcademy" screens={NO_ACADEMY_SCREENS} />;
    }
    return (
        <MarkQueueContext value={queue}>
            <AcademyNavigator memberships={memberships} />
        </MarkQueueContext>
    );
};

export default SignedInNavigator;

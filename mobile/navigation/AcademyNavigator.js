import { isStaff } from '@madang/domain/members/roles';
import minBy from 'lodash/minBy';
import sortBy from 'lodash/sortBy';
import { useMemo } from 'react';

import StartupScreen from '../screens/auth/StartupScreen';
import { queryAcademy } from '../src/api/academies';
import { queryOwnChildren } from '../src/api/students';
import { useDeviceRegistration } from '../src/hooks/useDeviceRegistration';
import { MembershipContext } from '../src/hooks/useMembership';
import { useSession } from '../src/hooks/useRuntime';
import { useSubscription } from '../src/hooks/useSubscription';
import NavigationRoot from './NavigationRoot';
import { PARENT_SCREENS } from './parentScreens';
import { STAFF_SCREENS } from './staffScreens';

const SCREENS_BY_VIEW = { staff: STAFF_SCREENS, parent: PARENT_SCREENS };

const resolveView = (member, ownChildren, preferredView) => {
    if (!isStaff(member)) {
        return 'parent';
    }
    return ownChildren.length > 0 ? preferredView : 'staff';
};

/** Opens the selected academy. Another academy, role or view mounts a new tree, so nothing carries over. */
const AcademyNavigator = ({ memberships }) => {
    const selectedAcademyId = useSession((session) => session.academyId);
    const preferredView = useSession((session) => session.view);
    const member =
        memberships.find(({ academyId }) => academyId === selectedAcademyId) ??
        minBy(memberships, 'createdAt');
    const subscription = useSubscription({
        academy: queryAcademy(member.academyId),
        ownChildren: queryOwnChildren(member),
    });
    const { academy, ownChildren } = subscription.data ?? {};
    useDeviceRegistration(memberships);

    const membership = useMemo(
        () =>
            academy && {
                academyId: academy.id,
                academy,
                member,
                memberships,
                ownChildren: sortBy(ownChildren, 'birthDate'),
                view: resolveView(member, ownChildren, preferredView),
            },
        [academy, member, memberships, ownChildren, preferredView],
    );

    if (!membership) {
        return <StartupScreen subscription={subscription} />;
    }
    return (
        <MembershipContext value={membership}>
            <NavigationRoot
                key={`${member.id}/${member.role}/${membership.view}`}
                screens={SCREENS_BY_VIEW[membership.view]}
            />
        </MembershipContext>
    );
};

export default AcademyNavigator;

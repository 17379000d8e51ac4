import { formatPhone } from '@madang/domain/formatters';
import { useStore } from 'zustand';

import { useMembership } from './useMembership';
import { useAccount, useRuntime } from './useRuntime';

/** Returns the applications followed on this phone: a guest's, and the signed-in user's own. */
export const useTrackedApplications = () => {
    const { applicantStore } = useRuntime();
    const authUserId = useAccount()?.authUserId ?? null;
    const allApplications = useStore(applicantStore, (state) => state.trackedApplications);

    const updateList = (update) =>
        applicantStore.setState((state) => ({
            trackedApplications: update(state.trackedApplications),
        }));

    return {
        trackedApplications: allApplications.filter(
            ({ ownerId }) => ownerId === null || ownerId === authUserId,
        ),
        trackApplication: (fields) =>
            updateList((list) => [{ ...fields, ownerId: authUserId, hasAlerted: false }, ...list]),
        untrackApplication: (statusToken) =>
            updateList((list) => list.filter((item) => item.statusToken !== statusToken)),
        markAlerted: (statusToken) =>
            updateList((list) =>
                list.map((item) =>
                    item.statusToken === statusToken ? { ...item, hasAlerted: true } : item,
                ),
            ),
    };
};

/**
 * A pending join is `{ inviteCode, name, phone, statusToken }`, each optional. It is stored, so a
 * sign-up that is interrupted resumes. A signed-in user who has one sees `JoinScreen`.
 */
export const usePendingJoin = () => {
    const { applicantStore } = useRuntime();
    return {
        pendingJoin: useStore(applicantStore, (state) => state.pendingJoin),
        setPendingJoin: (pendingJoin) => applicantStore.setState({ pendingJoin }),
    };
};

/** Returns the function with which a member starts to redeem another invite. */
export const useStartJoin = () => {
    const { member } = useMembership();
    const { setPendingJoin } = usePendingJoin();
    return () => setPendingJoin({ name: member.name, phone: formatPhone(member.phone) });
};

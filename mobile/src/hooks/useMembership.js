import { createContext, useContext } from 'react';

export const MembershipContext = createContext(null);

/**
 * Returns the open academy: `{ academyId, academy, member, memberships, ownChildren, view }`.
 * `view` is `staff` or `parent`. Returns null on the screens that need no membership.
 */
export const useMembership = () => useContext(MembershipContext);

export const APPLICATION_STATUSES = ['submitted', 'contacted', 'approved', 'rejected'];

/** The statuses that await a decision. The other two are final. */
export const PENDING_STATUSES = ['submitted', 'contacted'];

export const isApplicationPending = ({ status }) => PENDING_STATUSES.includes(status);

/** The status document of an approval loses its code once the invite cannot be redeemed. */
export const isInviteClosed = ({ status, inviteCode }) =>
    status === 'approved' && inviteCode === null;

export const INVITE_VALIDITY_DAYS = 14;

/** Returns why `invite` cannot be redeemed at `instant`, as an `errorCode`, or null. */
export const getInviteRefusal = (invite, instant) => {
    if (invite.status === 'redeemed') {
        return 'inviteRedeemed';
    }
    if (invite.status === 'revoked') {
        return 'inviteRevoked';
    }
    return invite.expiresAt <= instant ? 'inviteExpired' : null;
};

export const isInviteOpen = (invite, instant) => getInviteRefusal(invite, instant) === null;

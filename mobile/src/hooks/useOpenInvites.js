import { toInstant } from '@madang/domain/dates';
import { isInviteOpen } from '@madang/domain/invites/validity';
import { isOperator } from '@madang/domain/members/roles';

import { queryStudentInvites } from '../api/invites';
import { useMembership } from './useMembership';
import { useSubscription } from './useSubscription';
import { useNow } from './useTime';

/** Returns the invites for `student` that can still be redeemed. Only an operator sees any. */
export const useOpenInvites = (student) => {
    const { member } = useMembership();
    const instant = toInstant(useNow());
    const { data } = useSubscription({
        invites: isOperator(member) ? queryStudentInvites(student) : [],
    });
    return data?.invites.filter((invite) => isInviteOpen(invite, instant)) ?? [];
};

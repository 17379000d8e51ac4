import { isOperator } from '@madang/domain/members/roles';

import { queryPendingApplications } from '../api/applications';
import { queryAbsencePatterns } from '../api/attendance';
import { queryMembersAwaitingDeletion } from '../api/members';
import { queryInvoicesWithRefundDue, queryOpenInvoices } from '../api/tuition';
import { useMembership } from './useMembership';
import { useRoster } from './useRoster';
import { useShuttleActivity } from './useShuttleActivity';
import { combineSubscriptions, useSubscription } from './useSubscription';
import { useToday } from './useTime';

/** Subscribes to everything on Staff home. An instructor gets empty lists of the operators' records. */
export const useStaffOverview = () => {
    const { academyId, member } = useMembership();
    const queryAsOperator = (createQuery) => (isOperator(member) ? createQuery(academyId) : []);

    return combineSubscriptions(
        useRoster(useToday()),
        useShuttleActivity(),
        useSubscription({
            absencePatterns: queryAbsencePatterns(academyId),
            pendingApplications: queryAsOperator(queryPendingApplications),
            openInvoices: queryAsOperator(queryOpenInvoices),
            refundInvoices: queryAsOperator(queryInvoicesWithRefundDue),
            membersAwaitingDeletion: queryAsOperator(queryMembersAwaitingDeletion),
        }),
    );
};

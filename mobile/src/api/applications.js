import { PENDING_STATUSES } from '@madang/domain/admissions/statuses';

import { bindCallable } from './firebase';
import { describeAcademyQuery, describeDocument } from './queries';

export const queryApplications = (academyId, status, maxCount) =>
    describeAcademyQuery('applications', academyId, {
        filters: [['status', '==', status]],
        order: ['createdAt', 'desc'],
        maxCount,
    });

export const queryPendingApplications = (academyId) =>
    describeAcademyQuery('applications', academyId, {
        filters: [['status', 'in', PENDING_STATUSES]],
        order: ['createdAt', 'desc'],
        cacheName: 'pendingApplications',
    });

export const queryApplication = (applicationId) => describeDocument('applications', applicationId);

export const queryApplicationStatus = (statusToken) =>
    describeDocument('applicationStatuses', statusToken);

export const submitApplication = bindCallable('submitApplication');
export const updateApplication = bindCallable('updateApplication');
export const refreshSuggestion = bindCallable('refreshSuggestion');
export const markApplicationContacted = bindCallable('markApplicationContacted');
export const approveApplication = bindCallable('approveApplication');
export const rejectApplication = bindCallable('rejectApplication');
export const deleteApplication = bindCallable('deleteApplication');

import { bindCallable } from './firebase';
import { describeDocument, describeFetch } from './queries';

export const queryDeletionRequest = (authUserId) =>
    describeDocument('deletionRequests', authUserId);

export const queryAcademiesToClose = (authUserId) =>
    describeFetch(['academiesToClose', authUserId], bindCallable('listAcademiesToClose'));

export const requestDeletion = bindCallable('requestDeletion');
export const cancelDeletion = bindCallable('cancelDeletion');

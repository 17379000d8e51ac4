import { isOperator } from '@madang/domain/members/roles';
import { useLocalStorage } from '@mantine/hooks';
import map from 'lodash/map.js';
import { useCallback } from 'react';

import { useAccount } from './useAccount.js';
import { useApi } from './useApi.js';
import { useSubscription, watchAll } from './useSubscription.js';

const watchOperatedAcademies = (api, authUserId, observer) => {
    let unsubscribeAcademies;
    const unsubscribeMembers = api.watchDocuments('members', [['authUserId', '==', authUserId]], {
        error: observer.error,
        next: (members) => {
            const academyIds = map(members.filter(isOperator), 'academyId');
            unsubscribeAcademies?.();
            unsubscribeAcademies = watchAll(academyIds, observer, (id, itemObserver) =>
                api.watchDocument('academies', id, itemObserver),
            );
        },
    });
    return () => {
        unsubscribeMembers();
        unsubscribeAcademies?.();
    };
};

/** Subscribes to the academies in which the signed-in user is an operator, keyed by id. */
export const useOperatedAcademies = () => {
    const api = useApi();
    const { uid } = useAccount();
    return useSubscription(
        useCallback((observer) => watchOperatedAcademies(api, uid, observer), [api, uid]),
    );
};

export const useSelectedAcademyId = () =>
    useLocalStorage({ key: 'madang.academyId', getInitialValueInEffect: false, sync: false });

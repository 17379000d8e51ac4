import map from 'lodash/map';

import { updateMemberships } from '../api/members';
import { useBackgroundCall } from './useBackgroundCall';
import { useRuntime } from './useRuntime';
import { useText } from './useText';

/** Stores this phone's language and push token on each of the user's `memberships`. */
export const useDeviceRegistration = (memberships) => {
    const { pushGateway } = useRuntime();
    const { language } = useText();

    const storeField = (firebase, field, value) =>
        updateMemberships(firebase, {
            memberships: memberships.filter((member) => member[field] !== value),
            changes: { [field]: value },
        });

    // The inputs omit the stored values, or two phones of one user would overwrite each other forever.
    const memberIds = map(memberships, 'id');
    useBackgroundCall((firebase) => storeField(firebase, 'locale', language), {
        memberIds,
        language,
    });
    useBackgroundCall(
        async (firebase) => storeField(firebase, 'pushToken', await pushGateway.register()),
        { memberIds },
    );
};

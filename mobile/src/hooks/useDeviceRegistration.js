import map from 'lodash/map';

import { updateMemberships } from '../api/members';
import { useBackgroundCall } from './useBackgroundCall';
import { useRuntime } from './useRuntime';
import { useText } from './useText';

/** Stores this phone's language and push token on each of the user's `memberships`. */
export const useDeviceRegistration = (memberships) => {
    const { pushGateway } = useRuntime();
    const { language } = useText();

    const registerDevice = async (firebase, { locale }) => {
        const pushToken = await pushGateway.register();
        const outdatedMemberships = memberships.filter(
            (member) => member.locale !== locale || member.pushToken !== pushToken,
        );
        await updateMemberships(firebase, {
            memberships: outdatedMemberships,
            changes: { locale, pushToken },
        });
    };

    // The input omits the stored values, so that two phones of one user do not overwrite each other in a loop.
    useBackgroundCall(registerDevice, { locale: language, memberIds: map(memberships, 'id') });
};

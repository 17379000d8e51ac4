import { useEffect, useEffectEvent } from 'react';

import { useRuntime } from './useRuntime';

const LINK_PATTERN = /^madang:\/\/(apply|invite)\/([\w-]{1,40})\/?$/;

/** Opens `madang://apply/<joinCode>` and `madang://invite/<inviteCode>`. Other URLs are ignored. */
export const useDeepLinks = () => {
    const { device, sessionStore, applicantStore, interfaceStore } = useRuntime();

    const openLink = useEffectEvent((url) => {
        const [, kind, code] = LINK_PATTERN.exec(url) ?? [];
        if (kind === 'apply') {
            interfaceStore.setState({
                requestedRoute: { name: 'JoinCode', params: { joinCode: code } },
            });
        }
        if (kind === 'invite') {
            applicantStore.setState({ pendingJoin: { inviteCode: code } });
            interfaceStore.setState({
                requestedRoute: sessionStore.getState().user ? null : { name: 'SignUp' },
            });
        }
    });

    useEffect(() => device.onOpenUrl((url) => openLink(url)), [device]);
};

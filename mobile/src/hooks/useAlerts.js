import { isApplicationPending } from '@madang/domain/admissions/statuses';
import { useCallback, useEffect, useEffectEvent } from 'react';

import { queryApplicationStatus } from '../api/applications';
import { useTrackedApplications } from './useApplicant';
import { useOpenNotification } from './useOpenNotification';
import { useRuntime } from './useRuntime';
import { useSubscription } from './useSubscription';
import { useText } from './useText';

/** Displays the decision on each application that was submitted without an inbox to receive it. */
const useDecisionAlerts = (displayAlert) => {
    const { t } = useText();
    const { trackedApplications, markAlerted } = useTrackedApplications();
    const awaitedApplications = trackedApplications.filter(
        ({ hasAlerted, hasInbox }) => !hasAlerted && !hasInbox,
    );
    const { data } = useSubscription({
        statuses: awaitedApplications.map(({ statusToken }) => queryApplicationStatus(statusToken)),
    });

    const alertDecision = useEffectEvent(
        ({ id, applicationId, status, childName, academyName }) => {
            markAlerted(id);
            displayAlert({
                id: applicationId,
                title: academyName,
                body: t(`apply.decisionAlert.${status}`, { name: childName }),
                target: { type: 'applicationStatus', id },
            });
        },
    );

    useEffect(() => {
        data?.statuses
            .filter((status) => !isApplicationPending(status))
            .forEach((status) => alertDecision(status));
    }, [data]);
};

/** Displays pushed notifications and application decisions, and opens the one that is tapped. */
export const useAlerts = () => {
    const { t } = useText();
    const { notifier, pushGateway } = useRuntime();
    const openNotification = useEffectEvent(useOpenNotification());

    const displayAlert = useCallback(
        ({ id, title, body, academyId, recipientId, target }) =>
            notifier.display({
                id,
                title,
                body,
                data: { id, academyId, recipientId, target },
                channelName: t('inbox.title'),
            }),
        [notifier, t],
    );

    useDecisionAlerts(displayAlert);
    useEffect(() => pushGateway.onMessage(displayAlert), [displayAlert, pushGateway]);
    useEffect(() => notifier.onPress((notification) => openNotification(notification)), [notifier]);
};

import { getCurrentInstant, toKoreaDate, toKoreaTime } from '@madang/domain/dates';
import groupBy from 'lodash/groupBy';
import map from 'lodash/map';

import {
    ActionFailure,
    CardList,
    IconAction,
    LiveContent,
    Screen,
    Section,
    StateMessage,
} from '../../components';
import { markAllNotificationsRead, queryInbox } from '../../src/api/notifications';
import { useAction } from '../../src/hooks/useAction';
import { useMembership } from '../../src/hooks/useMembership';
import { usePageSize } from '../../src/hooks/usePageSize';
import { useRuntime } from '../../src/hooks/useRuntime';
import { usePreviousData, useSubscription } from '../../src/hooks/useSubscription';
import { useText } from '../../src/hooks/useText';
import { useToday } from '../../src/hooks/useTime';
import InboxRow from './InboxRow';

const PAGE_SIZE = 30;

const InboxScreen = () => {
    const { t, formatDateWithWeekday } = useText();
    const { clock } = useRuntime();
    const { member, memberships } = useMembership();
    const today = useToday();
    const { maxCount, getLoadMore } = usePageSize(PAGE_SIZE);
    const subscription = usePreviousData(
        useSubscription({ notifications: queryInbox(member.authUserId, maxCount) }),
    );
    const action = useAction(markAllNotificationsRead);
    const hasNotifications = subscription.data?.notifications.length > 0;

    const markAllRead = () => action.run({ memberships, readAt: getCurrentInstant(clock) });
    const buildSections = (notifications) =>
        map(
            groupBy(notifications, ({ createdAt }) => toKoreaDate(createdAt)),
            (data, key) => ({ key, data }),
        );

    return (
        <Screen
            title={t('inbox.title')}
            trailing={
                hasNotifications && (
                    <IconAction
                        icon="check-all"
                        label={t('inbox.markAllRead')}
                        isDisabled={action.isUnavailable}
                        onPress={markAllRead}
                    />
                )
            }
        >
            <LiveContent subscription={subscription}>
                {({ notifications }) => (
                    <CardList
                        header={action.failure && <ActionFailure action={action} />}
                        sections={buildSections(notifications)}
                        renderSectionHeader={({ key }) => (
                            <Section
                                title={
                                    key === today ? t('today.title') : formatDateWithWeekday(key)
                                }
                            />
                        )}
                        renderRow={(notification) => (
                            <InboxRow
                                notification={notification}
                                timeText={toKoreaTime(notification.createdAt)}
                            />
                        )}
                        emptyState={
                            <StateMessage
                                icon="bell-outline"
                                title={t('inbox.empty')}
                                message={t('inbox.emptyHint')}
                            />
                        }
                        onEndReached={getLoadMore(notifications)}
                    />
                )}
            </LiveContent>
        </Screen>
    );
};

export default InboxScreen;

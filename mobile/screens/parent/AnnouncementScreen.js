import { joinDetails } from '@madang/domain/formatters';

import { AppText, Card, Intro, LiveContent, Screen, ScrollBody } from '../../components';
import { recordAnnouncementRead } from '../../src/api/announcements';
import { queryNotification } from '../../src/api/notifications';
import { useBackgroundCall } from '../../src/hooks/useBackgroundCall';
import { useMembership } from '../../src/hooks/useMembership';
import { useSubscription } from '../../src/hooks/useSubscription';
import { useText } from '../../src/hooks/useText';

/** A family reads an announcement from its copy in their inbox. */
const AnnouncementScreen = ({ route }) => {
    const { t, formatDateTime } = useText();
    const { academy } = useMembership();
    const subscription = useSubscription({
        notification: queryNotification(route.params.notificationId),
    });
    const announcementId = subscription.data?.notification?.target.id;
    useBackgroundCall(
        recordAnnouncementRead,
        announcementId && { academyId: academy.id, announcementId },
    );

    return (
        <Screen title={t('announcements.single')}>
            <LiveContent subscription={subscription} recordName="notification">
                {({ notification: { title, body, createdAt } }) => (
                    <ScrollBody gap="lg">
                        <Intro
                            caption={joinDetails(academy.name, formatDateTime(createdAt))}
                            title={title}
                        />
                        <Card>
                            <AppText selectable>{body}</AppText>
                        </Card>
                    </ScrollBody>
                )}
            </LiveContent>
        </Screen>
    );
};

export default AnnouncementScreen;

import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { MAX_UNREAD_COUNT, queryUnreadNotifications } from '../../src/api/notifications';
import { useMembership } from '../../src/hooks/useMembership';
import { useSubscription } from '../../src/hooks/useSubscription';
import { useText } from '../../src/hooks/useText';
import { RADII, SPACING, useStyles } from '../../src/theme';
import IconAction from '../controls/IconAction';
import AppText from '../display/AppText';

const InboxButton = () => {
    const { t } = useText();
    const navigation = useNavigation();
    const styles = useStyles(createStyles);
    const { member } = useMembership();
    const { data } = useSubscription({ unread: queryUnreadNotifications(member.authUserId) });
    const unreadCount = data?.unread.length ?? 0;
    const badgeText = unreadCount < MAX_UNREAD_COUNT ? unreadCount : `${MAX_UNREAD_COUNT - 1}+`;

    return (
        <View>
            <IconAction
                icon="bell-outline"
                label={
                    unreadCount > 0 ? t('inbox.titleWithUnread', { badgeText }) : t('inbox.title')
                }
                onPress={() => navigation.navigate('Inbox')}
            />
            {unreadCount > 0 && (
                <View aria-hidden style={styles.badge}>
                    <AppText variant="captionBold" color="onError" allowFontScaling={false}>
                        {badgeText}
                    </AppText>
                </View>
            )}
        </View>
    );
};

const createStyles = (colors) => ({
    badge: {
        position: 'absolute',
        top: SPACING.xs,
        right: SPACING.xs,
        minWidth: 18,
        height: 18,
        paddingHorizontal: SPACING.xs,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: RADII.round,
        backgroundColor: colors.error,
        pointerEvents: 'none',
    },
});

export default InboxButton;

import { CATEGORIES_BY_TYPE } from '@madang/domain/notifications/categories';
import { StyleSheet } from 'react-native';

import { AppText, HintText, IconTile, ListRow, Stack } from '../../components';
import { useOpenNotification } from '../../src/hooks/useOpenNotification';
import { useText } from '../../src/hooks/useText';
import { CATEGORY_APPEARANCE } from '../../src/theme/statuses';

const getAppearance = ({ type }) =>
    type === 'progressNote'
        ? { icon: 'star-outline', tone: 'warning' }
        : CATEGORY_APPEARANCE[CATEGORIES_BY_TYPE[type]];

const InboxRow = ({ notification, timeText }) => {
    const { t } = useText();
    const openNotification = useOpenNotification();

    return (
        <ListRow
            leading={<IconTile {...getAppearance(notification)} />}
            title={notification.title}
            subtitle={notification.body}
            subtitleLineCount={4}
            trailing={
                <Stack gap="xs" style={styles.status}>
                    <HintText variant="caption" isCompact>
                        {timeText}
                    </HintText>
                    {notification.readAt === null && (
                        <AppText variant="captionBold" color="primary" isCompact>
                            {t('inbox.unread')}
                        </AppText>
                    )}
                </Stack>
            }
            onPress={() => openNotification(notification)}
        />
    );
};

const styles = StyleSheet.create({ status: { alignItems: 'flex-end' } });

export default InboxRow;

import { AppText, Button, Card, Icon, Row, Stack } from '../../components';
import { useNotificationPermission } from '../../src/hooks/useNotificationPermission';
import { useRuntime } from '../../src/hooks/useRuntime';
import { useText } from '../../src/hooks/useText';

/** Asks for the notification permission where `message` can say what it is for. */
const PermissionPrompt = ({ message, onDismiss }) => {
    const { t } = useText();
    const { device } = useRuntime();
    const { hasPermission, wasDenied, requestPermission } = useNotificationPermission();
    if (hasPermission !== false) {
        return null;
    }
    return (
        <Card isHighlighted>
            <Row gap="md">
                <Icon name="bell-ring-outline" color="primary" />
                <Stack isFlexible>
                    <AppText variant="secondary">
                        {wasDenied ? t('inbox.permissionDenied') : message}
                    </AppText>
                </Stack>
            </Row>
            <Row>
                {onDismiss && (
                    <Button
                        isSmall
                        variant="neutralText"
                        label={t('inbox.notNow')}
                        onPress={onDismiss}
                    />
                )}
                <Button
                    isSmall
                    isFlexible
                    variant="accent"
                    label={t(wasDenied ? 'common.openSystemSettings' : 'inbox.turnOn')}
                    onPress={wasDenied ? device.openSettings : requestPermission}
                />
            </Row>
        </Card>
    );
};

export default PermissionPrompt;

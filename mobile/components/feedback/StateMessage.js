import { StyleSheet } from 'react-native';

import { SPACING } from '../../src/theme';
import AppText from '../display/AppText';
import IconTile from '../display/IconTile';
import Stack from '../layout/Stack';

/** A centered empty state, failure or result. `children` are the buttons of its next step. */
const StateMessage = ({ icon, tone, title, message, children }) => (
    <Stack gap="lg" style={styles.container}>
        <IconTile icon={icon} tone={tone} isLarge />
        <Stack gap="sm" style={styles.text}>
            <AppText role="heading" variant="heading" isCentered>
                {title}
            </AppText>
            {Boolean(message) && (
                <AppText color="onSurfaceVariant" isCentered>
                    {message}
                </AppText>
            )}
        </Stack>
        {children}
    </Stack>
);

const styles = StyleSheet.create({
    container: {
        flexGrow: 1,
        alignItems: 'center',
        justifyContent: 'center',
        paddingVertical: SPACING.xl,
        paddingHorizontal: SPACING.lg,
    },
    text: { alignSelf: 'stretch' },
});

export default StateMessage;

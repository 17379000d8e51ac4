import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, LiveContent, MadangMark, Stack } from '../../components';
import { signOutUser } from '../../src/api/auth';
import { useRuntime } from '../../src/hooks/useRuntime';
import { useText } from '../../src/hooks/useText';
import { SPACING } from '../../src/theme';

/** Shown while the `subscription` that opens the app loads, or after it has failed. */
const StartupScreen = ({ subscription }) => {
    const { t } = useText();
    const { firebase } = useRuntime();
    const insets = useSafeAreaInsets();
    const placeholder = (
        <View
            accessible
            role="progressbar"
            aria-label={t('common.loading')}
            style={styles.placeholder}
        >
            <MadangMark size={96} />
        </View>
    );

    return (
        <Stack isFlexible style={{ paddingBottom: insets.bottom + SPACING.lg }}>
            <LiveContent subscription={subscription} placeholder={placeholder}>
                {() => placeholder}
            </LiveContent>
            {subscription.failure && (
                <Button
                    variant="text"
                    label={t('auth.signOut')}
                    onPress={() => signOutUser(firebase)}
                />
            )}
        </Stack>
    );
};

const styles = StyleSheet.create({
    placeholder: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});

export default StartupScreen;

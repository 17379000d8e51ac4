import { useIsFocused } from '@react-navigation/native';
import { ScrollView, StatusBar, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText, MadangMark, Stack } from '../../components';
import { SPACING, useStyles } from '../../src/theme';
import TrackedApplications from '../apply/TrackedApplications';

const MARK_HEIGHT_RATIO = 0.24;

/** The Madang mark on violet, above a `title`, a `message` and the screen's buttons. */
const WelcomeLayout = ({ title, titleVariant = 'display', message, children }) => {
    const styles = useStyles(createStyles);
    const insets = useSafeAreaInsets();
    const { height } = useWindowDimensions();

    return (
        <>
            {useIsFocused() && <StatusBar barStyle="light-content" />}
            <View style={[styles.statusBar, { height: insets.top }]} />
            <ScrollView
                bounces={false}
                contentContainerStyle={[styles.content, { paddingBottom: insets.bottom }]}
            >
                <View style={styles.hero}>
                    <MadangMark size={height * MARK_HEIGHT_RATIO} />
                </View>
                <Stack style={styles.body}>
                    <Stack gap="sm" style={styles.intro}>
                        <AppText role="heading" variant={titleVariant}>
                            {title}
                        </AppText>
                        <AppText color="onSurfaceVariant">{message}</AppText>
                    </Stack>
                    <TrackedApplications />
                    {children}
                </Stack>
            </ScrollView>
        </>
    );
};

const createStyles = (colors) => ({
    statusBar: { backgroundColor: colors.hero },
    content: { flexGrow: 1 },
    hero: {
        flexGrow: 1,
        alignItems: 'center',
        justifyContent: 'center',
        padding: SPACING.xl,
        borderBottomLeftRadius: 32,
        borderBottomRightRadius: 32,
        backgroundColor: colors.hero,
    },
    body: { padding: SPACING.xl, paddingBottom: SPACING.lg },
    intro: { marginBottom: SPACING.lg },
});

export default WelcomeLayout;

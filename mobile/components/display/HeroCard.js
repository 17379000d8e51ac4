import { View } from 'react-native';

import { RADII, SPACING, useStyles } from '../../src/theme';
import AppText from './AppText';

const HeroCard = ({ caption, title, children }) => {
    const styles = useStyles(createStyles);
    return (
        <View style={styles.card}>
            {title && (
                <View>
                    <AppText variant="secondary" color="onHero">
                        {caption}
                    </AppText>
                    <AppText role="heading" variant="title" color="onHero">
                        {title}
                    </AppText>
                </View>
            )}
            {children}
        </View>
    );
};

const createStyles = (colors) => ({
    card: {
        gap: SPACING.md,
        padding: SPACING.lg,
        borderRadius: RADII.card,
        backgroundColor: colors.hero,
    },
});

export default HeroCard;

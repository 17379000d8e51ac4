import { View } from 'react-native';

import { RADII, SPACING, useStyles } from '../../src/theme';
import Touchable from '../controls/Touchable';
import AppText from './AppText';

/** The tiles of a `HeroCard`. Each of `counts` is `{ label, count, onPress }`. */
const HeroCounts = ({ counts }) => {
    const styles = useStyles(createStyles);
    return (
        <View style={styles.row}>
            {counts.map(({ label, count, onPress }) => {
                const Tile = onPress ? Touchable : View;
                return (
                    <Tile
                        key={label}
                        accessible
                        aria-label={`${label} ${count}`}
                        onPress={onPress}
                        style={styles.tile}
                    >
                        <AppText variant="figure" color="onHero" isCompact>
                            {count}
                        </AppText>
                        <AppText variant="secondary" color="onHero" isCompact>
                            {label}
                        </AppText>
                    </Tile>
                );
            })}
        </View>
    );
};

const createStyles = (colors) => ({
    row: { flexDirection: 'row', gap: SPACING.sm },
    tile: {
        flex: 1,
        padding: SPACING.md,
        paddingRight: SPACING.xs,
        borderRadius: RADII.control,
        backgroundColor: colors.heroVariant,
    },
});

export default HeroCounts;

import { abbreviateName } from '@madang/domain/names';
import sumBy from 'lodash/sumBy';
import { StyleSheet, View } from 'react-native';

import { RADII, useToneBackground } from '../../src/theme';
import AppText from './AppText';

const TONES = ['info', 'warning', 'success', 'error', 'primary'];

const getTone = (name) =>
    TONES[sumBy([...name], (character) => character.codePointAt(0)) % TONES.length];

/** A person's avatar. One name always has the same color. */
const NameBadge = ({ name, isLarge }) => {
    const tone = getTone(name);
    return (
        <View aria-hidden style={[styles.badge, isLarge && styles.large, useToneBackground(tone)]}>
            <AppText variant={isLarge ? 'heading' : 'secondaryBold'} color={tone} isCompact>
                {abbreviateName(name)}
            </AppText>
        </View>
    );
};

const styles = StyleSheet.create({
    badge: {
        width: 44,
        height: 44,
        borderRadius: RADII.round,
        alignItems: 'center',
        justifyContent: 'center',
    },
    large: { width: 60, height: 60 },
});

export default NameBadge;

import { StyleSheet, View } from 'react-native';

import { RADII, useToneBackground } from '../../src/theme';
import Icon from './Icon';

const IconTile = ({ icon, tone = 'primary', isLarge }) => (
    <View style={[styles.tile, isLarge && styles.large, useToneBackground(tone)]}>
        <Icon name={icon} color={tone} size={isLarge ? 38 : 22} />
    </View>
);

const styles = StyleSheet.create({
    tile: {
        width: 40,
        height: 40,
        borderRadius: RADII.control,
        alignItems: 'center',
        justifyContent: 'center',
    },
    large: { width: 80, height: 80, borderRadius: RADII.round },
});

export default IconTile;

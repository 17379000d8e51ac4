import { StyleSheet, View } from 'react-native';

import { RADII, useColors } from '../../src/theme';

/** Draws each of `segments`, `{ value, color }`, as its share of `total`. */
const SegmentBar = ({ segments, total, trackColor = 'neutralContainer' }) => {
    const colors = useColors();
    return (
        <View aria-hidden style={[styles.track, { backgroundColor: colors[trackColor] }]}>
            {segments
                .filter(({ value }) => value > 0)
                .map(({ value, color }) => (
                    <View
                        key={color}
                        style={{
                            width: `${(100 * value) / total}%`,
                            backgroundColor: colors[color],
                        }}
                    />
                ))}
        </View>
    );
};

const styles = StyleSheet.create({
    track: {
        flexDirection: 'row',
        gap: 2,
        height: 8,
        borderRadius: RADII.round,
        overflow: 'hidden',
    },
});

export default SegmentBar;

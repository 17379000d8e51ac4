import { MARK } from '@madang/domain/palettes';
import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { StyleSheet, View } from 'react-native';

const OUTER_CORNERS = [
    'borderTopLeftRadius',
    'borderTopRightRadius',
    'borderBottomLeftRadius',
    'borderBottomRightRadius',
];

const MadangMark = ({ size }) => {
    const tileSize = size * 0.475;
    const tileShape = { width: tileSize, height: tileSize, borderRadius: tileSize * 0.2 };
    return (
        <View aria-hidden style={[styles.mark, { width: size, height: size }]}>
            {MARK.tiles.map(({ icon, color }, index) => (
                <View
                    key={icon}
                    style={[
                        styles.tile,
                        tileShape,
                        { backgroundColor: color, [OUTER_CORNERS[index]]: tileSize / 2 },
                    ]}
                >
                    <MaterialDesignIcons
                        name={icon}
                        size={tileSize * 0.52}
                        color={MARK.iconColor}
                    />
                </View>
            ))}
        </View>
    );
};

const styles = StyleSheet.create({
    mark: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'space-between',
        alignContent: 'space-between',
    },
    tile: { alignItems: 'center', justifyContent: 'center' },
});

export default MadangMark;

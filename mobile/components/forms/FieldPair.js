import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../src/theme';

/** Places fields side by side at equal widths. */
const FieldPair = ({ children }) => (
    <View style={styles.pair}>
        {Children.map(children, (field) => (
            <View style={styles.field}>{field}</View>
        ))}
    </View>
);

const styles = StyleSheet.create({
    pair: { flexDirection: 'row', gap: SPACING.md },
    field: { flex: 1 },
});

export default FieldPair;

import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../src/theme';

/** A column. `gap` is a key of `SPACING`, or null for none. */
const Stack = ({ gap = 'md', isFlexible, style, ...props }) => (
    <View style={[{ gap: SPACING[gap] }, isFlexible && styles.flexible, style]} {...props} />
);

const styles = StyleSheet.create({ flexible: { flex: 1 } });

export default Stack;

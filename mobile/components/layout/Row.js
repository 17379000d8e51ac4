import { StyleSheet } from 'react-native';

import Stack from './Stack';

const Row = ({ gap = 'sm', isWrapping, style, ...props }) => (
    <Stack gap={gap} style={[styles.row, isWrapping && styles.wrapping, style]} {...props} />
);

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center' },
    wrapping: { flexWrap: 'wrap' },
});

export default Row;

import { StyleSheet, View } from 'react-native';

import { SPACING, TOUCH_TARGET_SIZE } from '../../src/theme';
import Touchable from '../controls/Touchable';
import AppText from '../display/AppText';
import Icon from '../display/Icon';

const ValueRow = ({ label, value, onPress }) => {
    const Container = onPress ? Touchable : View;
    return (
        <Container onPress={onPress} style={styles.row}>
            <AppText color="onSurfaceVariant" style={styles.label}>
                {label}
            </AppText>
            <AppText variant="bodyBold" selectable={!onPress} style={styles.value}>
                {value}
            </AppText>
            {onPress && <Icon name="menu-down" size={20} />}
        </Container>
    );
};

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        minHeight: TOUCH_TARGET_SIZE,
        paddingVertical: SPACING.md,
        paddingHorizontal: SPACING.lg,
    },
    label: { maxWidth: '50%', marginRight: SPACING.lg },
    value: { flex: 1, textAlign: 'right' },
});

export default ValueRow;

import { StyleSheet, View } from 'react-native';

import { RADII, SPACING, useToneBackground } from '../../src/theme';
import AppText from './AppText';
import Icon from './Icon';

const StatusPill = ({ label, tone = 'neutral', icon }) => (
    <View style={[styles.pill, useToneBackground(tone)]}>
        {icon && <Icon name={icon} size={14} color={tone} />}
        <AppText variant="label" color={tone} isCompact>
            {label}
        </AppText>
    </View>
);

const styles = StyleSheet.create({
    pill: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.xs,
        paddingHorizontal: 9,
        paddingVertical: 3,
        borderRadius: RADII.pill,
    },
});

export default StatusPill;

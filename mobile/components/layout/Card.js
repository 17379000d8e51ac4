import { View } from 'react-native';

import { RADII, SPACING, useStyles } from '../../src/theme';
import Touchable from '../controls/Touchable';

const Card = ({ isHighlighted, style, ...props }) => {
    const styles = useStyles(createStyles);
    const Container = props.onPress ? Touchable : View;
    return (
        <Container style={[styles.card, isHighlighted && styles.highlighted, style]} {...props} />
    );
};

const createStyles = (colors) => ({
    card: {
        gap: SPACING.sm,
        padding: SPACING.lg,
        borderWidth: 1,
        borderRadius: RADII.card,
        borderColor: colors.outlineVariant,
        backgroundColor: colors.surface,
        overflow: 'hidden',
    },
    highlighted: { borderColor: colors.primaryOutline, backgroundColor: colors.primaryContainer },
});

export default Card;

import { TextInput, View } from 'react-native';

import { useText } from '../../src/hooks/useText';
import {
    COMPACT_FONT_SCALE,
    FONTS,
    RADII,
    SPACING,
    TOUCH_TARGET_SIZE,
    useColors,
    useStyles,
} from '../../src/theme';
import Icon from '../display/Icon';
import IconAction from './IconAction';

const SearchField = ({ label, value, onChange }) => {
    const { t } = useText();
    const colors = useColors();
    const styles = useStyles(createStyles);
    return (
        <View style={styles.field}>
            <Icon name="magnify" color="onSurfaceVariant" />
            <TextInput
                aria-label={label}
                placeholder={label}
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
                placeholderTextColor={colors.onSurfaceVariant}
                autoCapitalize="none"
                autoCorrect={false}
                enterKeyHint="search"
                value={value}
                onChangeText={onChange}
                style={styles.input}
            />
            {value !== '' && (
                <IconAction
                    icon="close-circle"
                    size={20}
                    color="onSurfaceVariant"
                    label={t('common.clearSearch')}
                    onPress={() => onChange('')}
                />
            )}
        </View>
    );
};

const createStyles = (colors) => ({
    field: {
        flexDirection: 'row',
        alignItems: 'center',
        paddingLeft: SPACING.md,
        borderWidth: 1,
        borderRadius: RADII.control,
        borderColor: colors.outlineVariant,
        backgroundColor: colors.surface,
    },
    input: {
        flex: 1,
        minWidth: 0,
        minHeight: TOUCH_TARGET_SIZE,
        paddingHorizontal: SPACING.sm,
        fontFamily: FONTS.regular,
        fontSize: 16,
        color: colors.onSurface,
    },
});

export default SearchField;

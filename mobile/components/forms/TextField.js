import { formatPhone } from '@madang/domain/formatters';
import { useState } from 'react';
import { TextInput, View } from 'react-native';

import { useText } from '../../src/hooks/useText';
import {
    FONTS,
    MAX_FONT_SCALE,
    SPACING,
    TOUCH_TARGET_SIZE,
    useColors,
    useStyles,
} from '../../src/theme';
import IconAction from '../controls/IconAction';
import HintText from '../display/HintText';
import FormField from './FormField';
import { useFieldFrame } from './useFieldFrame';

const VERBATIM_PROPS = { autoCapitalize: 'none', autoCorrect: false };

const INPUT_PROPS_BY_KIND = {
    text: {},
    name: { autoCapitalize: 'words', autoCorrect: false },
    // iOS scrolls a multiline input clear of the keyboard only if the input itself does not scroll.
    note: { multiline: true, scrollEnabled: false, textAlignVertical: 'top' },
    email: { ...VERBATIM_PROPS, inputMode: 'email', autoComplete: 'email' },
    password: { ...VERBATIM_PROPS, secureTextEntry: true, autoComplete: 'current-password' },
    newPassword: { ...VERBATIM_PROPS, secureTextEntry: true, autoComplete: 'new-password' },
    phone: { inputMode: 'tel', placeholder: '010-0000-0000', formatText: formatPhone },
    date: { inputMode: 'numeric', placeholder: '20190514' },
    number: { inputMode: 'numeric' },
    code: { autoCapitalize: 'characters', autoCorrect: false, keyboardType: 'ascii-capable' },
};

const TextBox = ({
    value,
    formatText = String,
    unit,
    hasError,
    secureTextEntry,
    ...inputProps
}) => {
    const { t } = useText();
    const colors = useColors();
    const styles = useStyles(createStyles);
    const [isFocused, setIsFocused] = useState(false);
    const [isRevealed, setIsRevealed] = useState(false);

    return (
        <View style={useFieldFrame({ hasError, isFocused })}>
            <TextInput
                value={formatText(value)}
                maxFontSizeMultiplier={MAX_FONT_SCALE}
                placeholderTextColor={colors.outline}
                secureTextEntry={secureTextEntry && !isRevealed}
                onFocus={() => setIsFocused(true)}
                onBlur={() => setIsFocused(false)}
                style={[styles.input, inputProps.multiline && styles.multiline]}
                {...inputProps}
            />
            {unit && (
                <HintText isCompact style={styles.unit}>
                    {unit}
                </HintText>
            )}
            {secureTextEntry && (
                <IconAction
                    icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
                    size={22}
                    color="onSurfaceVariant"
                    label={t(isRevealed ? 'auth.hidePassword' : 'auth.showPassword')}
                    onPress={() => setIsRevealed(!isRevealed)}
                />
            )}
        </View>
    );
};

const getNextKeyProps = (nextInputRef) => ({
    enterKeyHint: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => nextInputRef.current.focus(),
});

/**
 * `kind` selects the keyboard and the autofill hints. The return key focuses `nextInputRef`, if
 * given. Other props, `ref` included, go to the text input.
 */
const TextField = ({ control, name, label, hint, kind = 'text', nextInputRef, ...inputProps }) => (
    <FormField control={control} name={name} label={label} hint={hint}>
        {({ value, onChange, hasError }) => (
            <TextBox
                aria-label={label}
                value={value}
                onChangeText={onChange}
                hasError={hasError}
                {...INPUT_PROPS_BY_KIND[kind]}
                {...(nextInputRef && getNextKeyProps(nextInputRef))}
                {...inputProps}
            />
        )}
    </FormField>
);

const createStyles = (colors) => ({
    input: {
        flex: 1,
        minWidth: 0,
        minHeight: TOUCH_TARGET_SIZE,
        paddingHorizontal: 14,
        fontFamily: FONTS.regular,
        fontSize: 16,
        color: colors.onSurface,
    },
    unit: { marginLeft: -SPACING.sm, marginRight: 14 },
    multiline: { minHeight: 96, paddingVertical: SPACING.md },
});

export default TextField;

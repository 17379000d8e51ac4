import { JOIN_CODE_LENGTH } from '@madang/domain/fields';
import range from 'lodash/range';
import { StyleSheet, TextInput, View } from 'react-native';

import { AppText, Row } from '../../components';
import { RADII, useStyles } from '../../src/theme';

/** Six boxes drawn under one transparent input, so that typing, deleting and pasting work as usual. */
const CodeInput = ({ label, value, hasError, onChange }) => {
    const styles = useStyles(createStyles);
    return (
        <View>
            <Row aria-hidden>
                {range(JOIN_CODE_LENGTH).map((index) => (
                    <View
                        key={index}
                        style={[
                            styles.box,
                            index === value.length && styles.active,
                            hasError && styles.invalid,
                        ]}
                    >
                        <AppText variant="figure" isCompact>
                            {value[index]}
                        </AppText>
                    </View>
                ))}
            </Row>
            <TextInput
                aria-label={label}
                autoFocus
                autoCapitalize="characters"
                autoCorrect={false}
                keyboardType="ascii-capable"
                caretHidden
                value={value}
                onChangeText={onChange}
                style={[StyleSheet.absoluteFill, styles.input]}
            />
        </View>
    );
};

const createStyles = (colors) => ({
    box: {
        flex: 1,
        height: 60,
        alignItems: 'center',
        justifyContent: 'center',
        borderWidth: 1,
        borderRadius: RADII.control,
        borderColor: colors.outline,
        backgroundColor: colors.surface,
    },
    active: { borderWidth: 2, borderColor: colors.primary },
    invalid: { borderWidth: 2, borderColor: colors.error },
    // iOS delivers no touches to a view whose opacity is 0.01 or less.
    input: { opacity: 0.02, color: colors.surface },
});

export default CodeInput;

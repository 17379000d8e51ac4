import { useContext, useEffect, useRef } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { useText } from '../../src/hooks/useText';
import AppText from '../display/AppText';
import HintText from '../display/HintText';
import Icon from '../display/Icon';
import Row from '../layout/Row';
import { ScrollContext } from '../layout/ScrollBody';
import Stack from '../layout/Stack';

/**
 * Connects the field `name` of a form's `control` to a label and an error message, and renders
 * `children({ value, onChange, hasError })`. The first invalid field scrolls into view on submit.
 * `onValueChange(value, previousValue)` follows each edit.
 */
const FormField = ({ control, name, label, hint, onValueChange, children }) => {
    const { describeFailure } = useText();
    const scrollToView = useContext(ScrollContext);
    const containerRef = useRef(null);
    const { field, fieldState } = useController({ control, name });
    const { ref: setFocusTarget, value } = field;
    const errorCode = fieldState.error?.message ?? fieldState.error?.root?.message;

    const onChange = (newValue) => {
        field.onChange(newValue);
        onValueChange?.(newValue, value);
    };

    useEffect(() => {
        setFocusTarget({ focus: () => containerRef.current && scrollToView(containerRef.current) });
    }, [scrollToView, setFocusTarget]);

    return (
        <Stack ref={containerRef} collapsable={false} gap="sm">
            {label && <AppText variant="secondaryBold">{label}</AppText>}
            {children({ value, onChange, hasError: Boolean(errorCode) })}
            {errorCode && (
                <Row accessible role="alert" gap="xs">
                    <Icon name="alert-circle-outline" size={16} color="error" />
                    <HintText color="error" style={styles.error}>
                        {describeFailure({ errorCode })}
                    </HintText>
                </Row>
            )}
            {Boolean(hint) && !errorCode && <HintText>{hint}</HintText>}
        </Stack>
    );
};

const styles = StyleSheet.create({ error: { flex: 1 } });

export default FormField;

import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useText } from '../../src/hooks/useText';
import { SPACING } from '../../src/theme';
import Touchable from '../controls/Touchable';
import AppText from '../display/AppText';
import Icon from '../display/Icon';
import Row from '../layout/Row';
import FormField from './FormField';
import { useFieldFrame } from './useFieldFrame';

const PickerButton = ({ label, text, icon, hasError, onPress }) => {
    const { t } = useText();
    const displayedText = text || t('common.choose');
    return (
        <Touchable
            aria-label={`${label}, ${displayedText}`}
            onPress={onPress}
            style={useFieldFrame({ hasError })}
        >
            <Row isFlexible style={styles.content}>
                <AppText color={text ? 'onSurface' : 'onSurfaceVariant'} style={styles.text}>
                    {displayedText}
                </AppText>
                <Icon name={icon} size={20} color="onSurfaceVariant" />
            </Row>
        </Touchable>
    );
};

/** A field that shows `formatValue(value)` and opens `renderPicker({ title, value, onSelect, onClose })`. */
const PickerField = ({ icon = 'menu-down', formatValue, renderPicker, ...fieldProps }) => {
    const [isOpen, setIsOpen] = useState(false);
    const { label } = fieldProps;
    return (
        <FormField {...fieldProps}>
            {({ value, onChange, hasError }) => (
                <>
                    <PickerButton
                        label={label}
                        text={formatValue(value)}
                        icon={icon}
                        hasError={hasError}
                        onPress={() => setIsOpen(true)}
                    />
                    {isOpen &&
                        renderPicker({
                            title: label,
                            value,
                            onSelect: onChange,
                            onClose: () => setIsOpen(false),
                        })}
                </>
            )}
        </FormField>
    );
};

const styles = StyleSheet.create({
    content: { paddingVertical: SPACING.sm, paddingHorizontal: 14 },
    text: { flex: 1 },
});

export default PickerField;

import xor from 'lodash/xor';

import Chip from '../controls/Chip';
import Row from '../layout/Row';
import FormField from './FormField';

/** Selects one of `options`, each `{ value, label }`, or several if the value is an array. */
const ChipField = ({ options, ...fieldProps }) => (
    <FormField {...fieldProps}>
        {({ value, onChange }) => (
            <Row isWrapping>
                {options.map((option) => (
                    <Chip
                        key={option.value}
                        role={Array.isArray(value) ? 'checkbox' : 'radio'}
                        label={option.label}
                        isSelected={[value].flat().includes(option.value)}
                        onPress={() =>
                            onChange(
                                Array.isArray(value) ? xor(value, [option.value]) : option.value,
                            )
                        }
                    />
                ))}
            </Row>
        )}
    </FormField>
);

export default ChipField;

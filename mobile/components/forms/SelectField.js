import xor from 'lodash/xor';

import OptionSheet from '../sheets/OptionSheet';
import PickerField from './PickerField';

/** Selects one of `options`, or several if the value is an array. An option's `summary` is its text here. */
const SelectField = ({ options, emptyMessage, ...fieldProps }) => {
    const formatValue = (value) =>
        options
            .filter((option) => [value].flat().includes(option.value))
            .map(({ summary, label }) => summary ?? label)
            .join('\n');

    const renderPicker = ({ value, onSelect, ...pickerProps }) => (
        <OptionSheet
            {...pickerProps}
            options={options}
            emptyMessage={emptyMessage}
            value={value}
            onSelect={(selection) =>
                onSelect(Array.isArray(value) ? xor(value, [selection]) : selection)
            }
        />
    );

    return <PickerField {...fieldProps} formatValue={formatValue} renderPicker={renderPicker} />;
};

export default SelectField;

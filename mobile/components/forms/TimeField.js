import { useRuntime } from '../../src/hooks/useRuntime';
import PickerField from './PickerField';

const TimeField = (fieldProps) => {
    const { TimePicker } = useRuntime();
    return (
        <PickerField
            {...fieldProps}
            icon="clock-outline"
            formatValue={String}
            renderPicker={(pickerProps) => <TimePicker {...pickerProps} />}
        />
    );
};

export default TimeField;

import { useText } from '../../src/hooks/useText';
import DateSheet from '../sheets/DateSheet';
import PickerField from './PickerField';

const DateField = ({ minDate, ...fieldProps }) => {
    const { formatDate } = useText();
    return (
        <PickerField
            icon="calendar-outline"
            formatValue={formatDate}
            renderPicker={(pickerProps) => <DateSheet {...pickerProps} minDate={minDate} />}
            {...fieldProps}
        />
    );
};

export default DateField;

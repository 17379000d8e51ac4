import { useWatch } from 'react-hook-form';

import { useText } from '../../src/hooks/useText';
import DateField from './DateField';
import FieldPair from './FieldPair';

/** The `startDate` and `endDate` of `form`. A later start moves the end along with it. */
const DateRangeFields = ({ form, minDate }) => {
    const { t, formatMonthDay } = useText();
    const { control } = form;
    const [startDate, endDate] = useWatch({ control, name: ['startDate', 'endDate'] });

    return (
        <FieldPair>
            <DateField
                control={control}
                name="startDate"
                label={t('common.from')}
                minDate={minDate}
                formatValue={formatMonthDay}
                onValueChange={(date) => date > endDate && form.setValue('endDate', date)}
            />
            <DateField
                control={control}
                name="endDate"
                label={t('common.through')}
                minDate={startDate}
                formatValue={formatMonthDay}
            />
        </FieldPair>
    );
};

export default DateRangeFields;

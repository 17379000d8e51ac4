import { toMonth } from '@madang/domain/dates';
import { useState } from 'react';

import { useToday } from '../../src/hooks/useTime';
import MonthCalendar from '../controls/MonthCalendar';
import Sheet from './Sheet';

const DateSheet = ({ title, value, minDate, maxDate, onSelect, onClose }) => {
    const today = useToday();
    const [month, setMonth] = useState(toMonth(value));
    const markings = {
        [today]: { fill: 'primaryContainer', color: 'primary' },
        [value]: { fill: 'primary', color: 'onPrimary' },
    };

    const selectDate = (date) => {
        onClose();
        onSelect(date);
    };

    return (
        <Sheet title={title} onClose={onClose}>
            <MonthCalendar
                month={month}
                onMonthChange={setMonth}
                markings={markings}
                minDate={minDate}
                maxDate={maxDate}
                onDatePress={selectDate}
            />
        </Sheet>
    );
};

export default DateSheet;

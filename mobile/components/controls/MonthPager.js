import { addMonths } from '@madang/domain/dates';

import { useText } from '../../src/hooks/useText';
import PeriodPager from './PeriodPager';

const MonthPager = ({ month, onChange }) => {
    const { formatMonth } = useText();

    return (
        <PeriodPager
            unit="month"
            label={formatMonth(month)}
            onStep={(step) => onChange(addMonths(month, step))}
        />
    );
};

export default MonthPager;

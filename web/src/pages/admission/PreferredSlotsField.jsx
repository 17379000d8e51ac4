import { sortByWeeklyOrder } from '@madang/domain/classes/timetable';
import { toMinuteOfDay, toTimeOfDay, WEEKDAYS } from '@madang/domain/dates';
import { Chip, Input, NativeSelect, SimpleGrid } from '@mantine/core';
import range from 'lodash/range.js';
import xorBy from 'lodash/xorBy.js';
import { useTranslation } from 'react-i18next';

import { useField } from '../../hooks/useField.js';
import { useFormatters } from '../../hooks/useFormatters.js';

const DEFAULT_START = '15:00';
const STEP_MINUTES = 30;
const START_TIMES = range(toMinuteOfDay('07:00'), toMinuteOfDay('22:00'), STEP_MINUTES).map(
    toTimeOfDay,
);

const PreferredSlotsField = () => {
    const { t } = useTranslation();
    const { formatShortWeekday, formatWeekday } = useFormatters();
    const { value: slots, onChange, ref, error } = useField('preferredSlots');

    const toggleWeekday = (weekday) => {
        const slot = { weekday, start: slots.at(-1)?.start ?? DEFAULT_START };
        onChange(sortByWeeklyOrder(xorBy(slots, [slot], 'weekday')));
    };

    return (
        <>
            <Input.Wrapper
                role="group"
                size="md"
                label={t('apply.preferredDays')}
                labelElement="div"
                aria-label={t('apply.preferredDays')}
                error={error}
            >
                <SimpleGrid cols={{ base: 4, xs: 7 }} spacing={6} mb={4}>
                    {WEEKDAYS.map((weekday, index) => (
                        <Chip
                            key={weekday}
                            ref={index === 0 ? ref : null}
                            checked={slots.some((slot) => slot.weekday === weekday)}
                            onChange={() => toggleWeekday(weekday)}
                        >
                            {formatShortWeekday(weekday)}
                        </Chip>
                    ))}
                </SimpleGrid>
            </Input.Wrapper>
            {slots.length > 0 && (
                <SimpleGrid cols={{ base: 2, xs: 3 }}>
                    {slots.map(({ weekday, start }, index) => (
                        <NativeSelect
                            key={weekday}
                            label={formatWeekday(weekday)}
                            data={START_TIMES}
                            value={start}
                            onChange={({ target }) =>
                                onChange(slots.with(index, { weekday, start: target.value }))
                            }
                        />
                    ))}
                </SimpleGrid>
            )}
        </>
    );
};

export default PreferredSlotsField;

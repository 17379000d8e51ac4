import { sortByWeeklyOrder } from '@madang/domain/classes/timetable';
import map from 'lodash/map';
import { useState } from 'react';

import { RowGroup, ValueRow, WeekdayToggles } from '../../components';
import { useRuntime } from '../../src/hooks/useRuntime';
import { useText } from '../../src/hooks/useText';

const DEFAULT_START = '15:30';

const PreferredSlotsInput = ({ value: slots, onChange }) => {
    const { formatWeekday } = useText();
    const { TimePicker } = useRuntime();
    const [editedSlot, setEditedSlot] = useState(null);

    const toggleWeekday = (weekday) => {
        const otherSlots = slots.filter((slot) => slot.weekday !== weekday);
        const newSlot = { weekday, start: slots.at(-1)?.start ?? DEFAULT_START };
        onChange(
            otherSlots.length < slots.length ? otherSlots : sortByWeeklyOrder([...slots, newSlot]),
        );
    };
    const changeStart = (start) =>
        onChange(
            slots.map((slot) => (slot.weekday === editedSlot.weekday ? { ...slot, start } : slot)),
        );

    return (
        <>
            <WeekdayToggles selectedWeekdays={map(slots, 'weekday')} onToggle={toggleWeekday} />
            {slots.length > 0 && (
                <RowGroup>
                    {slots.map((slot) => (
                        <ValueRow
                            key={slot.weekday}
                            label={formatWeekday(slot.weekday)}
                            value={slot.start}
                            onPress={() => setEditedSlot(slot)}
                        />
                    ))}
                </RowGroup>
            )}
            {editedSlot && (
                <TimePicker
                    title={formatWeekday(editedSlot.weekday)}
                    value={editedSlot.start}
                    onSelect={changeStart}
                    onClose={() => setEditedSlot(null)}
                />
            )}
        </>
    );
};

export default PreferredSlotsInput;

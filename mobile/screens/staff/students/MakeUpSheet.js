import { getMakeUpRefusal, listSeatedStudentIds } from '@madang/domain/attendance/makeUps';
import { sortByWeeklyOrder } from '@madang/domain/classes/timetable';
import { addDays, listDates } from '@madang/domain/dates';
import { joinDetails } from '@madang/domain/formatters';
import keyBy from 'lodash/keyBy';
import map from 'lodash/map';
import pick from 'lodash/pick';
import sortBy from 'lodash/sortBy';
import { useState } from 'react';
import { z } from 'zod';

import { FormSheet, SelectField } from '../../../components';
import { bookMakeUp } from '../../../src/api/attendance';
import { useSchemaForm } from '../../../src/hooks/useSchemaForm';
import { useText } from '../../../src/hooks/useText';
import { useToday } from '../../../src/hooks/useTime';
import SeatPill from '../../schedule/SeatPill';

const OFFERED_DAY_COUNT = 21;

const slotFormSchema = z.object({ slotId: z.string('selectionRequired') });

/** Returns the bookable slots by id, those of the missed class's program first. */
const listFreeSlots = ({ student, absence, roster, today }) => {
    const classSessions = sortByWeeklyOrder(roster.classSessions);
    const missedProgram = classSessions.find(({ id }) => id === absence.classId)?.program;
    const slots = listDates(today, addDays(today, OFFERED_DAY_COUNT))
        .flatMap((date) =>
            classSessions.map((classSession) => ({
                ...roster,
                student,
                today,
                classSession,
                date,
            })),
        )
        .filter((slot) => getMakeUpRefusal(slot) === null);
    return keyBy(
        sortBy(slots, ({ classSession }) => classSession.program !== missedProgram),
        ({ classSession, date }) => `${classSession.id}/${date}`,
    );
};

const MakeUpSheet = ({ student, absence, roster, onClose }) => {
    const { t, formatDateWithWeekday } = useText();
    const today = useToday();
    const [slotsById] = useState(() => listFreeSlots({ student, absence, roster, today }));
    const form = useSchemaForm(slotFormSchema, { slotId: null });

    const options = map(slotsById, (slot, value) => {
        const { classSession, date } = slot;
        const description = `${formatDateWithWeekday(date)} ${classSession.start}`;
        const seats = {
            capacity: classSession.capacity,
            enrolledCount: listSeatedStudentIds(slot).length,
        };
        return {
            value,
            label: classSession.title,
            description,
            summary: joinDetails(classSession.title, description),
            badge: <SeatPill classSession={seats} />,
        };
    });
    const buildInput = ({ slotId }) => ({
        academyId: student.academyId,
        studentId: student.id,
        absence: pick(absence, ['classId', 'date']),
        classId: slotsById[slotId].classSession.id,
        date: slotsById[slotId].date,
    });

    return (
        <FormSheet
            title={t('makeUps.book')}
            message={t('makeUps.bookHint', { classTitle: absence.classTitle, date: absence.date })}
            form={form}
            perform={bookMakeUp}
            buildInput={buildInput}
            submitLabel={t('makeUps.book')}
            successMessage={t('makeUps.booked')}
            onClose={onClose}
        >
            <SelectField
                control={form.control}
                name="slotId"
                label={t('makeUps.slot')}
                options={options}
                emptyMessage={t('makeUps.noSlots')}
            />
        </FormSheet>
    );
};

export default MakeUpSheet;

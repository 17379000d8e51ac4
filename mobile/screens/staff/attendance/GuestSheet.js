import { listHeldClasses } from '@madang/domain/attendance/roster';
import { createAttendanceRow } from '@madang/domain/attendance/rows';
import { guestFormSchema } from '@madang/domain/attendance/schemas';
import { GUEST_KINDS } from '@madang/domain/attendance/states';
import { sortByWeeklyOrder } from '@madang/domain/classes/timetable';
import keyBy from 'lodash/keyBy';
import { useWatch } from 'react-hook-form';

import { Button, ChipField, SelectField, Sheet } from '../../../components';
import { useSchemaForm } from '../../../src/hooks/useSchemaForm';
import { useText } from '../../../src/hooks/useText';
import { listClassOptions, listStudentOptions } from '../../options';

/** Adds a make-up or walk-in student to one date of a class. It is a mark, so it works offline. */
const GuestSheet = ({ roster, date, classId, onAdd, onClose }) => {
    const text = useText();
    const { t } = text;
    const heldClasses = sortByWeeklyOrder(listHeldClasses({ ...roster, date }));
    const classesById = keyBy(heldClasses, 'id');
    const form = useSchemaForm(guestFormSchema, {
        classId: classesById[classId]?.id ?? null,
        studentId: null,
        kind: 'makeUp',
    });
    const { control } = form;
    const selectedClassId = useWatch({ control, name: 'classId' });
    const listedIds = roster.rosterRows
        .filter((row) => row.classId === selectedClassId)
        .map(({ studentId }) => studentId);
    const candidates = roster.students.filter(({ id }) => !listedIds.includes(id));

    const addGuest = ({ studentId, kind }) => {
        const student = candidates.find(({ id }) => id === studentId);
        if (!student) {
            form.setError('studentId', { message: 'alreadyInClass' });
            return;
        }
        onAdd(
            createAttendanceRow({
                classSession: classesById[selectedClassId],
                student,
                date,
                kind,
            }),
        );
        onClose();
    };

    return (
        <Sheet
            title={t('attendance.addGuest')}
            message={t('attendance.addGuestHint')}
            onClose={onClose}
            footer={
                <Button
                    label={t('attendance.addAsPresent')}
                    onPress={form.handleSubmit(addGuest)}
                />
            }
        >
            <ChipField
                control={control}
                name="kind"
                options={GUEST_KINDS.map((value) => ({
                    value,
                    label: t(`attendance.kinds.${value}`),
                }))}
            />
            <SelectField
                control={control}
                name="classId"
                label={t('fields.class')}
                options={listClassOptions(heldClasses, text)}
                emptyMessage={t('schedule.noClassesOnDay')}
            />
            <SelectField
                control={control}
                name="studentId"
                label={t('fields.student')}
                options={listStudentOptions(candidates, text)}
                emptyMessage={t('students.noOthers')}
            />
        </Sheet>
    );
};

export default GuestSheet;

import { findRoomConflict } from '@madang/domain/classes/conflicts';
import { classFormSchema } from '@madang/domain/classes/schemas';
import { addMinutes, toMinuteOfDay } from '@madang/domain/dates';
import { isOperator } from '@madang/domain/members/roles';
import sortBy from 'lodash/sortBy';
import xor from 'lodash/xor';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import {
    ChipField,
    FieldPair,
    FormField,
    FormSheet,
    Notice,
    SelectField,
    TextField,
    TimeField,
    WeekdayToggles,
} from '../../../components';
import { queryClassSessions, saveClassSessions } from '../../../src/api/classes';
import { queryStaff } from '../../../src/api/members';
import { useDraftId } from '../../../src/hooks/useDraft';
import { useMembership } from '../../../src/hooks/useMembership';
import { useSchemaForm } from '../../../src/hooks/useSchemaForm';
import { useSubscription } from '../../../src/hooks/useSubscription';
import { useText } from '../../../src/hooks/useText';
import { toTextOption } from '../../options';

const DEFAULT_CAPACITY = 10;
const DEFAULT_DURATION_MINUTES = 60;

const getDefaultValues = (classSession, { academy, member }) => ({
    title: '',
    program: academy.programs[0],
    instructorId: member.authUserId,
    end: addMinutes(classSession.start, DEFAULT_DURATION_MINUTES),
    room: '',
    planNote: '',
    ...classSession,
    weekdays: [classSession.weekday],
    capacity: String(classSession.capacity ?? DEFAULT_CAPACITY),
});

const InstructorField = ({ control }) => {
    const { t } = useText();
    const { academyId, member } = useMembership();
    const staff = useSubscription({ staff: queryStaff(academyId) }).data?.staff ?? [member];
    return (
        <SelectField
            control={control}
            name="instructorId"
            label={t('fields.instructor')}
            options={sortBy(staff, 'name').map(({ authUserId, name }) => ({
                value: authUserId,
                label: name,
            }))}
        />
    );
};

const RoomWarning = ({ control, listCandidates }) => {
    const { t } = useText();
    const { data } = useSubscription({
        classSessions: queryClassSessions(useMembership().academyId),
    });
    const values = useWatch({ control });
    const conflict = listCandidates({ ...values, room: values.room.trim() })
        .map((candidate) => findRoomConflict(candidate, data?.classSessions ?? []))
        .find(Boolean);
    return (
        conflict && (
            <Notice
                message={t('schedule.roomConflict', {
                    room: conflict.room,
                    title: conflict.title,
                    slot: conflict,
                })}
            />
        )
    );
};

/** Edits `classSession`, or creates classes if it is only a `{ weekday, start }` slot. */
const ClassSheet = ({ classSession, onClose }) => {
    const { t } = useText();
    const membership = useMembership();
    const { academyId, academy, member } = membership;
    const draftId = useDraftId();
    const form = useSchemaForm(classFormSchema, getDefaultValues(classSession, membership));
    const { control } = form;
    const [hasPickedEnd, setHasPickedEnd] = useState(false);
    const isNew = !classSession.id;

    const keepDuration = (start, previousStart) => {
        const durationMinutes = toMinuteOfDay(form.getValues('end')) - toMinuteOfDay(previousStart);
        if (!hasPickedEnd) {
            form.setValue('end', addMinutes(start, durationMinutes));
        }
    };

    const listCandidates = ({ weekdays, ...fields }) =>
        weekdays.map((weekday) => ({
            ...fields,
            weekday,
            id: classSession.id ?? `${draftId}${weekday}`,
        }));

    return (
        <FormSheet
            title={t(isNew ? 'schedule.add' : 'schedule.edit')}
            form={form}
            perform={saveClassSessions}
            buildInput={(values) => ({ academyId, classSessions: listCandidates(values) })}
            onClose={onClose}
        >
            <TextField control={control} name="title" label={t('fields.classTitle')} />
            <ChipField
                control={control}
                name="program"
                label={t('fields.program')}
                options={academy.programs.map(toTextOption)}
            />
            <FormField
                control={control}
                name="weekdays"
                label={t(isNew ? 'fields.days' : 'fields.day')}
            >
                {({ value, onChange }) => (
                    <WeekdayToggles
                        selectedWeekdays={value}
                        onToggle={(weekday) => onChange(isNew ? xor(value, [weekday]) : [weekday])}
                    />
                )}
            </FormField>
            <FieldPair>
                <TimeField
                    control={control}
                    name="start"
                    label={t('fields.start')}
                    onValueChange={keepDuration}
                />
                <TimeField
                    control={control}
                    name="end"
                    label={t('fields.end')}
                    onValueChange={() => setHasPickedEnd(true)}
                />
            </FieldPair>
            <FieldPair>
                <TextField control={control} name="room" label={t('fields.room')} />
                <TextField
                    control={control}
                    name="capacity"
                    kind="number"
                    label={t('fields.capacity')}
                />
            </FieldPair>
            <RoomWarning control={control} listCandidates={listCandidates} />
            {isOperator(member) && <InstructorField control={control} />}
            <TextField
                control={control}
                name="planNote"
                kind="note"
                label={t('fields.planNote')}
                hint={t('schedule.planNoteHint')}
            />
        </FormSheet>
    );
};

export default ClassSheet;

import { ABSENCE_KINDS, absenceFormSchema } from '@madang/domain/messages/schemas';
import { getStopId } from '@madang/domain/shuttle/stops';

import { ChipField, DateRangeFields, FormSheet, TextField } from '../../../components';
import { createAbsenceReports } from '../../../src/api/absenceReports';
import { useAuthoredDraft } from '../../../src/hooks/useDraft';
import { useSchemaForm } from '../../../src/hooks/useSchemaForm';
import { useText } from '../../../src/hooks/useText';
import { useToday } from '../../../src/hooks/useTime';

const AbsenceSheet = ({ students, onClose }) => {
    const { t } = useText();
    const today = useToday();
    const draft = useAuthoredDraft();
    const form = useSchemaForm(absenceFormSchema, {
        studentIds: students.length === 1 ? [students[0].id] : [],
        kind: 'absent',
        startDate: today,
        endDate: today,
        reason: '',
    });
    const { control } = form;
    const usesShuttle = students.some((student) => getStopId(student, 'toHome'));

    const buildReports = ({ studentIds, ...fields }) =>
        studentIds.map((studentId) => ({
            ...draft,
            ...fields,
            id: `${draft.id}_${studentId}`,
            studentId,
        }));

    return (
        <FormSheet
            title={t('absences.report')}
            form={form}
            perform={createAbsenceReports}
            buildInput={buildReports}
            submitLabel={t('absences.send')}
            successMessage={t('absences.sent')}
            onClose={onClose}
        >
            <ChipField
                control={control}
                name="studentIds"
                label={t('fields.child')}
                options={students.map(({ id, name }) => ({ value: id, label: name }))}
            />
            {usesShuttle && (
                <ChipField
                    control={control}
                    name="kind"
                    label={t('absences.kind')}
                    options={ABSENCE_KINDS.map((value) => ({
                        value,
                        label: t(`absences.kinds.${value}`),
                    }))}
                />
            )}
            <DateRangeFields form={form} minDate={today} />
            <TextField
                control={control}
                name="reason"
                label={t('absences.optionalReason')}
                placeholder={t('absences.reasonPlaceholder')}
            />
        </FormSheet>
    );
};

export default AbsenceSheet;

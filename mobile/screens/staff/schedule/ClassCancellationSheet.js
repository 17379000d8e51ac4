import { isHeldOnDate } from '@madang/domain/classes/occurrences';
import { classCancellationFormSchema } from '@madang/domain/classes/schemas';
import { addDays, listDates } from '@madang/domain/dates';

import { ChipField, FormSheet, TextField } from '../../../components';
import { createCancellation } from '../../../src/api/classes';
import { useDraftId } from '../../../src/hooks/useDraft';
import { useMembership } from '../../../src/hooks/useMembership';
import { useSchemaForm } from '../../../src/hooks/useSchemaForm';
import { useText } from '../../../src/hooks/useText';
import { useToday } from '../../../src/hooks/useTime';

const OFFERED_DAY_COUNT = 56;

const ClassCancellationSheet = ({ classSession, cancellations, onClose }) => {
    const { t, formatMonthDay } = useText();
    const { academyId } = useMembership();
    const id = useDraftId();
    const today = useToday();
    const dates = listDates(today, addDays(today, OFFERED_DAY_COUNT - 1)).filter((date) =>
        isHeldOnDate(classSession, date, cancellations),
    );
    const form = useSchemaForm(classCancellationFormSchema, { date: dates[0], reason: '' });

    const buildInput = ({ date, reason }) => ({
        academyId,
        cancellation: { id, classId: classSession.id, startDate: date, endDate: date, reason },
    });

    return (
        <FormSheet
            title={t('closures.cancelClass')}
            message={t('closures.cancelClassHint', { title: classSession.title })}
            form={form}
            perform={createCancellation}
            buildInput={buildInput}
            submitLabel={t('closures.cancelAndTell')}
            successMessage={t('closures.familiesTold')}
            onClose={onClose}
        >
            <ChipField
                control={form.control}
                name="date"
                label={t('fields.date')}
                options={dates.map((value) => ({ value, label: formatMonthDay(value) }))}
            />
            <TextField control={form.control} name="reason" label={t('fields.reason')} />
        </FormSheet>
    );
};

export default ClassCancellationSheet;

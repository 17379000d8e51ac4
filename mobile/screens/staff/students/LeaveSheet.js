import { getMonthRange, toMonth } from '@madang/domain/dates';
import { dateRangeSchema } from '@madang/domain/fields';
import without from 'lodash/without';

import { Button, DateRangeFields, FormSheet } from '../../../components';
import { updateStudent } from '../../../src/api/students';
import { useSchemaForm } from '../../../src/hooks/useSchemaForm';
import { useText } from '../../../src/hooks/useText';
import { useToday } from '../../../src/hooks/useTime';

/** Adds a leave, or edits the current or planned `leave`. */
const LeaveSheet = ({ student, leave, onEnd, onClose }) => {
    const { t } = useText();
    const today = useToday();
    const form = useSchemaForm(
        dateRangeSchema,
        leave ?? { startDate: today, endDate: getMonthRange(toMonth(today)).endDate },
    );
    const buildInput = (range) => ({
        student,
        today,
        changes: { leaves: [...without(student.leaves, leave), range] },
    });

    return (
        <FormSheet
            title={t('students.leave')}
            message={t('students.leaveHint')}
            form={form}
            perform={updateStudent}
            buildInput={buildInput}
            secondaryButton={
                leave && (
                    <Button variant="secondary" label={t('students.endLeave')} onPress={onEnd} />
                )
            }
            onClose={onClose}
        >
            <DateRangeFields form={form} />
        </FormSheet>
    );
};

export default LeaveSheet;

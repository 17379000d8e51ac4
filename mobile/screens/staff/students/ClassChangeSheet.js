import { classChangeSchema } from '@madang/domain/students/schemas';
import sortBy from 'lodash/sortBy';

import { DateField, FormSheet, SelectField } from '../../../components';
import { reenrollStudent, updateStudent } from '../../../src/api/students';
import { useSchemaForm } from '../../../src/hooks/useSchemaForm';
import { useText } from '../../../src/hooks/useText';
import { useToday } from '../../../src/hooks/useTime';
import { listClassOptions } from '../../options';

/** Changes an active student's classes from a date, or re-enrolls a withdrawn student. */
const ClassChangeSheet = ({ student, classSessions, onClose }) => {
    const text = useText();
    const { t } = text;
    const today = useToday();
    const ongoingClassIds = student.enrollments
        .filter(({ endDate }) => endDate === null)
        .map(({ classId }) => classId);
    const form = useSchemaForm(classChangeSchema, {
        classIds: ongoingClassIds,
        effectiveDate: today,
    });

    const request =
        student.status === 'active'
            ? {
                  title: t('students.changeClasses'),
                  perform: updateStudent,
                  buildInput: ({ classIds, effectiveDate }) => ({
                      student,
                      today,
                      changes: { classIds },
                      effectiveDate,
                  }),
              }
            : {
                  title: t('students.reenroll'),
                  perform: reenrollStudent,
                  buildInput: (values) => ({
                      ...values,
                      academyId: student.academyId,
                      studentId: student.id,
                  }),
              };

    return (
        <FormSheet {...request} form={form} onClose={onClose}>
            <SelectField
                control={form.control}
                name="classIds"
                label={t('fields.classes')}
                options={listClassOptions(sortBy(classSessions, 'title'), text)}
                emptyMessage={t('schedule.noClassesYet')}
            />
            <DateField
                control={form.control}
                name="effectiveDate"
                label={t('students.effectiveDate')}
                hint={t('students.effectiveDateHint')}
            />
        </FormSheet>
    );
};

export default ClassChangeSheet;

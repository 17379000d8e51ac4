import { saveStudentSchema } from '@madang/domain/students/schemas';

import { FormSheet, SelectField } from '../../../components';
import { updateStudent } from '../../../src/api/students';
import { useSchemaForm } from '../../../src/hooks/useSchemaForm';
import { useText } from '../../../src/hooks/useText';
import { useToday } from '../../../src/hooks/useTime';
import { listStopOptions } from '../../options';

const stopFormSchema = saveStudentSchema.shape.student.pick({
    shuttleStopId: true,
    toHomeStopId: true,
});

const StopSheet = ({ student, routes, onClose }) => {
    const { t } = useText();
    const today = useToday();
    const form = useSchemaForm(stopFormSchema, student);

    return (
        <FormSheet
            title={t('shuttle.assignStops')}
            message={routes.length === 0 && t('shuttle.noRoutesForStops')}
            form={form}
            perform={updateStudent}
            buildInput={(changes) => ({ student, today, changes })}
            onClose={onClose}
        >
            <SelectField
                control={form.control}
                name="shuttleStopId"
                label={t('shuttle.pickupStop')}
                options={listStopOptions(routes, t('shuttle.notUsed'))}
            />
            <SelectField
                control={form.control}
                name="toHomeStopId"
                label={t('shuttle.homeStop')}
                options={listStopOptions(routes, t('shuttle.sameAsPickup'))}
            />
        </FormSheet>
    );
};

export default StopSheet;

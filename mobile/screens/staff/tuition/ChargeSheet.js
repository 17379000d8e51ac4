import { addDays } from '@madang/domain/dates';
import { idSchema } from '@madang/domain/fields';
import { chargeSchema } from '@madang/domain/tuition/schemas';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import {
    AmountField,
    ChipField,
    DateField,
    FormSheet,
    SelectField,
    TextField,
} from '../../../components';
import { createClassInvoices, createInvoice } from '../../../src/api/tuition';
import { useClasses } from '../../../src/hooks/useClasses';
import { useDraftId } from '../../../src/hooks/useDraft';
import { useMembership } from '../../../src/hooks/useMembership';
import { useSchemaForm } from '../../../src/hooks/useSchemaForm';
import { useText } from '../../../src/hooks/useText';
import { useToday } from '../../../src/hooks/useTime';
import { listClassOptions, listStudentOptions } from '../../options';

const DEFAULT_PAYMENT_TERM_DAYS = 7;

const chargeFormSchema = chargeSchema.extend({
    target: z.enum(['student', 'class']),
    targetId: idSchema,
});

const createCharge = (firebase, { academyId, target, targetId, ...charge }) =>
    target === 'class'
        ? createClassInvoices(firebase, { academyId, charge: { ...charge, classId: targetId } })
        : createInvoice(firebase, { academyId, invoice: { ...charge, studentId: targetId } });

const TargetFields = ({ form }) => {
    const text = useText();
    const { t } = text;
    const { control } = form;
    const target = useWatch({ control, name: 'target' });
    const { students = [], classSessions = [] } = useClasses().data ?? {};
    const options =
        target === 'class'
            ? listClassOptions(
                  classSessions.filter(({ enrolledCount }) => enrolledCount > 0),
                  text,
              )
            : listStudentOptions(students, text);

    return (
        <>
            <ChipField
                control={control}
                name="target"
                options={['student', 'class'].map((value) => ({
                    value,
                    label: t(`tuition.targets.${value}`),
                }))}
                onValueChange={() => form.setValue('targetId', null)}
            />
            <SelectField
                control={control}
                name="targetId"
                label={t(`fields.${target}`)}
                options={options}
                emptyMessage={t('students.empty')}
            />
        </>
    );
};

/** Creates an invoice for `studentId` or, without it, for a chosen student or a whole class. */
const ChargeSheet = ({ studentId = null, onClose }) => {
    const { t } = useText();
    const { academyId } = useMembership();
    const id = useDraftId();
    const form = useSchemaForm(chargeFormSchema, {
        target: 'student',
        targetId: studentId,
        amountKrw: '',
        dueDate: addDays(useToday(), DEFAULT_PAYMENT_TERM_DAYS),
        memo: '',
    });
    const { control } = form;

    return (
        <FormSheet
            title={t('tuition.create')}
            form={form}
            perform={createCharge}
            buildInput={(values) => ({ ...values, academyId, id })}
            submitLabel={t('tuition.sendInvoice')}
            successMessage={t('common.sent')}
            onClose={onClose}
        >
            {!studentId && <TargetFields form={form} />}
            <AmountField control={control} name="amountKrw" label={t('tuition.amount')} />
            <DateField control={control} name="dueDate" label={t('tuition.dueDate')} />
            <TextField
                control={control}
                name="memo"
                label={t('tuition.memo')}
                placeholder={t('tuition.memoPlaceholder')}
            />
        </FormSheet>
    );
};

export default ChargeSheet;

import { DEFAULT_BILLING_DAY } from '@madang/domain/tuition/billing';
import { tuitionPlanSchema } from '@madang/domain/tuition/schemas';
import mapValues from 'lodash/mapValues';

import { AmountField, Button, FieldPair, FormSheet, TextField } from '../../../components';
import { saveTuitionPlan } from '../../../src/api/tuition';
import { useSchemaForm } from '../../../src/hooks/useSchemaForm';
import { useText } from '../../../src/hooks/useText';

const EMPTY_PLAN = {
    monthlyFeeKrw: '',
    discountName: '',
    discountKrw: '',
    billingDay: DEFAULT_BILLING_DAY,
};

/** Edits `plan`, or creates one that starts from the fields of `suggestedPlan`. */
const TuitionPlanSheet = ({ student, plan, suggestedPlan, onRemove, onClose }) => {
    const { t } = useText();
    const form = useSchemaForm(
        tuitionPlanSchema,
        mapValues(plan ?? { ...EMPTY_PLAN, ...suggestedPlan }, String),
    );
    const { control } = form;

    return (
        <FormSheet
            title={t('plans.title')}
            message={t('plans.hint', { name: student.name })}
            form={form}
            perform={saveTuitionPlan}
            buildInput={(values) => ({
                academyId: student.academyId,
                studentId: student.id,
                plan: values,
            })}
            secondaryButton={
                plan && (
                    <Button
                        variant="destructiveSecondary"
                        label={t('plans.remove')}
                        onPress={onRemove}
                    />
                )
            }
            onClose={onClose}
        >
            <AmountField control={control} name="monthlyFeeKrw" label={t('plans.monthlyFee')} />
            <FieldPair>
                <TextField
                    control={control}
                    name="discountName"
                    label={t('plans.discountName')}
                    placeholder={t('plans.discountPlaceholder')}
                />
                <AmountField control={control} name="discountKrw" label={t('plans.discount')} />
            </FieldPair>
            <TextField
                control={control}
                name="billingDay"
                kind="number"
                label={t('plans.billingDay')}
                hint={t('plans.billingDayHint')}
            />
        </FormSheet>
    );
};

export default TuitionPlanSheet;

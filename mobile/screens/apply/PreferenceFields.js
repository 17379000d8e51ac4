import { useWatch } from 'react-hook-form';

import { ChipField, FormField, IconTile, RowGroup, SwitchRow, TextField } from '../../components';
import { useText } from '../../src/hooks/useText';
import { toTextOption } from '../options';
import PreferredSlotsInput from './PreferredSlotsInput';

const PreferenceFields = ({ control, programs }) => {
    const { t } = useText();
    const needsShuttle = useWatch({ control, name: 'needsShuttle' });

    return (
        <>
            <ChipField
                control={control}
                name="program"
                label={t('fields.program')}
                options={programs.map(toTextOption)}
            />
            <FormField control={control} name="preferredSlots" label={t('fields.preferredDays')}>
                {(field) => <PreferredSlotsInput {...field} />}
            </FormField>
            <FormField control={control} name="needsShuttle">
                {({ value, onChange }) => (
                    <RowGroup>
                        <SwitchRow
                            leading={<IconTile icon="van-passenger" tone="info" />}
                            title={t('fields.needsShuttle')}
                            value={value}
                            onChange={onChange}
                        />
                    </RowGroup>
                )}
            </FormField>
            {needsShuttle && (
                <TextField
                    control={control}
                    name="pickupAddress"
                    label={t('fields.pickupAddress')}
                    placeholder={t('fields.pickupAddressPlaceholder')}
                />
            )}
            <TextField
                control={control}
                name="note"
                kind="note"
                label={t('fields.optionalNote')}
                placeholder={t('fields.notePlaceholder')}
            />
        </>
    );
};

export default PreferenceFields;

import ChoiceRow from '../lists/ChoiceRow';
import RowGroup from '../lists/RowGroup';
import FormField from './FormField';

const CheckboxField = ({ control, name, title, subtitle }) => (
    <FormField control={control} name={name}>
        {({ value, onChange }) => (
            <RowGroup>
                <ChoiceRow
                    title={title}
                    subtitle={subtitle}
                    isSelected={value}
                    onPress={() => onChange(!value)}
                />
            </RowGroup>
        )}
    </FormField>
);

export default CheckboxField;

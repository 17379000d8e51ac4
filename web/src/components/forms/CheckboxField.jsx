import { Checkbox } from '@mantine/core';

import { useField } from '../../hooks/useField.js';

const CheckboxField = ({ name, label }) => {
    const { value, ...field } = useField(name);
    return <Checkbox {...field} checked={value} label={label} />;
};

export default CheckboxField;

import { Radio, Stack } from '@mantine/core';

import { useField } from '../../hooks/useField.js';

/** Each of `options` is `{ value, label, description }`. */
const RadioField = ({ name, label, options }) => {
    const { value, onChange } = useField(name);
    const selectOption = (text) =>
        onChange(options.find((option) => String(option.value) === text).value);

    return (
        <Radio.Group
            name={name}
            label={label}
            size="md"
            value={String(value)}
            onChange={selectOption}
        >
            <Stack mt="xs">
                {options.map((option) => (
                    <Radio key={option.label} {...option} value={String(option.value)} />
                ))}
            </Stack>
        </Radio.Group>
    );
};

export default RadioField;

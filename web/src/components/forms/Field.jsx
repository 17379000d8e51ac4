import { TextInput } from '@mantine/core';

import { useField } from '../../hooks/useField.js';

/** Binds a Mantine `input` to the field `name` of the enclosing `ActionForm`. */
const Field = ({ name, input: Input = TextInput, ...props }) => (
    <Input {...useField(name)} {...props} />
);

export default Field;

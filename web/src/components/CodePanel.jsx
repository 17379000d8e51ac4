import { Paper, Text } from '@mantine/core';
import { useId } from 'react';

/** Shows a `code` that someone has to read out or type. */
const CodePanel = ({ label, code, color = 'primary' }) => {
    const id = useId();
    return (
        <Paper bg={`var(--${color}-container)`} c={color} p="md" ta="center">
            <Text component="label" htmlFor={id} size="sm" fw={700}>
                {label}
            </Text>
            <Text
                component="output"
                id={id}
                display="block"
                fz={{ base: 24, xs: 30 }}
                fw={700}
                lts={1}
            >
                {code}
            </Text>
        </Paper>
    );
};

export default CodePanel;

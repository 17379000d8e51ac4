import { Paper, Stack, Text, Title } from '@mantine/core';

const Card = ({ title, description, children, ...props }) => (
    <Paper
        radius="lg"
        p={{ base: 'md', sm: 'lg' }}
        bd="1px solid var(--outline-variant)"
        {...props}
    >
        <Stack h="100%">
            {title && (
                <div>
                    <Title order={2}>{title}</Title>
                    {description && (
                        <Text size="sm" c="dimmed" mt={4}>
                            {description}
                        </Text>
                    )}
                </div>
            )}
            {children}
        </Stack>
    </Paper>
);

export default Card;

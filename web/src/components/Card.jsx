import { Paper, Stack, Text, Title } from '@mantine/core';

const Card = ({ leading, title, titleOrder = 2, description, children, ...props }) => (
    <Paper
        radius="lg"
        p={{ base: 'md', sm: 'lg' }}
        bd="1px solid var(--outline-variant)"
        {...props}
    >
        <Stack h="100%">
            {leading}
            {title && (
                <div>
                    <Title order={titleOrder}>{title}</Title>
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

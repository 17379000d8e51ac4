import { Group, Stack, Text, Title } from '@mantine/core';

import IconTile from './IconTile.jsx';

/** An empty, failed or finished state. `children` are its buttons. */
const StatusMessage = ({ icon, color, title, titleOrder = 2, body, children }) => (
    <Stack align="center" gap="xs" py="xl" ta="center">
        <IconTile path={icon} color={color} size={80} radius="50%" mb="sm" />
        <Title order={titleOrder} fz={22}>
            {title}
        </Title>
        <Text c="dimmed" maw={460}>
            {body}
        </Text>
        {children && (
            <Group justify="center" gap="sm" mt="md">
                {children}
            </Group>
        )}
    </Stack>
);

export default StatusMessage;

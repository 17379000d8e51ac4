import { Group, Text } from '@mantine/core';

import classes from './RowList.module.css';

/** `children` are the row's actions. They move to a second line when the first is too narrow. */
export const Row = ({ leading, title, badge, description, children }) => (
    <Group component="li" gap="xs">
        <Group flex="1 1 14rem" gap="sm" wrap="nowrap">
            {leading}
            <div>
                <Group gap="0.125rem 0.5rem">
                    <Text fw={700}>{title}</Text>
                    {badge}
                </Group>
                <Text size="sm" c="dimmed">
                    {description}
                </Text>
            </div>
        </Group>
        {children && (
            <Group gap="xs" ml="auto">
                {children}
            </Group>
        )}
    </Group>
);

const RowList = ({ children }) => <ul className={classes.list}>{children}</ul>;

export default RowList;

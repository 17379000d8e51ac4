import { Box, Group, Stack, Text, Title } from '@mantine/core';
import { useDocumentTitle } from '@mantine/hooks';
import { useTranslation } from 'react-i18next';

/** A page's heading, its main `action` and its content. `width` centers it in a narrow column. */
const Page = ({ title, description, action, width, children }) => {
    const { t } = useTranslation();
    useDocumentTitle(`${title} · ${t('common.appName')}`);

    return (
        <Stack gap="lg" w="100%" maw={width} mx="auto">
            <Group className="screen-only">
                <Box flex="1 1 18rem">
                    <Title>{title}</Title>
                    {description && (
                        <Text c="dimmed" mt={4}>
                            {description}
                        </Text>
                    )}
                </Box>
                {action}
            </Group>
            {children}
        </Stack>
    );
};

export default Page;

import { Center, SimpleGrid, Stack, Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';

import Card from '../../components/Card.jsx';
import Mark from '../../components/Mark.jsx';
import Page from '../../components/Page.jsx';

/** A `Page` beside the brand panel. */
const AccountFrame = (pageProps) => {
    const { t } = useTranslation();
    return (
        <Card radius="xl" p="md">
            <SimpleGrid cols={{ base: 1, md: 2 }}>
                <Stack
                    visibleFrom="md"
                    align="center"
                    justify="center"
                    gap="xl"
                    mih={600}
                    p="xl"
                    bdrs="lg"
                    bg="var(--hero)"
                >
                    <Mark size={200} />
                    <Text c="var(--on-hero)" fz={22} fw={700} ta="center" maw={340}>
                        {t('common.tagline')}
                    </Text>
                </Stack>
                <Center py={{ base: 'xs', sm: 'xl' }}>
                    <Page width={420} {...pageProps} />
                </Center>
            </SimpleGrid>
        </Card>
    );
};

export default AccountFrame;

import { Group, SimpleGrid, Stack, Text, ThemeIcon, Title } from '@mantine/core';
import { useDocumentTitle } from '@mantine/hooks';
import {
    mdiBusSide,
    mdiCalendarOutline,
    mdiClipboardCheckOutline,
    mdiFileAccountOutline,
    mdiFileExcelOutline,
    mdiWalletOutline,
} from '@mdi/js';
import { useTranslation } from 'react-i18next';

import Card from '../../components/Card.jsx';
import IconTile from '../../components/IconTile.jsx';
import LinkButton from '../../components/LinkButton.jsx';
import { useAccount } from '../../hooks/useAccount.js';
import AppIllustration from './AppIllustration.jsx';

const FEATURES = [
    { name: 'admissions', icon: mdiFileAccountOutline, color: 'primary' },
    { name: 'attendance', icon: mdiClipboardCheckOutline, color: 'success' },
    { name: 'shuttle', icon: mdiBusSide, color: 'info' },
    { name: 'tuition', icon: mdiWalletOutline, color: 'warning' },
    { name: 'schedule', icon: mdiCalendarOutline, color: 'error' },
    { name: 'excel', icon: mdiFileExcelOutline, color: 'success' },
];
const STEP_NAMES = ['register', 'import', 'invite'];

const Section = ({ title, children }) => (
    <Stack component="section" gap="xl">
        <Title order={2} fz={{ base: 24, sm: 32 }} ta="center">
            {title}
        </Title>
        <SimpleGrid cols={{ base: 1, sm: 3 }}>{children}</SimpleGrid>
    </Stack>
);

const LandingPage = () => {
    const { t } = useTranslation();
    const startLink = useAccount()
        ? { to: '/dashboard', children: t('landing.openAcademy') }
        : { to: '/register', children: t('landing.register') };
    useDocumentTitle(t('common.appName'));

    return (
        <Stack gap={64}>
            <SimpleGrid
                cols={{ base: 1, md: 2 }}
                spacing={40}
                p={{ base: 'lg', sm: 56 }}
                bdrs="xl"
                bg="var(--hero)"
                c="var(--on-hero)"
            >
                <Stack justify="center" gap="lg">
                    <Text fw={700}>{t('landing.audience')}</Text>
                    <Title fz={{ base: 32, sm: 48 }} lh={1.2}>
                        {t('landing.title')}
                    </Title>
                    <Text size="lg">{t('landing.body')}</Text>
                    <Group gap="sm">
                        <LinkButton
                            {...startLink}
                            flex="1 0 auto"
                            h={52}
                            variant="white"
                            c="var(--hero)"
                        />
                        <LinkButton
                            to="/apply"
                            flex="1 0 auto"
                            h={52}
                            variant="outline"
                            color="var(--on-hero)"
                        >
                            {t('apply.codeTitle')}
                        </LinkButton>
                    </Group>
                </Stack>
                <AppIllustration />
            </SimpleGrid>
            <Section title={t('landing.featuresTitle')}>
                {FEATURES.map(({ name, icon, color }) => (
                    <Card
                        key={name}
                        leading={<IconTile path={icon} color={color} />}
                        titleOrder={3}
                        title={t(`landing.features.${name}.title`)}
                        description={t(`landing.features.${name}.body`)}
                    />
                ))}
            </Section>
            <Section title={t('landing.stepsTitle')}>
                {STEP_NAMES.map((name, index) => (
                    <Card
                        key={name}
                        leading={
                            <ThemeIcon size={36} radius="xl" fw={700}>
                                {index + 1}
                            </ThemeIcon>
                        }
                        titleOrder={3}
                        title={t(`landing.steps.${name}.title`)}
                        description={t(`landing.steps.${name}.body`)}
                    />
                ))}
            </Section>
            <Stack
                align="center"
                ta="center"
                gap="lg"
                px="lg"
                py={48}
                bdrs="xl"
                bg="var(--primary-container)"
            >
                <Title order={2} fz={{ base: 22, sm: 26 }}>
                    {t('common.tagline')}
                </Title>
                <LinkButton {...startLink} h={52} px="xl" />
            </Stack>
        </Stack>
    );
};

export default LandingPage;

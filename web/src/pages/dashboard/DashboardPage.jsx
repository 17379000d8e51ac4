import { Grid, Paper, SimpleGrid, Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';

import Card from '../../components/Card.jsx';
import CodePanel from '../../components/CodePanel.jsx';
import CopyTextButton from '../../components/CopyTextButton.jsx';
import LinkButton from '../../components/LinkButton.jsx';
import Loadable from '../../components/Loadable.jsx';
import Page from '../../components/Page.jsx';
import { useAcademy, useAcademyCollections } from '../../hooks/useAcademy.js';
import { getSiteUrl } from '../../links.js';
import SetupChecklist from './SetupChecklist.jsx';
import { summarizeSetup } from './summarizeSetup.js';

const COLLECTION_NAMES = ['members', 'classSessions', 'students'];
const TOTAL_NAMES = ['students', 'parents', 'classes', 'staff'];

const Totals = ({ setup }) => {
    const { t } = useTranslation();
    return (
        <SimpleGrid cols={{ base: 2, sm: 4 }} spacing="sm" p="md" bdrs="lg" bg="var(--hero)">
            {TOTAL_NAMES.map((name) => (
                <Paper key={name} p="md" bg="var(--hero-variant)" c="var(--on-hero)">
                    <Text fz={26} fw={700}>
                        {setup[name].count.toLocaleString()}
                    </Text>
                    <Text size="sm">{t(`dashboard.totals.${name}`)}</Text>
                </Paper>
            ))}
        </SimpleGrid>
    );
};

const JoinCodeCard = ({ joinCode }) => {
    const { t } = useTranslation();
    return (
        <Card title={t('dashboard.admissions')} description={t('dashboard.admissionsHint')}>
            <CodePanel label={t('common.joinCode')} code={joinCode} />
            <CopyTextButton text={getSiteUrl(`/apply/${joinCode}`)}>
                {t('dashboard.copyLink')}
            </CopyTextButton>
            <LinkButton to="/poster" variant="subtle">
                {t('dashboard.printPoster')}
            </LinkButton>
        </Card>
    );
};

const Overview = ({ joinCode, setup }) => (
    <Grid gap="lg">
        <Grid.Col>
            <Totals setup={setup} />
        </Grid.Col>
        <Grid.Col span={{ base: 12, lg: 8 }}>
            <SetupChecklist setup={setup} />
        </Grid.Col>
        <Grid.Col span={{ base: 12, lg: 4 }}>
            <JoinCodeCard joinCode={joinCode} />
        </Grid.Col>
    </Grid>
);

const DashboardPage = () => {
    const { t } = useTranslation();
    const academy = useAcademy();
    const result = useAcademyCollections(COLLECTION_NAMES);

    return (
        <Page title={academy.name} description={t('dashboard.description')}>
            <Loadable result={result}>
                {(data) => (
                    <Overview joinCode={academy.joinCode} setup={summarizeSetup(academy, data)} />
                )}
            </Loadable>
        </Page>
    );
};

export default DashboardPage;

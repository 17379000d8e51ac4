import { PRIVACY_NOTICE } from '@madang/domain/privacy/notice';
import { Stack, Text, Title } from '@mantine/core';
import { useTranslation } from 'react-i18next';

import Card from '../../components/Card.jsx';
import LinkButton from '../../components/LinkButton.jsx';
import Page from '../../components/Page.jsx';

const PrivacyPage = () => {
    const { t, i18n } = useTranslation();
    return (
        <Page width={720} title={t('nav.privacy')} description={t('privacy.description')}>
            <Card>
                {PRIVACY_NOTICE[i18n.language].map(({ title, body }) => (
                    <Stack key={title} gap={4} mb="xs">
                        <Title order={2}>{title}</Title>
                        <Text c="dimmed">{body}</Text>
                    </Stack>
                ))}
                <LinkButton to="/delete-account" variant="default">
                    {t('deletion.request')}
                </LinkButton>
            </Card>
        </Page>
    );
};

export default PrivacyPage;

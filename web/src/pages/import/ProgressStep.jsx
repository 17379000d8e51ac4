import { Progress, Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';

import Card from '../../components/Card.jsx';
import NavigationGuard from '../../components/forms/NavigationGuard.jsx';

const ProgressStep = ({ sentCount, rowCount }) => {
    const { t } = useTranslation();
    return (
        <Card title={t('import.progressTitle')} description={t('import.progressBody')}>
            <Progress
                animated
                size="xl"
                value={(100 * sentCount) / rowCount}
                aria-label={t('import.progressTitle')}
            />
            <Text fw={700} role="status">
                {t('import.progress', { sentCount, rowCount })}
            </Text>
            <NavigationGuard />
        </Card>
    );
};

export default ProgressStep;

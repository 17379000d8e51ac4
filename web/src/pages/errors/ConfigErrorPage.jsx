import { Center } from '@mantine/core';
import { mdiCogOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';

import StatusMessage from '../../components/StatusMessage.jsx';

const ConfigErrorPage = ({ error }) => {
    const { t } = useTranslation();
    return (
        <Center component="main" h="100dvh" p="md">
            <StatusMessage
                icon={mdiCogOutline}
                color="warning"
                titleOrder={1}
                title={t('common.notConfigured')}
                body={error.message}
            />
        </Center>
    );
};

export default ConfigErrorPage;

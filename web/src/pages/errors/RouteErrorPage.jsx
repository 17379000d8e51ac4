import { Button, Center } from '@mantine/core';
import { useNetwork } from '@mantine/hooks';
import { mdiCloudAlertOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';

import StatusMessage from '../../components/StatusMessage.jsx';

const RouteErrorPage = () => {
    const { t } = useTranslation();
    const { online } = useNetwork();
    const reloadPage = () => window.location.reload();

    return (
        <Center component="main" h="100dvh" p="md">
            <StatusMessage
                icon={mdiCloudAlertOutline}
                color="error"
                titleOrder={1}
                title={t('common.loadFailed')}
                body={t(online ? 'errors.unexpected' : 'errors.offline')}
            >
                <Button onClick={reloadPage}>{t('common.retry')}</Button>
            </StatusMessage>
        </Center>
    );
};

export default RouteErrorPage;

import { describeFailure } from '@madang/domain/failures';
import { Button } from '@mantine/core';
import { useNetwork } from '@mantine/hooks';
import { mdiCloudAlertOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';

import ListSkeleton from './ListSkeleton.jsx';
import StatusMessage from './StatusMessage.jsx';

/** Renders `children(data)` of a `useSubscription` result, or its loading or failed state. */
const Loadable = ({ result: { data, failure, retry }, children }) => {
    const { t } = useTranslation();
    const { online } = useNetwork();

    if (data !== undefined) {
        return children(data);
    }
    if (failure || !online) {
        return (
            <StatusMessage
                icon={mdiCloudAlertOutline}
                color="warning"
                title={t('common.loadFailed')}
                body={online ? describeFailure(t, failure) : t('errors.offline')}
            >
                <Button onClick={retry}>{t('common.retry')}</Button>
            </StatusMessage>
        );
    }
    return <ListSkeleton />;
};

export default Loadable;

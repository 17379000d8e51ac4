import { Button, Group, Skeleton, Stack } from '@mantine/core';
import { useNetwork } from '@mantine/hooks';
import { mdiCloudAlertOutline } from '@mdi/js';
import times from 'lodash/times.js';
import { useTranslation } from 'react-i18next';

import { describeFailure } from '../i18n/describeFailure.js';
import Card from './Card.jsx';
import StatusMessage from './StatusMessage.jsx';

const SKELETON_ROW_COUNT = 4;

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
    return (
        <Card role="progressbar" aria-label={t('common.loading')}>
            {times(SKELETON_ROW_COUNT, (index) => (
                <Group key={index} py={4}>
                    <Skeleton circle height={44} />
                    <Stack flex={1} gap="xs">
                        <Skeleton height={14} width="40%" />
                        <Skeleton height={10} width="65%" />
                    </Stack>
                </Group>
            ))}
        </Card>
    );
};

export default Loadable;

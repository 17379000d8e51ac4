import { Group, Skeleton, Stack } from '@mantine/core';
import times from 'lodash/times.js';
import { useTranslation } from 'react-i18next';

import Card from './Card.jsx';

const ROW_COUNT = 4;

const ListSkeleton = () => {
    const { t } = useTranslation();
    return (
        <Card role="progressbar" aria-label={t('common.loading')}>
            {times(ROW_COUNT, (index) => (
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

export default ListSkeleton;

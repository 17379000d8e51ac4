import { Loader, Stack } from '@mantine/core';
import { useTranslation } from 'react-i18next';

import Mark from '../components/Mark.jsx';

const Splash = () => {
    const { t } = useTranslation();
    return (
        <Stack
            h="100dvh"
            align="center"
            justify="center"
            role="progressbar"
            aria-label={t('common.loading')}
        >
            <Mark size={72} />
            <Loader type="dots" />
        </Stack>
    );
};

export default Splash;

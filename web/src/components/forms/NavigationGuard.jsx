import { Button, Group, Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { useBeforeUnload, useBlocker } from 'react-router';

import Dialog from '../Dialog.jsx';

const preventUnload = (event) => event.preventDefault();

/** While mounted, asks before the user leaves the page. */
const NavigationGuard = () => {
    const { t } = useTranslation();
    const blocker = useBlocker(
        ({ currentLocation, nextLocation }) => currentLocation.pathname !== nextLocation.pathname,
    );
    useBeforeUnload(preventUnload);

    if (blocker.state !== 'blocked') {
        return null;
    }
    return (
        <Dialog title={t('leave.title')} onClose={blocker.reset}>
            <Text>{t('leave.body')}</Text>
            <Group grow gap="sm" mt="lg">
                <Button variant="default" onClick={blocker.reset}>
                    {t('leave.stay')}
                </Button>
                <Button color="error" onClick={blocker.proceed}>
                    {t('leave.confirm')}
                </Button>
            </Group>
        </Dialog>
    );
};

export default NavigationGuard;

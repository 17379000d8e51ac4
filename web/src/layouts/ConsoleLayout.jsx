import { Box, Burger, Drawer, Flex, Stack } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { mdiDomain } from '@mdi/js';
import compact from 'lodash/compact.js';
import sortBy from 'lodash/sortBy.js';
import { Suspense } from 'react';
import { useTranslation } from 'react-i18next';
import { Outlet, useLocation } from 'react-router';

import LinkButton from '../components/LinkButton.jsx';
import ListSkeleton from '../components/ListSkeleton.jsx';
import Loadable from '../components/Loadable.jsx';
import StatusMessage from '../components/StatusMessage.jsx';
import { useOperatedAcademies, useSelectedAcademyId } from '../hooks/useOperatedAcademies.js';
import ConsoleNavigation from './ConsoleNavigation.jsx';
import Footer from './Footer.jsx';
import Header from './Header.jsx';
import classes from './layouts.module.css';
import PublicLayout from './PublicLayout.jsx';

/** The frame of the operator's pages. It provides the academy that `useAcademy` returns. */
const ConsoleLayout = () => {
    const { t } = useTranslation();
    const { pathname } = useLocation();
    const result = useOperatedAcademies();
    const [selectedId, setSelectedId] = useSelectedAcademyId();
    const [isDrawerOpen, drawer] = useDisclosure();
    const academies = sortBy(compact(Object.values(result.data ?? {})), 'name');
    const academy = academies.find(({ id }) => id === selectedId) ?? academies[0];

    if (!academy) {
        return (
            <PublicLayout>
                <Loadable result={result}>
                    {() => (
                        <StatusMessage
                            icon={mdiDomain}
                            titleOrder={1}
                            title={t('noAcademy.title')}
                            body={t('noAcademy.body')}
                        >
                            <LinkButton to="/register">{t('nav.register')}</LinkButton>
                        </StatusMessage>
                    )}
                </Loadable>
            </PublicLayout>
        );
    }

    const navigation = (
        <ConsoleNavigation
            academy={academy}
            academies={academies}
            onSelectAcademy={setSelectedId}
            onNavigate={drawer.close}
        />
    );
    return (
        <div className={classes.root}>
            <Header
                homePath="/dashboard"
                menuButton={
                    <Burger
                        hiddenFrom="md"
                        size="sm"
                        w={40}
                        h={48}
                        aria-label={t('nav.menu')}
                        onClick={drawer.open}
                    />
                }
            />
            <Drawer
                size={300}
                title={t('nav.menu')}
                closeButtonProps={{ 'aria-label': t('common.close'), size: 'xl' }}
                opened={isDrawerOpen}
                onClose={drawer.close}
            >
                {navigation}
            </Drawer>
            <Flex flex={1}>
                <Box className={`${classes.sidebar} screen-only`} visibleFrom="md">
                    {navigation}
                </Box>
                <Stack flex={1} miw={0} gap={0}>
                    <main className={classes.main}>
                        <Suspense key={`${academy.id}${pathname}`} fallback={<ListSkeleton />}>
                            <Outlet context={academy} />
                        </Suspense>
                    </main>
                    <Footer />
                </Stack>
            </Flex>
        </div>
    );
};

export default ConsoleLayout;

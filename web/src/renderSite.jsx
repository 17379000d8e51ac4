import '@mantine/core/styles.layer.css';
import './theme/global.css';

import { MantineProvider } from '@mantine/core';
import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';
import { I18nextProvider } from 'react-i18next';
import { createHashRouter, RouterProvider } from 'react-router';

import { createApi } from './api/createApi.js';
import { ApiContext } from './hooks/useApi.js';
import { createSiteTranslator } from './i18n/createSiteTranslator.js';
import ConfigErrorPage from './pages/errors/ConfigErrorPage.jsx';
import { ROUTES } from './routes.js';
import faviconUrl from './theme/favicon.svg';
import { resolveCssVariables, THEME } from './theme/theme.js';

const createContent = (connectFirebase) => {
    try {
        return (
            <ApiContext value={createApi(connectFirebase())}>
                <RouterProvider router={createHashRouter(ROUTES)} />
            </ApiContext>
        );
    } catch (error) {
        return <ConfigErrorPage error={error} />;
    }
};

/** `connectFirebase` returns `{ auth, db, functions }`. If it throws, the page shows the error. */
export const renderSite = (connectFirebase) =>
    createRoot(document.getElementById('root')).render(
        <StrictMode>
            <link rel="icon" href={faviconUrl} />
            <I18nextProvider i18n={createSiteTranslator()}>
                <MantineProvider
                    theme={THEME}
                    cssVariablesResolver={resolveCssVariables}
                    defaultColorScheme="auto"
                >
                    {createContent(connectFirebase)}
                </MantineProvider>
            </I18nextProvider>
        </StrictMode>,
    );

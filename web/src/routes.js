import { lazy } from 'react';

import ConsoleLayout from './layouts/ConsoleLayout.jsx';
import PublicLayout from './layouts/PublicLayout.jsx';
import RootLayout from './layouts/RootLayout.jsx';
import SignedInLayout from './layouts/SignedInLayout.jsx';
import AcademyPage from './pages/academy/AcademyPage.jsx';
import PasswordResetPage from './pages/account/PasswordResetPage.jsx';
import RegisterPage from './pages/account/RegisterPage.jsx';
import SignInPage from './pages/account/SignInPage.jsx';
import ApplicationPage from './pages/admission/ApplicationPage.jsx';
import JoinCodePage from './pages/admission/JoinCodePage.jsx';
import StatusPage from './pages/admission/StatusPage.jsx';
import DashboardPage from './pages/dashboard/DashboardPage.jsx';
import NotFoundPage from './pages/errors/NotFoundPage.jsx';
import RouteErrorPage from './pages/errors/RouteErrorPage.jsx';
import LandingPage from './pages/landing/LandingPage.jsx';
import InviteSlipsPage from './pages/print/InviteSlipsPage.jsx';
import PosterPage from './pages/print/PosterPage.jsx';
import DeletionPage from './pages/privacy/DeletionPage.jsx';
import PrivacyPage from './pages/privacy/PrivacyPage.jsx';
import StaffPage from './pages/staff/StaffPage.jsx';

// The spreadsheet libraries are large, so they load with the pages that use them.
const ImportPage = lazy(() => import('./pages/import/ImportPage.jsx'));
const ExportPage = lazy(() => import('./pages/export/ExportPage.jsx'));

const PUBLIC_ROUTES = [
    { index: true, Component: LandingPage },
    { path: 'register', Component: RegisterPage },
    { path: 'sign-in', Component: SignInPage },
    { path: 'reset-password', Component: PasswordResetPage },
    { path: 'apply', Component: JoinCodePage },
    { path: 'apply/:joinCode', Component: ApplicationPage },
    { path: 'status/:statusToken', Component: StatusPage },
    { path: 'privacy', Component: PrivacyPage },
    { Component: SignedInLayout, children: [{ path: 'delete-account', Component: DeletionPage }] },
    { path: '*', Component: NotFoundPage },
];

const CONSOLE_ROUTES = [
    { path: 'dashboard', Component: DashboardPage },
    { path: 'academy', Component: AcademyPage },
    { path: 'staff', Component: StaffPage },
    { path: 'import', Component: ImportPage },
    { path: 'invites', Component: InviteSlipsPage },
    { path: 'poster', Component: PosterPage },
    { path: 'export', Component: ExportPage },
];

export const ROUTES = [
    {
        Component: RootLayout,
        ErrorBoundary: RouteErrorPage,
        children: [
            { Component: PublicLayout, children: PUBLIC_ROUTES },
            {
                Component: SignedInLayout,
                children: [{ Component: ConsoleLayout, children: CONSOLE_ROUTES }],
            },
        ],
    },
];

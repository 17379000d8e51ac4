import ConsoleLayout from './layouts/ConsoleLayout.jsx';
import PublicLayout from './layouts/PublicLayout.jsx';
import RootLayout from './layouts/RootLayout.jsx';
import SignedInLayout from './layouts/SignedInLayout.jsx';
import AcademyPage from './pages/academy/AcademyPage.jsx';
import PasswordResetPage from './pages/account/PasswordResetPage.jsx';
import RegisterPage from './pages/account/RegisterPage.jsx';
import SignInPage from './pages/account/SignInPage.jsx';
import DashboardPage from './pages/dashboard/DashboardPage.jsx';
import NotFoundPage from './pages/errors/NotFoundPage.jsx';
import RouteErrorPage from './pages/errors/RouteErrorPage.jsx';
import StaffPage from './pages/staff/StaffPage.jsx';

const PUBLIC_ROUTES = [
    { index: true, Component: SignInPage },
    { path: 'register', Component: RegisterPage },
    { path: 'sign-in', Component: SignInPage },
    { path: 'reset-password', Component: PasswordResetPage },
    { path: '*', Component: NotFoundPage },
];

const CONSOLE_ROUTES = [
    { path: 'dashboard', Component: DashboardPage },
    { path: 'academy', Component: AcademyPage },
    { path: 'staff', Component: StaffPage },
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

import { useEffect, useState } from 'react';
import { Outlet, ScrollRestoration } from 'react-router';

import { AccountContext } from '../hooks/useAccount.js';
import { useApi } from '../hooks/useApi.js';
import Splash from './Splash.jsx';

/** Renders the routes once the stored session has been restored. */
const RootLayout = () => {
    const api = useApi();
    const [account, setAccount] = useState();
    useEffect(() => api.watchUser(setAccount), [api]);

    if (account === undefined) {
        return <Splash />;
    }
    return (
        <AccountContext value={account}>
            <Outlet key={account?.uid} />
            <ScrollRestoration />
        </AccountContext>
    );
};

export default RootLayout;

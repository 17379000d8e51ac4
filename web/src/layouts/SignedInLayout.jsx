import { Navigate, Outlet, useLocation } from 'react-router';

import { useAccount } from '../hooks/useAccount.js';

/** Sends a signed-out visitor to the sign-in page, which returns them here. */
const SignedInLayout = () => {
    const { pathname } = useLocation();
    return useAccount() ? (
        <Outlet />
    ) : (
        <Navigate to="/sign-in" state={{ returnPath: pathname }} replace />
    );
};

export default SignedInLayout;

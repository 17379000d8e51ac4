import { createContext, useContext } from 'react';

export const AccountContext = createContext(null);

/** Returns the signed-in Firebase user, or null. */
export const useAccount = () => useContext(AccountContext);

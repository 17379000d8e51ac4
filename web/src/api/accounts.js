import {
    createUserWithEmailAndPassword,
    onAuthStateChanged,
    sendPasswordResetEmail,
    signInWithEmailAndPassword,
    signOut,
} from 'firebase/auth';

export const createAccountApi = (auth) => ({
    watchUser: (onChange) => onAuthStateChanged(auth, onChange),
    signUp: ({ email, password }) => createUserWithEmailAndPassword(auth, email, password),
    signIn: ({ email, password }) => signInWithEmailAndPassword(auth, email, password),
    signOut: () => signOut(auth),

    /** Resolves for an unknown `email` too, so that the page does not reveal who has an account. */
    sendPasswordReset: async ({ email, language }) => {
        auth.languageCode = language;
        try {
            await sendPasswordResetEmail(auth, email);
        } catch (error) {
            if (error.code !== 'auth/user-not-found') {
                throw error;
            }
        }
    },
});

import {
    createUserWithEmailAndPassword,
    EmailAuthProvider,
    onAuthStateChanged,
    reauthenticateWithCredential,
    sendPasswordResetEmail,
    signInWithEmailAndPassword,
    signOut,
    updatePassword,
} from 'firebase/auth';

export const watchUser = ({ auth }, onChange) =>
    onAuthStateChanged(auth, (user) =>
        onChange(user && { authUserId: user.uid, email: user.email }),
    );

export const getSignedInUserId = async ({ auth }) => {
    await auth.authStateReady();
    return auth.currentUser?.uid;
};

export const signIn = ({ auth }, { email, password }) =>
    signInWithEmailAndPassword(auth, email, password);

export const signUp = ({ auth }, { email, password }) =>
    createUserWithEmailAndPassword(auth, email, password);

export const signOutUser = ({ auth }) => signOut(auth);

/** An unknown `email` succeeds too, so that the form does not reveal who has an account. */
export const requestPasswordReset = async ({ auth }, { email, language }) => {
    auth.languageCode = language;
    try {
        await sendPasswordResetEmail(auth, email);
    } catch (error) {
        if (error.code !== 'auth/user-not-found') {
            throw error;
        }
    }
};

export const changePassword = async ({ auth }, { currentPassword, newPassword }) => {
    const user = auth.currentUser;
    await reauthenticateWithCredential(
        user,
        EmailAuthProvider.credential(user.email, currentPassword),
    );
    await updatePassword(user, newPassword);
};

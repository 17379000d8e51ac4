import { waitFor } from '@testing-library/react-native';

/** Fills the admission form for Arin Song from Welcome, up to its submit button. */
export const fillApplicationForm = async (phone, joinCode) => {
    await phone.pressControls('Apply to an academy');
    await phone.fillFields({ 'Academy code': joinCode });
    await phone.pressControls('Start application');
    await phone.fillFields({ 'Child’s name': 'Arin Song', 'Birth date': '20190514' });
    await phone.pressControls('Next');
    await phone.fillFields({ 'Guardian’s name': 'Hyejin Moon', 'Mobile number': '010-0000-0142' });
    await phone.pressControls(/legal guardian/, 'Next', 'Tuesday');
};

export const submitSignIn = async (phone, { email, password }) => {
    await phone.pressControls('Sign in');
    await phone.fillFields({ Email: email, Password: password });
    await phone.pressControls('Sign in');
};

export const completeSignOut = async (phone) => {
    await phone.pressControls('Profile and settings', 'Sign out', 'Sign out');
    await phone.expectText('Apply to an academy');
};

export const pickTime = async (phone, label, time) => {
    await phone.pressControls(new RegExp(`^${label}, `));
    await phone.fillFields({ Time: time });
};

/** Waits until the results of the queries with `cacheNames` are in the phone's storage. */
export const waitForCache = (phone, cacheNames) =>
    waitFor(() => {
        const storedNames = [...phone.storage.values.keys()].map((key) => key.split('/').at(-1));
        expect(storedNames).toEqual(expect.arrayContaining(cacheNames));
    });

import { buildInvite } from '@madang/domain/test/builders';

import { createAccount, createCredentials, createTestAcademy } from '../support/academy';
import { createFakeDevice } from '../support/fakeServices';
import { submitSignIn } from '../support/flows';
import { interceptRequest } from '../support/interceptRequest';
import { launchApp } from '../support/phone';

test('shows an inline error for a wrong password', async () => {
    const phone = await launchApp();

    await submitSignIn(phone, { ...(await createAccount()), password: 'wrong password' });

    await phone.expectText('The email or password is wrong.');
});

test('shows "Check your connection" when sign-in cannot reach the server', async () => {
    const phone = await launchApp();
    interceptRequest('signInWithPassword', () =>
        Promise.reject(new TypeError('Network request failed')),
    );

    await submitSignIn(phone, createCredentials());

    await phone.expectText('Check your connection');
});

test('offers a retry when sign-in gets no answer', async () => {
    const phone = await launchApp();
    interceptRequest('signInWithPassword', () => new Promise(() => {}));
    await submitSignIn(phone, (await createTestAcademy()).operator);

    await phone.pressControls('Try again');

    await phone.expectText('Hanbit Academy');
});

test('blocks an account that has no academy', async () => {
    const phone = await launchApp({ user: await createAccount() });

    await phone.expectText('Your academy must register on the web first.');
});

test('does not say that an account has no academy before the server has answered', async () => {
    const phone = await launchApp({ user: await createAccount(), isOnline: false });

    await phone.expectText('No connection');
    await phone.expectNoText(/must register/);
});

test('stays signed in after a restart', async () => {
    const academy = await createTestAcademy();
    const phone = await launchApp();
    await submitSignIn(phone, academy.operator);
    await phone.expectText('Hanbit Academy');

    const restartedPhone = await phone.restart();

    await restartedPhone.expectText('Hanbit Academy');
});

test('starts a cooldown after sending a password reset link', async () => {
    const phone = await launchApp();
    await phone.pressControls('Sign in', 'Forgot your password?');
    await phone.fillFields({ Email: (await createAccount()).email });

    await phone.pressControls('Send reset link');

    expect(await phone.findByRole('button', { name: /Send again in \d+ s/ })).toBeDisabled();
});

test('resumes a sign-up that was interrupted before the invite was redeemed', async () => {
    const academy = await createTestAcademy();
    const { inviteCode } = await academy.addDocument(
        'invites',
        buildInvite({ role: 'instructor' }),
    );
    const { email, password } = createCredentials();
    const phone = await launchApp({
        device: createFakeDevice({ launchUrl: `madang://invite/${inviteCode}` }),
    });
    await phone.fillFields({ Email: email, Password: password });
    await phone.pressControls('Create account');
    await phone.expectText('Who is joining?');

    const restartedPhone = await phone.restart();
    await restartedPhone.fillFields({
        'Your name': 'Taemin Oh',
        'Mobile number': '+82 10 0000 0103',
    });
    await restartedPhone.pressControls('Join the academy');

    await restartedPhone.expectText(/^Good \w+, Taemin$/);
});

test('follows the phone’s language', async () => {
    const phone = await launchApp({ device: createFakeDevice({ languageTag: 'ko-KR' }) });

    await phone.expectText('입학 신청하기');
});

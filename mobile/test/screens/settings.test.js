import { DARK_PALETTE } from '@madang/domain/palettes';
import { buildInvite } from '@madang/domain/test/builders';
import { waitFor } from '@testing-library/react-native';

import { signIn } from '../../src/api/auth';
import { createAccount, createTestAcademy, readDocument, TODAY } from '../support/academy';
import { createFakeCalendar } from '../support/fakeServices';
import { completeSignOut, waitForCache } from '../support/flows';
import { launchApp, openScreen } from '../support/phone';

test('saves the profile', async () => {
    const { parent } = await createTestAcademy();
    const phone = await openScreen(parent, 'Settings', 'Eunji Seo');

    await phone.fillFields({ 'Mobile number': '010 0000 0999' });
    await phone.pressControls('Save');

    await waitFor(async () =>
        expect(await readDocument('members', parent.id)).toMatchObject({ phone: '01000000999' }),
    );
});

test('signs in with a changed password', async () => {
    const { parent } = await createTestAcademy();
    const phone = await openScreen(parent, 'Settings', 'Change password');

    await phone.fillFields({ 'Current password': parent.password, 'New password': 'new password' });
    await phone.pressControls('Save');
    await phone.expectNoText('Current password');

    await expect(
        signIn(phone.firebase, { email: parent.email, password: 'new password' }),
    ).resolves.toBeDefined();
});

test('changes the language', async () => {
    const { parent } = await createTestAcademy();

    const phone = await openScreen(parent, 'Settings', 'Language', '한국어');

    await phone.expectText('앱 설정');
});

test('changes the appearance', async () => {
    const { parent } = await createTestAcademy();

    const phone = await openScreen(parent, 'Settings', 'Appearance', 'Dark');

    expect(await phone.findByText('Appearance')).toHaveStyle({ color: DARK_PALETTE.onSurface });
});

test('stores a notification toggle', async () => {
    const { parent } = await createTestAcademy();
    const phone = await openScreen(parent, 'Settings', 'Alerts');

    await phone.pressControls('Shuttle');

    await waitFor(async () =>
        expect(await readDocument('members', parent.id)).toMatchObject({
            notificationSettings: { shuttle: false, tuition: true },
        }),
    );
});

test('shows nothing of the first academy after joining and opening a second', async () => {
    const [firstAcademy, secondAcademy] = await Promise.all([
        createTestAcademy(),
        createTestAcademy(),
    ]);
    await firstAcademy.addStudent({ name: 'Doyun Kim' });
    const student = await secondAcademy.addStudent({ name: 'Sua Kim' });
    const { inviteCode } = await secondAcademy.addDocument(
        'invites',
        buildInvite({ role: 'parent', studentIds: [student.id] }),
    );
    const phone = await openScreen(firstAcademy.parent, 'Settings', 'Join with an invite code');

    await phone.fillFields({ 'Invite code': inviteCode });
    await phone.pressControls('Join the academy');

    await phone.expectText('Sua');
    expect(phone.queryByText(/Doyun/, { includeHiddenElements: true })).toBeNull();
});

test('lets an instructor who is a guardian switch to the parent view', async () => {
    const academy = await createTestAcademy();
    await academy.addStudent({ guardianIds: [academy.instructor.authUserId] });

    const phone = await openScreen(
        academy.instructor,
        'Home',
        'Profile and settings',
        'Switch to the parent view',
    );

    await phone.expectText('Report an absence');
});

test('fills in the parent’s details when applying for a sibling', async () => {
    const { parent } = await createTestAcademy();
    const phone = await openScreen(parent, 'Settings', 'Apply for a sibling');

    await phone.fillFields({ 'Child’s name': 'Sua Kim', 'Birth date': '20201103' });
    await phone.pressControls('Next');

    expect(await phone.findByLabelText('Mobile number')).toHaveDisplayValue('010-0000-0117');
});

test('shows a sibling’s application on Today', async () => {
    const academy = await createTestAcademy();
    await academy.addStudent();
    const phone = await openScreen(academy.parent, 'Settings', 'Apply for a sibling');
    await phone.fillFields({ 'Child’s name': 'Sua Kim', 'Birth date': '20201103' });
    await phone.pressControls(
        'Next',
        /legal guardian/,
        'Next',
        'Tuesday',
        'Submit application',
        'Done',
    );

    await phone.openTab('Today');

    await phone.expectText('Report an absence');
    await phone.expectText('Submitted');
});

test('replaces the first calendar export with the second', async () => {
    const academy = await createTestAcademy();
    await academy.addClassWithStudents(['Doyun Kim'], { start: '15:00' });
    await academy.addClassSession({ title: 'Another family’s class' });

    const phone = await openScreen(
        academy.parent,
        'Settings',
        'Export to calendar',
        'Export',
        'Export to calendar',
        'Export',
    );

    const events = [{ title: 'Doyun · Piano A', startInstant: `${TODAY}T06:00:00.000Z` }];
    await waitFor(() =>
        expect(phone.calendar.replaceCalendar.mock.calls).toMatchObject([
            [{ events }],
            [{ events, previousCalendarId: 'calendar-1' }],
        ]),
    );
});

test('explains a denied calendar permission, and links to the system’s settings', async () => {
    const { parent } = await createTestAcademy();
    const phone = await launchApp({
        user: parent,
        calendar: createFakeCalendar({ isGranted: false }),
    });

    await phone.pressControls(
        'Profile and settings',
        'Export to calendar',
        'Export',
        'Open phone settings',
    );

    await phone.expectText(/^Madang needs calendar access/);
    expect(phone.device.openSettings).toHaveBeenCalled();
});

test('clears the cache on sign-out', async () => {
    const { parent } = await createTestAcademy();
    const phone = await launchApp({ user: parent });
    await waitForCache(phone, ['academy']);

    await completeSignOut(phone);

    const storedKeys = [...phone.storage.values.keys()];
    expect(storedKeys.filter((key) => key.startsWith('cache/'))).toEqual([]);
});

test('clears the push token on sign-out', async () => {
    const { parent } = await createTestAcademy();
    const phone = await launchApp({ user: parent });
    await waitFor(async () =>
        expect((await readDocument('members', parent.id)).pushToken).not.toBeNull(),
    );

    await completeSignOut(phone);

    expect(await readDocument('members', parent.id)).toMatchObject({ pushToken: null });
});

test('lets an account without a membership request and cancel deletion', async () => {
    const user = await createAccount();
    const phone = await launchApp({ user });
    await phone.pressControls('Delete my data', 'Request deletion');
    await phone.expectText('Request deletion?');

    await phone.pressControls('Request deletion', 'Cancel the request');

    await waitFor(async () =>
        expect(await readDocument('deletionRequests', user.authUserId)).toBeUndefined(),
    );
});

test('asks the last operator to hand over or close the academy', async () => {
    const { operator } = await createTestAcademy();

    const phone = await openScreen(operator, 'Home', 'Profile and settings', 'Delete my data');

    await phone.expectText(/^You are the only operator of Hanbit Academy/);
});

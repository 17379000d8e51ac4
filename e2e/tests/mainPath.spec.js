import { getToday, getWeekday, systemClock } from '@madang/domain/dates';
import { createFormatters } from '@madang/domain/formatters';
import { generateId } from '@madang/domain/ids';
import { expect } from '@playwright/test';

import { test } from '../support/fixtures.js';
import { fillFields, getControl, pressControl } from '../support/phone.js';
import { inviteInstructor, registerAcademy } from '../support/web.js';

const TODAY_NAME = createFormatters('en').formatWeekday(getWeekday(getToday(systemClock)));

const createAccount = async (phone) => {
    await fillFields(phone, { Email: `${generateId()}@madang.test`, Password: generateId() });
    await pressControl(phone, 'Create account');
};

const joinAsInstructor = async (phone, inviteCode) => {
    await pressControl(phone, 'I have an invite code');
    await fillFields(phone, { 'Invite code': inviteCode });
    await pressControl(phone, 'Next');
    await createAccount(phone);
    await fillFields(phone, { 'Your name': 'Sora Yoon', 'Mobile number': '010-0000-0102' });
    await pressControl(phone, 'Join the academy');
};

const addTodayClass = async (phone) => {
    await pressControl(phone, 'Schedule', 'tab');
    await pressControl(phone, `Add a class on ${TODAY_NAME} at 15:00`);
    await fillFields(phone, { 'Class name': 'Piano A' });
    await pressControl(phone, 'Save');
};

const applyForArin = async (phone, joinCode) => {
    await pressControl(phone, 'Apply to an academy');
    await fillFields(phone, { 'Academy code': joinCode });
    await pressControl(phone, 'Start application');
    await fillFields(phone, { 'Child’s name': 'Arin Song', 'Birth date': '20190514' });
    await pressControl(phone, 'Next');
    await fillFields(phone, { 'Guardian’s name': 'Hyejin Moon', 'Mobile number': '01000000142' });
    await pressControl(phone, /legal guardian/, 'checkbox');
    await pressControl(phone, 'Next');
    await pressControl(phone, TODAY_NAME, 'checkbox');
    await pressControl(phone, 'Submit application');
};

const approveSuggestedClass = async (phone) => {
    await pressControl(phone, 'Pending applications 1');
    await pressControl(phone, /^Arin Song/);
    await expect(phone.getByText(/^Piano A · /)).toBeVisible();
    await pressControl(phone, 'Approve and choose class');
    await pressControl(phone, /^I have spoken/, 'checkbox');
    await pressControl(phone, 'Approve');
};

const joinAsParent = async (phone) => {
    await pressControl(phone, 'Join the academy');
    await createAccount(phone);
    await pressControl(phone, 'Join the academy');
};

test('goes from an academy’s registration to a parent seeing their child marked present', async ({
    page,
    launchPhone,
}) => {
    const operator = await registerAcademy(page);
    const instructorPhone = await launchPhone();
    await joinAsInstructor(instructorPhone, await inviteInstructor(page, 'Sora Yoon'));
    await addTodayClass(instructorPhone);
    const parentPhone = await launchPhone();
    await applyForArin(parentPhone, operator.joinCode);
    await approveSuggestedClass(await launchPhone(operator));
    await joinAsParent(parentPhone);
    await expect(getControl(parentPhone, /^Arin · Piano A/)).toContainText('Expected');

    await pressControl(instructorPhone, 'Attendance', 'tab');
    await pressControl(instructorPhone, 'Arin Song, Expected');

    await expect(getControl(parentPhone, /^Arin · Piano A/)).toContainText(/Arrived \d\d:\d\d/);
});

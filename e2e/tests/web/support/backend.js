/** Sets up and removes the data of a test without going through a page. */
import { DEV_CLIENT_CONFIG, FUNCTIONS_URL, HOST, PORTS } from '@madang/dev/environment';
import { generateId } from '@madang/domain/ids';
import { buildClassSession } from '@madang/domain/test/builders';

const SIGN_UP_URL = `http://${HOST}:${PORTS.auth}/identitytoolkit.googleapis.com/v1/accounts:signUp?key=${DEV_CLIENT_CONFIG.firebase.apiKey}`;

/** Returns a new login with `callFunction`. `request` is Playwright's fixture. */
export const createAccount = async (request) => {
    const postJson = async (url, data, headers) =>
        (await request.post(url, { data, headers, failOnStatusCode: true })).json();
    const login = { email: `${generateId().toLowerCase()}@example.com`, password: generateId() };
    const { localId, idToken } = await postJson(SIGN_UP_URL, login);
    const headers = { authorization: `Bearer ${idToken}` };

    return {
        ...login,
        authUserId: localId,
        callFunction: async (name, data) =>
            (await postJson(`${FUNCTIONS_URL}/${name}`, { data }, headers)).result,
    };
};

export const createAcademy = async (request) => {
    const operator = await createAccount(request);
    const { academyId, joinCode } = await operator.callFunction('registerAcademy', {
        id: generateId(),
        name: 'Hanbit Academy',
        programs: ['Piano', 'Art'],
        operatorName: 'Minji Kang',
        operatorPhone: '01000000101',
    });
    const callAsOperator = (name, input) => operator.callFunction(name, { academyId, ...input });

    return {
        operator,
        joinCode,
        callAsOperator,
        addClassSession: (overrides) =>
            callAsOperator('saveClassSessions', {
                classSessions: [
                    buildClassSession({ instructorId: operator.authUserId, ...overrides }),
                ],
            }),
        addStaffMember: async (role, name) => {
            const account = await createAccount(request);
            const { inviteCode } = await callAsOperator('createInvite', { role });
            await account.callFunction('redeemInvite', { inviteCode, name, phone: '01000000102' });
            return account;
        },
    };
};

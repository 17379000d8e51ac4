import {
    chooseInCheckout,
    disconnect,
    fillField,
    openTab,
    scrollToEnd,
    updateDocuments,
    waitForText,
} from '../steps.js';

const OPEN_CODE = ['apply.title', fillField('manage.joinCode', ({ joinCode }) => joinCode)];
const OPEN_STEP_TWO = [
    ...OPEN_CODE,
    'apply.start',
    fillField('fields.childName', '송아린'),
    fillField('fields.birthDate', '20190514'),
    'common.next',
];
const OPEN_STEP_THREE = [
    ...OPEN_STEP_TWO,
    fillField('fields.parentName', '문혜진'),
    fillField('fields.phone', '010-0000-0142'),
    'apply.consent',
    'common.next',
    /Tuesday|화요일/,
    /Thursday|목요일/,
];
const OPEN_SETTINGS = openTab('settings.title');
const OPEN_DELETION = [OPEN_SETTINGS, 'deletion.title'];

const openDecidedApplication = (statusFields) => [
    updateDocuments('applicationStatuses', statusFields),
    /송아린/,
    waitForText('fields.reference'),
];

export const guest = {
    scenarios: {
        welcome: [],
        'sign-in-failed': [
            'auth.signIn',
            fillField('auth.email', 'nobody@madang.test'),
            fillField('auth.password', 'wrong'),
            'auth.signIn',
        ],
        'password-reset': ['auth.signIn', 'auth.forgotPassword'],
        'password-reset-sent': [
            'auth.signIn',
            'auth.forgotPassword',
            fillField('auth.email', 'nobody@madang.test'),
            'auth.sendResetLink',
        ],
        'code-unknown': ['apply.title', fillField('manage.joinCode', 'ZZZZZZ')],
        'code-found': OPEN_CODE,
        'apply-child-invalid': [...OPEN_CODE, 'apply.start', 'common.next'],
        'apply-guardian': OPEN_STEP_TWO,
        'apply-preferences': [...OPEN_STEP_THREE, 'fields.needsShuttle', 'apply.submit'],
        'apply-offline': [...OPEN_STEP_THREE, disconnect],
        'apply-discard': [...OPEN_STEP_TWO, 'common.goBack'],
        'apply-sent': [...OPEN_STEP_THREE, 'apply.submit', waitForText('fields.reference')],
        'welcome-with-application': [],
        'apply-approved': openDecidedApplication({
            status: 'approved',
            inviteCode: 'ABCDEFGHJKMN',
        }),
        'apply-invite-closed': openDecidedApplication({ status: 'approved', inviteCode: null }),
        'apply-rejected': openDecidedApplication({
            status: 'rejected',
            rejectReason: '정원이 다 찼어요',
        }),
        'invite-code': ['auth.haveInvite'],
        'sign-up': ['auth.haveInvite', fillField('invites.code', 'ABCD-EFGH-JKMN'), 'common.next'],
        'privacy-notice': ['auth.resumeJoin', 'settings.privacyNotice'],
    },
};

export const nonMember = {
    role: 'nonMember',
    scenarios: { 'no-academy': [], 'join-invalid': ['auth.haveInvite', 'invites.join'] },
};

export const noClasses = {
    role: 'parent',
    prepareData: ({ academies, members, students }) => ({ academies, members, students }),
    scenarios: {
        'today-no-class': ['inbox.notNow'],
        'shuttle-no-class': [openTab('shuttle.title')],
        'today-sibling-application': [
            OPEN_SETTINGS,
            /sibling|형제자매/,
            fillField('fields.childName', '김하윤'),
            fillField('fields.birthDate', '20211103'),
            'common.next',
            'apply.consent',
            'common.next',
            /Tuesday|화요일/,
            'apply.submit',
            'common.done',
            openTab('today.title'),
        ],
    },
};

export const parent = {
    role: 'parent',
    scenarios: {
        today: [],
        'today-news': ['inbox.notNow', scrollToEnd],
        'absence-sheet': ['absences.report'],
        'absence-reported': [
            'absences.report',
            /김수아/,
            'absences.send',
            waitForText('absences.reported'),
            scrollToEnd,
        ],
        'absence-withdrawal': ['absences.withdraw'],
        'parent-schedule': [openTab('schedule.title')],
        'parent-shuttle': [openTab('shuttle.title')],
        'child-attendance': [/^도윤 · /],
        'child-progress': [/^수아 · /, 'students.tabs.progress'],
        inbox: ['inbox.title'],
        announcement: ['inbox.title', /발표회/],
        'parent-tuition': [openTab('tuition.title')],
        'invoice-unpaid': [/,000/],
        checkout: ['payment.pay', waitForText('payment.closeCheckout')],
        'payment-failed': [
            'payment.pay',
            chooseInCheckout('decline'),
            waitForText('payment.payAgain'),
        ],
        'payment-pending': [
            'payment.pay',
            chooseInCheckout('neverConfirm'),
            waitForText('payment.pending.title'),
        ],
        receipt: [openTab('tuition.title'), /김수아/],
        settings: [OPEN_SETTINGS],
        'settings-end': [OPEN_SETTINGS, scrollToEnd],
        'profile-sheet': [OPEN_SETTINGS, /서은지/],
        'alerts-sheet': [OPEN_SETTINGS, 'settings.notifications'],
        'calendar-sheet': [OPEN_SETTINGS, 'calendar.title'],
        'language-sheet': [OPEN_SETTINGS, 'settings.language.title'],
        'password-sheet': [OPEN_SETTINGS, 'settings.changePassword'],
        'guardian-invite': [OPEN_SETTINGS, 'invites.inviteGuardian'],
        'guardian-invite-ready': [
            OPEN_SETTINGS,
            'invites.inviteGuardian',
            'invites.create',
            waitForText('invites.ready'),
        ],
        'sign-out-sheet': [OPEN_SETTINGS, 'auth.signOut'],
        deletion: OPEN_DELETION,
        'deletion-confirmation': [...OPEN_DELETION, 'deletion.request'],
        'deletion-pending': [
            ...OPEN_DELETION,
            'deletion.request',
            waitForText('deletion.confirmTitle'),
            'deletion.request',
            waitForText('deletion.pending'),
        ],
    },
};

import {
    disconnect,
    fillField,
    longPress,
    openTab,
    scrollToEnd,
    stallDatabase,
    updateDocuments,
    waitForText,
} from '../steps.js';

const LONG_NAME = 'Alexandria Montgomery-Featherstonehaugh';

const OPEN_ATTENDANCE = openTab('attendance.title');
const OPEN_SCHEDULE = openTab('schedule.title');
const OPEN_SHUTTLE = openTab('shuttle.title');
const OPEN_MANAGE = openTab('manage.title');
const OPEN_CLASS = [OPEN_SCHEDULE, /\d\/10/];
const OPEN_RUN = [OPEN_SHUTTLE, /^1호차 · /];
const OPEN_APPLICATION = [OPEN_MANAGE, 'applications.title', /송아린/];
const OPEN_STUDENTS = [OPEN_MANAGE, 'students.title'];
const OPEN_STUDENT = [...OPEN_STUDENTS, fillField('students.search', 'ㄱㄷㅇ'), /김도윤/];
const OPEN_TUITION = [OPEN_MANAGE, 'tuition.title'];
const OPEN_PAID_INVOICE = [...OPEN_TUITION, 'tuition.filters.paid', /Cash|현금|Card|카드/];

/** Gives the second student a name at the length limit, and the first an excused absence. */
const addEdgeCases = (collections) => {
    const [firstStudent, secondStudent] = collections.students;
    secondStudent.name = LONG_NAME;
    collections.attendance.findLast(({ studentId }) => studentId === firstStudent.id).state =
        'excused';
    return collections;
};

export const daily = {
    role: 'operator',
    prepareData: addEdgeCases,
    scenarios: {
        home: [],
        'home-end': [waitForText('home.expected'), scrollToEnd],
        attendance: [OPEN_ATTENDANCE, waitForText('attendance.allPresent')],
        'attendance-offline': [OPEN_ATTENDANCE, disconnect, /김도윤/],
        'queue-sheet': [OPEN_ATTENDANCE, disconnect, /김도윤/, /offline|오프라인/],
        'attendance-state-sheet': [OPEN_ATTENDANCE, longPress(/김도윤/)],
        'attendance-guest-sheet': [OPEN_ATTENDANCE, /Add a student to|수업에 원생 추가/],
        'attendance-date-sheet': [OPEN_ATTENDANCE, /^(\w{3} \d+|\d+월 \d+일)$/],
        schedule: [OPEN_SCHEDULE],
        'schedule-overlap': [OPEN_SCHEDULE, /4 at once|수업 4개/],
        'schedule-filter': [OPEN_SCHEDULE, 'fields.instructor'],
        'schedule-no-matches': [OPEN_SCHEDULE, fillField('schedule.search', 'zzz')],
        'class-sheet': [OPEN_SCHEDULE, /^피아노 A반, /],
        'time-picker': [OPEN_SCHEDULE, 'schedule.add', 'fields.start'],
        class: OPEN_CLASS,
        'class-cancellation': [...OPEN_CLASS, 'closures.cancelClass'],
        shuttle: [OPEN_SHUTTLE],
        'route-form': [OPEN_SHUTTLE, /→/, /^Remove Stop 1|1번 정류장 삭제/],
        'stop-students': [OPEN_SHUTTLE, /→/, /^Students at Stop 1|1번 정류장에서/],
        'run-watched': OPEN_RUN,
        'run-takeover': [...OPEN_RUN, 'shuttle.takeOver'],
    },
};

export const students = {
    role: 'operator',
    prepareData: addEdgeCases,
    scenarios: {
        applications: [OPEN_MANAGE, 'applications.title'],
        application: OPEN_APPLICATION,
        'application-edit': [...OPEN_APPLICATION, 'applications.edit'],
        'application-rejection': [...OPEN_APPLICATION, 'applications.reject'],
        'application-approval': [...OPEN_APPLICATION, 'applications.approveAndChoose'],
        'class-picker': [...OPEN_APPLICATION, 'applications.approveAndChoose', 'fields.classes'],
        'application-approved': [
            ...OPEN_APPLICATION,
            'applications.approveAndChoose',
            /spoken|상담했어요/,
            /^(Approve|승인하기)$/,
            waitForText('invites.code'),
        ],
        students: OPEN_STUDENTS,
        'student-form': [...OPEN_STUDENTS, 'students.add'],
        student: OPEN_STUDENT,
        'student-long-name': [...OPEN_STUDENTS, /Alexandria/],
        'student-actions': [...OPEN_STUDENT, waitForText('students.recentClasses'), scrollToEnd],
        'student-classes': [...OPEN_STUDENT, 'students.changeClasses'],
        'student-stops': [...OPEN_STUDENT, 'shuttle.assignStops'],
        'student-leave': [...OPEN_STUDENT, 'students.leave'],
        'student-deletion': [...OPEN_STUDENT, 'students.delete'],
        'student-attendance': [...OPEN_STUDENT, 'students.tabs.attendance', scrollToEnd],
        'student-invoices': [...OPEN_STUDENT, 'students.tabs.invoices'],
        'tuition-plan': [...OPEN_STUDENT, 'students.tabs.invoices', /a month|^월 /],
        'progress-sheet': [...OPEN_STUDENT, 'students.tabs.progress', 'progress.write'],
    },
};

export const manage = {
    role: 'operator',
    scenarios: {
        manage: [OPEN_MANAGE],
        tuition: [...OPEN_TUITION, waitForText('tuition.collected')],
        billing: [...OPEN_TUITION, 'common.following.month', 'billing.title'],
        'billing-amount': [
            ...OPEN_TUITION,
            'common.following.month',
            'billing.title',
            waitForText('billing.sections.billed'),
            /,000/,
        ],
        'billing-done': [...OPEN_TUITION, 'billing.title'],
        'reminder-sheet': [...OPEN_TUITION, 'reminders.title'],
        'charge-sheet': [...OPEN_TUITION, 'tuition.create'],
        invoice: [...OPEN_TUITION, /overdue|연체/],
        'payment-sheet': [...OPEN_TUITION, /overdue|연체/, 'tuition.recordPayment'],
        'invoice-cancellation': [...OPEN_TUITION, /overdue|연체/, 'tuition.cancel'],
        'invoice-paid': OPEN_PAID_INVOICE,
        'refund-sheet': [...OPEN_PAID_INVOICE, 'tuition.recordRefund'],
        'revert-sheet': [...OPEN_PAID_INVOICE, 'tuition.revert'],
        announcements: [OPEN_MANAGE, 'announcements.title'],
        'announcement-sheet': [OPEN_MANAGE, 'announcements.title', 'announcements.write'],
        'closed-days': [OPEN_MANAGE, 'closures.title'],
        'closure-sheet': [OPEN_MANAGE, 'closures.title', 'closures.add'],
        academy: [OPEN_MANAGE, 'academy.title'],
        'bank-account-sheet': [OPEN_MANAGE, 'academy.title', 'academy.editBankAccount'],
        'deletion-last-operator': ['settings.open', 'deletion.title'],
    },
};

export const instructor = {
    role: 'instructor',
    scenarios: {
        'instructor-home': [],
        'instructor-students': [openTab('students.title')],
        'attendance-locked': [
            OPEN_ATTENDANCE,
            /^(\w{3} \d+|\d+월 \d+일)$/,
            'common.previous.month',
            / 23/,
        ],
        'staff-settings': ['settings.open'],
        'run-start': [OPEN_SHUTTLE, 'shuttle.startRun', /^2호차$/],
        run: OPEN_RUN,
        'rider-sheet': [...OPEN_RUN, /^김도윤 /],
        'add-rider': [...OPEN_RUN, 'shuttle.addRider'],
        'run-undo': [...OPEN_RUN, /: (On board|탔어요)/],
        'run-cannot-end': [...OPEN_RUN, /: (Dropped off|내렸어요)/, 'shuttle.endRun'],
        'run-log': [OPEN_SHUTTLE, /day, |요일$/, 'common.previous.month', / 28/, /–/],
    },
};

export const newAcademy = {
    role: 'operator',
    prepareData: ({
        academies: [academy],
        members,
        classSessions,
        students: roster,
        applications,
    }) => ({
        academies: [{ ...academy, bankAccount: null, createdAt: new Date().toISOString() }],
        members,
        classSessions,
        students: roster.map((student) => ({ ...student, guardianIds: [] })),
        applications,
    }),
    scenarios: {
        'setup-steps': [],
        'billing-no-fees': [...OPEN_TUITION, 'billing.title'],
        'approval-no-route': [...OPEN_APPLICATION, 'applications.approveAndChoose'],
        'render-error': [
            updateDocuments('students', { contacts: null }),
            ...OPEN_STUDENTS,
            waitForText('errors.unexpected'),
        ],
    },
};

export const states = {
    role: 'operator',
    prepareData: ({ academies, members }) => ({ academies, members }),
    scenarios: {
        'empty-home': [],
        'empty-attendance': [OPEN_ATTENDANCE],
        'empty-schedule': [OPEN_SCHEDULE],
        'empty-shuttle': [OPEN_SHUTTLE],
        'empty-applications': [OPEN_MANAGE, 'applications.title', 'inbox.notNow'],
        'empty-students': OPEN_STUDENTS,
        'empty-tuition': OPEN_TUITION,
        'empty-inbox': ['inbox.title'],
        loading: [OPEN_MANAGE, stallDatabase, 'tuition.title'],
        timeout: [OPEN_MANAGE, stallDatabase, 'tuition.title', waitForText('common.tryAgain')],
    },
};

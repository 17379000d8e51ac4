/** Returns the route of the tab whose first screen is `screen`. */
export const getTabRoute = (screen, params) => ({
    name: 'Tabs',
    params: { screen: `${screen}Tab`, params: { screen, params, pop: true } },
});

/** `pop` returns to the tabs from a screen that covers them, instead of stacking new ones. */
export const openRoute = (navigation, { name, params }) =>
    navigation.navigate(name, params, { pop: true });

export const openTab = (navigation, screen, params) =>
    openRoute(navigation, getTabRoute(screen, params));

/** Returns the route of a notification's target, and the `view` that has that route. */
export const getNotificationRoute = ({ id: notificationId, target: { type, id } }) =>
    ({
        ride: { view: 'parent', ...getTabRoute('ParentShuttle') },
        schedule: { view: 'parent', ...getTabRoute('ParentSchedule', { date: id }) },
        tuition: { view: 'parent', ...getTabRoute('ParentTuition') },
        invoice: { view: 'parent', name: 'Payment', params: { invoiceId: id } },
        childAttendance: {
            view: 'parent',
            name: 'Child',
            params: { studentId: id, tab: 'attendance' },
        },
        childProgress: {
            view: 'parent',
            name: 'Child',
            params: { studentId: id, tab: 'progress' },
        },
        announcement: { view: 'parent', name: 'Announcement', params: { notificationId } },
        application: { view: 'staff', name: 'Application', params: { applicationId: id } },
        student: { view: 'staff', name: 'Student', params: { studentId: id } },
        dailyEntry: { view: 'staff', ...getTabRoute('DailyEntry', { date: id }) },
        deletionRequests: { view: 'staff', name: 'Academy' },
        applicationStatus: { name: 'ApplicationStatus', params: { statusToken: id } },
    })[type];

/** The tone and icon of each status. Screens always show them with the status's word. */
export const ATTENDANCE_APPEARANCE = {
    expected: { tone: 'neutral', icon: 'circle-outline' },
    present: { tone: 'success', icon: 'check-circle' },
    late: { tone: 'warning', icon: 'clock-alert' },
    absent: { tone: 'error', icon: 'close-circle' },
    excused: { tone: 'info', icon: 'note-text' },
};

export const APPLICATION_TONES = {
    submitted: 'primary',
    contacted: 'info',
    approved: 'success',
    rejected: 'neutral',
};

export const RIDE_TONES = {
    waiting: 'neutral',
    onBoard: 'info',
    droppedOff: 'success',
    absent: 'error',
};

export const INVOICE_TONES = {
    unpaid: 'warning',
    pending: 'info',
    paid: 'success',
    failed: 'error',
    cancelled: 'neutral',
};

export const STUDENT_TONES = { active: 'success', onLeave: 'info', withdrawn: 'neutral' };

export const CATEGORY_APPEARANCE = {
    shuttle: { icon: 'van-passenger', tone: 'info' },
    attendance: { icon: 'clipboard-check-outline', tone: 'success' },
    tuition: { icon: 'wallet-outline', tone: 'warning' },
    schedule: { icon: 'calendar-text-outline', tone: 'primary' },
    news: { icon: 'bullhorn-outline', tone: 'primary' },
    admissions: { icon: 'file-account-outline', tone: 'primary' },
};

export const MARKED_STATES = ['present', 'late', 'absent', 'excused'];
export const ATTENDANCE_STATES = ['expected', ...MARKED_STATES];

/** The kinds of row that add a student to one date of a class without an enrollment. */
export const GUEST_KINDS = ['makeUp', 'walkIn'];

const NEXT_STATES = {
    expected: 'present',
    present: 'late',
    late: 'absent',
    absent: 'excused',
    excused: 'present',
};

/** Returns the state that one tap selects. The cycle does not return to `expected`. */
export const getNextAttendanceState = (state) => NEXT_STATES[state];

export const hasEntered = ({ state }) => state === 'present' || state === 'late';

/** The attendance counts of every screen. Staff home shows `total` as "Expected". */
export const countAttendance = (rows) => {
    const countState = (state) => rows.filter((row) => row.state === state).length;
    return {
        total: rows.length,
        entered: rows.filter(hasEntered).length,
        unmarked: countState('expected'),
        present: countState('present'),
        late: countState('late'),
        absent: countState('absent'),
        excused: countState('excused'),
    };
};

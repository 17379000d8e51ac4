export const GENDERS = ['f', 'm', 'unspecified'];

export const MAX_STUDENT_CLASS_COUNT = 20;

/** Returns an active student document, enrolled in `classIds` from `startDate`. */
export const createStudent = ({ classIds, startDate, ...fields }) => ({
    gender: 'unspecified',
    guardianIds: [],
    contacts: [],
    careNote: '',
    leaves: [],
    shuttleStopId: null,
    toHomeStopId: null,
    status: 'active',
    classIds,
    enrollments: classIds.map((classId) => ({ classId, startDate, endDate: null })),
    ...fields,
});

export const JOIN_CODE = 'AB12CD';
export const PASSWORD = 'madang1234';

/** Each key is also the account's auth user id. */
export const LOGINS = {
    operator: {
        email: 'operator@madang.test',
        name: '강민지',
        phone: '01000000101',
        description: 'Operator',
    },
    instructor: {
        email: 'instructor@madang.test',
        name: '윤소라',
        phone: '01000000102',
        description: 'Instructor, attending a shuttle run',
    },
    parent: {
        email: 'parent@madang.test',
        name: '서은지',
        phone: '01000000117',
        description: 'Parent of two, in both academies',
    },
    secondOperator: {
        email: 'operator2@madang.test',
        name: '한바다',
        phone: '01000000201',
        description: 'Operator of the second academy',
    },
};

import { addDays, combineDateAndTime, getWeekday } from '@madang/domain/dates';
import { buildMember, buildStudent } from '@madang/domain/test/builders';
import { createTuitionPlan } from '@madang/domain/tuition/billing';
import map from 'lodash/map.js';
import range from 'lodash/range.js';
import uniqBy from 'lodash/uniqBy.js';

import { LOGINS } from './logins.js';

const SURNAMES = [...'김이박최정강조윤장임한오서신권황'];
const CHILD_NAMES =
    '하은 지호 서아 시우 유나 예준 하린 주원 지안 은우 채원 민준 소율 건우 다인 서준 윤서 이안 나은 준서'.split(
        ' ',
    );
const ADULT_NAMES = '지민 현우 유진 민호 수연 성훈 미경 정우 혜원 동현'.split(' ');
const CARE_NOTES = [
    '땅콩 알레르기가 있어요',
    '천식이 있어 흡입기를 가방에 넣고 다녀요',
    '멀미가 있어 앞자리에 앉혀 주세요',
];
const BILLING_DAYS = [5, 15, 25];

const FEATURED_CHILDREN = [
    { name: '김도윤', birthDate: '2018-05-14', gender: 'm', careNote: CARE_NOTES[0] },
    { name: '김수아', birthDate: '2020-11-03', gender: 'f', careNote: '' },
];

const generateContact = ({ academyId, random }, index) => ({
    name: random.drawItem(SURNAMES) + random.drawItem(ADULT_NAMES),
    phone: `0100000${1000 + index}`,
    guardianId: random.drawFraction() < 0.8 ? `${academyId}-parent-${index}` : null,
});

/** The first two students are the children of `parentId`, and both have a class today. */
const generateEnrollment = (context, index) => {
    const { academyId, parentId, random, today, firstDate, courses, shuttleRoutes } = context;
    const featuredChild = FEATURED_CHILDREN[index];
    const todayCourses = courses.filter(({ weekdays }) => weekdays.includes(getWeekday(today)));
    const course = featuredChild ? todayCourses[index] : courses[index % courses.length];
    const contact = featuredChild
        ? { name: LOGINS.parent.name, phone: LOGINS.parent.phone, guardianId: parentId }
        : generateContact(context, index);
    const route = featuredChild ? shuttleRoutes[0] : random.drawItem(shuttleRoutes);
    const usesShuttle = featuredChild ? index === 0 : random.drawFraction() < 0.6;

    const student = buildStudent({
        id: `${academyId}-student-${index}`,
        academyId,
        name: random.drawItem(SURNAMES) + random.drawItem(CHILD_NAMES),
        birthDate: addDays(today, -random.drawInteger(6 * 365, 12 * 365)),
        careNote: random.drawFraction() < 0.1 ? random.drawItem(CARE_NOTES) : '',
        guardianIds: contact.guardianId ? [contact.guardianId] : [],
        contacts: [contact],
        classIds: map(course.classSessions, 'id'),
        startDate: firstDate,
        shuttleStopId: usesShuttle ? random.drawItem(route.stops).id : null,
        createdAt: combineDateAndTime(firstDate, '10:00'),
        ...featuredChild,
    });
    const plan = createTuitionPlan({
        student,
        monthlyFeeKrw: course.monthlyFeeKrw,
        billingDay: featuredChild ? 31 : random.drawItem(BILLING_DAYS),
        ...(index === 1 && { discountName: '형제 할인', discountKrw: 10_000 }),
    });
    return { student, plan };
};

export const generateFamilies = (context) => {
    const enrollments = range(context.studentCount).map((index) =>
        generateEnrollment(context, index),
    );
    const students = map(enrollments, 'student');
    const linkedContacts = students
        .flatMap(({ contacts }) => contacts)
        .filter(({ guardianId }) => guardianId);
    const parents = uniqBy(linkedContacts, 'guardianId').map(({ guardianId, name, phone }) =>
        buildMember({
            academyId: context.academyId,
            authUserId: guardianId,
            name,
            phone,
            locale: 'ko',
        }),
    );
    return { students, parents, tuitionPlans: map(enrollments, 'plan') };
};

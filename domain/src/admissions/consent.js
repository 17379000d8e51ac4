/** Stored with each application. Increase it when the consent text changes. */
export const CONSENT_VERSION = 1;

/** How long a rejected application is kept. The consent text names this period. */
export const REJECTED_APPLICATION_RETENTION_DAYS = 90;

/** The `{ title, body }` sections that a guardian agrees to, in the app and on the web. */
export const CONSENT_TERMS = {
    en: [
        {
            title: 'Purpose',
            body: 'To review this application, contact you, and run your child’s classes, tuition and shuttle.',
        },
        {
            title: 'What is collected',
            body: 'Your child’s name, birth date, gender, program and preferred times. Your name and phone number. A pickup address and a note, if you give them.',
        },
        {
            title: 'How long it is kept',
            body: `Until you or the academy delete it. If the application is rejected, for ${REJECTED_APPLICATION_RETENTION_DAYS} days.`,
        },
        {
            title: 'Your right to refuse',
            body: 'You may refuse, but the academy then cannot take this application online.',
        },
    ],
    ko: [
        { title: '이용 목적', body: '입학 상담과 연락, 자녀의 수업·수강료·차량 관리에 써요.' },
        {
            title: '수집 항목',
            body: '자녀의 이름, 생년월일, 성별, 희망 과정과 시간, 보호자의 이름과 휴대폰 번호를 수집해요. 탑승 주소와 메모는 입력한 경우에만 수집해요.',
        },
        {
            title: '보유 기간',
            body: `보호자나 학원이 삭제할 때까지 보관해요. 반려된 신청서는 ${REJECTED_APPLICATION_RETENTION_DAYS}일 뒤에 삭제해요.`,
        },
        {
            title: '동의를 거부할 권리',
            body: '동의하지 않을 수 있지만, 그 경우 온라인으로 신청할 수 없어요.',
        },
    ],
};

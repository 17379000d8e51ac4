import { REJECTED_APPLICATION_RETENTION_DAYS } from '../admissions/consent.js';
import { ERASURE_DELAY_DAYS, NOTIFICATION_RETENTION_DAYS } from './retention.js';

/** The `{ title, body }` sections of the privacy notice, shown by the app and the web service. */
export const PRIVACY_NOTICE = {
    en: [
        {
            title: 'Who holds your data',
            body: 'Your academy decides what is recorded about you and your child, and Madang stores it for the academy. No other academy or family can see it. Ask your academy to see or correct it.',
        },
        {
            title: 'What is collected',
            body: 'Your name, email and phone number. Your child’s name, birth date, gender, pickup address, classes, attendance, shuttle rides, care note, progress notes and invoices. Card details go to the payment provider and never to Madang.',
        },
        {
            title: 'What it is used for',
            body: 'Admissions, classes, attendance, tuition, the shuttle, and telling you about them. It is never sold or used for advertising.',
        },
        {
            title: 'Your calendar',
            body: 'If you export your schedule, the app keeps a calendar named Madang on your phone. Your other events never leave the phone.',
        },
        {
            title: 'Where it is stored',
            body: 'On Google Firebase, encrypted in transit. Records are processed in Seoul. Your email and password are handled by Firebase Authentication in the United States.',
        },
        {
            title: 'How long it is kept',
            body: `Student records stay until you or the academy delete them. A rejected application is erased after ${REJECTED_APPLICATION_RETENTION_DAYS} days, and a notification after ${NOTIFICATION_RETENTION_DAYS} days.`,
        },
        {
            title: 'Deleting your data',
            body: `Request deletion in the app’s Settings or on the Madang website. Your data is erased ${ERASURE_DELAY_DAYS} days later, and you can cancel until then. Invoices are kept with no name on them.`,
        },
    ],
    ko: [
        {
            title: '정보를 관리하는 곳',
            body: '보호자와 자녀의 정보는 학원이 관리하고, 마당은 학원을 대신해 보관해요. 다른 학원이나 다른 가정은 볼 수 없어요. 열람과 정정은 학원에 요청해 주세요.',
        },
        {
            title: '수집하는 정보',
            body: '보호자의 이름, 이메일, 휴대폰 번호와 자녀의 이름, 생년월일, 성별, 탑승 주소, 수업, 출결, 차량 승하차, 유의 사항, 성장 기록, 청구 내역을 수집해요. 카드 정보는 결제사에만 전달되고 마당에는 저장되지 않아요.',
        },
        {
            title: '이용 목적',
            body: '입학, 수업, 출결, 수강료, 차량 운행을 관리하고 그 소식을 알리는 데 써요. 판매하거나 광고에 쓰지 않아요.',
        },
        {
            title: '캘린더',
            body: '시간표를 내보내면 휴대폰에 Madang 캘린더를 만들어요. 다른 일정은 휴대폰 밖으로 전송되지 않아요.',
        },
        {
            title: '보관 장소',
            body: 'Google Firebase에 보관하며 전송할 때 암호화해요. 기록은 서울에서 처리하고, 이메일과 비밀번호는 미국의 Firebase Authentication에서 처리해요.',
        },
        {
            title: '보유 기간',
            body: `원생 기록은 보호자나 학원이 삭제할 때까지 보관해요. 반려된 신청서는 ${REJECTED_APPLICATION_RETENTION_DAYS}일, 알림은 ${NOTIFICATION_RETENTION_DAYS}일이 지나면 삭제해요.`,
        },
        {
            title: '삭제 요청',
            body: `앱의 설정이나 마당 웹사이트에서 삭제를 요청할 수 있어요. ${ERASURE_DELAY_DAYS}일 뒤에 삭제되며 그 전에는 취소할 수 있어요. 청구 내역은 이름을 지운 채 보관해요.`,
        },
    ],
};

import { getAge, toKoreaDate, toMonth } from '@madang/domain/dates';
import { joinDetails } from '@madang/domain/formatters';
import { getStudentStatus } from '@madang/domain/students/enrollments';

import { PersonHeader, StatusPill } from '../../components';
import { useText } from '../../src/hooks/useText';
import { useToday } from '../../src/hooks/useTime';
import { STUDENT_TONES } from '../../src/theme/statuses';

const StudentHeader = ({ student }) => {
    const { t } = useText();
    const today = useToday();
    const status = getStudentStatus(student, today);
    const details = joinDetails(
        t('students.age', { count: getAge(student.birthDate, today) }),
        t('students.since', { month: toMonth(toKoreaDate(student.createdAt)) }),
    );
    return (
        <PersonHeader
            name={student.name}
            details={details}
            trailing={
                <StatusPill tone={STUDENT_TONES[status]} label={t(`students.statuses.${status}`)} />
            }
        />
    );
};

export default StudentHeader;

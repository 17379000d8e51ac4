import { getAge } from '@madang/domain/dates';
import { joinDetails } from '@madang/domain/formatters';
import { getStudentStatus } from '@madang/domain/students/enrollments';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import { ListRow, NameBadge, StatusPill } from '../../../components';
import { useText } from '../../../src/hooks/useText';
import { useToday } from '../../../src/hooks/useTime';
import { STUDENT_TONES } from '../../../src/theme/statuses';

const PHONE_SUFFIX_LENGTH = 4;

/** The age and the guardian tell apart two children of one name. */
const StudentRow = memo(({ student }) => {
    const { t } = useText();
    const navigation = useNavigation();
    const today = useToday();
    const status = getStudentStatus(student, today);
    const [contact] = student.contacts;

    return (
        <ListRow
            leading={<NameBadge name={student.name} />}
            title={student.name}
            subtitle={joinDetails(
                t('students.age', { count: getAge(student.birthDate, today) }),
                contact && `${contact.name} ${contact.phone.slice(-PHONE_SUFFIX_LENGTH)}`,
            )}
            trailing={
                status === 'active' ? undefined : (
                    <StatusPill
                        tone={STUDENT_TONES[status]}
                        label={t(`students.statuses.${status}`)}
                    />
                )
            }
            onPress={() => navigation.navigate('Student', { studentId: student.id })}
        />
    );
});

export default StudentRow;

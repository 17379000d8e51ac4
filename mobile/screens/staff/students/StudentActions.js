import { listLeavesBefore } from '@madang/domain/students/enrollments';
import { useNavigation } from '@react-navigation/native';

import { ConfirmSheet, MenuRow, RowGroup, Section } from '../../../components';
import { deleteStudent, updateStudent, withdrawStudent } from '../../../src/api/students';
import { useSheet } from '../../../src/hooks/useSheet';
import { useText } from '../../../src/hooks/useText';
import { useToday } from '../../../src/hooks/useTime';
import ClassChangeSheet from './ClassChangeSheet';
import LeaveSheet from './LeaveSheet';
import StopSheet from './StopSheet';

const StudentActions = ({ student, classSessions, routes }) => {
    const { t, formatDateRange } = useText();
    const navigation = useNavigation();
    const today = useToday();
    const sheet = useSheet();
    const { academyId, id: studentId, name } = student;
    const isActive = student.status === 'active';
    const leave = student.leaves.find(({ endDate }) => endDate >= today);
    const confirmationProps = { input: { academyId, studentId }, onClose: sheet.close };

    return (
        <Section title={t('manage.title')}>
            <RowGroup>
                <MenuRow
                    icon="calendar-edit-outline"
                    title={t(isActive ? 'students.changeClasses' : 'students.reenroll')}
                    onPress={() => sheet.open('classes')}
                />
                {isActive && (
                    <MenuRow
                        icon="map-marker-outline"
                        title={t('shuttle.assignStops')}
                        onPress={() => sheet.open('stops')}
                    />
                )}
                {isActive && (
                    <MenuRow
                        icon="pause-circle-outline"
                        title={t('students.leave')}
                        subtitle={leave && formatDateRange(leave)}
                        onPress={() => sheet.open('leave')}
                    />
                )}
                {isActive && (
                    <MenuRow
                        icon="exit-to-app"
                        tone="warning"
                        title={t('students.withdraw')}
                        onPress={() => sheet.open('withdraw')}
                    />
                )}
                <MenuRow
                    icon="delete-outline"
                    tone="error"
                    title={t('students.delete')}
                    onPress={() => sheet.open('delete')}
                />
            </RowGroup>
            {sheet.name === 'classes' && (
                <ClassChangeSheet
                    student={student}
                    classSessions={classSessions}
                    onClose={sheet.close}
                />
            )}
            {sheet.name === 'stops' && (
                <StopSheet student={student} routes={routes} onClose={sheet.close} />
            )}
            {sheet.name === 'leave' && (
                <LeaveSheet
                    student={student}
                    leave={leave}
                    onEnd={() => sheet.open('endLeave')}
                    onClose={sheet.close}
                />
            )}
            {sheet.name === 'endLeave' && (
                <ConfirmSheet
                    title={t('students.endLeaveTitle', { name })}
                    message={t('students.endLeaveMessage')}
                    variant="primary"
                    confirmLabel={t('students.endLeave')}
                    perform={updateStudent}
                    input={{
                        student,
                        today,
                        changes: { leaves: listLeavesBefore(student.leaves, today) },
                    }}
                    successMessage={t('common.saved')}
                    onClose={sheet.close}
                />
            )}
            {sheet.name === 'withdraw' && (
                <ConfirmSheet
                    {...confirmationProps}
                    title={t('students.withdrawTitle', { name })}
                    message={t('students.withdrawMessage')}
                    confirmLabel={t('students.withdraw')}
                    perform={withdrawStudent}
                    successMessage={t('students.withdrawn', { name })}
                />
            )}
            {sheet.name === 'delete' && (
                <ConfirmSheet
                    {...confirmationProps}
                    title={t('students.deleteTitle', { name })}
                    message={t('students.deleteMessage')}
                    confirmLabel={t('students.delete')}
                    perform={deleteStudent}
                    successMessage={t('common.deleted')}
                    onSuccess={navigation.goBack}
                />
            )}
        </Section>
    );
};

export default StudentActions;

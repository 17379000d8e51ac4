import { isOperator } from '@madang/domain/members/roles';
import { useCallback, useState } from 'react';

import {
    FilterChips,
    IconAction,
    LiveContent,
    Notice,
    Screen,
    ScrollBody,
} from '../../../components';
import { queryRoutes } from '../../../src/api/shuttle';
import { queryStudent } from '../../../src/api/students';
import { useClasses } from '../../../src/hooks/useClasses';
import { useMembership } from '../../../src/hooks/useMembership';
import { useDerivedData, usePreviousData } from '../../../src/hooks/useSubscription';
import { useText } from '../../../src/hooks/useText';
import AttendanceHistory from '../../student/AttendanceHistory';
import StudentHeader from '../../student/StudentHeader';
import StudentInvoices from '../tuition/StudentInvoices';
import MakeUpSection from './MakeUpSection';
import StudentOverview from './StudentOverview';
import StudentProgress from './StudentProgress';

const TABS_BY_ROLE = {
    operator: ['overview', 'attendance', 'invoices', 'progress'],
    instructor: ['overview', 'attendance', 'progress'],
};

/** An active student comes from the cached list, so that their guardians can be called with no signal. */
const useStudent = (studentId) => {
    const queries = { routes: queryRoutes(useMembership().academyId) };
    const { data } = useClasses(queries);
    const activeStudent = data?.students.find(({ id }) => id === studentId);
    const subscription = usePreviousData(
        useClasses({ ...queries, otherStudent: data && !activeStudent && queryStudent(studentId) }),
    );

    const selectStudent = useCallback(
        ({ students, otherStudent }) => ({
            student: students.find(({ id }) => id === studentId) ?? otherStudent,
        }),
        [studentId],
    );
    return useDerivedData(subscription, selectStudent);
};

const StudentScreen = ({ navigation, route }) => {
    const { t } = useText();
    const { member } = useMembership();
    const [tab, setTab] = useState('overview');
    const subscription = useStudent(route.params.studentId);
    const canEdit = isOperator(member) && subscription.data?.student;

    const renderStudent = ({ student, ...data }) => (
        <ScrollBody>
            <StudentHeader student={student} />
            {student.careNote !== '' && <Notice icon="medical-bag" message={student.careNote} />}
            <FilterChips
                options={TABS_BY_ROLE[member.role].map((value) => ({
                    value,
                    label: t(`students.tabs.${value}`),
                }))}
                value={tab}
                onChange={setTab}
            />
            {tab === 'overview' && <StudentOverview student={student} {...data} />}
            {tab === 'attendance' && (
                <AttendanceHistory
                    student={student}
                    renderFooter={(rows) => <MakeUpSection student={student} monthRows={rows} />}
                />
            )}
            {tab === 'invoices' && <StudentInvoices student={student} />}
            {tab === 'progress' && <StudentProgress student={student} />}
        </ScrollBody>
    );

    return (
        <Screen
            title={t('fields.student')}
            trailing={
                canEdit && (
                    <IconAction
                        icon="pencil-outline"
                        label={t('students.edit')}
                        onPress={() => navigation.navigate('StudentForm', route.params)}
                    />
                )
            }
        >
            <LiveContent subscription={subscription} recordName="student">
                {renderStudent}
            </LiveContent>
        </Screen>
    );
};

export default StudentScreen;

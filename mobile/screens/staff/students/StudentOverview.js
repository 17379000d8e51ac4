import { joinDetails } from '@madang/domain/formatters';
import { isOperator } from '@madang/domain/members/roles';
import { listStops } from '@madang/domain/shuttle/stops';
import { listStudentClasses } from '@madang/domain/students/enrollments';
import { useNavigation } from '@react-navigation/native';
import keyBy from 'lodash/keyBy';

import { ListRow, MenuRow, RowGroup, Section } from '../../../components';
import { useMembership } from '../../../src/hooks/useMembership';
import { useText } from '../../../src/hooks/useText';
import { useToday } from '../../../src/hooks/useTime';
import ProgramTile from '../../schedule/ProgramTile';
import GuardianSection from './GuardianSection';
import RecentClasses from './RecentClasses';
import StudentActions from './StudentActions';

const StudentOverview = ({ student, students, classSessions, routes }) => {
    const { t, formatWeeklyTime } = useText();
    const navigation = useNavigation();
    const { member } = useMembership();
    const today = useToday();
    const stopsById = keyBy(listStops(routes), 'id');

    const describeEnrollment = (classSession) => {
        const { startDate, endDate } = student.enrollments.findLast(
            ({ classId }) => classId === classSession.id,
        );
        return joinDetails(
            formatWeeklyTime(classSession),
            startDate > today && t('students.startsOn', { date: startDate }),
            endDate && t('students.endsOn', { date: endDate }),
        );
    };
    const renderStop = (stopId, label) =>
        stopId in stopsById && (
            <MenuRow
                icon="van-passenger"
                tone="info"
                title={stopsById[stopId].label}
                subtitle={joinDetails(stopsById[stopId].routeName, label)}
            />
        );

    return (
        <>
            <GuardianSection student={student} students={students} />
            <Section title={t('students.classesAndShuttle')}>
                <RowGroup emptyMessage={t('students.noClasses')}>
                    {listStudentClasses(student, classSessions, today).map((classSession) => (
                        <ListRow
                            key={classSession.id}
                            leading={<ProgramTile program={classSession.program} />}
                            title={classSession.title}
                            subtitle={describeEnrollment(classSession)}
                            onPress={() =>
                                navigation.navigate('Class', { classId: classSession.id })
                            }
                        />
                    ))}
                    {renderStop(student.shuttleStopId, t('shuttle.pickupStop'))}
                    {renderStop(student.toHomeStopId, t('shuttle.homeStop'))}
                </RowGroup>
            </Section>
            <RecentClasses student={student} />
            {isOperator(member) && (
                <StudentActions student={student} classSessions={classSessions} routes={routes} />
            )}
        </>
    );
};

export default StudentOverview;

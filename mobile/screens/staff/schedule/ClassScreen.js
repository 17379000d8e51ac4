import { canManageClass } from '@madang/domain/classes/permissions';
import { joinDetails } from '@madang/domain/formatters';
import { listEnrolledStudents } from '@madang/domain/students/enrollments';
import { useNavigation } from '@react-navigation/native';
import sortBy from 'lodash/sortBy';

import {
    AppText,
    Button,
    Card,
    ConfirmSheet,
    HintText,
    IconAction,
    LiveContent,
    RecordGone,
    Row,
    RowGroup,
    Screen,
    ScrollBody,
    Section,
    Stack,
} from '../../../components';
import { deleteClassSession, queryCancellationsFrom } from '../../../src/api/classes';
import { useClasses } from '../../../src/hooks/useClasses';
import { useMembership } from '../../../src/hooks/useMembership';
import { useSheet } from '../../../src/hooks/useSheet';
import { useText } from '../../../src/hooks/useText';
import { useToday } from '../../../src/hooks/useTime';
import ProgramTile from '../../schedule/ProgramTile';
import SeatPill from '../../schedule/SeatPill';
import StudentRow from '../students/StudentRow';
import CancellationList from './CancellationList';
import ClassCancellationSheet from './ClassCancellationSheet';
import ClassSheet from './ClassSheet';

const ClassDetails = ({ classSession, students, cancellations, sheet }) => {
    const { t, formatWeeklyTime } = useText();
    const navigation = useNavigation();
    const { academyId, member } = useMembership();
    const today = useToday();
    const { id: classId, title, program, instructorName, room, planNote } = classSession;
    const enrolledStudents = sortBy(listEnrolledStudents(students, classId, today), 'name');
    const cancelledDates = cancellations.filter(
        (cancellation) => cancellation.classId === classId && cancellation.endDate >= today,
    );
    const canManage = canManageClass(member, classSession);

    return (
        <ScrollBody>
            <Row gap="md">
                <ProgramTile program={program} />
                <Stack gap={null} isFlexible>
                    <AppText role="heading" variant="title">
                        {title}
                    </AppText>
                    <HintText>
                        {joinDetails(formatWeeklyTime(classSession), instructorName, room)}
                    </HintText>
                </Stack>
                <SeatPill classSession={classSession} />
            </Row>
            <Section title={t('fields.planNote')}>
                <Card>
                    {planNote ? (
                        <AppText>{planNote}</AppText>
                    ) : (
                        <HintText>{t('schedule.noPlanNote')}</HintText>
                    )}
                </Card>
            </Section>
            {cancelledDates.length > 0 && (
                <Section title={t('closures.cancelledDates')}>
                    <CancellationList cancellations={cancelledDates} canReopen={canManage} />
                </Section>
            )}
            <Section title={t('schedule.roster')}>
                <RowGroup emptyMessage={t('schedule.noStudents')}>
                    {enrolledStudents.map((student) => (
                        <StudentRow key={student.id} student={student} />
                    ))}
                </RowGroup>
            </Section>
            {canManage && (
                <Button
                    variant="secondary"
                    icon="calendar-remove-outline"
                    label={t('closures.cancelClass')}
                    onPress={() => sheet.open('cancel')}
                />
            )}
            {canManage && (
                <Button
                    variant="destructiveText"
                    label={t('schedule.delete')}
                    isDisabled={enrolledStudents.length > 0}
                    onPress={() => sheet.open('delete')}
                />
            )}
            {canManage && enrolledStudents.length > 0 && (
                <HintText isCentered>{t('errors.classHasStudents')}</HintText>
            )}

            {sheet.name === 'edit' && (
                <ClassSheet classSession={classSession} onClose={sheet.close} />
            )}
            {sheet.name === 'cancel' && (
                <ClassCancellationSheet
                    classSession={classSession}
                    cancellations={cancellations}
                    onClose={sheet.close}
                />
            )}
            {sheet.name === 'delete' && (
                <ConfirmSheet
                    title={t('schedule.deleteTitle', { title })}
                    message={t('schedule.deleteMessage', { slot: classSession })}
                    confirmLabel={t('schedule.delete')}
                    perform={deleteClassSession}
                    input={{ academyId, classId }}
                    successMessage={t('common.deleted')}
                    onSuccess={navigation.goBack}
                    onClose={sheet.close}
                />
            )}
        </ScrollBody>
    );
};

const ClassScreen = ({ route }) => {
    const { t } = useText();
    const { academyId, member } = useMembership();
    const sheet = useSheet();
    const subscription = useClasses({
        cancellations: queryCancellationsFrom(academyId, useToday()),
    });
    const classSession = subscription.data?.classSessions.find(
        ({ id }) => id === route.params.classId,
    );
    const canEdit = classSession && canManageClass(member, classSession);

    return (
        <Screen
            title={t('fields.class')}
            trailing={
                canEdit && (
                    <IconAction
                        icon="pencil-outline"
                        label={t('schedule.edit')}
                        onPress={() => sheet.open('edit')}
                    />
                )
            }
        >
            <LiveContent subscription={subscription}>
                {(data) =>
                    classSession ? (
                        <ClassDetails {...data} classSession={classSession} sheet={sheet} />
                    ) : (
                        <RecordGone />
                    )
                }
            </LiveContent>
        </Screen>
    );
};

export default ClassScreen;

import { listHeldClasses } from '@madang/domain/attendance/roster';
import { countAttendance, MARKED_STATES } from '@madang/domain/attendance/states';
import { canManageClass } from '@madang/domain/classes/permissions';
import { sortByWeeklyOrder } from '@madang/domain/classes/timetable';
import { joinDetails } from '@madang/domain/formatters';
import { isOperator } from '@madang/domain/members/roles';
import { useNavigation } from '@react-navigation/native';
import groupBy from 'lodash/groupBy';

import {
    AppText,
    Card,
    HintText,
    Row,
    RowGroup,
    Section,
    SegmentBar,
    Stack,
} from '../../../components';
import { useMembership } from '../../../src/hooks/useMembership';
import { useText } from '../../../src/hooks/useText';
import { useCurrentTime, useToday } from '../../../src/hooks/useTime';
import { ATTENDANCE_APPEARANCE } from '../../../src/theme/statuses';
import { openTab } from '../../../src/utils/routes';

const MAX_UPCOMING_CLASS_COUNT = 3;

const ClassProgressCard = ({ classSession, rows }) => {
    const { formatTimeRange } = useText();
    const navigation = useNavigation();
    const counts = countAttendance(rows);
    const segments = MARKED_STATES.map((state) => ({
        value: counts[state],
        color: ATTENDANCE_APPEARANCE[state].tone,
    }));

    return (
        <Card onPress={() => openTab(navigation, 'DailyEntry', { classId: classSession.id })}>
            <Row>
                <Stack gap={null} isFlexible>
                    <AppText variant="bodyBold">{classSession.title}</AppText>
                    <HintText>
                        {joinDetails(formatTimeRange(classSession), classSession.room)}
                    </HintText>
                </Stack>
                <AppText color="onSurfaceVariant">
                    <AppText variant="bodyBold">{counts.entered}</AppText> / {counts.total}
                </AppText>
            </Row>
            <SegmentBar segments={segments} total={counts.total} />
        </Card>
    );
};

/** Returns an instructor's own classes. An operator gets those now running, the next, or the finished ones. */
const selectClasses = (member, heldClasses, currentTime) => {
    if (!isOperator(member)) {
        return {
            heading: 'own',
            classSessions: heldClasses.filter((classSession) =>
                canManageClass(member, classSession),
            ),
        };
    }
    const selections = [
        {
            heading: 'running',
            classSessions: heldClasses.filter(
                ({ start, end }) => start <= currentTime && currentTime < end,
            ),
        },
        {
            heading: 'upcoming',
            classSessions: heldClasses
                .filter(({ start }) => start > currentTime)
                .slice(0, MAX_UPCOMING_CLASS_COUNT),
        },
    ];
    return (
        selections.find(({ classSessions }) => classSessions.length > 0) ?? {
            heading: 'finished',
            classSessions: heldClasses,
        }
    );
};

const ClassProgress = ({ classSessions, cancellations, rosterRows }) => {
    const { t } = useText();
    const { member } = useMembership();
    const heldClasses = sortByWeeklyOrder(
        listHeldClasses({ date: useToday(), classSessions, cancellations }),
    );
    const selection = selectClasses(member, heldClasses, useCurrentTime());
    const rowsByClassId = groupBy(rosterRows, 'classId');

    return (
        <Section title={t(`home.classHeadings.${selection.heading}`)}>
            {selection.classSessions.length === 0 && (
                <RowGroup emptyMessage={t('today.noClasses')} />
            )}
            {selection.classSessions.map((classSession) => (
                <ClassProgressCard
                    key={classSession.id}
                    classSession={classSession}
                    rows={rowsByClassId[classSession.id] ?? []}
                />
            ))}
        </Section>
    );
};

export default ClassProgress;

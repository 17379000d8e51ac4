import { findCancellation } from '@madang/domain/classes/occurrences';
import { canManageClass } from '@madang/domain/classes/permissions';
import { getWeekday } from '@madang/domain/dates';
import { joinDetails } from '@madang/domain/formatters';
import { useNavigation } from '@react-navigation/native';

import {
    AppText,
    Button,
    ListRow,
    Row,
    RowGroup,
    Sheet,
    Stack,
    StatusPill,
} from '../../../components';
import { useMembership } from '../../../src/hooks/useMembership';
import { useSheet } from '../../../src/hooks/useSheet';
import { useText } from '../../../src/hooks/useText';
import ClosureNotice from '../../schedule/ClosureNotice';
import ProgramTile from '../../schedule/ProgramTile';
import SeatPill from '../../schedule/SeatPill';
import WeekGrid from '../../schedule/WeekGrid';
import ClassSheet from './ClassSheet';

const DEFAULT_START = '15:00';

/** The week's grid above the selected day's classes, with the sheets that add and edit them. */
const EditableWeek = ({ date, onDateChange, classSessions, cancellations }) => {
    const { t, formatWeekday, formatTimeRange } = useText();
    const navigation = useNavigation();
    const { member } = useMembership();
    const sheet = useSheet();

    const listClasses = (classDate) =>
        classSessions
            .filter(({ weekday }) => weekday === getWeekday(classDate))
            .map((classSession) => ({
                ...classSession,
                cancellation: findCancellation(cancellations, classSession.id, classDate),
            }));

    const openClass = ({ id }) => {
        sheet.close();
        navigation.navigate('Class', { classId: id });
    };

    const openBlock = (block) => {
        const [classSession] = block.classSessions;
        if (block.classSessions.length > 1) {
            sheet.open('block', block);
        } else if (canManageClass(member, classSession)) {
            sheet.open('edit', classSession);
        } else {
            openClass(classSession);
        }
    };

    const renderClass = (classSession) => (
        <ListRow
            key={classSession.id}
            leading={<ProgramTile program={classSession.program} />}
            title={classSession.title}
            subtitle={joinDetails(
                formatTimeRange(classSession),
                classSession.cancellation?.reason ?? classSession.instructorName,
            )}
            trailing={
                classSession.cancellation ? (
                    <StatusPill label={t('schedule.cancelled')} />
                ) : (
                    <SeatPill classSession={classSession} />
                )
            }
            onPress={() => openClass(classSession)}
        />
    );

    return (
        <>
            <WeekGrid
                date={date}
                onDateChange={onDateChange}
                listClasses={listClasses}
                onBlockPress={openBlock}
                onSlotPress={(slot) => sheet.open('edit', slot)}
            />
            <Row>
                <Stack isFlexible>
                    <AppText role="heading" variant="heading">
                        {formatWeekday(getWeekday(date))}
                    </AppText>
                </Stack>
                <Button
                    isSmall
                    icon="plus"
                    label={t('schedule.add')}
                    onPress={() =>
                        sheet.open('edit', { weekday: getWeekday(date), start: DEFAULT_START })
                    }
                />
            </Row>
            <ClosureNotice cancellations={cancellations} date={date} />
            <RowGroup emptyMessage={t('schedule.noClassesOnDay')}>
                {listClasses(date).map(renderClass)}
            </RowGroup>
            {sheet.name === 'edit' && (
                <ClassSheet classSession={sheet.subject} onClose={sheet.close} />
            )}
            {sheet.name === 'block' && (
                <Sheet
                    title={`${formatWeekday(getWeekday(date))} ${formatTimeRange(sheet.subject)}`}
                    onClose={sheet.close}
                >
                    <RowGroup>{sheet.subject.classSessions.map(renderClass)}</RowGroup>
                </Sheet>
            )}
        </>
    );
};

export default EditableWeek;

import { isOpenBooking } from '@madang/domain/attendance/makeUps';
import { joinDetails } from '@madang/domain/formatters';
import map from 'lodash/map';
import sortBy from 'lodash/sortBy';

import { Button, ConfirmSheet, ListRow, RowGroup, Section } from '../../../components';
import { cancelMakeUp } from '../../../src/api/attendance';
import { useRoster } from '../../../src/hooks/useRoster';
import { useSheet } from '../../../src/hooks/useSheet';
import { useText } from '../../../src/hooks/useText';
import { useToday } from '../../../src/hooks/useTime';
import MakeUpSheet from './MakeUpSheet';

/** The excused absences among `monthRows`, and the student's upcoming make-ups. */
const MakeUpSection = ({ student, monthRows }) => {
    const { t, formatDateWithWeekday } = useText();
    const sheet = useSheet();
    const roster = useRoster(useToday()).data;
    const upcomingRows =
        roster?.attendanceRows.filter(({ studentId }) => studentId === student.id) ?? [];
    const bookings = sortBy(upcomingRows.filter(isOpenBooking), 'date');
    const madeUpIds = map([...monthRows, ...upcomingRows], 'makeUpForId');
    const absences = monthRows.filter(
        ({ id, state }) => state === 'excused' && !madeUpIds.includes(id),
    );

    if (!roster || student.status !== 'active' || absences.length + bookings.length === 0) {
        return null;
    }
    return (
        <Section title={t('makeUps.title')}>
            <RowGroup>
                {absences.map((row) => (
                    <ListRow
                        key={row.id}
                        title={formatDateWithWeekday(row.date)}
                        subtitle={joinDetails(row.classTitle, t('attendance.states.excused'))}
                        controls={
                            <Button
                                isSmall
                                variant="accent"
                                label={t('makeUps.book')}
                                onPress={() => sheet.open('book', row)}
                            />
                        }
                    />
                ))}
                {bookings.map((row) => (
                    <ListRow
                        key={row.id}
                        title={formatDateWithWeekday(row.date)}
                        subtitle={joinDetails(row.classTitle, row.start, t('makeUps.booked'))}
                        subtitleColor="primary"
                        controls={
                            <Button
                                isSmall
                                variant="neutralText"
                                label={t('makeUps.cancel')}
                                onPress={() => sheet.open('cancel', row)}
                            />
                        }
                    />
                ))}
            </RowGroup>
            {sheet.name === 'book' && (
                <MakeUpSheet
                    student={student}
                    absence={sheet.subject}
                    roster={roster}
                    onClose={sheet.close}
                />
            )}
            {sheet.name === 'cancel' && (
                <ConfirmSheet
                    title={t('makeUps.cancelTitle', { date: sheet.subject.date })}
                    message={t('makeUps.cancelMessage', { name: student.name })}
                    confirmLabel={t('makeUps.cancel')}
                    perform={cancelMakeUp}
                    input={{ academyId: student.academyId, attendanceId: sheet.subject.id }}
                    successMessage={t('makeUps.cancelled')}
                    onClose={sheet.close}
                />
            )}
        </Section>
    );
};

export default MakeUpSection;

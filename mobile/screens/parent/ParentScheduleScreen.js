import { listScheduleEntries } from '@madang/domain/classes/scheduleEntries';
import { getWeekRange, listWeekDates } from '@madang/domain/dates';
import max from 'lodash/max';
import uniqBy from 'lodash/uniqBy';
import { useState } from 'react';

import {
    FilterChips,
    LiveContent,
    RowGroup,
    ScrollBody,
    Section,
    TabScreen,
} from '../../components';
import { useMembership } from '../../src/hooks/useMembership';
import { useStudentAgenda } from '../../src/hooks/useStudentAgenda';
import { usePreviousData } from '../../src/hooks/useSubscription';
import { useText } from '../../src/hooks/useText';
import { useToday } from '../../src/hooks/useTime';
import ClosureNotice from '../schedule/ClosureNotice';
import WeekGrid from '../schedule/WeekGrid';
import NoChildren from './NoChildren';
import ScheduleEntryRow from './ScheduleEntryRow';

const ParentScheduleScreen = ({ navigation, route }) => {
    const { t, formatDateWithWeekday } = useText();
    const { ownChildren } = useMembership();
    const today = useToday();
    const [studentId, setStudentId] = useState(null);
    const date = max([route.params?.date ?? today, listWeekDates(today)[0]]);
    const subscription = usePreviousData(useStudentAgenda(ownChildren, getWeekRange(date)));

    const students = ownChildren.filter(({ id }) => studentId === null || id === studentId);
    const childOptions = [
        { value: null, label: t('common.all') },
        ...ownChildren.map(({ id, name }) => ({ value: id, label: name })),
    ];

    const renderWeek = (agenda) => {
        const listEntries = (entryDate) =>
            listScheduleEntries({ ...agenda, students, date: entryDate, today });
        const listClasses = (entryDate) =>
            uniqBy(
                listEntries(entryDate).map(({ classSession, cancellation }) => ({
                    ...classSession,
                    cancellation,
                })),
                'id',
            );
        const entries = listEntries(date);

        return (
            <ScrollBody>
                {ownChildren.length > 1 && (
                    <FilterChips options={childOptions} value={studentId} onChange={setStudentId} />
                )}
                <WeekGrid
                    date={date}
                    onDateChange={(newDate) => navigation.setParams({ date: newDate })}
                    listClasses={listClasses}
                />
                <Section title={formatDateWithWeekday(date)}>
                    <ClosureNotice cancellations={agenda.cancellations} date={date} />
                    <RowGroup emptyMessage={t('schedule.noClassesOnDay')}>
                        {entries.map((entry) => (
                            <ScheduleEntryRow key={entry.id} entry={entry} isDetailed />
                        ))}
                    </RowGroup>
                </Section>
            </ScrollBody>
        );
    };

    return (
        <TabScreen title={t('schedule.title')}>
            {ownChildren.length === 0 ? (
                <NoChildren />
            ) : (
                <LiveContent subscription={subscription}>{renderWeek}</LiveContent>
            )}
        </TabScreen>
    );
};

export default ParentScheduleScreen;

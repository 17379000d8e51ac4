import { getWeekRange } from '@madang/domain/dates';
import { matchesSearchText } from '@madang/domain/names';
import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';
import { useState } from 'react';

import {
    ChipScroller,
    FilterMenu,
    LiveContent,
    NoMatches,
    Notice,
    ScrollBody,
    SearchField,
    TabScreen,
} from '../../../components';
import { queryCancellationsFrom } from '../../../src/api/classes';
import { useClasses } from '../../../src/hooks/useClasses';
import { useMembership } from '../../../src/hooks/useMembership';
import { useText } from '../../../src/hooks/useText';
import { useToday } from '../../../src/hooks/useTime';
import EditableWeek from './EditableWeek';

const NO_FILTERS = { instructorId: null, program: null, room: null };

const matchesFilters = (classSession, filters, searchText) => {
    const { title, program, instructorName, room } = classSession;
    return (
        Object.entries(filters).every(
            ([field, value]) => value === null || classSession[field] === value,
        ) &&
        [title, program, instructorName, room].some((text) => matchesSearchText(text, searchText))
    );
};

const ScheduleFilters = ({ classSessions, filters, onChange }) => {
    const { t } = useText();
    const renderMenu = (field, labelField, label) => {
        const options = uniqBy(classSessions, field).map((classSession) => ({
            value: classSession[field],
            label: classSession[labelField],
        }));
        return (
            <FilterMenu
                label={label}
                options={sortBy(
                    options.filter(({ value }) => value !== ''),
                    'label',
                )}
                value={filters[field]}
                onChange={(value) => onChange({ [field]: value })}
            />
        );
    };
    return (
        <ChipScroller>
            {renderMenu('instructorId', 'instructorName', t('fields.instructor'))}
            {renderMenu('program', 'program', t('fields.program'))}
            {renderMenu('room', 'room', t('fields.room'))}
        </ChipScroller>
    );
};

const StaffScheduleScreen = ({ navigation, route }) => {
    const { t } = useText();
    const { academyId } = useMembership();
    const today = useToday();
    const [selectedDate, setSelectedDate] = useState(null);
    const [searchText, setSearchText] = useState('');
    const date = selectedDate ?? today;
    const filters = { ...NO_FILTERS, ...route.params };
    const { startDate } = getWeekRange(today);
    const subscription = useClasses({
        cancellations: queryCancellationsFrom(academyId, startDate),
    });

    const clearFilters = () => {
        setSearchText('');
        navigation.setParams(NO_FILTERS);
    };

    const renderSchedule = ({ classSessions, cancellations }) => {
        const matches = classSessions.filter((classSession) =>
            matchesFilters(classSession, filters, searchText),
        );
        const hasClasses = classSessions.length > 0;
        return (
            <ScrollBody>
                {hasClasses && (
                    <SearchField
                        label={t('schedule.search')}
                        value={searchText}
                        onChange={setSearchText}
                    />
                )}
                {hasClasses && (
                    <ScheduleFilters
                        classSessions={classSessions}
                        filters={filters}
                        onChange={navigation.setParams}
                    />
                )}
                {!hasClasses && (
                    <Notice tone="primary" icon="gesture-tap" message={t('schedule.emptyHint')} />
                )}
                {hasClasses && matches.length === 0 ? (
                    <NoMatches onClear={clearFilters} />
                ) : (
                    <EditableWeek
                        date={date}
                        onDateChange={setSelectedDate}
                        classSessions={matches}
                        cancellations={cancellations}
                    />
                )}
            </ScrollBody>
        );
    };

    return (
        <TabScreen title={t('schedule.title')}>
            <LiveContent subscription={subscription}>{renderSchedule}</LiveContent>
        </TabScreen>
    );
};

export default StaffScheduleScreen;

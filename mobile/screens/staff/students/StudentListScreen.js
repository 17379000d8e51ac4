import { isOperator } from '@madang/domain/members/roles';
import { filterStudents } from '@madang/domain/students/search';
import { useNavigation } from '@react-navigation/native';
import isEqual from 'lodash/isEqual';
import sortBy from 'lodash/sortBy';
import { useState } from 'react';

import {
    Button,
    CardList,
    ChipScroller,
    FilterMenu,
    IconAction,
    LiveContent,
    NoMatches,
    Screen,
    SearchField,
    Section,
    StateMessage,
} from '../../../components';
import { queryWithdrawnStudents } from '../../../src/api/students';
import { useClasses } from '../../../src/hooks/useClasses';
import { useMembership } from '../../../src/hooks/useMembership';
import { useOpenWebPage } from '../../../src/hooks/useOpenWebPage';
import { usePreviousData } from '../../../src/hooks/useSubscription';
import { useText } from '../../../src/hooks/useText';
import { useToday } from '../../../src/hooks/useTime';
import { listClassOptions, toTextOption } from '../../options';
import StudentRow from './StudentRow';

const NO_FILTERS = { searchText: '', classId: null, program: null, status: null };
const STATUSES = ['active', 'onLeave', 'withdrawn'];

const NoStudents = () => {
    const { t } = useText();
    const navigation = useNavigation();
    const { member } = useMembership();
    const openWebPage = useOpenWebPage();
    return (
        <StateMessage
            icon="account-group-outline"
            title={t('students.empty')}
            message={t(`students.emptyHints.${member.role}`)}
        >
            {isOperator(member) && (
                <Button
                    icon="plus"
                    label={t('students.add')}
                    onPress={() => navigation.navigate('StudentForm')}
                />
            )}
            {isOperator(member) && (
                <Button
                    variant="text"
                    icon="open-in-new"
                    label={t('manage.import')}
                    onPress={() => openWebPage('import')}
                />
            )}
        </StateMessage>
    );
};

/** Withdrawn students accumulate, so they are read only while that status is selected. */
const StudentListScreen = ({ navigation, Frame = Screen }) => {
    const text = useText();
    const { t } = text;
    const { academyId, academy, member } = useMembership();
    const today = useToday();
    const [filters, setFilters] = useState(NO_FILTERS);
    const subscription = usePreviousData(
        useClasses({
            withdrawnStudents:
                filters.status === 'withdrawn' ? queryWithdrawnStudents(academyId) : [],
        }),
    );
    const bindFilter = (name) => ({
        value: filters[name],
        onChange: (value) => setFilters({ ...filters, [name]: value }),
    });

    const renderList = ({ students, withdrawnStudents, classSessions }) => {
        const matches = filterStudents([...students, ...withdrawnStudents], {
            ...filters,
            classSessions,
            today,
        });
        const header = (
            <>
                <SearchField label={t('students.search')} {...bindFilter('searchText')} />
                <ChipScroller>
                    <FilterMenu
                        label={t('fields.class')}
                        options={listClassOptions(classSessions, text)}
                        {...bindFilter('classId')}
                    />
                    <FilterMenu
                        label={t('fields.program')}
                        options={academy.programs.map(toTextOption)}
                        {...bindFilter('program')}
                    />
                    <FilterMenu
                        label={t('fields.status')}
                        allLabel={t('students.allEnrolled')}
                        options={STATUSES.map((value) => ({
                            value,
                            label: t(`students.statuses.${value}`),
                        }))}
                        {...bindFilter('status')}
                    />
                </ChipScroller>
            </>
        );
        return (
            <CardList
                header={header}
                items={sortBy(matches, ['name', 'birthDate'])}
                renderSectionHeader={() => (
                    <Section title={t('students.count', { count: matches.length })} />
                )}
                renderRow={(student) => <StudentRow student={student} />}
                emptyState={
                    isEqual(filters, NO_FILTERS) ? (
                        <NoStudents />
                    ) : (
                        <NoMatches onClear={() => setFilters(NO_FILTERS)} />
                    )
                }
            />
        );
    };

    const addButton = (
        <IconAction
            icon="plus"
            label={t('students.add')}
            onPress={() => navigation.navigate('StudentForm')}
        />
    );
    return (
        <Frame title={t('students.title')} {...(isOperator(member) && { trailing: addButton })}>
            <LiveContent subscription={subscription}>{renderList}</LiveContent>
        </Frame>
    );
};

export default StudentListScreen;

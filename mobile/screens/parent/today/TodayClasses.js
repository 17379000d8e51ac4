import { getGivenName } from '@madang/domain/names';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Button, ListRow, NameBadge, RowGroup, Section } from '../../../components';
import { useMembership } from '../../../src/hooks/useMembership';
import { useText } from '../../../src/hooks/useText';
import ScheduleEntryRow from '../ScheduleEntryRow';
import AbsenceSheet from './AbsenceSheet';

const TodayClasses = ({ entries }) => {
    const { t } = useText();
    const navigation = useNavigation();
    const { ownChildren } = useMembership();
    const [isReporting, setIsReporting] = useState(false);
    const activeChildren = ownChildren.filter(({ status }) => status === 'active');
    const childrenWithoutClass = ownChildren.filter(
        ({ id }) => !entries.some(({ student }) => student.id === id),
    );

    return (
        <Section title={t('today.classes')}>
            <RowGroup>
                {entries.map((entry) => (
                    <ScheduleEntryRow key={entry.id} entry={entry} />
                ))}
                {childrenWithoutClass.map(({ id, name, status }) => (
                    <ListRow
                        key={id}
                        leading={<NameBadge name={name} />}
                        title={getGivenName(name)}
                        subtitle={t(
                            status === 'active'
                                ? 'today.noClassForChild'
                                : 'students.statuses.withdrawn',
                        )}
                        onPress={() => navigation.navigate('Child', { studentId: id })}
                    />
                ))}
                {activeChildren.length > 0 && (
                    <Button
                        variant="text"
                        icon="calendar-remove-outline"
                        label={t('absences.report')}
                        onPress={() => setIsReporting(true)}
                    />
                )}
            </RowGroup>
            {isReporting && (
                <AbsenceSheet students={activeChildren} onClose={() => setIsReporting(false)} />
            )}
        </Section>
    );
};

export default TodayClasses;

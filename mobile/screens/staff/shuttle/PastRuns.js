import sortBy from 'lodash/sortBy';
import { useState } from 'react';

import { Chip, DateSheet, LiveContent, Row, RowGroup, Section } from '../../../components';
import { queryEndedRuns } from '../../../src/api/shuttle';
import { useMembership } from '../../../src/hooks/useMembership';
import { useSubscription } from '../../../src/hooks/useSubscription';
import { useText } from '../../../src/hooks/useText';
import { useToday } from '../../../src/hooks/useTime';
import RunRow from './RunRow';

const PastRuns = () => {
    const { t, formatDateWithWeekday } = useText();
    const { academyId } = useMembership();
    const today = useToday();
    const [selectedDate, setSelectedDate] = useState(null);
    const [isPickingDate, setIsPickingDate] = useState(false);
    const date = selectedDate ?? today;
    const subscription = useSubscription({ runs: queryEndedRuns(academyId, date) });

    return (
        <Section title={t('shuttle.pastRuns')}>
            <Row>
                <Chip
                    hasMenu
                    label={formatDateWithWeekday(date)}
                    onPress={() => setIsPickingDate(true)}
                />
            </Row>
            <LiveContent subscription={subscription} isInline>
                {({ runs }) => (
                    <RowGroup emptyMessage={t('shuttle.noPastRuns')}>
                        {sortBy(runs, 'startedAt').map((run) => (
                            <RunRow key={run.id} run={run} />
                        ))}
                    </RowGroup>
                )}
            </LiveContent>
            {isPickingDate && (
                <DateSheet
                    title={t('shuttle.pastRuns')}
                    value={date}
                    maxDate={today}
                    onSelect={setSelectedDate}
                    onClose={() => setIsPickingDate(false)}
                />
            )}
        </Section>
    );
};

export default PastRuns;

import { listUpcomingHolidays } from '@madang/domain/classes/holidays';
import { findCancellation } from '@madang/domain/classes/occurrences';
import { useState } from 'react';

import {
    Button,
    Footer,
    LiveContent,
    MenuRow,
    RowGroup,
    Screen,
    ScrollBody,
    Section,
} from '../../../components';
import { queryCancellationsFrom } from '../../../src/api/classes';
import { useMembership } from '../../../src/hooks/useMembership';
import { useSubscription } from '../../../src/hooks/useSubscription';
import { useText } from '../../../src/hooks/useText';
import { useToday } from '../../../src/hooks/useTime';
import CancellationList from './CancellationList';
import ClosureSheet from './ClosureSheet';

const OFFERED_HOLIDAY_COUNT = 6;

const ClosedDaysScreen = () => {
    const { t, language, formatDateRange } = useText();
    const { academyId } = useMembership();
    const today = useToday();
    const [draft, setDraft] = useState(null);
    const subscription = useSubscription({
        cancellations: queryCancellationsFrom(academyId, today),
    });

    const renderLists = ({ cancellations }) => {
        const openHolidays = listUpcomingHolidays(today, language)
            .filter(({ startDate }) => !findCancellation(cancellations, null, startDate))
            .slice(0, OFFERED_HOLIDAY_COUNT);
        return (
            <ScrollBody>
                <Section title={t('closures.upcoming')}>
                    <CancellationList
                        cancellations={cancellations.filter(({ endDate }) => endDate >= today)}
                        canReopen
                        emptyMessage={t('closures.empty')}
                    />
                </Section>
                <Section title={t('closures.holidays')}>
                    <RowGroup emptyMessage={t('closures.noHolidays')}>
                        {openHolidays.map(({ name, ...range }) => (
                            <MenuRow
                                key={range.startDate}
                                icon="flag-outline"
                                tone="error"
                                title={name}
                                subtitle={formatDateRange(range)}
                                onPress={() => setDraft({ ...range, reason: name })}
                            />
                        ))}
                    </RowGroup>
                </Section>
            </ScrollBody>
        );
    };

    return (
        <Screen title={t('closures.title')}>
            <LiveContent subscription={subscription}>{renderLists}</LiveContent>
            <Footer>
                <Button
                    icon="plus"
                    label={t('closures.add')}
                    onPress={() => setDraft({ startDate: today, endDate: today, reason: '' })}
                />
            </Footer>
            {draft && <ClosureSheet defaultValues={draft} onClose={() => setDraft(null)} />}
        </Screen>
    );
};

export default ClosedDaysScreen;

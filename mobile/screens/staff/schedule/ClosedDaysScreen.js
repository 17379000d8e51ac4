import { listUpcomingHolidays } from '@madang/domain/classes/holidays';
import { findCancellation } from '@madang/domain/classes/occurrences';
import { cancellationFormSchema } from '@madang/domain/classes/schemas';
import { useState } from 'react';

import {
    Button,
    DateRangeFields,
    FormSheet,
    LiveContent,
    MenuRow,
    RowGroup,
    Screen,
    ScrollBody,
    Section,
    TextField,
} from '../../../components';
import { createCancellation, queryCancellationsFrom } from '../../../src/api/classes';
import { useDraftId } from '../../../src/hooks/useDraft';
import { useMembership } from '../../../src/hooks/useMembership';
import { useSchemaForm } from '../../../src/hooks/useSchemaForm';
import { useSubscription } from '../../../src/hooks/useSubscription';
import { useText } from '../../../src/hooks/useText';
import { useToday } from '../../../src/hooks/useTime';
import CancellationList from './CancellationList';

const OFFERED_HOLIDAY_COUNT = 6;

const ClosureSheet = ({ defaultValues, onClose }) => {
    const { t } = useText();
    const { academyId } = useMembership();
    const id = useDraftId();
    const form = useSchemaForm(cancellationFormSchema, defaultValues);

    return (
        <FormSheet
            title={t('closures.add')}
            message={t('closures.addHint')}
            form={form}
            perform={createCancellation}
            buildInput={(values) => ({ academyId, cancellation: { ...values, id, classId: null } })}
            submitLabel={t('closures.closeAndTell')}
            successMessage={t('closures.familiesTold')}
            onClose={onClose}
        >
            <DateRangeFields form={form} minDate={useToday()} />
            <TextField control={form.control} name="reason" label={t('fields.reason')} />
        </FormSheet>
    );
};

const ClosedDaysScreen = () => {
    const { t, formatDateRange } = useText();
    const { academyId } = useMembership();
    const today = useToday();
    const [draft, setDraft] = useState(null);
    const subscription = useSubscription({
        cancellations: queryCancellationsFrom(academyId, today),
    });

    const renderLists = ({ cancellations }) => {
        const openHolidays = listUpcomingHolidays(today)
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
                <Button
                    icon="plus"
                    label={t('closures.add')}
                    onPress={() => setDraft({ startDate: today, endDate: today, reason: '' })}
                />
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
            {draft && <ClosureSheet defaultValues={draft} onClose={() => setDraft(null)} />}
        </Screen>
    );
};

export default ClosedDaysScreen;

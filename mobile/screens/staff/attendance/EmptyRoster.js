import { listHeldClasses } from '@madang/domain/attendance/roster';
import { findCancellation } from '@madang/domain/classes/occurrences';
import { useNavigation } from '@react-navigation/native';

import { Button, StateMessage } from '../../../components';
import { useText } from '../../../src/hooks/useText';
import { openTab } from '../../../src/utils/routes';

const EmptyRoster = ({ roster, date, onAddGuest }) => {
    const { t } = useText();
    const navigation = useNavigation();
    const closure = findCancellation(roster.cancellations, null, date);
    const canAddGuest =
        onAddGuest && roster.students.length > 0 && listHeldClasses({ ...roster, date }).length > 0;

    if (closure) {
        return (
            <StateMessage
                icon="calendar-remove-outline"
                tone="info"
                title={t('closures.closed')}
                message={closure.reason}
            />
        );
    }
    return (
        <StateMessage
            icon="clipboard-check-outline"
            title={t('attendance.empty')}
            message={t('attendance.emptyHint')}
        >
            {canAddGuest ? (
                <Button variant="secondary" label={t('attendance.addGuest')} onPress={onAddGuest} />
            ) : (
                <Button
                    variant="secondary"
                    label={t('attendance.openSchedule')}
                    onPress={() => openTab(navigation, 'StaffSchedule')}
                />
            )}
        </StateMessage>
    );
};

export default EmptyRoster;

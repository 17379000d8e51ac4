import { StatusPill } from '../../components';
import { useText } from '../../src/hooks/useText';

const SeatPill = ({ classSession: { enrolledCount, capacity } }) => {
    const { t } = useText();
    return enrolledCount >= capacity ? (
        <StatusPill tone="error" label={t('schedule.full')} />
    ) : (
        <StatusPill label={`${enrolledCount}/${capacity}`} />
    );
};

export default SeatPill;

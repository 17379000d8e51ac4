import { StatusPill } from '../../../components';
import { useText } from '../../../src/hooks/useText';
import { RIDE_TONES } from '../../../src/theme/statuses';

const RidePill = ({ state }) => {
    const { t } = useText();
    return <StatusPill tone={RIDE_TONES[state]} label={t(`shuttle.states.${state}`)} />;
};

export default RidePill;

import { StatusPill } from '../../../components';
import { useText } from '../../../src/hooks/useText';
import { APPLICATION_TONES } from '../../../src/theme/statuses';

const ApplicationPill = ({ status }) => {
    const { t } = useText();
    return (
        <StatusPill tone={APPLICATION_TONES[status]} label={t(`applications.statuses.${status}`)} />
    );
};

export default ApplicationPill;

import { useText } from '../../src/hooks/useText';
import HintText from '../display/HintText';
import Notice from './Notice';

/** Says why an `action` from `useAction` failed or cannot run. */
const ActionFailure = ({ action }) => {
    const { t, describeFailure } = useText();
    if (action.isUnavailable) {
        return <HintText isCentered>{t('common.needsConnection')}</HintText>;
    }
    return action.failure && <Notice tone="error" message={describeFailure(action.failure)} />;
};

export default ActionFailure;

import { Button, StateMessage } from '../components';
import { useText } from '../src/hooks/useText';

/** Replaces the navigation tree after a render error, on which a release build would exit. */
const RenderErrorScreen = ({ resetErrorBoundary }) => {
    const { t } = useText();

    return (
        <StateMessage
            icon="alert-circle-outline"
            tone="warning"
            title={t('common.loadFailure.other')}
            message={t('errors.unexpected')}
        >
            <Button label={t('common.tryAgain')} onPress={resetErrorBoundary} />
        </StateMessage>
    );
};

export default RenderErrorScreen;

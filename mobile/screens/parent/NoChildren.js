import { Button, StateMessage } from '../../components';
import { useStartJoin } from '../../src/hooks/useApplicant';
import { useText } from '../../src/hooks/useText';

const NoChildren = () => {
    const { t } = useText();
    return (
        <StateMessage
            icon="account-child-outline"
            title={t('today.noChildren')}
            message={t('today.noChildrenHint')}
        >
            <Button label={t('settings.addChild')} onPress={useStartJoin()} />
        </StateMessage>
    );
};

export default NoChildren;

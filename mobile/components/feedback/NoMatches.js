import { useText } from '../../src/hooks/useText';
import Button from '../controls/Button';
import StateMessage from './StateMessage';

const NoMatches = ({ onClear }) => {
    const { t } = useText();
    return (
        <StateMessage
            icon="magnify"
            tone="neutral"
            title={t('common.noMatches')}
            message={t('common.noMatchesHint')}
        >
            <Button variant="secondary" label={t('common.clearFilters')} onPress={onClear} />
        </StateMessage>
    );
};

export default NoMatches;

import { useText } from '../../src/hooks/useText';
import Button from '../controls/Button';
import Row from '../layout/Row';
import Sheet from './Sheet';

const DiscardSheet = ({ onDiscard, onClose }) => {
    const { t } = useText();
    return (
        <Sheet
            title={t('common.discardTitle')}
            message={t('common.discardMessage')}
            onClose={onClose}
            footer={
                <Row>
                    <Button
                        variant="destructiveSecondary"
                        label={t('common.discard')}
                        onPress={onDiscard}
                    />
                    <Button isFlexible label={t('common.keepEditing')} onPress={onClose} />
                </Row>
            }
        />
    );
};

export default DiscardSheet;

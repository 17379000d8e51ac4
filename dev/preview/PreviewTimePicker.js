import { Button, Sheet } from '@madang/mobile/components';
import { useText } from '@madang/mobile/src/hooks/useText';
import { useRef } from 'react';

const PreviewTimePicker = ({ title, value, onSelect, onClose }) => {
    const { t } = useText();
    const inputRef = useRef(null);

    const confirmTime = () => {
        onClose();
        onSelect(inputRef.current.value || value);
    };

    return (
        <Sheet
            title={title}
            onClose={onClose}
            footer={<Button label={t('common.done')} onPress={confirmTime} />}
        >
            <input ref={inputRef} type="time" aria-label={title} defaultValue={value} />
        </Sheet>
    );
};

export default PreviewTimePicker;

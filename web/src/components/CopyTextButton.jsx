import { Button } from '@mantine/core';
import { useClipboard } from '@mantine/hooks';
import { mdiCheck, mdiContentCopy } from '@mdi/js';
import { useTranslation } from 'react-i18next';

import Icon from './Icon.jsx';

const CopyTextButton = ({ text, children, ...props }) => {
    const { t } = useTranslation();
    const { copy, copied, error } = useClipboard();
    const idleLabel = error ? t('common.copyFailed') : children;

    return (
        <Button
            variant="default"
            aria-live="polite"
            leftSection={<Icon path={copied ? mdiCheck : mdiContentCopy} size={18} />}
            onClick={() => copy(text)}
            {...props}
        >
            {copied ? t('common.copied') : idleLabel}
        </Button>
    );
};

export default CopyTextButton;

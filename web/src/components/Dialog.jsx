import { Modal } from '@mantine/core';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

/** A modal that is open while it is mounted, and then returns the focus to its opener. */
const Dialog = (props) => {
    const { t } = useTranslation();
    const [opener] = useState(document.activeElement);
    useEffect(() => () => opener.focus(), [opener]);

    return (
        <Modal
            opened
            closeOnClickOutside={false}
            closeButtonProps={{ 'aria-label': t('common.close'), size: 'xl' }}
            {...props}
        />
    );
};

export default Dialog;

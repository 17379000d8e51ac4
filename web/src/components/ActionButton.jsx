import { Button } from '@mantine/core';
import { useNetwork } from '@mantine/hooks';
import { useTranslation } from 'react-i18next';

/** The button of a `useAction` result that needs a connection. */
const ActionButton = ({ action, disabled, children, ...props }) => {
    const { t } = useTranslation();
    const { online } = useNetwork();

    return (
        <Button loading={action.isPending} disabled={disabled || !online} {...props}>
            {online ? children : t('common.needsConnection')}
        </Button>
    );
};

export default ActionButton;

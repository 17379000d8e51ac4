import { useText } from '../../src/hooks/useText';
import ActionFailure from '../feedback/ActionFailure';
import Row from '../layout/Row';
import Stack from '../layout/Stack';
import Button from './Button';

/**
 * The main button of an `action` from `useAction`, with its busy, offline and failure states.
 * `children` are secondary buttons, drawn before it.
 */
const ActionBar = ({ action, label, isDisabled, children, ...buttonProps }) => {
    const { t } = useText();
    return (
        <Stack gap="sm">
            <ActionFailure action={action} />
            <Row>
                {children}
                <Button
                    label={action.failure?.errorCode === 'timeout' ? t('common.tryAgain') : label}
                    isBusy={action.isBusy}
                    isDisabled={isDisabled || action.isUnavailable}
                    isFlexible
                    {...buttonProps}
                />
            </Row>
        </Stack>
    );
};

export default ActionBar;

import ActionBar from '../controls/ActionBar';
import Footer from '../layout/Footer';
import ScrollBody from '../layout/ScrollBody';
import DiscardGuard from './DiscardGuard';

/**
 * The fields and the main button of a screen. It validates `form`, then calls `onSubmit(values)`,
 * which defaults to running `action`. Leaving with edits asks first, unless `isDiscardable`.
 */
const FormBody = ({
    form,
    action,
    submitLabel,
    submitVariant,
    onSubmit = action.run,
    isDiscardable,
    children,
}) => (
    <>
        <ScrollBody gap="lg">{children}</ScrollBody>
        <Footer>
            <ActionBar
                action={action}
                label={submitLabel}
                variant={submitVariant}
                onPress={form.handleSubmit((values) => onSubmit(values))}
            />
        </Footer>
        {!isDiscardable && <DiscardGuard form={form} action={action} />}
    </>
);

export default FormBody;

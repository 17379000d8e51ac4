import { zodResolver } from '@hookform/resolvers/zod';
import { emptyInputSchema } from '@madang/domain/fields';
import { Button, Group, Stack } from '@mantine/core';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useAction } from '../../hooks/useAction.js';
import ActionButton from '../ActionButton.jsx';
import FailureNotice from '../FailureNotice.jsx';
import Notice from '../Notice.jsx';
import NavigationGuard from './NavigationGuard.jsx';

/**
 * Calls `onSubmit` with the values that `schema` parsed, and shows its progress and failure.
 * Without a `schema` it is a confirmation. `isGuarded` asks before edited values are discarded.
 */
const ActionForm = ({
    schema = emptyInputSchema,
    defaultValues,
    onSubmit,
    onCancel,
    submitLabel,
    submitColor,
    successMessage,
    isGuarded,
    children,
}) => {
    const { t } = useTranslation();
    const form = useForm({ resolver: zodResolver(schema), defaultValues });
    const { isDirty, isSubmitting } = form.formState;
    const submission = useAction(async (values) => {
        await onSubmit(values);
        form.reset(values);
    });

    return (
        <FormProvider {...form}>
            <Stack
                component="form"
                gap="lg"
                noValidate
                onSubmit={form.handleSubmit(submission.run)}
            >
                {children}
                <FailureNotice failure={submission.failure} />
                {successMessage && submission.isDone && !isDirty && (
                    <Notice color="success">{successMessage}</Notice>
                )}
                <Group gap="sm">
                    {onCancel && (
                        <Button variant="default" h={52} onClick={onCancel}>
                            {t('common.cancel')}
                        </Button>
                    )}
                    <ActionButton
                        type="submit"
                        action={submission}
                        color={submitColor}
                        flex="1 0 auto"
                        h={52}
                    >
                        {submitLabel}
                    </ActionButton>
                </Group>
            </Stack>
            {isGuarded && isDirty && !isSubmitting && <NavigationGuard />}
        </FormProvider>
    );
};

export default ActionForm;

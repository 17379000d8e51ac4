import { MINUTE_MS } from '@madang/domain/dates';
import { passwordResetSchema } from '@madang/domain/members/credentials';
import { useState } from 'react';

import {
    ActionFailure,
    Button,
    Footer,
    FormBody,
    Intro,
    Screen,
    ScrollBody,
    StateMessage,
    TextField,
} from '../../components';
import { requestPasswordReset } from '../../src/api/auth';
import { useAction } from '../../src/hooks/useAction';
import { useRuntime } from '../../src/hooks/useRuntime';
import { useSchemaForm } from '../../src/hooks/useSchemaForm';
import { useText } from '../../src/hooks/useText';
import { useCountdown } from '../../src/hooks/useTime';

const RESEND_COOLDOWN_MS = MINUTE_MS;

const PasswordResetScreen = ({ navigation, route }) => {
    const { t, language } = useText();
    const { clock } = useRuntime();
    const [sentEmail, setSentEmail] = useState(null);
    const form = useSchemaForm(passwordResetSchema, route.params);
    const action = useAction(requestPasswordReset, {
        onSuccess: (_result, { email }) =>
            setSentEmail({ email, resendMs: clock.now() + RESEND_COOLDOWN_MS }),
    });
    const remainingSeconds = useCountdown(sentEmail?.resendMs ?? 0);
    const sendEmail = ({ email }) => action.run({ email, language });

    if (!sentEmail) {
        return (
            <Screen title={t('auth.resetPassword')}>
                <FormBody
                    form={form}
                    action={action}
                    submitLabel={t('auth.sendResetLink')}
                    onSubmit={sendEmail}
                    isDiscardable
                >
                    <Intro title={t('auth.forgotPassword')} message={t('auth.resetHint')} />
                    <TextField
                        control={form.control}
                        name="email"
                        kind="email"
                        label={t('auth.email')}
                    />
                </FormBody>
            </Screen>
        );
    }
    return (
        <Screen title={t('auth.resetPassword')}>
            <ScrollBody>
                <StateMessage
                    icon="email-check-outline"
                    tone="success"
                    title={t('auth.resetSent')}
                    message={t('auth.resetSentHint', { email: sentEmail.email })}
                >
                    <ActionFailure action={action} />
                    <Button
                        variant="text"
                        label={
                            remainingSeconds > 0
                                ? t('auth.resendIn', { remainingSeconds })
                                : t('auth.resend')
                        }
                        isBusy={action.isBusy}
                        isDisabled={remainingSeconds > 0 || action.isUnavailable}
                        onPress={() => sendEmail(sentEmail)}
                    />
                </StateMessage>
            </ScrollBody>
            <Footer>
                <Button label={t('auth.backToSignIn')} onPress={navigation.goBack} />
            </Footer>
        </Screen>
    );
};

export default PasswordResetScreen;

import { signInSchema } from '@madang/domain/members/credentials';
import { useRef } from 'react';

import { Button, FormBody, Intro, Screen, TextField } from '../../components';
import { signIn } from '../../src/api/auth';
import { useAction } from '../../src/hooks/useAction';
import { useSchemaForm } from '../../src/hooks/useSchemaForm';
import { useText } from '../../src/hooks/useText';

const SignInScreen = ({ navigation }) => {
    const { t } = useText();
    const passwordRef = useRef(null);
    const form = useSchemaForm(signInSchema, { email: '', password: '' });
    const action = useAction(signIn, { needsConnection: false });
    const { control } = form;

    return (
        <Screen title={t('auth.signIn')}>
            <FormBody form={form} action={action} submitLabel={t('auth.signIn')} isDiscardable>
                <Intro title={t('auth.signInTitle')} message={t('auth.signInHint')} />
                <TextField
                    control={control}
                    name="email"
                    nextInputRef={passwordRef}
                    kind="email"
                    label={t('auth.email')}
                />
                <TextField
                    control={control}
                    name="password"
                    ref={passwordRef}
                    kind="password"
                    label={t('auth.password')}
                    enterKeyHint="go"
                    onSubmitEditing={form.handleSubmit(action.run)}
                />
                <Button
                    variant="text"
                    label={t('auth.forgotPassword')}
                    onPress={() =>
                        navigation.navigate('PasswordReset', { email: form.getValues('email') })
                    }
                />
            </FormBody>
        </Screen>
    );
};

export default SignInScreen;

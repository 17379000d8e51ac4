import { MIN_PASSWORD_LENGTH, signUpSchema } from '@madang/domain/members/credentials';
import { useRef } from 'react';
import { View } from 'react-native';

import { Button, FormBody, Intro, Screen, TextField } from '../../components';
import { signUp } from '../../src/api/auth';
import { useAction } from '../../src/hooks/useAction';
import { useSchemaForm } from '../../src/hooks/useSchemaForm';
import { useText } from '../../src/hooks/useText';

const SignUpScreen = ({ navigation }) => {
    const { t } = useText();
    const passwordRef = useRef(null);
    const form = useSchemaForm(signUpSchema, { email: '', password: '' });
    const action = useAction(signUp);
    const { control } = form;

    return (
        <Screen title={t('auth.signUp')}>
            <FormBody form={form} action={action} submitLabel={t('auth.signUp')} isDiscardable>
                <Intro title={t('auth.signUpTitle')} message={t('auth.signUpHint')} />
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
                    kind="newPassword"
                    label={t('auth.password')}
                    hint={t('auth.passwordHint', { minLength: MIN_PASSWORD_LENGTH })}
                />
                <View>
                    <Button
                        variant="text"
                        label={t('auth.haveAccount')}
                        onPress={() => navigation.navigate('SignIn')}
                    />
                    <Button
                        isSmall
                        variant="neutralText"
                        label={t('settings.privacyNotice')}
                        onPress={() => navigation.navigate('PrivacyNotice')}
                    />
                </View>
            </FormBody>
        </Screen>
    );
};

export default SignUpScreen;

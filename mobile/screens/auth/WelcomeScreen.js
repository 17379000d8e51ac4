import { Button, Notice } from '../../components';
import { usePendingJoin } from '../../src/hooks/useApplicant';
import { useText } from '../../src/hooks/useText';
import WelcomeLayout from './WelcomeLayout';

const WelcomeScreen = ({ navigation }) => {
    const { t } = useText();
    const { pendingJoin } = usePendingJoin();

    return (
        <WelcomeLayout title={t('auth.appName')} message={t('auth.tagline')}>
            {pendingJoin && (
                <Notice
                    tone="primary"
                    icon="email-open-outline"
                    message={t('auth.resumeJoin')}
                    onPress={() => navigation.navigate('SignUp')}
                />
            )}
            <Button label={t('auth.signIn')} onPress={() => navigation.navigate('SignIn')} />
            <Button
                variant="secondary"
                label={t('apply.title')}
                onPress={() => navigation.navigate('JoinCode')}
            />
            <Button
                variant="text"
                label={t('auth.haveInvite')}
                onPress={() => navigation.navigate('InviteCode')}
            />
        </WelcomeLayout>
    );
};

export default WelcomeScreen;

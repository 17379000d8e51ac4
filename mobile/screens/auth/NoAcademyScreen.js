import { Button, Row } from '../../components';
import { signOutUser } from '../../src/api/auth';
import { usePendingJoin } from '../../src/hooks/useApplicant';
import { useAccount, useRuntime } from '../../src/hooks/useRuntime';
import { useOpenWebPage } from '../../src/hooks/useOpenWebPage';
import { useText } from '../../src/hooks/useText';
import DeletionNotice from '../settings/DeletionNotice';
import WelcomeLayout from './WelcomeLayout';

const NoAcademyScreen = ({ navigation }) => {
    const { t } = useText();
    const { firebase } = useRuntime();
    const { email } = useAccount();
    const { setPendingJoin } = usePendingJoin();
    const openWebPage = useOpenWebPage();

    return (
        <WelcomeLayout
            title={t('auth.noAcademy')}
            titleVariant="title"
            message={t('auth.noAcademyHint', { email })}
        >
            <DeletionNotice />
            <Button label={t('auth.haveInvite')} onPress={() => setPendingJoin({})} />
            <Button
                variant="secondary"
                icon="open-in-new"
                label={t('auth.registerOnWeb')}
                onPress={() => openWebPage('register')}
            />
            <Button
                variant="secondary"
                label={t('apply.title')}
                onPress={() => navigation.navigate('JoinCode')}
            />
            <Row>
                <Button
                    isFlexible
                    isSmall
                    variant="neutralText"
                    label={t('deletion.title')}
                    onPress={() => navigation.navigate('Deletion')}
                />
                <Button
                    isFlexible
                    isSmall
                    variant="text"
                    label={t('auth.signOut')}
                    onPress={() => signOutUser(firebase)}
                />
            </Row>
        </WelcomeLayout>
    );
};

export default NoAcademyScreen;

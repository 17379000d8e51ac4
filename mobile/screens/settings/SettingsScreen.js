import { formatPhone } from '@madang/domain/formatters';

import {
    HintText,
    InboxButton,
    ListRow,
    MenuRow,
    NameBadge,
    RowGroup,
    Screen,
    ScrollBody,
    Section,
} from '../../components';
import { version } from '../../package.json';
import { useMembership } from '../../src/hooks/useMembership';
import { useAccount } from '../../src/hooks/useRuntime';
import { useSheet } from '../../src/hooks/useSheet';
import { useText } from '../../src/hooks/useText';
import TrackedApplications from '../apply/TrackedApplications';
import AcademiesSection from './AcademiesSection';
import ChildrenSection from './ChildrenSection';
import DeletionNotice from './DeletionNotice';
import PasswordSheet from './PasswordSheet';
import PreferencesSection from './PreferencesSection';
import ProfileSheet from './ProfileSheet';
import SignOutSheet from './SignOutSheet';

const SettingsScreen = ({ navigation, isTab }) => {
    const { t } = useText();
    const { member, view } = useMembership();
    const { email } = useAccount();
    const sheet = useSheet();

    return (
        <Screen
            title={t('settings.title')}
            {...(isTab && { leading: null, trailing: <InboxButton /> })}
        >
            <ScrollBody>
                <DeletionNotice />
                <RowGroup>
                    <ListRow
                        leading={<NameBadge name={member.name} isLarge />}
                        title={member.name}
                        subtitle={`${formatPhone(member.phone)}\n${email}`}
                        subtitleLineCount={2}
                        onPress={() => sheet.open('profile')}
                    />
                </RowGroup>
                {view === 'parent' && <ChildrenSection />}
                <TrackedApplications />
                <AcademiesSection />
                <PreferencesSection />
                <Section title={t('settings.account')}>
                    <RowGroup>
                        <MenuRow
                            icon="lock-outline"
                            title={t('settings.changePassword')}
                            onPress={() => sheet.open('password')}
                        />
                        <MenuRow
                            icon="shield-check-outline"
                            title={t('settings.privacyNotice')}
                            onPress={() => navigation.navigate('PrivacyNotice')}
                        />
                        <MenuRow
                            icon="logout"
                            title={t('auth.signOut')}
                            onPress={() => sheet.open('signOut')}
                        />
                        <MenuRow
                            icon="delete-outline"
                            tone="error"
                            title={t('deletion.title')}
                            onPress={() => navigation.navigate('Deletion')}
                        />
                    </RowGroup>
                </Section>
                <HintText isCentered>{t('settings.version', { version })}</HintText>
            </ScrollBody>
            {sheet.name === 'profile' && <ProfileSheet onClose={sheet.close} />}
            {sheet.name === 'password' && <PasswordSheet onClose={sheet.close} />}
            {sheet.name === 'signOut' && <SignOutSheet onClose={sheet.close} />}
        </Screen>
    );
};

export default SettingsScreen;

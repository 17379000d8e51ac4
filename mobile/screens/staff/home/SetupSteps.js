import { listSetupSteps } from '@madang/domain/academies/setupSteps';
import { useNavigation } from '@react-navigation/native';

import { MenuRow, RowGroup, Section } from '../../../components';
import { useMembership } from '../../../src/hooks/useMembership';
import { useOpenWebPage } from '../../../src/hooks/useOpenWebPage';
import { useShare } from '../../../src/hooks/useShare';
import { useText } from '../../../src/hooks/useText';
import { useToday } from '../../../src/hooks/useTime';
import { openTab } from '../../../src/utils/routes';

const SetupSteps = ({ classSessions, students }) => {
    const { t } = useText();
    const navigation = useNavigation();
    const { academy } = useMembership();
    const { shareJoinCode } = useShare();
    const openWebPage = useOpenWebPage();
    const stepNames = listSetupSteps({ academy, classSessions, students, today: useToday() });
    if (stepNames.length === 0) {
        return null;
    }

    const rowPropsByStep = {
        classes: {
            icon: 'calendar-plus-outline',
            tone: 'primary',
            title: t('home.addFirstClass'),
            onPress: () => openTab(navigation, 'StaffSchedule'),
        },
        students: {
            icon: 'account-plus-outline',
            tone: 'success',
            title: t('home.addStudents'),
            onPress: () => navigation.navigate('StudentList'),
        },
        joinCode: {
            icon: 'share-variant-outline',
            tone: 'info',
            title: t('manage.shareJoinCode'),
            subtitle: academy.joinCode,
            onPress: shareJoinCode,
        },
        invites: {
            icon: 'email-outline',
            tone: 'info',
            title: t('home.inviteFamilies'),
            subtitle: t('home.inviteFamiliesHint'),
            onPress: () => openWebPage('invites'),
        },
        bankAccount: {
            icon: 'bank-outline',
            tone: 'warning',
            title: t('academy.addBankAccount'),
            onPress: () => navigation.navigate('Academy'),
        },
    };

    return (
        <Section title={t('home.getStarted')}>
            <RowGroup>
                {stepNames.map((name) => (
                    <MenuRow key={name} {...rowPropsByStep[name]} />
                ))}
            </RowGroup>
        </Section>
    );
};

export default SetupSteps;

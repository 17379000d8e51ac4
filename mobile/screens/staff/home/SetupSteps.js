import { useNavigation } from '@react-navigation/native';

import { MenuRow, RowGroup, Section } from '../../../components';
import { useMembership } from '../../../src/hooks/useMembership';
import { useShare } from '../../../src/hooks/useShare';
import { useText } from '../../../src/hooks/useText';
import { openTab } from '../../../src/utils/routes';

/** The next steps of an academy that has no students yet. */
const SetupSteps = ({ classSessions, students }) => {
    const { t } = useText();
    const navigation = useNavigation();
    const { academy } = useMembership();
    const { shareJoinCode } = useShare();
    if (students.length > 0) {
        return null;
    }
    return (
        <Section title={t('home.getStarted')}>
            <RowGroup>
                {classSessions.length === 0 && (
                    <MenuRow
                        icon="calendar-plus-outline"
                        tone="primary"
                        title={t('home.addFirstClass')}
                        onPress={() => openTab(navigation, 'StaffSchedule')}
                    />
                )}
                <MenuRow
                    icon="account-plus-outline"
                    tone="success"
                    title={t('home.addStudents')}
                    onPress={() => navigation.navigate('StudentList')}
                />
                <MenuRow
                    icon="share-variant-outline"
                    tone="info"
                    title={t('manage.shareJoinCode')}
                    subtitle={academy.joinCode}
                    onPress={shareJoinCode}
                />
            </RowGroup>
        </Section>
    );
};

export default SetupSteps;

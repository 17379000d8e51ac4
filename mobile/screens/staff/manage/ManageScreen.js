import { MenuRow, RowGroup, ScrollBody, StatusPill, TabScreen } from '../../../components';
import { queryPendingApplications } from '../../../src/api/applications';
import { queryMembersAwaitingDeletion } from '../../../src/api/members';
import { queryOpenInvoices } from '../../../src/api/tuition';
import { useMembership } from '../../../src/hooks/useMembership';
import { useSubscription } from '../../../src/hooks/useSubscription';
import { useText } from '../../../src/hooks/useText';
import JoinCodeCard from './JoinCodeCard';

const DESTINATIONS = [
    {
        screen: 'ApplicationList',
        topic: 'applications',
        icon: 'file-account-outline',
        tone: 'primary',
    },
    { screen: 'StudentList', topic: 'students', icon: 'account-group-outline', tone: 'success' },
    { screen: 'Tuition', topic: 'tuition', icon: 'wallet-outline', tone: 'warning' },
    { screen: 'AnnouncementList', topic: 'announcements', icon: 'bullhorn-outline', tone: 'info' },
    { screen: 'ClosedDays', topic: 'closures', icon: 'calendar-remove-outline', tone: 'error' },
    { screen: 'Academy', topic: 'academy', icon: 'school-outline', tone: 'neutral' },
];

const ManageScreen = ({ navigation }) => {
    const { t } = useText();
    const { academyId } = useMembership();
    const { data } = useSubscription({
        applications: queryPendingApplications(academyId),
        tuition: queryOpenInvoices(academyId),
        academy: queryMembersAwaitingDeletion(academyId),
    });

    const renderDestination = ({ screen, topic, icon, tone }) => {
        const waitingCount = data?.[topic]?.length;
        return (
            <MenuRow
                key={screen}
                icon={icon}
                tone={tone}
                title={t(`${topic}.title`)}
                subtitle={t(`manage.hints.${topic}`)}
                trailing={
                    waitingCount ? <StatusPill tone={tone} label={waitingCount} /> : undefined
                }
                onPress={() => navigation.navigate(screen)}
            />
        );
    };

    return (
        <TabScreen title={t('manage.title')}>
            <ScrollBody>
                <RowGroup>{DESTINATIONS.map(renderDestination)}</RowGroup>
                <JoinCodeCard />
            </ScrollBody>
        </TabScreen>
    );
};

export default ManageScreen;

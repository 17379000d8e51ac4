import { countAttendance } from '@madang/domain/attendance/states';
import { isOperator } from '@madang/domain/members/roles';
import { useNavigation } from '@react-navigation/native';

import {
    HeroCard,
    HeroCounts,
    LiveContent,
    MenuRow,
    RowGroup,
    ScrollBody,
    TabScreen,
} from '../../../components';
import { useMembership } from '../../../src/hooks/useMembership';
import { useStaffOverview } from '../../../src/hooks/useStaffOverview';
import { useText } from '../../../src/hooks/useText';
import { useCurrentTime, useToday } from '../../../src/hooks/useTime';
import { openTab } from '../../../src/utils/routes';
import ClosureNotice from '../../schedule/ClosureNotice';
import AttentionList from './AttentionList';
import ClassProgress from './ClassProgress';
import HomeTiles from './HomeTiles';
import RunNotice from './RunNotice';
import SetupSteps from './SetupSteps';

const getDayPart = (time) => {
    if (time < '12:00') {
        return 'morning';
    }
    return time < '18:00' ? 'afternoon' : 'evening';
};

const Overview = ({ overview }) => {
    const { t, formatDateWithWeekday } = useText();
    const navigation = useNavigation();
    const { member } = useMembership();
    const today = useToday();
    const currentTime = useCurrentTime();
    const counts = countAttendance(overview.rosterRows);
    const openDailyEntry = (filter) => openTab(navigation, 'DailyEntry', { filter });

    return (
        <ScrollBody>
            <HeroCard
                caption={formatDateWithWeekday(today)}
                title={t(`home.greetings.${getDayPart(currentTime)}`, { name: member.name })}
            >
                <HeroCounts
                    counts={[
                        {
                            label: t('home.expected'),
                            count: counts.total,
                            onPress: () => openDailyEntry('total'),
                        },
                        {
                            label: t('attendance.filters.entered'),
                            count: counts.entered,
                            onPress: () => openDailyEntry('entered'),
                        },
                        {
                            label: t('attendance.filters.absent'),
                            count: counts.absent,
                            onPress: () => openDailyEntry('absent'),
                        },
                    ]}
                />
            </HeroCard>
            <ClosureNotice cancellations={overview.cancellations} date={today} />
            {overview.runningRuns.map((run) => (
                <RunNotice key={run.id} run={run} />
            ))}
            <HomeTiles {...overview} />
            {isOperator(member) && <SetupSteps {...overview} />}
            <AttentionList facts={overview} />
            <ClassProgress {...overview} />
            {!isOperator(member) && (
                <RowGroup>
                    <MenuRow
                        icon="bullhorn-outline"
                        tone="info"
                        title={t('announcements.title')}
                        subtitle={t('manage.hints.announcements')}
                        onPress={() => navigation.navigate('AnnouncementList')}
                    />
                </RowGroup>
            )}
        </ScrollBody>
    );
};

const StaffHomeScreen = () => {
    const { academy } = useMembership();
    return (
        <TabScreen title={academy.name}>
            <LiveContent subscription={useStaffOverview()}>
                {(overview) => <Overview overview={overview} />}
            </LiveContent>
        </TabScreen>
    );
};

export default StaffHomeScreen;

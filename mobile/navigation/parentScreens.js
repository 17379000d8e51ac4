import InboxScreen from '../screens/inbox/InboxScreen';
import AnnouncementScreen from '../screens/parent/AnnouncementScreen';
import ChildScreen from '../screens/parent/ChildScreen';
import ParentScheduleScreen from '../screens/parent/ParentScheduleScreen';
import ParentShuttleScreen from '../screens/parent/ParentShuttleScreen';
import TodayScreen from '../screens/parent/today/TodayScreen';
import ParentTuitionScreen from '../screens/parent/tuition/ParentTuitionScreen';
import PaymentScreen from '../screens/parent/tuition/PaymentScreen';
import SettingsScreen from '../screens/settings/SettingsScreen';
import { ACCOUNT_SCREENS } from './accountScreens';
import TabNavigator from './TabNavigator';

const SettingsTab = (props) => <SettingsScreen {...props} isTab />;

const TABS = [
    { name: 'Today', component: TodayScreen, icon: 'home-outline', labelKey: 'today.title' },
    {
        name: 'ParentSchedule',
        component: ParentScheduleScreen,
        icon: 'calendar-text-outline',
        labelKey: 'schedule.title',
    },
    {
        name: 'ParentShuttle',
        component: ParentShuttleScreen,
        icon: 'van-passenger',
        labelKey: 'shuttle.title',
    },
    {
        name: 'ParentTuition',
        component: ParentTuitionScreen,
        icon: 'wallet-outline',
        labelKey: 'tuition.title',
    },
    { name: 'Settings', component: SettingsTab, icon: 'cog-outline', labelKey: 'settings.title' },
];

const DETAIL_SCREENS = {
    Announcement: AnnouncementScreen,
    Child: ChildScreen,
    Inbox: InboxScreen,
    Settings: SettingsScreen,
};

const ParentTabs = () => <TabNavigator tabs={TABS} detailScreens={DETAIL_SCREENS} />;

export const PARENT_SCREENS = {
    Tabs: ParentTabs,
    Payment: PaymentScreen,
    ...DETAIL_SCREENS,
    ...ACCOUNT_SCREENS,
};

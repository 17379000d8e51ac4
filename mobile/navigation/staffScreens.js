import { TabScreen } from '../components';
import InboxScreen from '../screens/inbox/InboxScreen';
import SettingsScreen from '../screens/settings/SettingsScreen';
import AnnouncementListScreen from '../screens/staff/announcements/AnnouncementListScreen';
import ApplicationEditScreen from '../screens/staff/applications/ApplicationEditScreen';
import ApplicationListScreen from '../screens/staff/applications/ApplicationListScreen';
import ApplicationScreen from '../screens/staff/applications/ApplicationScreen';
import DailyEntryScreen from '../screens/staff/attendance/DailyEntryScreen';
import StaffHomeScreen from '../screens/staff/home/StaffHomeScreen';
import AcademyScreen from '../screens/staff/manage/AcademyScreen';
import ManageScreen from '../screens/staff/manage/ManageScreen';
import ClassScreen from '../screens/staff/schedule/ClassScreen';
import ClosedDaysScreen from '../screens/staff/schedule/ClosedDaysScreen';
import StaffScheduleScreen from '../screens/staff/schedule/StaffScheduleScreen';
import RouteFormScreen from '../screens/staff/shuttle/RouteFormScreen';
import RunScreen from '../screens/staff/shuttle/RunScreen';
import RunStartScreen from '../screens/staff/shuttle/RunStartScreen';
import StaffShuttleScreen from '../screens/staff/shuttle/StaffShuttleScreen';
import StudentFormScreen from '../screens/staff/students/StudentFormScreen';
import StudentListScreen from '../screens/staff/students/StudentListScreen';
import StudentScreen from '../screens/staff/students/StudentScreen';
import BillingScreen from '../screens/staff/tuition/BillingScreen';
import InvoiceScreen from '../screens/staff/tuition/InvoiceScreen';
import TuitionScreen from '../screens/staff/tuition/TuitionScreen';
import { useMembership } from '../src/hooks/useMembership';
import { ACCOUNT_SCREENS } from './accountScreens';
import TabNavigator from './TabNavigator';

const COMMON_TABS = [
    { name: 'StaffHome', component: StaffHomeScreen, icon: 'home-outline', labelKey: 'home.title' },
    {
        name: 'DailyEntry',
        component: DailyEntryScreen,
        icon: 'clipboard-check-outline',
        labelKey: 'attendance.title',
    },
    {
        name: 'StaffSchedule',
        component: StaffScheduleScreen,
        icon: 'calendar-text-outline',
        labelKey: 'schedule.title',
    },
    {
        name: 'StaffShuttle',
        component: StaffShuttleScreen,
        icon: 'van-passenger',
        labelKey: 'shuttle.title',
    },
];

const StudentsTab = (props) => <StudentListScreen {...props} Frame={TabScreen} />;

const TABS_BY_ROLE = {
    operator: [
        ...COMMON_TABS,
        {
            name: 'Manage',
            component: ManageScreen,
            icon: 'view-grid-outline',
            labelKey: 'manage.title',
        },
    ],
    instructor: [
        ...COMMON_TABS,
        {
            name: 'StudentList',
            component: StudentsTab,
            icon: 'account-group-outline',
            labelKey: 'students.title',
        },
    ],
};

const DETAIL_SCREENS = {
    Academy: AcademyScreen,
    AnnouncementList: AnnouncementListScreen,
    ApplicationList: ApplicationListScreen,
    Class: ClassScreen,
    ClosedDays: ClosedDaysScreen,
    Inbox: InboxScreen,
    Settings: SettingsScreen,
    Student: StudentScreen,
    StudentList: StudentListScreen,
    Tuition: TuitionScreen,
};

const StaffTabs = () => (
    <TabNavigator tabs={TABS_BY_ROLE[useMembership().member.role]} detailScreens={DETAIL_SCREENS} />
);

/** Forms and tasks cover the tabs. The detail screens are repeated here so that a task can open one. */
export const STAFF_SCREENS = {
    Tabs: StaffTabs,
    Application: ApplicationScreen,
    ApplicationEdit: ApplicationEditScreen,
    Billing: BillingScreen,
    Invoice: InvoiceScreen,
    RouteForm: RouteFormScreen,
    Run: RunScreen,
    RunStart: RunStartScreen,
    StudentForm: StudentFormScreen,
    ...DETAIL_SCREENS,
    ...ACCOUNT_SCREENS,
};

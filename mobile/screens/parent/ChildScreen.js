import { FilterChips, RecordGone, Screen, ScrollBody } from '../../components';
import { useMembership } from '../../src/hooks/useMembership';
import { useText } from '../../src/hooks/useText';
import AttendanceHistory from '../student/AttendanceHistory';
import ProgressTimeline from '../student/ProgressTimeline';
import StudentHeader from '../student/StudentHeader';

const TABS = ['attendance', 'progress'];

const ChildScreen = ({ navigation, route }) => {
    const { t } = useText();
    const { studentId, tab = 'attendance' } = route.params;
    const child = useMembership().ownChildren.find(({ id }) => id === studentId);

    return (
        <Screen title={t('fields.child')}>
            {child ? (
                <ScrollBody>
                    <StudentHeader student={child} />
                    <FilterChips
                        options={TABS.map((value) => ({
                            value,
                            label: t(`students.tabs.${value}`),
                        }))}
                        value={tab}
                        onChange={(value) => navigation.setParams({ tab: value })}
                    />
                    {tab === 'attendance' ? (
                        <AttendanceHistory student={child} />
                    ) : (
                        <ProgressTimeline student={child} />
                    )}
                </ScrollBody>
            ) : (
                <RecordGone />
            )}
        </Screen>
    );
};

export default ChildScreen;

import { ATTENDANCE_STATES } from '@madang/domain/attendance/states';
import { useNavigation } from '@react-navigation/native';

import { Button, IconTile, OptionSheet } from '../../../components';
import { useText } from '../../../src/hooks/useText';
import { ATTENDANCE_APPEARANCE } from '../../../src/theme/statuses';

const StateSheet = ({ row, onSelect, onClose }) => {
    const { t } = useText();
    const navigation = useNavigation();
    const options = ATTENDANCE_STATES.map((value) => ({
        value,
        label: t(`attendance.states.${value}`),
        leading: <IconTile {...ATTENDANCE_APPEARANCE[value]} />,
    }));

    const openStudent = () => {
        onClose();
        navigation.navigate('Student', { studentId: row.studentId });
    };

    return (
        <OptionSheet
            title={row.studentName}
            message={row.absenceReport?.reason}
            options={options}
            value={row.state}
            onSelect={onSelect}
            onClose={onClose}
            footer={<Button variant="secondary" label={t('students.open')} onPress={openStudent} />}
        />
    );
};

export default StateSheet;

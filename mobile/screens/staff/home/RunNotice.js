import { useNavigation } from '@react-navigation/native';

import { Notice } from '../../../components';
import { useMembership } from '../../../src/hooks/useMembership';
import { useText } from '../../../src/hooks/useText';
import { useToday } from '../../../src/hooks/useTime';

/** Links to a run that an earlier day left open, or that this member is attending. */
const RunNotice = ({ run }) => {
    const { t } = useText();
    const navigation = useNavigation();
    const { member } = useMembership();
    const today = useToday();
    const { id: runId, routeName, date, attendantId } = run;
    const openRun = () => navigation.navigate('Run', { runId });

    if (date < today) {
        return (
            <Notice
                tone="error"
                icon="bus-alert"
                message={t('shuttle.leftOpen', { routeName, date })}
                onPress={openRun}
            />
        );
    }
    return (
        attendantId === member.authUserId && (
            <Notice
                tone="info"
                icon="van-passenger"
                message={t('shuttle.continueRun', { routeName })}
                onPress={openRun}
            />
        )
    );
};

export default RunNotice;

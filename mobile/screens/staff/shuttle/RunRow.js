import { toKoreaTime } from '@madang/domain/dates';
import { joinDetails } from '@madang/domain/formatters';
import { useNavigation } from '@react-navigation/native';

import { MenuRow } from '../../../components';
import { useText } from '../../../src/hooks/useText';
import { useToday } from '../../../src/hooks/useTime';
import { describeRun } from './describeRun';

const RunRow = ({ run, trailing }) => {
    const { t, formatMonthDay, formatTimeRange } = useText();
    const navigation = useNavigation();
    const today = useToday();
    const isRunning = run.status === 'running';
    const times = formatTimeRange({
        start: toKoreaTime(run.startedAt),
        end: run.endedAt && toKoreaTime(run.endedAt),
    });

    return (
        <MenuRow
            icon="van-passenger"
            tone={isRunning ? 'info' : 'neutral'}
            title={describeRun(run, t)}
            subtitle={joinDetails(
                isRunning && run.date < today && formatMonthDay(run.date),
                times,
                run.attendantName,
            )}
            trailing={trailing}
            onPress={() => navigation.navigate('Run', { runId: run.id })}
        />
    );
};

export default RunRow;

import { LiveContent, Screen } from '../../../components';
import { useRoster } from '../../../src/hooks/useRoster';
import { useShuttleActivity } from '../../../src/hooks/useShuttleActivity';
import { combineSubscriptions } from '../../../src/hooks/useSubscription';
import { useText } from '../../../src/hooks/useText';
import { useToday } from '../../../src/hooks/useTime';
import { describeRun } from './describeRun';
import RunLog from './RunLog';
import RunningRun from './RunningRun';

const RunScreen = ({ route }) => {
    const { t } = useText();
    const { runId } = route.params;
    const subscription = combineSubscriptions(useRoster(useToday()), useShuttleActivity());
    const run = subscription.data?.runningRuns.find(({ id }) => id === runId);

    return (
        <Screen title={run ? describeRun(run, t) : t('shuttle.runLog')}>
            <LiveContent subscription={subscription}>
                {(data) => (run ? <RunningRun {...data} run={run} /> : <RunLog runId={runId} />)}
            </LiveContent>
        </Screen>
    );
};

export default RunScreen;

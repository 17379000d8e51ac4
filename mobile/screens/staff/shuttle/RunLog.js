import { toKoreaTime } from '@madang/domain/dates';
import { joinDetails } from '@madang/domain/formatters';
import sortBy from 'lodash/sortBy';

import {
    Intro,
    ListRow,
    ListSkeleton,
    LiveContent,
    NameBadge,
    RowGroup,
    ScrollBody,
    Section,
    ValueRow,
} from '../../../components';
import { queryRun, queryRunRideEvents } from '../../../src/api/shuttle';
import { useMembership } from '../../../src/hooks/useMembership';
import { useSubscription } from '../../../src/hooks/useSubscription';
import { useText } from '../../../src/hooks/useText';
import { describeRun } from './describeRun';
import RidePill from './RidePill';

const RunLog = ({ runId }) => {
    const { t, formatDateWithWeekday, formatDateTime } = useText();
    const { academyId } = useMembership();
    const subscription = useSubscription({
        run: queryRun(runId),
        rideEvents: queryRunRideEvents(academyId, runId),
    });
    const describeCheck = (isChecked) => t(isChecked ? 'shuttle.checked' : 'shuttle.notChecked');
    const describeStep = (state, instant) =>
        instant && t(`shuttle.progress.${state}`, { time: toKoreaTime(instant) });

    const renderLog = ({ run, rideEvents }) => {
        // A run that has just started is read here before the list of running runs has it.
        if (run.status === 'running') {
            return <ListSkeleton />;
        }
        return (
            <ScrollBody>
                <Intro caption={formatDateWithWeekday(run.date)} title={describeRun(run, t)} />
                <RowGroup>
                    <ValueRow label={t('fields.start')} value={formatDateTime(run.startedAt)} />
                    <ValueRow label={t('fields.end')} value={formatDateTime(run.endedAt)} />
                    <ValueRow label={t('shuttle.driver')} value={run.driverName} />
                    <ValueRow label={t('shuttle.attendant')} value={run.attendantName} />
                    <ValueRow
                        label={t('shuttle.seatBelts')}
                        value={describeCheck(run.hasCheckedSeatBelts)}
                    />
                    <ValueRow
                        label={t('shuttle.emptyVehicle')}
                        value={describeCheck(run.isVehicleEmpty)}
                    />
                </RowGroup>
                <Section title={t('shuttle.riders')}>
                    <RowGroup emptyMessage={t('shuttle.noRiders')}>
                        {sortBy(rideEvents, ['stopOrder', 'studentName', 'createdAt']).map(
                            ({ id, studentName, state, boardedAt, droppedOffAt }) => (
                                <ListRow
                                    key={id}
                                    leading={<NameBadge name={studentName} />}
                                    title={studentName}
                                    subtitle={joinDetails(
                                        describeStep('onBoard', boardedAt),
                                        describeStep('droppedOff', droppedOffAt),
                                    )}
                                    trailing={<RidePill state={state} />}
                                />
                            ),
                        )}
                    </RowGroup>
                </Section>
            </ScrollBody>
        );
    };

    return (
        <LiveContent subscription={subscription} recordName="run">
            {renderLog}
        </LiveContent>
    );
};

export default RunLog;

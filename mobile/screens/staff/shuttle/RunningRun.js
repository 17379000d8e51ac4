import { joinDetails } from '@madang/domain/formatters';
import { isReportedNotRiding } from '@madang/domain/shuttle/riderGroups';
import { isRideActive } from '@madang/domain/shuttle/rides';
import { findStudentStop } from '@madang/domain/shuttle/stops';
import countBy from 'lodash/countBy';
import groupBy from 'lodash/groupBy';
import keyBy from 'lodash/keyBy';
import map from 'lodash/map';
import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import { useCallback } from 'react';

import {
    Button,
    CardList,
    ConfirmSheet,
    Footer,
    HeroCard,
    HeroCounts,
    Notice,
    OptionSheet,
    Row,
    Section,
} from '../../../components';
import { reassignShuttleRun } from '../../../src/api/shuttle';
import { useMarkQueue, useQueueState } from '../../../src/hooks/useMarkQueue';
import { useMembership } from '../../../src/hooks/useMembership';
import { useSheet } from '../../../src/hooks/useSheet';
import { useText } from '../../../src/hooks/useText';
import { isPending } from '../../../src/queue/createQueueStore';
import { buildRideEntry, buildRiderEntry } from '../../../src/queue/entries';
import { listStudentOptions } from '../../options';
import EndRunSheet from './EndRunSheet';
import RefusedRider from './RefusedRider';
import RiderRow from './RiderRow';
import RiderSheet from './RiderSheet';

const COUNTED_STATES = ['waiting', 'onBoard', 'droppedOff'];

/** Riders with no stop on the route come last. */
const groupByStop = (rideEvents) => {
    const sections = map(
        groupBy(sortBy(rideEvents, ['createdAt', 'studentName']), 'stopOrder'),
        (data, key) => ({ key, data }),
    );
    return sortBy(sections, ({ data }) => data[0].stopOrder);
};

const RunningRun = ({ run, routes, students, absenceReports, rideEvents: allRideEvents }) => {
    const text = useText();
    const { t } = text;
    const { academyId, member } = useMembership();
    const queue = useMarkQueue();
    const sheet = useSheet();
    const { open: openSheet } = sheet;
    const isAttendant = run.attendantId === member.authUserId;
    const studentsById = keyBy(students, 'id');
    const rideEvents = allRideEvents.filter(({ runId }) => runId === run.id);
    const activeRides = rideEvents.filter(isRideActive);
    const stateCounts = countBy(rideEvents, 'state');
    const [pendingEntries, refusedEntries] = partition(
        useQueueState(({ entries }) => entries.filter(({ payload }) => payload.runId === run.id)),
        isPending,
    );
    const refusedRiders = refusedEntries.filter(({ type }) => type === 'rider');

    const markRider = useCallback(
        (rideEvent, state) =>
            queue.addEntries([buildRideEntry(queue, rideEvent, { state, by: member.authUserId })]),
        [member.authUserId, queue],
    );
    const showRider = useCallback((studentId) => openSheet('rider', studentId), [openSheet]);
    const addRider = (studentId) => {
        const student = studentsById[studentId];
        const route = routes.find(({ id }) => id === run.routeId);
        queue.addEntries([
            buildRiderEntry(queue, {
                run,
                student,
                stop: route && findStudentStop(route, student, run.direction),
            }),
        ]);
    };

    const header = (
        <>
            <HeroCard>
                <HeroCounts
                    counts={COUNTED_STATES.map((state) => ({
                        label: t(`shuttle.states.${state}`),
                        count: stateCounts[state] ?? 0,
                    }))}
                />
            </HeroCard>
            {!isAttendant && (
                <Notice
                    tone="info"
                    icon="eye-outline"
                    message={t('shuttle.watching', { name: run.attendantName })}
                />
            )}
            {refusedRiders.map((entry) => (
                <RefusedRider key={entry.id} entry={entry} refusedEntries={refusedEntries} />
            ))}
        </>
    );
    const renderStopHeader = ({ data: [{ stopOrder, stopLabel }] }) => (
        <Section
            title={stopLabel ? joinDetails(stopOrder + 1, stopLabel) : t('shuttle.otherRiders')}
        />
    );
    const renderRider = (rideEvent) => (
        <RiderRow
            {...rideEvent}
            careNote={studentsById[rideEvent.studentId]?.careNote}
            isNotRiding={isReportedNotRiding(absenceReports, rideEvent.studentId, run.date)}
            onMark={isAttendant ? markRider : null}
            onShow={showRider}
        />
    );

    return (
        <>
            <CardList
                header={header}
                sections={groupByStop(rideEvents)}
                renderSectionHeader={renderStopHeader}
                renderRow={renderRider}
            />
            <Footer>
                {isAttendant ? (
                    <Row>
                        <Button
                            isFlexible
                            variant="accent"
                            icon="plus"
                            label={t('shuttle.addRider')}
                            onPress={() => openSheet('add')}
                        />
                        <Button
                            isFlexible
                            variant={activeRides.length > 0 ? 'secondary' : 'primary'}
                            label={t('shuttle.endRun')}
                            onPress={() => openSheet('end')}
                        />
                    </Row>
                ) : (
                    <Button
                        variant="secondary"
                        label={t('shuttle.takeOver')}
                        onPress={() => openSheet('takeOver')}
                    />
                )}
            </Footer>
            {sheet.name === 'rider' && sheet.subject in studentsById && (
                <RiderSheet student={studentsById[sheet.subject]} onClose={sheet.close} />
            )}
            {sheet.name === 'add' && (
                <OptionSheet
                    title={t('shuttle.addRider')}
                    options={listStudentOptions(
                        students.filter(
                            ({ id }) => !activeRides.some(({ studentId }) => studentId === id),
                        ),
                        text,
                    )}
                    emptyMessage={t('students.noOthers')}
                    onSelect={addRider}
                    onClose={sheet.close}
                />
            )}
            {sheet.name === 'end' && (
                <EndRunSheet
                    run={run}
                    activeRides={activeRides}
                    refusedRiders={refusedRiders}
                    pendingCount={pendingEntries.length}
                    onClose={sheet.close}
                />
            )}
            {sheet.name === 'takeOver' && (
                <ConfirmSheet
                    title={t('shuttle.takeOverTitle')}
                    message={t('shuttle.takeOverMessage', { name: run.attendantName })}
                    variant="primary"
                    confirmLabel={t('shuttle.takeOver')}
                    perform={reassignShuttleRun}
                    input={{ academyId, runId: run.id }}
                    successMessage={t('shuttle.tookOver')}
                    onClose={sheet.close}
                />
            )}
        </>
    );
};

export default RunningRun;

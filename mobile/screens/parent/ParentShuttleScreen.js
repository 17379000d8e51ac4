import { isReportedNotRiding } from '@madang/domain/shuttle/riderGroups';
import { findNewestRide } from '@madang/domain/shuttle/rides';
import { getStopId } from '@madang/domain/shuttle/stops';
import groupBy from 'lodash/groupBy';
import map from 'lodash/map';
import orderBy from 'lodash/orderBy';

import { LiveContent, MenuRow, RowGroup, ScrollBody, Section, TabScreen } from '../../components';
import { queryStudentRideEventsFrom } from '../../src/api/shuttle';
import { useMembership } from '../../src/hooks/useMembership';
import { useStudentAgenda } from '../../src/hooks/useStudentAgenda';
import { combineSubscriptions, useSubscription } from '../../src/hooks/useSubscription';
import { useText } from '../../src/hooks/useText';
import { useToday } from '../../src/hooks/useTime';
import ClosureNotice from '../schedule/ClosureNotice';
import NoChildren from './NoChildren';
import RideCard from './RideCard';

const ChildRides = ({ child, rideEvents, rosterRows, absenceReports }) => {
    const { t } = useText();
    const today = useToday();
    const childEvents = rideEvents.filter(
        ({ studentId, date }) => studentId === child.id && date === today,
    );
    const rides = orderBy(map(groupBy(childEvents, 'runId'), findNewestRide), 'createdAt', 'desc');

    const getIdleReason = () => {
        if (!getStopId(child, 'toHome')) {
            return 'noStop';
        }
        if (isReportedNotRiding(absenceReports, child.id, today)) {
            return 'notRiding';
        }
        return rosterRows.some(({ studentId }) => studentId === child.id)
            ? 'notStarted'
            : 'noClass';
    };

    return (
        <Section title={child.name}>
            {rides.map((rideEvent) => (
                <RideCard key={rideEvent.id} rideEvent={rideEvent} rosterRows={rosterRows} />
            ))}
            {rides.length === 0 && (
                <RowGroup>
                    <MenuRow
                        icon="van-passenger"
                        title={t(`shuttle.idle.${getIdleReason()}.title`)}
                        subtitle={t(`shuttle.idle.${getIdleReason()}.hint`)}
                    />
                </RowGroup>
            )}
        </Section>
    );
};

const ParentShuttleScreen = () => {
    const { t } = useText();
    const { ownChildren } = useMembership();
    const today = useToday();
    const subscription = combineSubscriptions(
        useStudentAgenda(ownChildren, { startDate: today, endDate: today }),
        useSubscription({
            rideEvents: ownChildren.map((child) => queryStudentRideEventsFrom(child, today)),
        }),
    );

    const renderChildren = (data) => (
        <ScrollBody>
            <ClosureNotice cancellations={data.cancellations} date={today} />
            {ownChildren.map((child) => (
                <ChildRides key={child.id} child={child} {...data} />
            ))}
        </ScrollBody>
    );

    return (
        <TabScreen title={t('shuttle.title')}>
            {ownChildren.length === 0 ? (
                <NoChildren />
            ) : (
                <LiveContent subscription={subscription}>{renderChildren}</LiveContent>
            )}
        </TabScreen>
    );
};

export default ParentShuttleScreen;

import { findNextRow } from '@madang/domain/attendance/roster';
import { listScheduleEntries } from '@madang/domain/classes/scheduleEntries';
import { addDays, combineDateAndTime, toKoreaDate } from '@madang/domain/dates';
import { joinDetails } from '@madang/domain/formatters';
import { findNewestRide } from '@madang/domain/shuttle/rides';

import {
    AppText,
    HeroCard,
    LiveContent,
    RowGroup,
    ScrollBody,
    Section,
    TabScreen,
} from '../../../components';
import { queryLatestNews } from '../../../src/api/notifications';
import { queryStudentRideEventsFrom } from '../../../src/api/shuttle';
import { queryStudentOpenInvoices } from '../../../src/api/tuition';
import { useMembership } from '../../../src/hooks/useMembership';
import { useStudentAgenda } from '../../../src/hooks/useStudentAgenda';
import { combineSubscriptions, useSubscription } from '../../../src/hooks/useSubscription';
import { useText } from '../../../src/hooks/useText';
import { useCurrentTime, useToday } from '../../../src/hooks/useTime';
import TrackedApplications from '../../apply/TrackedApplications';
import DismissiblePermissionPrompt from '../../inbox/DismissiblePermissionPrompt';
import InboxRow from '../../inbox/InboxRow';
import ClosureNotice from '../../schedule/ClosureNotice';
import DeletionNotice from '../../settings/DeletionNotice';
import NoChildren from '../NoChildren';
import RideCard from '../RideCard';
import DueInvoices from '../tuition/DueInvoices';
import AbsenceReports from './AbsenceReports';
import TodayClasses from './TodayClasses';

const TodayContent = ({ rosterRows, rideEvents, openInvoices, news, ...agenda }) => {
    const { t, formatDateWithWeekday, formatMonthDay } = useText();
    const { academy, ownChildren } = useMembership();
    const today = useToday();
    const todayRows = rosterRows.filter(({ date }) => date === today);
    const nextRow = findNextRow(rosterRows, combineDateAndTime(today, useCurrentTime()));
    const latestRides = ownChildren
        .map(({ id }) =>
            findNewestRide(
                rideEvents.filter(({ studentId, date }) => studentId === id && date === today),
            ),
        )
        .filter(Boolean);

    return (
        <ScrollBody>
            <DeletionNotice />
            {latestRides.map((rideEvent) => (
                <RideCard key={rideEvent.id} rideEvent={rideEvent} rosterRows={todayRows} />
            ))}
            {latestRides.length === 0 && (
                <HeroCard
                    caption={joinDetails(formatDateWithWeekday(today), academy.name)}
                    title={
                        todayRows.length > 0
                            ? t('today.classCount', { count: todayRows.length })
                            : t('today.noClasses')
                    }
                >
                    {nextRow && (
                        <AppText variant="secondary" color="onHero">
                            {t('today.nextClass', { replace: nextRow })}
                        </AppText>
                    )}
                </HeroCard>
            )}
            <ClosureNotice cancellations={agenda.cancellations} date={today} />
            {openInvoices.length > 0 && <DueInvoices invoices={openInvoices} />}
            <TodayClasses
                entries={listScheduleEntries({
                    ...agenda,
                    rosterRows,
                    students: ownChildren,
                    date: today,
                    today,
                })}
            />
            <AbsenceReports
                reports={agenda.absenceReports.filter(({ endDate }) => endDate >= today)}
            />
            <TrackedApplications />
            <DismissiblePermissionPrompt message={t('today.permissionReason')} />
            {news.length > 0 && (
                <Section title={t('today.news')}>
                    <RowGroup>
                        {news.map((notification) => (
                            <InboxRow
                                key={notification.id}
                                notification={notification}
                                timeText={formatMonthDay(toKoreaDate(notification.createdAt))}
                            />
                        ))}
                    </RowGroup>
                </Section>
            )}
        </ScrollBody>
    );
};

const TodayScreen = () => {
    const { t } = useText();
    const { member, ownChildren } = useMembership();
    const today = useToday();
    const subscription = combineSubscriptions(
        useStudentAgenda(ownChildren, { startDate: today, endDate: addDays(today, 7) }),
        useSubscription({
            rideEvents: ownChildren.map((child) => queryStudentRideEventsFrom(child, today)),
            openInvoices: ownChildren.map(queryStudentOpenInvoices),
            news: queryLatestNews(member),
        }),
    );

    return (
        <TabScreen title={t('today.title')}>
            {ownChildren.length === 0 ? (
                <NoChildren />
            ) : (
                <LiveContent subscription={subscription}>
                    {(data) => <TodayContent {...data} />}
                </LiveContent>
            )}
        </TabScreen>
    );
};

export default TodayScreen;

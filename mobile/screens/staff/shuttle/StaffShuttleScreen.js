import { isOperator } from '@madang/domain/members/roles';
import { useNavigation } from '@react-navigation/native';
import countBy from 'lodash/countBy';
import map from 'lodash/map';
import sortBy from 'lodash/sortBy';

import {
    Button,
    Footer,
    LiveContent,
    MenuRow,
    RowGroup,
    ScrollBody,
    Section,
    StateMessage,
    StatusPill,
    TabScreen,
} from '../../../components';
import { useMembership } from '../../../src/hooks/useMembership';
import { useShuttleActivity } from '../../../src/hooks/useShuttleActivity';
import { useText } from '../../../src/hooks/useText';
import PastRuns from './PastRuns';
import RunRow from './RunRow';

const NoRoutes = () => {
    const { t } = useText();
    const navigation = useNavigation();
    const { member } = useMembership();
    return (
        <StateMessage
            icon="van-passenger"
            tone="info"
            title={t('shuttle.noRoutes')}
            message={t(`shuttle.noRoutesHints.${member.role}`)}
        >
            {isOperator(member) && (
                <Button
                    icon="plus"
                    label={t('shuttle.addRoute')}
                    onPress={() => navigation.navigate('RouteForm')}
                />
            )}
        </StateMessage>
    );
};

const RouteSection = ({ routes }) => {
    const { t } = useText();
    const navigation = useNavigation();
    const canEdit = isOperator(useMembership().member);
    return (
        <Section title={t('shuttle.routes')}>
            <RowGroup>
                {sortBy(routes, 'name').map(({ id, name, stops }) => (
                    <MenuRow
                        key={id}
                        icon="map-marker-path"
                        tone="primary"
                        title={name}
                        subtitle={map(stops, 'label').join(' → ')}
                        onPress={
                            canEdit
                                ? () => navigation.navigate('RouteForm', { routeId: id })
                                : undefined
                        }
                    />
                ))}
                {canEdit && (
                    <Button
                        variant="text"
                        icon="plus"
                        label={t('shuttle.addRoute')}
                        onPress={() => navigation.navigate('RouteForm')}
                    />
                )}
            </RowGroup>
        </Section>
    );
};

const StaffShuttleScreen = ({ navigation }) => {
    const { t } = useText();

    const renderActivity = ({ routes, runningRuns, rideEvents }) => {
        if (routes.length + runningRuns.length === 0) {
            return <NoRoutes />;
        }
        const onBoardCounts = countBy(
            rideEvents.filter(({ state }) => state === 'onBoard'),
            'runId',
        );
        return (
            <>
                <ScrollBody>
                    <Section title={t('shuttle.runningNow')}>
                        <RowGroup emptyMessage={t('shuttle.noneRunning')}>
                            {sortBy(runningRuns, 'startedAt').map((run) => (
                                <RunRow
                                    key={run.id}
                                    run={run}
                                    trailing={
                                        <StatusPill
                                            tone="info"
                                            label={t('shuttle.onBoardCount', {
                                                riderCount: onBoardCounts[run.id] ?? 0,
                                            })}
                                        />
                                    }
                                />
                            ))}
                        </RowGroup>
                    </Section>
                    <RouteSection routes={routes} />
                    <PastRuns />
                </ScrollBody>
                <Footer>
                    <Button
                        icon="play"
                        label={t('shuttle.startRun')}
                        isDisabled={routes.length === 0}
                        onPress={() => navigation.navigate('RunStart')}
                    />
                </Footer>
            </>
        );
    };

    return (
        <TabScreen title={t('shuttle.title')}>
            <LiveContent subscription={useShuttleActivity()}>{renderActivity}</LiveContent>
        </TabScreen>
    );
};

export default StaffShuttleScreen;

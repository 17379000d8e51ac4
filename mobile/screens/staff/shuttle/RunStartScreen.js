import {
    findNearestGroup,
    groupRidersByClassTime,
    isReportedNotRiding,
} from '@madang/domain/shuttle/riderGroups';
import { DIRECTIONS, isRideActive } from '@madang/domain/shuttle/rides';
import { runFormSchema } from '@madang/domain/shuttle/schemas';
import { findStudentStop } from '@madang/domain/shuttle/stops';
import { useNavigation } from '@react-navigation/native';
import map from 'lodash/map';
import sortBy from 'lodash/sortBy';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import {
    CheckboxField,
    ChipField,
    FormBody,
    FormField,
    LiveContent,
    Screen,
    TextField,
} from '../../../components';
import { startShuttleRun } from '../../../src/api/shuttle';
import { useAction } from '../../../src/hooks/useAction';
import { useDraftId } from '../../../src/hooks/useDraft';
import { useMembership } from '../../../src/hooks/useMembership';
import { useRoster } from '../../../src/hooks/useRoster';
import { useRuntime } from '../../../src/hooks/useRuntime';
import { useSchemaForm } from '../../../src/hooks/useSchemaForm';
import { useShuttleActivity } from '../../../src/hooks/useShuttleActivity';
import { combineSubscriptions } from '../../../src/hooks/useSubscription';
import { useText } from '../../../src/hooks/useText';
import { useCurrentTime, useToday } from '../../../src/hooks/useTime';
import ClosureNotice from '../../schedule/ClosureNotice';
import RiderPicker from './RiderPicker';

const RunStartForm = ({
    routes,
    students,
    rosterRows,
    absenceReports,
    cancellations,
    rideEvents,
}) => {
    const { t } = useText();
    const navigation = useNavigation();
    const { sessionStore } = useRuntime();
    const { academyId } = useMembership();
    const runId = useDraftId();
    const today = useToday();
    const currentTime = useCurrentTime();
    const sortedRoutes = sortBy(routes, 'name');
    const ridingIds = rideEvents
        .filter((rideEvent) => isRideActive(rideEvent) && rideEvent.runId !== runId)
        .map(({ studentId }) => studentId);

    const getExclusionReason = (studentId) => {
        if (ridingIds.includes(studentId)) {
            return 'inOtherRun';
        }
        return isReportedNotRiding(absenceReports, studentId, today) ? 'notRiding' : null;
    };
    const listGroups = ({ routeId, direction }) => {
        const route = routes.find(({ id }) => id === routeId) ?? { stops: [] };
        const riders = students.map((student) => ({
            ...student,
            stopLabel: findStudentStop(route, student, direction)?.label,
        }));
        return groupRidersByClassTime({ route, direction, students: riders, rosterRows });
    };
    const suggestRiderIds = (values) =>
        map(findNearestGroup(listGroups(values), currentTime)?.students, 'id').filter(
            (id) => !getExclusionReason(id),
        );

    const getDefaultValues = () => {
        const { lastRouteId, lastDriverName } = sessionStore.getState();
        const routeId = (routes.find(({ id }) => id === lastRouteId) ?? sortedRoutes[0])?.id;
        const groups = DIRECTIONS.flatMap((direction) => listGroups({ routeId, direction }));
        const direction = findNearestGroup(groups, currentTime)?.direction ?? 'toAcademy';
        return {
            routeId,
            direction,
            studentIds: suggestRiderIds({ routeId, direction }),
            driverName: lastDriverName,
            hasCheckedSeatBelts: false,
        };
    };

    const [defaultValues] = useState(getDefaultValues);
    const form = useSchemaForm(runFormSchema, defaultValues);
    const { control } = form;
    const [routeId, direction, studentIds] = useWatch({
        control,
        name: ['routeId', 'direction', 'studentIds'],
    });
    const resetRiders = () => form.setValue('studentIds', suggestRiderIds(form.getValues()));

    const action = useAction(startShuttleRun, {
        onSuccess: (_result, run) => {
            sessionStore.setState({ lastRouteId: run.routeId, lastDriverName: run.driverName });
            navigation.replace('Run', { runId });
        },
    });

    return (
        <FormBody
            form={form}
            action={action}
            submitLabel={t('shuttle.startRun')}
            onSubmit={(values) => action.run({ ...values, academyId, id: runId })}
        >
            <ClosureNotice cancellations={cancellations} date={today} />
            <ChipField
                control={control}
                name="routeId"
                label={t('shuttle.route')}
                options={sortedRoutes.map(({ id, name }) => ({ value: id, label: name }))}
                onValueChange={resetRiders}
            />
            <ChipField
                control={control}
                name="direction"
                label={t('shuttle.direction')}
                options={DIRECTIONS.map((value) => ({
                    value,
                    label: t(`shuttle.directions.${value}`),
                }))}
                onValueChange={resetRiders}
            />
            <FormField
                control={control}
                name="studentIds"
                label={t('shuttle.selectedRiders', { count: studentIds.length })}
            >
                {(field) => (
                    <RiderPicker
                        {...field}
                        groups={listGroups({ routeId, direction })}
                        direction={direction}
                        getExclusionReason={getExclusionReason}
                    />
                )}
            </FormField>
            <TextField
                control={control}
                name="driverName"
                kind="name"
                label={t('shuttle.driver')}
            />
            <CheckboxField
                control={control}
                name="hasCheckedSeatBelts"
                title={t('shuttle.seatBeltConfirmation')}
            />
        </FormBody>
    );
};

const RunStartScreen = () => {
    const { t } = useText();
    const subscription = combineSubscriptions(useRoster(useToday()), useShuttleActivity());
    return (
        <Screen title={t('shuttle.newRun')}>
            <LiveContent subscription={subscription}>
                {(data) => <RunStartForm {...data} />}
            </LiveContent>
        </Screen>
    );
};

export default RunStartScreen;

import { routeFormSchema } from '@madang/domain/shuttle/schemas';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import {
    Button,
    ConfirmSheet,
    FormBody,
    LiveContent,
    RecordGone,
    Screen,
    TextField,
} from '../../../components';
import { deleteShuttleRoute, queryRoutes, saveShuttleRoute } from '../../../src/api/shuttle';
import { queryActiveStudents } from '../../../src/api/students';
import { useAction } from '../../../src/hooks/useAction';
import { useDraftId } from '../../../src/hooks/useDraft';
import { useMembership } from '../../../src/hooks/useMembership';
import { useSchemaForm } from '../../../src/hooks/useSchemaForm';
import { useSubscription } from '../../../src/hooks/useSubscription';
import { useText } from '../../../src/hooks/useText';
import StopFields, { createStop } from './StopFields';

const RouteForm = ({ shuttleRoute, routes, students, onDelete }) => {
    const { t } = useText();
    const navigation = useNavigation();
    const { academyId } = useMembership();
    const draftId = useDraftId();
    const form = useSchemaForm(routeFormSchema, {
        name: '',
        stops: [createStop()],
        ...shuttleRoute,
        stopAssignments: [],
    });
    const action = useAction(saveShuttleRoute, { onSuccess: () => navigation.goBack() });

    const saveRoute = ({ name, stops, stopAssignments }) =>
        action.run({
            academyId,
            stopAssignments,
            route: {
                id: shuttleRoute?.id ?? draftId,
                name,
                stops: stops.map((stop, order) => ({ ...stop, order })),
            },
        });

    return (
        <FormBody form={form} action={action} submitLabel={t('common.save')} onSubmit={saveRoute}>
            <TextField
                control={form.control}
                name="name"
                label={t('shuttle.routeName')}
                placeholder={t('shuttle.routeNamePlaceholder')}
            />
            <StopFields form={form} routes={routes} students={students} />
            {shuttleRoute && (
                <Button
                    variant="destructiveText"
                    label={t('shuttle.deleteRoute')}
                    onPress={onDelete}
                />
            )}
        </FormBody>
    );
};

const RouteFormScreen = ({ navigation, route }) => {
    const { t } = useText();
    const { academyId } = useMembership();
    const routeId = route.params?.routeId;
    const [deletedRoute, setDeletedRoute] = useState(null);
    const subscription = useSubscription({
        routes: queryRoutes(academyId),
        students: queryActiveStudents(academyId),
    });

    const renderForm = ({ routes, students }) => {
        const shuttleRoute = routes.find(({ id }) => id === routeId);
        return routeId && !shuttleRoute ? (
            <RecordGone />
        ) : (
            <RouteForm
                shuttleRoute={shuttleRoute}
                routes={routes}
                students={students}
                onDelete={() => setDeletedRoute(shuttleRoute)}
            />
        );
    };

    return (
        <Screen title={t(routeId ? 'shuttle.editRoute' : 'shuttle.addRoute')}>
            <LiveContent subscription={subscription}>{renderForm}</LiveContent>
            {deletedRoute && (
                <ConfirmSheet
                    title={t('shuttle.deleteRouteTitle', { name: deletedRoute.name })}
                    message={t('shuttle.deleteRouteMessage')}
                    confirmLabel={t('shuttle.deleteRoute')}
                    perform={deleteShuttleRoute}
                    input={{ academyId, routeId }}
                    successMessage={t('common.deleted')}
                    onSuccess={navigation.goBack}
                    onClose={() => setDeletedRoute(null)}
                />
            )}
        </Screen>
    );
};

export default RouteFormScreen;

import { generateId } from '@madang/domain/ids';
import { MAX_STOP_COUNT, routeFormSchema } from '@madang/domain/shuttle/schemas';
import { listStudentsAtStops } from '@madang/domain/shuttle/stops';
import { useNavigation } from '@react-navigation/native';
import map from 'lodash/map';
import { useState } from 'react';
import { useFieldArray } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import {
    Button,
    Card,
    ConfirmSheet,
    FormBody,
    HintText,
    IconAction,
    LiveContent,
    Notice,
    RecordGone,
    Row,
    Screen,
    Section,
    Stack,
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
import { SPACING } from '../../../src/theme';

const createStop = () => ({ id: generateId(), label: '' });

const StopFields = ({ form, students }) => {
    const { t, describeFailure } = useText();
    const { control } = form;
    const { fields, append, remove, swap } = useFieldArray({ control, name: 'stops' });
    const [blockedStopId, setBlockedStopId] = useState(null);

    const renderStop = (field, index) => {
        const stopId = form.getValues(`stops.${index}.id`);
        const names = map(listStudentsAtStops(students, [stopId]), 'name').sort();
        const label = t('shuttle.stopNumber', { number: index + 1 });
        return (
            <Card key={field.id} style={styles.stop}>
                <TextField control={control} name={`stops.${index}.label`} label={label} />
                {blockedStopId === stopId && names.length > 0 && (
                    <Notice
                        tone="error"
                        message={describeFailure({
                            errorCode: 'stopInUse',
                            names: names.join(', '),
                        })}
                    />
                )}
                <Row gap={null}>
                    <Stack isFlexible>
                        <HintText>{t('students.count', { count: names.length })}</HintText>
                    </Stack>
                    <IconAction
                        icon="arrow-up"
                        size={22}
                        label={t('shuttle.moveUp', { label })}
                        isDisabled={index === 0}
                        onPress={() => swap(index, index - 1)}
                    />
                    <IconAction
                        icon="arrow-down"
                        size={22}
                        label={t('shuttle.moveDown', { label })}
                        isDisabled={index === fields.length - 1}
                        onPress={() => swap(index, index + 1)}
                    />
                    <IconAction
                        icon="delete-outline"
                        size={22}
                        color="error"
                        label={t('shuttle.removeStop', { label })}
                        isDisabled={fields.length === 1}
                        onPress={() =>
                            names.length > 0 ? setBlockedStopId(stopId) : remove(index)
                        }
                    />
                </Row>
            </Card>
        );
    };

    return (
        <Section title={t('shuttle.stopsInOrder')}>
            {fields.map(renderStop)}
            {fields.length < MAX_STOP_COUNT && (
                <Button
                    variant="accent"
                    icon="plus"
                    label={t('shuttle.addStop')}
                    onPress={() => append(createStop())}
                />
            )}
        </Section>
    );
};

const RouteForm = ({ shuttleRoute, students, onDelete }) => {
    const { t } = useText();
    const navigation = useNavigation();
    const { academyId } = useMembership();
    const draftId = useDraftId();
    const form = useSchemaForm(
        routeFormSchema,
        shuttleRoute ?? { name: '', stops: [createStop()] },
    );
    const action = useAction(saveShuttleRoute, { onSuccess: () => navigation.goBack() });

    const saveRoute = ({ name, stops }) =>
        action.run({
            academyId,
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
            <StopFields form={form} students={students} />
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

const styles = StyleSheet.create({ stop: { paddingBottom: SPACING.xs } });

export default RouteFormScreen;

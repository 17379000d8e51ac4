import { isApplicationPending } from '@madang/domain/admissions/statuses';
import { getAge } from '@madang/domain/dates';
import { formatPhone, joinDetails } from '@madang/domain/formatters';
import { useNavigation } from '@react-navigation/native';

import {
    ActionFailure,
    Button,
    CallButton,
    ConfirmSheet,
    Footer,
    IconAction,
    ListRow,
    LiveContent,
    PersonHeader,
    Row,
    RowGroup,
    Screen,
    ScrollBody,
    Section,
} from '../../../components';
import {
    deleteApplication,
    markApplicationContacted,
    queryApplication,
    refreshSuggestion,
} from '../../../src/api/applications';
import { queryRoutes } from '../../../src/api/shuttle';
import { useAction } from '../../../src/hooks/useAction';
import { useBackgroundCall } from '../../../src/hooks/useBackgroundCall';
import { useClasses } from '../../../src/hooks/useClasses';
import { useMembership } from '../../../src/hooks/useMembership';
import { useSheet } from '../../../src/hooks/useSheet';
import { useText } from '../../../src/hooks/useText';
import { useNow, useToday } from '../../../src/hooks/useTime';
import ApplicationFacts from './ApplicationFacts';
import ApplicationPill from './ApplicationPill';
import ApprovalSheet from './ApprovalSheet';
import ApprovalSummary from './ApprovalSummary';
import RejectionSheet from './RejectionSheet';
import SuggestionCard from './SuggestionCard';

const ParentSection = ({ application: { academyId, id, status, parentName, parentPhone } }) => {
    const { t } = useText();
    const action = useAction(markApplicationContacted);
    const controls = (
        <>
            <CallButton name={parentName} phone={parentPhone} />
            {status === 'submitted' && (
                <Button
                    isSmall
                    variant="secondary"
                    label={t('applications.markContacted')}
                    isBusy={action.isBusy}
                    isDisabled={action.isUnavailable}
                    onPress={() => action.run({ academyId, applicationId: id })}
                />
            )}
        </>
    );
    return (
        <Section title={t('settings.roles.parent')}>
            <RowGroup>
                <ListRow
                    title={parentName}
                    subtitle={formatPhone(parentPhone)}
                    controls={controls}
                />
            </RowGroup>
            {action.failure && <ActionFailure action={action} />}
        </Section>
    );
};

const ApplicationDetails = ({ application, classSessions, routes }) => {
    const { t, formatElapsedTime } = useText();
    const navigation = useNavigation();
    const sheet = useSheet();
    const {
        academyId,
        id: applicationId,
        childName,
        birthDate,
        program,
        status,
        createdAt,
    } = application;
    const isPending = isApplicationPending(application);
    const details = joinDetails(
        t('students.age', { count: getAge(birthDate, useToday()) }),
        program,
        formatElapsedTime(createdAt, useNow()),
    );
    useBackgroundCall(refreshSuggestion, isPending && { academyId, applicationId });

    return (
        <>
            <ScrollBody>
                <PersonHeader
                    name={childName}
                    details={details}
                    trailing={<ApplicationPill status={status} />}
                />
                {isPending && (
                    <SuggestionCard
                        suggestion={application.suggestion}
                        classSessions={classSessions}
                    />
                )}
                {status === 'approved' && <ApprovalSummary application={application} />}
                <ParentSection application={application} />
                <ApplicationFacts application={application} />
                <Button
                    isSmall
                    variant="destructiveText"
                    label={t('applications.delete')}
                    onPress={() => sheet.open('delete')}
                />
            </ScrollBody>
            {isPending && (
                <Footer>
                    <Row>
                        <Button
                            variant="destructiveSecondary"
                            label={t('applications.reject')}
                            onPress={() => sheet.open('reject')}
                        />
                        <Button
                            isFlexible
                            label={t('applications.approveAndChoose')}
                            onPress={() => sheet.open('approve')}
                        />
                    </Row>
                </Footer>
            )}
            {sheet.name === 'approve' && (
                <ApprovalSheet
                    application={application}
                    classSessions={classSessions}
                    routes={routes}
                    onClose={sheet.close}
                />
            )}
            {sheet.name === 'reject' && (
                <RejectionSheet application={application} onClose={sheet.close} />
            )}
            {sheet.name === 'delete' && (
                <ConfirmSheet
                    title={t('applications.deleteTitle', { name: childName })}
                    message={t('applications.deleteMessage')}
                    confirmLabel={t('applications.delete')}
                    perform={deleteApplication}
                    input={{ academyId, applicationId }}
                    successMessage={t('common.deleted')}
                    onSuccess={navigation.goBack}
                    onClose={sheet.close}
                />
            )}
        </>
    );
};

const ApplicationScreen = ({ navigation, route }) => {
    const { t } = useText();
    const { academyId } = useMembership();
    const subscription = useClasses({
        application: queryApplication(route.params.applicationId),
        routes: queryRoutes(academyId),
    });
    const application = subscription.data?.application;
    const canEdit = application && isApplicationPending(application);

    return (
        <Screen
            title={t('applications.single')}
            trailing={
                canEdit && (
                    <IconAction
                        icon="pencil-outline"
                        label={t('applications.edit')}
                        onPress={() => navigation.navigate('ApplicationEdit', route.params)}
                    />
                )
            }
        >
            <LiveContent subscription={subscription} recordName="application">
                {(data) => <ApplicationDetails {...data} />}
            </LiveContent>
        </Screen>
    );
};

export default ApplicationScreen;

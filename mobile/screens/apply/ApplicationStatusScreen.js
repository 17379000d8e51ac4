import { isApplicationPending, isInviteClosed } from '@madang/domain/admissions/statuses';
import { formatInviteCode, formatPhone } from '@madang/domain/formatters';
import { useNavigation } from '@react-navigation/native';

import {
    Button,
    CodeCard,
    Footer,
    LiveContent,
    RowGroup,
    Screen,
    ScrollBody,
    StateMessage,
    ValueRow,
} from '../../components';
import { queryApplicationStatus } from '../../src/api/applications';
import { usePendingJoin, useTrackedApplications } from '../../src/hooks/useApplicant';
import { useAccount } from '../../src/hooks/useRuntime';
import { useSubscription } from '../../src/hooks/useSubscription';
import { useText } from '../../src/hooks/useText';
import PermissionPrompt from '../inbox/PermissionPrompt';

const APPEARANCE_BY_STATUS = {
    submitted: { icon: 'check-bold', tone: 'success' },
    contacted: { icon: 'phone-check-outline', tone: 'info' },
    approved: { icon: 'party-popper', tone: 'success' },
    rejected: { icon: 'email-outline', tone: 'neutral' },
};

const StatusDetails = ({ applicationStatus }) => {
    const { t } = useText();
    const navigation = useNavigation();
    const account = useAccount();
    const { setPendingJoin } = usePendingJoin();
    const { trackedApplications, untrackApplication } = useTrackedApplications();
    const {
        id: statusToken,
        ref,
        status,
        childName,
        academyName,
        rejectReason,
        inviteCode,
    } = applicationStatus;

    const messageKey = isInviteClosed(applicationStatus) ? 'inviteClosed' : status;

    const joinAcademy = () => {
        const { parentName = '', parentPhone = '' } =
            trackedApplications.find((item) => item.statusToken === statusToken) ?? {};
        setPendingJoin({
            statusToken,
            inviteCode: formatInviteCode(inviteCode),
            name: parentName,
            phone: formatPhone(parentPhone),
        });
        if (!account) {
            navigation.navigate('SignUp');
        }
    };
    const stopFollowing = () => {
        untrackApplication(statusToken);
        navigation.goBack();
    };

    return (
        <>
            <ScrollBody>
                <StateMessage
                    {...APPEARANCE_BY_STATUS[status]}
                    title={t(`apply.statusTitles.${status}`, { name: childName })}
                    message={t(`apply.statusMessages.${messageKey}`, { academyName })}
                />

                {inviteCode && (
                    <CodeCard label={t('invites.code')} code={formatInviteCode(inviteCode)} />
                )}
                <RowGroup>
                    <ValueRow label={t('fields.reference')} value={ref} />
                    <ValueRow label={t('fields.child')} value={childName} />
                    <ValueRow label={t('academy.title')} value={academyName} />
                    {rejectReason && <ValueRow label={t('fields.reason')} value={rejectReason} />}
                </RowGroup>
                {isApplicationPending(applicationStatus) ? (
                    <PermissionPrompt message={t('apply.permissionReason')} />
                ) : (
                    <Button
                        isSmall
                        variant="neutralText"
                        label={t('apply.stopFollowing')}
                        onPress={stopFollowing}
                    />
                )}
            </ScrollBody>
            <Footer>
                {inviteCode ? (
                    <Button label={t('invites.join')} onPress={joinAcademy} />
                ) : (
                    <Button label={t('common.done')} onPress={navigation.goBack} />
                )}
            </Footer>
        </>
    );
};

const ApplicationStatusScreen = ({ route }) => {
    const { t } = useText();
    const subscription = useSubscription({
        applicationStatus: queryApplicationStatus(route.params.statusToken),
    });
    return (
        <Screen title={t('apply.statusTitle')}>
            <LiveContent subscription={subscription} recordName="applicationStatus">
                {(data) => <StatusDetails {...data} />}
            </LiveContent>
        </Screen>
    );
};

export default ApplicationStatusScreen;

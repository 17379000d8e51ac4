import { getErasureDate } from '@madang/domain/privacy/retention';
import { useNavigation } from '@react-navigation/native';

import {
    ActionBar,
    Footer,
    LiveContent,
    Screen,
    ScrollBody,
    StateMessage,
    StatusPill,
} from '../../components';
import { cancelDeletion, queryAcademiesToClose, queryDeletionRequest } from '../../src/api/privacy';
import { useAction } from '../../src/hooks/useAction';
import { useAccount } from '../../src/hooks/useRuntime';
import { useSubscription } from '../../src/hooks/useSubscription';
import { useText } from '../../src/hooks/useText';
import { useToastMessage } from '../../src/hooks/useToastMessage';
import DeletionForm from './DeletionForm';

const PendingDeletion = ({ request }) => {
    const { t } = useText();
    const navigation = useNavigation();
    const displayToast = useToastMessage();
    const action = useAction(cancelDeletion, {
        onSuccess: () => {
            displayToast(t('deletion.cancelled'));
            navigation.goBack();
        },
    });

    return (
        <>
            <ScrollBody>
                <StateMessage
                    icon="delete-clock-outline"
                    tone="warning"
                    title={t('deletion.pending')}
                    message={t('deletion.pendingHint', {
                        date: getErasureDate(request.requestedAt),
                    })}
                >
                    <StatusPill
                        label={t(
                            request.includesChildren
                                ? 'deletion.withChildren'
                                : 'deletion.accountOnly',
                        )}
                    />
                </StateMessage>
            </ScrollBody>
            <Footer>
                <ActionBar action={action} label={t('deletion.cancel')} onPress={action.run} />
            </Footer>
        </>
    );
};

const DeletionScreen = () => {
    const { t } = useText();
    const { authUserId } = useAccount();
    const subscription = useSubscription({
        request: queryDeletionRequest(authUserId),
        closing: queryAcademiesToClose(authUserId),
    });
    return (
        <Screen title={t('deletion.title')}>
            <LiveContent subscription={subscription}>
                {({ request, closing }) =>
                    request ? (
                        <PendingDeletion request={request} />
                    ) : (
                        <DeletionForm academies={closing.academies} />
                    )
                }
            </LiveContent>
        </Screen>
    );
};

export default DeletionScreen;

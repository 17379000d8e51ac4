import { redeemInviteSchema } from '@madang/domain/invites/schemas';

import { FormBody, IconAction, Intro, Screen } from '../../components';
import { redeemInvite } from '../../src/api/invites';
import { useAction } from '../../src/hooks/useAction';
import { usePendingJoin, useTrackedApplications } from '../../src/hooks/useApplicant';
import { useBackButton } from '../../src/hooks/useBackButton';
import { useAccount, useRuntime } from '../../src/hooks/useRuntime';
import { useSchemaForm } from '../../src/hooks/useSchemaForm';
import { useText } from '../../src/hooks/useText';
import ProfileFields from '../settings/ProfileFields';
import InviteCodeField from './InviteCodeField';

const JoinScreen = () => {
    const { t, language } = useText();
    const { sessionStore } = useRuntime();
    const { email } = useAccount();
    const { pendingJoin, setPendingJoin } = usePendingJoin();
    const { untrackApplication } = useTrackedApplications();
    const form = useSchemaForm(redeemInviteSchema, {
        inviteCode: '',
        name: '',
        phone: '',
        ...pendingJoin,
        locale: language,
    });

    const closeScreen = () => setPendingJoin(null);
    const action = useAction(redeemInvite, {
        onSuccess: ({ academyId }) => {
            sessionStore.setState({ academyId });
            untrackApplication(pendingJoin.statusToken);
            closeScreen();
        },
    });
    useBackButton(closeScreen);

    return (
        <Screen
            title={t('invites.joinTitle')}
            leading={<IconAction icon="close" label={t('common.close')} onPress={closeScreen} />}
        >
            <FormBody form={form} action={action} submitLabel={t('invites.join')} isDiscardable>
                <Intro
                    caption={email}
                    title={t('invites.lastStep')}
                    message={t('invites.lastStepHint')}
                />
                <InviteCodeField control={form.control} />
                <ProfileFields control={form.control} />
            </FormBody>
        </Screen>
    );
};

export default JoinScreen;

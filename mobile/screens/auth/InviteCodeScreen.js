import { redeemInviteSchema } from '@madang/domain/invites/schemas';

import { Button, Footer, Intro, Screen, ScrollBody } from '../../components';
import { usePendingJoin } from '../../src/hooks/useApplicant';
import { useSchemaForm } from '../../src/hooks/useSchemaForm';
import { useText } from '../../src/hooks/useText';
import InviteCodeField from './InviteCodeField';

const inviteCodeFormSchema = redeemInviteSchema.pick({ inviteCode: true });

/** A guest's first step of joining. The code is redeemed once they have an account. */
const InviteCodeScreen = ({ navigation }) => {
    const { t } = useText();
    const { setPendingJoin } = usePendingJoin();
    const form = useSchemaForm(inviteCodeFormSchema, { inviteCode: '' });

    const continueToSignUp = (values) => {
        setPendingJoin(values);
        navigation.navigate('SignUp');
    };

    return (
        <Screen title={t('invites.joinTitle')}>
            <ScrollBody gap="lg">
                <Intro title={t('invites.enterCode')} message={t('invites.enterCodeHint')} />
                <InviteCodeField control={form.control} />
            </ScrollBody>
            <Footer>
                <Button label={t('common.next')} onPress={form.handleSubmit(continueToSignUp)} />
            </Footer>
        </Screen>
    );
};

export default InviteCodeScreen;

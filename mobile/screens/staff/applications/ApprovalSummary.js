import { formatInviteCode } from '@madang/domain/formatters';
import { useNavigation } from '@react-navigation/native';

import { Button, CodeCard, HintText } from '../../../components';
import { useOpenInvites } from '../../../src/hooks/useOpenInvites';
import { useShare } from '../../../src/hooks/useShare';
import { useText } from '../../../src/hooks/useText';

/** The student that an approval created, and their family's invite while it is open. */
const ApprovalSummary = ({ application: { academyId, studentId } }) => {
    const { t } = useText();
    const navigation = useNavigation();
    const { shareInvite } = useShare();
    const [invite] = useOpenInvites({ academyId, id: studentId });

    return (
        <>
            {invite && (
                <CodeCard label={t('invites.code')} code={formatInviteCode(invite.inviteCode)}>
                    <HintText isCentered>{t('applications.inviteHint')}</HintText>
                    <Button
                        icon="share-variant-outline"
                        label={t('invites.share')}
                        onPress={() => shareInvite(invite.inviteCode)}
                    />
                </CodeCard>
            )}
            <Button
                variant="secondary"
                label={t('students.open')}
                onPress={() => navigation.navigate('Student', { studentId })}
            />
        </>
    );
};

export default ApprovalSummary;

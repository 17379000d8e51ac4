import { Button, CodeCard, HintText } from '../../../components';
import { useMembership } from '../../../src/hooks/useMembership';
import { useShare } from '../../../src/hooks/useShare';
import { useText } from '../../../src/hooks/useText';

const JoinCodeCard = () => {
    const { t } = useText();
    const { academy } = useMembership();
    const { shareJoinCode } = useShare();
    return (
        <CodeCard label={t('manage.joinCode')} code={academy.joinCode}>
            <HintText isCentered>{t('manage.joinCodeHint')}</HintText>
            <Button
                isSmall
                variant="accent"
                icon="share-variant-outline"
                label={t('manage.shareJoinCode')}
                onPress={shareJoinCode}
            />
        </CodeCard>
    );
};

export default JoinCodeCard;

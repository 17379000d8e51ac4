import { getErasureDate } from '@madang/domain/privacy/retention';
import { useNavigation } from '@react-navigation/native';

import { Notice } from '../../components';
import { queryDeletionRequest } from '../../src/api/privacy';
import { useAccount } from '../../src/hooks/useRuntime';
import { useSubscription } from '../../src/hooks/useSubscription';
import { useText } from '../../src/hooks/useText';

const DeletionNotice = () => {
    const { t } = useText();
    const navigation = useNavigation();
    const { data } = useSubscription({ request: queryDeletionRequest(useAccount().authUserId) });
    if (!data?.request) {
        return null;
    }
    return (
        <Notice
            icon="delete-clock-outline"
            message={t('deletion.notice', { date: getErasureDate(data.request.requestedAt) })}
            onPress={() => navigation.navigate('Deletion')}
        />
    );
};

export default DeletionNotice;

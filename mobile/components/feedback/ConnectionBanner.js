import { useState } from 'react';

import { useMarkQueue, usePendingCount, useQueueState } from '../../src/hooks/useMarkQueue';
import { useIsOnline } from '../../src/hooks/useRuntime';
import { useText } from '../../src/hooks/useText';
import Notice from './Notice';
import QueueSheet from './QueueSheet';

const OfflineBanner = () => {
    const { t } = useText();
    return (
        !useIsOnline() && <Notice isBanner icon="cloud-off-outline" message={t('queue.offline')} />
    );
};

/** A mark that is sent at once shows no banner, which would move the rows under the finger. */
const useQueueNotice = () => {
    const { t } = useText();
    const isOnline = useIsOnline();
    const pendingCount = usePendingCount();
    const { entries, isDelayed, hasStorageFailure } = useQueueState((state) => state);
    const refusedCount = entries.length - pendingCount;

    if (pendingCount > 0 && hasStorageFailure) {
        return { tone: 'error', message: t('queue.notStored', { count: pendingCount }) };
    }
    if (pendingCount > 0 && !isOnline) {
        return {
            icon: 'cloud-off-outline',
            message: t('queue.offlinePending', { count: pendingCount }),
        };
    }
    if (pendingCount > 0 && isDelayed) {
        return {
            icon: 'cloud-upload-outline',
            message: t('queue.pending', { count: pendingCount }),
        };
    }
    return refusedCount > 0
        ? { tone: 'error', message: t('queue.refused', { count: refusedCount }) }
        : null;
};

const QueueBanner = () => {
    const notice = useQueueNotice();
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    return (
        <>
            {notice ? (
                <Notice isBanner {...notice} onPress={() => setIsSheetOpen(true)} />
            ) : (
                <OfflineBanner />
            )}
            {isSheetOpen && <QueueSheet onClose={() => setIsSheetOpen(false)} />}
        </>
    );
};

/** Only a signed-in user has a queue. */
const ConnectionBanner = () => (useMarkQueue() ? <QueueBanner /> : <OfflineBanner />);

export default ConnectionBanner;

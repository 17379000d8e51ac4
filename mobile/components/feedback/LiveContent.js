import { useText } from '../../src/hooks/useText';
import Button from '../controls/Button';
import ListSkeleton from './ListSkeleton';
import RecordGone from './RecordGone';
import StateMessage from './StateMessage';

const CONNECTION_ICONS = { offline: 'cloud-off-outline', timeout: 'cloud-alert-outline' };

/**
 * Renders `children(data)` of a `subscription`, or its loading or failure state. `isInline` is for
 * content inside a padded body, and `placeholder` replaces the skeleton. If the document named
 * `recordName` is deleted or no longer permitted, it says so.
 */
const LiveContent = ({ subscription, recordName, isInline, placeholder, children }) => {
    const { t, describeFailure } = useText();
    const { data, failure, retry } = subscription;
    if (data) {
        return data[recordName] === null ? <RecordGone /> : children(data);
    }
    if (!failure) {
        return placeholder ?? <ListSkeleton isInline={isInline} />;
    }

    const { errorCode } = failure;
    const text =
        errorCode in CONNECTION_ICONS
            ? { title: t(`common.loadFailure.${errorCode}`), message: t('common.checkConnection') }
            : { title: t('common.loadFailure.other'), message: describeFailure(failure) };
    return (
        <StateMessage
            icon={CONNECTION_ICONS[errorCode] ?? 'alert-circle-outline'}
            tone="warning"
            {...text}
        >
            <Button label={t('common.tryAgain')} onPress={retry} />
        </StateMessage>
    );
};

export default LiveContent;

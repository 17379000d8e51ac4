import { mdiMapMarkerQuestionOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';

import LinkButton from '../../components/LinkButton.jsx';
import StatusMessage from '../../components/StatusMessage.jsx';

/** `messageKey` names the `title` and `body` that say what is missing. */
const NotFoundPage = ({ messageKey = 'notFound' }) => {
    const { t } = useTranslation();
    return (
        <StatusMessage
            icon={mdiMapMarkerQuestionOutline}
            titleOrder={1}
            title={t(`${messageKey}.title`)}
            body={t(`${messageKey}.body`)}
        >
            <LinkButton to="/">{t('notFound.home')}</LinkButton>
        </StatusMessage>
    );
};

export default NotFoundPage;

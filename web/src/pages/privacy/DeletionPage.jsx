import { getErasureDate } from '@madang/domain/privacy/retention';
import { mdiClockOutline } from '@mdi/js';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import ActionButton from '../../components/ActionButton.jsx';
import Card from '../../components/Card.jsx';
import FailureNotice from '../../components/FailureNotice.jsx';
import Loadable from '../../components/Loadable.jsx';
import Notice from '../../components/Notice.jsx';
import Page from '../../components/Page.jsx';
import StatusMessage from '../../components/StatusMessage.jsx';
import { useAccount } from '../../hooks/useAccount.js';
import { useAction } from '../../hooks/useAction.js';
import { useApi } from '../../hooks/useApi.js';
import { useDocument, useRequest } from '../../hooks/useSubscription.js';
import DeletionForm from './DeletionForm.jsx';

const PendingRequest = ({ requestedAt, includesChildren, closingAcademyIds }) => {
    const { t } = useTranslation();
    const api = useApi();
    const cancellation = useAction(() => api.cancelDeletion({}));

    return (
        <Card>
            <StatusMessage
                icon={mdiClockOutline}
                color="warning"
                title={t('deletion.pendingTitle')}
                body={t(includesChildren ? 'deletion.summaryWithChildren' : 'deletion.summary', {
                    date: getErasureDate(requestedAt),
                })}
            />
            {closingAcademyIds.length > 0 && (
                <Notice color="warning">{t('deletion.pendingClosure')}</Notice>
            )}
            <FailureNotice failure={cancellation.failure} />
            <ActionButton action={cancellation} onClick={cancellation.run}>
                {t('deletion.cancel')}
            </ActionButton>
        </Card>
    );
};

const NewRequest = () => {
    const api = useApi();
    const result = useRequest(useCallback(() => api.listAcademiesToClose({}), [api]));
    return (
        <Loadable result={result}>
            {({ academies }) => <DeletionForm academies={academies} />}
        </Loadable>
    );
};

const DeletionPage = () => {
    const { t } = useTranslation();
    const { uid, email } = useAccount();
    const result = useDocument('deletionRequests', uid);

    return (
        <Page width={600} title={t('nav.deletion')} description={email}>
            <Loadable result={result}>
                {(request) => (request ? <PendingRequest {...request} /> : <NewRequest />)}
            </Loadable>
        </Page>
    );
};

export default DeletionPage;

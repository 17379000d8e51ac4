import { isInviteClosed } from '@madang/domain/admissions/statuses';
import { idSchema } from '@madang/domain/fields';
import { formatInviteCode } from '@madang/domain/formatters';
import { Button } from '@mantine/core';
import { mdiCheck, mdiEmailCheckOutline, mdiInformationOutline, mdiPhoneOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { useParams } from 'react-router';

import Card from '../../components/Card.jsx';
import CodePanel from '../../components/CodePanel.jsx';
import CopyTextButton from '../../components/CopyTextButton.jsx';
import Loadable from '../../components/Loadable.jsx';
import Page from '../../components/Page.jsx';
import StatusMessage from '../../components/StatusMessage.jsx';
import { useDocument } from '../../hooks/useSubscription.js';
import { getAppUrl, getSiteUrl } from '../../links.js';
import NotFoundPage from '../errors/NotFoundPage.jsx';

const APPEARANCES = {
    submitted: { icon: mdiEmailCheckOutline, color: 'primary' },
    contacted: { icon: mdiPhoneOutline, color: 'info' },
    approved: { icon: mdiCheck, color: 'success' },
    rejected: { icon: mdiInformationOutline, color: 'neutral' },
};

const StatusDetails = ({ application }) => {
    const { t } = useTranslation();
    const { id, status, rejectReason, inviteCode } = application;

    return (
        <>
            <Card aria-live="polite">
                <StatusMessage
                    {...APPEARANCES[status]}
                    title={t(`status.${status}.title`)}
                    body={
                        isInviteClosed(application)
                            ? t('status.inviteClosed')
                            : t(`status.${status}.body`, { rejectReason })
                    }
                />
                {inviteCode && (
                    <>
                        <CodePanel
                            label={t('common.inviteCode')}
                            code={formatInviteCode(inviteCode)}
                        />
                        <Button component="a" href={getAppUrl(`invite/${inviteCode}`)}>
                            {t('status.join')}
                        </Button>
                    </>
                )}
                <CodePanel color="neutral" label={t('status.reference')} code={application.ref} />
            </Card>
            <Card title={t('status.linkTitle')} description={t('status.linkBody')}>
                <CopyTextButton text={getSiteUrl(`/status/${id}`)}>
                    {t('status.copyLink')}
                </CopyTextButton>
            </Card>
        </>
    );
};

const MissingApplication = () => <NotFoundPage messageKey="status.missing" />;

const LiveStatus = ({ statusToken }) => {
    const { t } = useTranslation();
    const result = useDocument('applicationStatuses', statusToken);

    if (result.data === null) {
        return <MissingApplication />;
    }
    return (
        <Page
            width={560}
            title={result.data?.academyName ?? t('status.title')}
            description={result.data && t('status.description', { replace: result.data })}
        >
            <Loadable result={result}>
                {(application) => <StatusDetails application={application} />}
            </Loadable>
        </Page>
    );
};

const StatusPage = () => {
    const { data: statusToken } = idSchema.safeParse(useParams().statusToken);
    return statusToken ? <LiveStatus statusToken={statusToken} /> : <MissingApplication />;
};

export default StatusPage;

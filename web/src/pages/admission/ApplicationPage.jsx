import { describeFailure } from '@madang/domain/failures';
import { Button } from '@mantine/core';
import { mdiMagnify } from '@mdi/js';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useParams } from 'react-router';

import LinkButton from '../../components/LinkButton.jsx';
import Loadable from '../../components/Loadable.jsx';
import Page from '../../components/Page.jsx';
import StatusMessage from '../../components/StatusMessage.jsx';
import { useApi } from '../../hooks/useApi.js';
import { useRequest } from '../../hooks/useSubscription.js';
import { getAppUrl } from '../../links.js';
import ApplicationForm from './ApplicationForm.jsx';

const JOIN_CODE_ERROR_CODES = ['invalidJoinCode', 'unknownJoinCode'];

const ApplicationPage = () => {
    const { t } = useTranslation();
    const api = useApi();
    const { joinCode } = useParams();
    const result = useRequest(
        useCallback(() => api.getAcademyByJoinCode({ joinCode }), [api, joinCode]),
    );

    if (JOIN_CODE_ERROR_CODES.includes(result.failure?.errorCode)) {
        return (
            <StatusMessage
                icon={mdiMagnify}
                titleOrder={1}
                title={t('apply.notFound')}
                body={describeFailure(t, result.failure)}
            >
                <LinkButton to="/apply">{t('apply.enterCode')}</LinkButton>
            </StatusMessage>
        );
    }
    return (
        <Page
            width={600}
            title={
                result.data ? t('apply.title', { name: result.data.name }) : t('apply.codeTitle')
            }
            description={t('apply.description')}
            action={
                <Button
                    component="a"
                    href={getAppUrl(`apply/${joinCode}`)}
                    hiddenFrom="sm"
                    variant="light"
                    size="sm"
                >
                    {t('apply.openApp')}
                </Button>
            }
        >
            <Loadable result={result}>
                {({ programs }) => <ApplicationForm joinCode={joinCode} programs={programs} />}
            </Loadable>
        </Page>
    );
};

export default ApplicationPage;

import { getCurrentInstant, systemClock } from '@madang/domain/dates';
import { listUnjoinedFamilies } from '@madang/domain/roster/families';
import { mdiCheck, mdiEmailOutline } from '@mdi/js';
import partition from 'lodash/partition.js';
import { useTranslation } from 'react-i18next';

import ActionButton from '../../components/ActionButton.jsx';
import Card from '../../components/Card.jsx';
import FailureNotice from '../../components/FailureNotice.jsx';
import LinkButton from '../../components/LinkButton.jsx';
import Loadable from '../../components/Loadable.jsx';
import Notice from '../../components/Notice.jsx';
import Page from '../../components/Page.jsx';
import StatusMessage from '../../components/StatusMessage.jsx';
import { useAcademy, useAcademyCollections } from '../../hooks/useAcademy.js';
import { useAction } from '../../hooks/useAction.js';
import { useApi } from '../../hooks/useApi.js';
import InviteSlip from './InviteSlip.jsx';
import classes from './print.module.css';
import PrintButton from './PrintButton.jsx';

const COLLECTION_NAMES = ['students', 'invites'];

const NoFamilies = ({ students }) => {
    const { t } = useTranslation();
    return (
        <Card>
            {students.some(({ status }) => status === 'active') ? (
                <StatusMessage
                    icon={mdiCheck}
                    color="success"
                    title={t('slips.allJoinedTitle')}
                    body={t('slips.allJoinedBody')}
                />
            ) : (
                <StatusMessage
                    icon={mdiEmailOutline}
                    title={t('slips.noStudentsTitle')}
                    body={t('slips.noStudentsBody')}
                >
                    <LinkButton to="/import">{t('setup.students.action')}</LinkButton>
                </StatusMessage>
            )}
        </Card>
    );
};

const MissingInvites = ({ academyId, count }) => {
    const { t } = useTranslation();
    const api = useApi();
    const creation = useAction(() => api.createFamilyInvites({ academyId }));

    return (
        <>
            <Notice
                color="info"
                action={
                    <ActionButton action={creation} onClick={creation.run}>
                        {t('slips.create')}
                    </ActionButton>
                }
            >
                {t('slips.missing', { count })}
            </Notice>
            <FailureNotice failure={creation.failure} />
        </>
    );
};

const InviteSlipsPage = () => {
    const { t } = useTranslation();
    const academy = useAcademy();
    const result = useAcademyCollections(COLLECTION_NAMES);
    const families = result.data
        ? listUnjoinedFamilies(result.data, getCurrentInstant(systemClock))
        : [];
    const [invited, uninvited] = partition(families, 'invite');

    return (
        <Page
            title={t('nav.invites')}
            description={t('slips.description')}
            action={
                invited.length > 0 && (
                    <PrintButton>{t('slips.print', { count: invited.length })}</PrintButton>
                )
            }
        >
            <Loadable result={result}>
                {({ students }) => families.length === 0 && <NoFamilies students={students} />}
            </Loadable>
            {uninvited.length > 0 && (
                <MissingInvites academyId={academy.id} count={uninvited.length} />
            )}
            <div className={classes.slips}>
                {invited.map((family) => (
                    <InviteSlip key={family.invite.id} academyName={academy.name} family={family} />
                ))}
            </div>
        </Page>
    );
};

export default InviteSlipsPage;

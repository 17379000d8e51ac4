import { getCurrentInstant, systemClock } from '@madang/domain/dates';
import { isInviteOpen } from '@madang/domain/invites/validity';
import { isStaff } from '@madang/domain/members/roles';
import { Button } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { mdiPlus } from '@mdi/js';
import orderBy from 'lodash/orderBy.js';
import { useTranslation } from 'react-i18next';

import Icon from '../../components/Icon.jsx';
import Loadable from '../../components/Loadable.jsx';
import Page from '../../components/Page.jsx';
import { useAcademyCollections } from '../../hooks/useAcademy.js';
import InviteDialog from './InviteDialog.jsx';
import PendingInvites from './PendingInvites.jsx';
import StaffList from './StaffList.jsx';

const COLLECTION_NAMES = ['members', 'invites', 'classSessions'];

const StaffSections = ({ members, invites, classSessions }) => {
    const instant = getCurrentInstant(systemClock);
    const openInvites = invites.filter((invite) => isInviteOpen(invite, instant));
    const staff = orderBy(members.filter(isStaff), ['role', 'name'], ['desc', 'asc']);
    return (
        <>
            <StaffList staff={staff} classSessions={classSessions} openInvites={openInvites} />
            <PendingInvites invites={orderBy(openInvites.filter(isStaff), 'createdAt', 'desc')} />
        </>
    );
};

const StaffPage = () => {
    const { t } = useTranslation();
    const result = useAcademyCollections(COLLECTION_NAMES);
    const [isInviting, inviteDialog] = useDisclosure();

    return (
        <Page
            title={t('nav.staff')}
            description={t('staff.description')}
            action={
                <Button leftSection={<Icon path={mdiPlus} />} onClick={inviteDialog.open}>
                    {t('invite.title')}
                </Button>
            }
        >
            <Loadable result={result}>{(data) => <StaffSections {...data} />}</Loadable>
            {isInviting && <InviteDialog onClose={inviteDialog.close} />}
        </Page>
    );
};

export default StaffPage;

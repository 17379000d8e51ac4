import { joinDetails } from '@madang/domain/formatters';
import { getErasureDate } from '@madang/domain/privacy/retention';

import {
    CallButton,
    ListRow,
    LiveContent,
    NameBadge,
    RowGroup,
    Section,
} from '../../../components';
import { queryMembersAwaitingDeletion } from '../../../src/api/members';
import { useMembership } from '../../../src/hooks/useMembership';
import { useSubscription } from '../../../src/hooks/useSubscription';
import { useText } from '../../../src/hooks/useText';

const DeletionRequests = () => {
    const { t } = useText();
    const subscription = useSubscription({
        members: queryMembersAwaitingDeletion(useMembership().academyId),
    });
    const renderMember = ({ id, name, role, phone, deletionRequestedAt }) => (
        <ListRow
            key={id}
            leading={<NameBadge name={name} />}
            title={name}
            subtitle={joinDetails(
                t(`settings.roles.${role}`),
                t('academy.erasedAfter', { date: getErasureDate(deletionRequestedAt) }),
            )}
            controls={<CallButton name={name} phone={phone} />}
        />
    );
    return (
        <Section title={t('academy.deletionRequests')}>
            <LiveContent subscription={subscription} isInline>
                {({ members }) => (
                    <RowGroup emptyMessage={t('academy.noDeletionRequests')}>
                        {members.map(renderMember)}
                    </RowGroup>
                )}
            </LiveContent>
        </Section>
    );
};

export default DeletionRequests;

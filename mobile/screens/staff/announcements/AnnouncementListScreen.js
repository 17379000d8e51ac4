import {
    Button,
    ConfirmSheet,
    Footer,
    LiveContent,
    Screen,
    ScrollBody,
    StateMessage,
} from '../../../components';
import { deleteAnnouncement, queryAnnouncements } from '../../../src/api/announcements';
import { queryClassSessions } from '../../../src/api/classes';
import { useMembership } from '../../../src/hooks/useMembership';
import { usePageSize } from '../../../src/hooks/usePageSize';
import { useSheet } from '../../../src/hooks/useSheet';
import { usePreviousData, useSubscription } from '../../../src/hooks/useSubscription';
import { useText } from '../../../src/hooks/useText';
import AnnouncementCard from './AnnouncementCard';
import AnnouncementSheet from './AnnouncementSheet';

const PAGE_SIZE = 5;

const AnnouncementListScreen = () => {
    const { t } = useText();
    const { academyId } = useMembership();
    const sheet = useSheet();
    const { maxCount, getLoadMore } = usePageSize(PAGE_SIZE);
    const subscription = usePreviousData(
        useSubscription({
            announcements: queryAnnouncements(academyId, maxCount),
            classSessions: queryClassSessions(academyId),
        }),
    );

    const renderAnnouncements = ({ announcements, classSessions }) => (
        <>
            <ScrollBody>
                {announcements.length === 0 && (
                    <StateMessage
                        icon="bullhorn-outline"
                        title={t('announcements.empty')}
                        message={t('announcements.emptyHint')}
                    />
                )}
                {announcements.map((announcement) => (
                    <AnnouncementCard
                        key={announcement.id}
                        announcement={announcement}
                        classSessions={classSessions}
                        onDelete={() => sheet.open('delete', announcement)}
                    />
                ))}
                {getLoadMore(announcements) && (
                    <Button
                        variant="text"
                        label={t('common.showMore')}
                        onPress={getLoadMore(announcements)}
                    />
                )}
            </ScrollBody>
            <Footer>
                <Button
                    icon="pencil-plus-outline"
                    label={t('announcements.write')}
                    onPress={() => sheet.open('write')}
                />
            </Footer>
            {sheet.name === 'write' && (
                <AnnouncementSheet classSessions={classSessions} onClose={sheet.close} />
            )}
            {sheet.name === 'delete' && (
                <ConfirmSheet
                    title={t('announcements.deleteTitle')}
                    message={t('announcements.deleteMessage', { title: sheet.subject.title })}
                    confirmLabel={t('announcements.delete')}
                    perform={deleteAnnouncement}
                    input={sheet.subject}
                    successMessage={t('common.deleted')}
                    onClose={sheet.close}
                />
            )}
        </>
    );

    return (
        <Screen title={t('announcements.title')}>
            <LiveContent subscription={subscription}>{renderAnnouncements}</LiveContent>
        </Screen>
    );
};

export default AnnouncementListScreen;

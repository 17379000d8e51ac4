import { joinDetails } from '@madang/domain/formatters';

import {
    AppText,
    Button,
    Card,
    ConfirmSheet,
    Footer,
    HintText,
    IconAction,
    LiveContent,
    Row,
    Screen,
    ScrollBody,
    SegmentBar,
    Stack,
    StateMessage,
} from '../../../components';
import {
    deleteAnnouncement,
    queryAnnouncementReceipts,
    queryAnnouncements,
} from '../../../src/api/announcements';
import { queryClassSessions } from '../../../src/api/classes';
import { useMembership } from '../../../src/hooks/useMembership';
import { usePageSize } from '../../../src/hooks/usePageSize';
import { useSheet } from '../../../src/hooks/useSheet';
import { usePreviousData, useSubscription } from '../../../src/hooks/useSubscription';
import { useText } from '../../../src/hooks/useText';
import AnnouncementSheet from './AnnouncementSheet';

const PAGE_SIZE = 5;

const ReaderCount = ({ announcement }) => {
    const { t } = useText();
    const { data } = useSubscription({ receipts: queryAnnouncementReceipts(announcement) });
    const receipt = data?.receipts[0];
    if (!receipt) {
        return <HintText>{t(data ? 'announcements.sending' : 'common.loading')}</HintText>;
    }
    const { familyCount, readFamilyIds } = receipt;
    return (
        <>
            <SegmentBar
                total={familyCount}
                segments={[{ value: readFamilyIds.length, color: 'primary' }]}
            />
            <HintText>
                {t('announcements.readCount', {
                    readCount: readFamilyIds.length,
                    count: familyCount,
                })}
            </HintText>
        </>
    );
};

const AnnouncementCard = ({ announcement, classSessions, onDelete }) => {
    const { t, formatDateTime } = useText();
    const { member } = useMembership();
    const { audience, audienceId, authorId, title, body, createdAt } = announcement;
    const audienceName =
        audience === 'class'
            ? classSessions.find(({ id }) => id === audienceId)?.title
            : audienceId;

    return (
        <Card>
            <Row>
                <Stack gap={null} isFlexible>
                    <AppText variant="bodyBold">{title}</AppText>
                    <HintText>
                        {joinDetails(
                            audienceName ?? t(`announcements.audiences.${audience}`),
                            formatDateTime(createdAt),
                        )}
                    </HintText>
                </Stack>
                {authorId === member.authUserId && (
                    <IconAction
                        icon="delete-outline"
                        size={22}
                        color="onSurfaceVariant"
                        label={t('announcements.delete')}
                        onPress={onDelete}
                    />
                )}
            </Row>
            <AppText selectable>{body}</AppText>
            <ReaderCount announcement={announcement} />
        </Card>
    );
};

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

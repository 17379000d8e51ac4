import { joinDetails } from '@madang/domain/formatters';

import { AppText, Card, HintText, IconAction, Row, SegmentBar, Stack } from '../../../components';
import { queryAnnouncementReceipts } from '../../../src/api/announcements';
import { useMembership } from '../../../src/hooks/useMembership';
import { useSubscription } from '../../../src/hooks/useSubscription';
import { useText } from '../../../src/hooks/useText';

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

export default AnnouncementCard;

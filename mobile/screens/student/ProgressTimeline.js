import { toKoreaDate } from '@madang/domain/dates';
import { joinDetails } from '@madang/domain/formatters';
import { useState } from 'react';

import {
    AppText,
    Button,
    Card,
    ConfirmSheet,
    HintText,
    IconAction,
    IconTile,
    LiveContent,
    Row,
    Stack,
    StateMessage,
} from '../../components';
import { deleteProgressNote, queryProgressNotes } from '../../src/api/progressNotes';
import { useMembership } from '../../src/hooks/useMembership';
import { usePageSize } from '../../src/hooks/usePageSize';
import { usePreviousData, useSubscription } from '../../src/hooks/useSubscription';
import { useText } from '../../src/hooks/useText';

const PAGE_SIZE = 10;

const ProgressEntry = ({ note }) => {
    const { t, formatDate } = useText();
    const { member, view } = useMembership();
    const [isDeleting, setIsDeleting] = useState(false);
    const isDeletable = view === 'staff' && note.authorId === member.authUserId;

    return (
        <Card>
            <Row gap="md">
                <IconTile
                    icon={note.milestone ? 'star-outline' : 'note-text-outline'}
                    tone={note.milestone ? 'warning' : 'primary'}
                />
                <Stack gap={null} isFlexible>
                    <AppText variant="bodyBold">{note.milestone || t('progress.note')}</AppText>
                    <HintText>
                        {joinDetails(formatDate(toKoreaDate(note.createdAt)), note.authorName)}
                    </HintText>
                </Stack>
                {isDeletable && (
                    <IconAction
                        icon="delete-outline"
                        size={22}
                        color="onSurfaceVariant"
                        label={t('progress.delete')}
                        onPress={() => setIsDeleting(true)}
                    />
                )}
            </Row>
            <AppText>{note.body}</AppText>
            {isDeleting && (
                <ConfirmSheet
                    title={t('progress.deleteTitle')}
                    message={t('progress.deleteMessage', { body: note.body })}
                    confirmLabel={t('progress.delete')}
                    perform={deleteProgressNote}
                    input={note}
                    successMessage={t('common.deleted')}
                    onClose={() => setIsDeleting(false)}
                />
            )}
        </Card>
    );
};

const ProgressTimeline = ({ student }) => {
    const { t } = useText();
    const { view } = useMembership();
    const { maxCount, getLoadMore } = usePageSize(PAGE_SIZE);
    const subscription = usePreviousData(
        useSubscription({ notes: queryProgressNotes(student, maxCount) }),
    );

    return (
        <LiveContent subscription={subscription} isInline>
            {({ notes }) => (
                <>
                    {notes.length === 0 && (
                        <StateMessage
                            icon="star-outline"
                            title={t('progress.empty')}
                            message={t(`progress.emptyHints.${view}`)}
                        />
                    )}
                    {notes.map((note) => (
                        <ProgressEntry key={note.id} note={note} />
                    ))}
                    {getLoadMore(notes) && (
                        <Button
                            variant="text"
                            label={t('common.showMore')}
                            onPress={getLoadMore(notes)}
                        />
                    )}
                </>
            )}
        </LiveContent>
    );
};

export default ProgressTimeline;

import { joinDetails } from '@madang/domain/formatters';
import partition from 'lodash/partition';

import { useMarkQueue, useQueueState } from '../../src/hooks/useMarkQueue';
import { useText } from '../../src/hooks/useText';
import { isPending } from '../../src/queue/createQueueStore';
import Button from '../controls/Button';
import IconTile from '../display/IconTile';
import Section from '../layout/Section';
import ListRow from '../lists/ListRow';
import RowGroup from '../lists/RowGroup';
import Sheet from '../sheets/Sheet';
import Notice from './Notice';

const LABEL_KEYS_BY_TYPE = {
    attendance: ({ state }) => `attendance.states.${state}`,
    ride: ({ state }) => `shuttle.states.${state}`,
    rider: () => 'shuttle.addRider',
};

/** Lists the marks that are waiting to be sent, and those that the server refused. */
const QueueSheet = ({ onClose }) => {
    const { t, describeFailure, formatDateTime } = useText();
    const queue = useMarkQueue();
    const entries = useQueueState((state) => state.entries);
    const [pendingEntries, refusedEntries] = partition(entries, isPending);
    const getTitle = ({ studentName, type, payload }) =>
        joinDetails(studentName, t(LABEL_KEYS_BY_TYPE[type](payload)));

    return (
        <Sheet title={t('queue.title')} onClose={onClose}>
            {entries.length === 0 && (
                <Notice tone="success" icon="check-circle-outline" message={t('queue.empty')} />
            )}
            {refusedEntries.length > 0 && (
                <Section title={t('queue.refusedSection')}>
                    <RowGroup>
                        {refusedEntries.map((entry) => (
                            <ListRow
                                key={entry.id}
                                title={getTitle(entry)}
                                subtitle={describeFailure(entry.failure)}
                                subtitleColor="error"
                                controls={
                                    <Button
                                        isSmall
                                        variant="text"
                                        label={t('common.dismiss')}
                                        onPress={() => queue.dismissEntries([entry.id])}
                                    />
                                }
                            />
                        ))}
                    </RowGroup>
                </Section>
            )}
            {pendingEntries.length > 0 && (
                <Section title={t('queue.waiting')}>
                    <RowGroup>
                        {pendingEntries.map((entry) => (
                            <ListRow
                                key={entry.id}
                                leading={<IconTile icon="cloud-upload-outline" tone="warning" />}
                                title={getTitle(entry)}
                                subtitle={formatDateTime(entry.tappedAt)}
                            />
                        ))}
                    </RowGroup>
                </Section>
            )}
        </Sheet>
    );
};

export default QueueSheet;

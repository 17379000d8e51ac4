import map from 'lodash/map';

import { AppText, Button, Card, Notice, Row } from '../../../components';
import { useMarkQueue } from '../../../src/hooks/useMarkQueue';
import { useText } from '../../../src/hooks/useText';

/** A rider whom the server refused to add. They may be in the vehicle, so they stay until resolved. */
const RefusedRider = ({ entry, refusedEntries }) => {
    const { t, describeFailure } = useText();
    const queue = useMarkQueue();
    const dependentMarks = refusedEntries.filter(
        ({ payload }) => payload.rideEventId === entry.payload.id,
    );
    const entryIds = map([entry, ...dependentMarks], 'id');

    return (
        <Card>
            <AppText variant="bodyBold">
                {t('shuttle.riderRefused', { name: entry.studentName })}
            </AppText>
            <Notice tone="error" message={describeFailure(entry.failure)} />
            <Row>
                <Button
                    isSmall
                    isFlexible
                    variant="secondary"
                    label={t('shuttle.notInVehicle')}
                    onPress={() => queue.dismissEntries(entryIds)}
                />
                <Button
                    isSmall
                    isFlexible
                    label={t('common.tryAgain')}
                    onPress={() => queue.retryEntries(entryIds)}
                />
            </Row>
        </Card>
    );
};

export default RefusedRider;

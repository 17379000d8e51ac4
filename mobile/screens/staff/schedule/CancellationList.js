import { joinDetails } from '@madang/domain/formatters';
import sortBy from 'lodash/sortBy';
import { useState } from 'react';

import { Button, ConfirmSheet, MenuRow, RowGroup } from '../../../components';
import { deleteCancellation } from '../../../src/api/classes';
import { useMembership } from '../../../src/hooks/useMembership';
import { useText } from '../../../src/hooks/useText';

const CancellationList = ({ cancellations, canReopen, emptyMessage }) => {
    const { t, formatDateRange } = useText();
    const { academyId } = useMembership();
    const [reopened, setReopened] = useState(null);

    return (
        <>
            <RowGroup emptyMessage={emptyMessage}>
                {sortBy(cancellations, 'startDate').map((cancellation) => (
                    <MenuRow
                        key={cancellation.id}
                        icon="calendar-remove-outline"
                        tone="info"
                        title={formatDateRange(cancellation)}
                        subtitle={joinDetails(
                            cancellation.classTitle ?? t('announcements.audiences.academy'),
                            cancellation.reason,
                        )}
                        controls={
                            canReopen && (
                                <Button
                                    isSmall
                                    variant="text"
                                    label={t('closures.reopen')}
                                    onPress={() => setReopened(cancellation)}
                                />
                            )
                        }
                    />
                ))}
            </RowGroup>
            {reopened && (
                <ConfirmSheet
                    title={t('closures.reopenTitle', { range: reopened })}
                    message={t('closures.reopenMessage')}
                    variant="primary"
                    confirmLabel={t('closures.reopen')}
                    perform={deleteCancellation}
                    input={{ academyId, cancellationId: reopened.id }}
                    successMessage={t('closures.familiesTold')}
                    onClose={() => setReopened(null)}
                />
            )}
        </>
    );
};

export default CancellationList;

import { findCancellation } from '@madang/domain/classes/occurrences';

import { Notice } from '../../components';
import { useText } from '../../src/hooks/useText';

/** Says that the academy is closed on `date`, if one of `cancellations` closes it. */
const ClosureNotice = ({ cancellations, date }) => {
    const { t } = useText();
    const closure = findCancellation(cancellations, null, date);
    return (
        closure && (
            <Notice
                tone="info"
                icon="calendar-remove-outline"
                message={t('closures.notice', { range: closure, reason: closure.reason })}
            />
        )
    );
};

export default ClosureNotice;

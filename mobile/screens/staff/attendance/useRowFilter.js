import { hasEntered } from '@madang/domain/attendance/states';
import map from 'lodash/map';
import { useState } from 'react';

const PREDICATES = {
    total: () => true,
    unmarked: ({ state }) => state === 'expected',
    entered: hasEntered,
    absent: ({ state }) => state === 'absent',
    excused: ({ state }) => state === 'excused',
};

/** Each filter is named after its count in `countAttendance`. */
export const ROW_FILTERS = Object.keys(PREDICATES);

/** Returns the `rows` that have matched `filter` since it was selected, so that none vanishes when marked. */
export const useRowFilter = (rows, filter) => {
    const [shown, setShown] = useState({ filter, ids: new Set() });
    const earlierIds = shown.filter === filter ? shown.ids : new Set();
    const visibleRows = rows.filter((row) => earlierIds.has(row.id) || PREDICATES[filter](row));

    if (shown.filter !== filter || visibleRows.some(({ id }) => !earlierIds.has(id))) {
        setShown({ filter, ids: new Set(map(visibleRows, 'id')) });
    }
    return visibleRows;
};

import { useState } from 'react';

/** Pages a live list by raising its query's `maxCount`. `getLoadMore(items)` is null at the end. */
export const usePageSize = (pageSize) => {
    const [maxCount, setMaxCount] = useState(pageSize);
    const getLoadMore = (items) =>
        items.length >= maxCount ? () => setMaxCount(maxCount + pageSize) : null;
    return { maxCount, getLoadMore };
};

import countBy from 'lodash/countBy';
import { useState } from 'react';

import { queryStudentOpenInvoices, queryStudentPaidInvoices } from '../api/tuition';
import { usePreviousData, useSubscription } from './useSubscription';

const PAID_PAGE_SIZE = 2;
const LATER_PAGE_SIZE = 12;

/** Subscribes to the open and the latest paid invoices of `students`. `loadMore` is null at the end. */
export const useStudentInvoices = (students) => {
    const [maxCount, setMaxCount] = useState(PAID_PAGE_SIZE);
    const subscription = usePreviousData(
        useSubscription({
            openInvoices: students.map(queryStudentOpenInvoices),
            paidInvoices: students.map((student) => queryStudentPaidInvoices(student, maxCount)),
        }),
    );
    const hasFullPage = Object.values(
        countBy(subscription.data?.paidInvoices, 'studentId'),
    ).includes(maxCount);
    return {
        subscription,
        loadMore: hasFullPage ? () => setMaxCount(maxCount + LATER_PAGE_SIZE) : null,
    };
};

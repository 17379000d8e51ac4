import { isConfirmationOverdue } from '@madang/domain/tuition/payments';
import { useStore } from 'zustand';

import { useRuntime } from '../../src/hooks/useRuntime';

export const useIsConfirmationOverdue = (invoice) =>
    useStore(useRuntime().statusStore, ({ nowMs }) => isConfirmationOverdue(invoice, nowMs));

import { getCurrentInstant } from '@madang/domain/dates';
import { generateId } from '@madang/domain/ids';
import { useState } from 'react';

import { useMembership } from './useMembership';
import { useRuntime } from './useRuntime';

/** Returns an id that is fixed while a form is open, so that a retry creates nothing twice. */
export const useDraftId = () => useState(generateId)[0];

/** Returns the fixed fields of a document that the member is about to write as its author. */
export const useAuthoredDraft = () => {
    const { clock } = useRuntime();
    const { academyId, member } = useMembership();
    const [createdAt] = useState(() => getCurrentInstant(clock));
    return { id: useDraftId(), academyId, authorId: member.authUserId, createdAt };
};

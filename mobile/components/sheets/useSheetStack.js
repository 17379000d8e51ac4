import { useEffect, useId } from 'react';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';

import { useBackButton } from '../../src/hooks/useBackButton';
import { useRuntime } from '../../src/hooks/useRuntime';

/** Registers an open sheet, closes it on Android's back button, and returns whether it is on top. */
export const useSheetStack = (onClose) => {
    const { interfaceStore } = useRuntime();
    const sheetId = useId();
    useBackButton(onClose);

    useEffect(() => {
        Keyboard.dismiss();
        interfaceStore.setState(({ sheetIds }) => ({ sheetIds: [...sheetIds, sheetId] }));
        return () =>
            interfaceStore.setState(({ sheetIds }) => ({
                sheetIds: sheetIds.filter((id) => id !== sheetId),
            }));
    }, [interfaceStore, sheetId]);

    return useStore(interfaceStore, ({ sheetIds }) => sheetIds.at(-1) === sheetId);
};

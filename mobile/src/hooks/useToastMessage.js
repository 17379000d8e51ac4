import { useRuntime } from './useRuntime';

/** Returns `displayToast(message)`, which confirms a finished action at the top of the screen. */
export const useToastMessage = () => {
    const { interfaceStore } = useRuntime();
    return (message) => interfaceStore.setState({ toast: { message } });
};

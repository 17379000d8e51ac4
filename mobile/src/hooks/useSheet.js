import { useCallback, useState } from 'react';

/** Tracks which of a screen's sheets is open: its `name`, and the `subject` that it is about. */
export const useSheet = () => {
    const [state, setState] = useState({});
    const open = useCallback((name, subject) => setState({ name, subject }), []);
    return { ...state, open, close: () => setState({}) };
};

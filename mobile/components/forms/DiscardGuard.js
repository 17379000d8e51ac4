import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useFormState } from 'react-hook-form';

import DiscardSheet from '../sheets/DiscardSheet';

/** Asks before the screen is left with edits in `form` that `action` has not saved. */
const DiscardGuard = ({ form, action }) => {
    const navigation = useNavigation();
    const { isDirty } = useFormState({ control: form.control });
    const [blockedAction, setBlockedAction] = useState(null);

    useEffect(
        () =>
            navigation.addListener('beforeRemove', (event) => {
                if (isDirty && !action.hasSucceeded()) {
                    event.preventDefault();
                    setBlockedAction(event.data.action);
                }
            }),
        [action, isDirty, navigation],
    );

    const discardEdits = () => {
        setBlockedAction(null);
        navigation.dispatch(blockedAction);
    };

    return (
        blockedAction && (
            <DiscardSheet onDiscard={discardEdits} onClose={() => setBlockedAction(null)} />
        )
    );
};

export default DiscardGuard;

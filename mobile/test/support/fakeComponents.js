import { TextInput } from 'react-native';

import { Button, Sheet } from '../../components';

const SANDBOX_ACTIONS = ['approve', 'decline', 'confirmLate', 'neverConfirm', 'cancel'];

export const FakeTimePicker = ({ onSelect, onClose }) => (
    <Sheet title="Time picker" onClose={onClose}>
        <TextInput
            aria-label="Time"
            onChangeText={(time) => {
                onClose();
                onSelect(time);
            }}
        />
    </Sheet>
);

/** Browses the sandbox checkout over HTTP, with a button for each of its actions. */
export const FakeWebView = ({ url, onPageLoad }) => {
    const submitAction = async (action) => {
        const response = await fetch(url, {
            method: 'POST',
            headers: { 'content-type': 'application/x-www-form-urlencoded' },
            body: `action=${action}`,
        });
        const [, nextUrl] = /href="(.+?)"/.exec(await response.text());
        await fetch(nextUrl);
        onPageLoad(nextUrl);
    };
    return SANDBOX_ACTIONS.map((action) => (
        <Button key={action} label={`Sandbox: ${action}`} onPress={() => submitAction(action)} />
    ));
};

import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Platform } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { createStore } from 'zustand';

import { RuntimeContext } from '../../src/hooks/useRuntime';
import { createAppTranslator } from '../../src/i18n';
import TimePicker from '../../src/services/TimePicker';
import { THEMES } from '../../src/theme';

jest.mock('@react-native-community/datetimepicker', () => ({
    __esModule: true,
    default: jest.fn(() => null),
    DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
jest.useFakeTimers();

const isAndroid = Platform.OS === 'android';
const runtime = {
    statusStore: createStore(() => ({ fontScale: 1 })),
    interfaceStore: createStore(() => ({ sheetIds: [] })),
};
const i18n = createAppTranslator('en');
const recordCall = jest.fn();

beforeEach(() => jest.clearAllMocks());

const buildPicker = (value) => (
    <RuntimeContext value={runtime}>
        <I18nextProvider i18n={i18n}>
            <PaperProvider theme={THEMES.light}>
                <TimePicker
                    title="Start"
                    value={value}
                    onSelect={(time) => recordCall('onSelect', time)}
                    onClose={() => recordCall('onClose')}
                />
            </PaperProvider>
        </I18nextProvider>
    </RuntimeContext>
);

const getPickerOptions = () =>
    (isAndroid ? DateTimePickerAndroid.open : DateTimePicker).mock.lastCall[0];

test.each([
    ['00:05', '00:05'],
    ['', '15:00'],
])('shows value=%p as %s', async (time, expected) => {
    await renderAsync(buildPicker(time));
    const { value, timeZoneName } = getPickerOptions();

    expect(value.toLocaleTimeString('en-GB', { timeZone: timeZoneName, timeStyle: 'short' })).toBe(
        expected,
    );
});

test('calls onClose and then onSelect with the confirmed time', async () => {
    await renderAsync(buildPicker('15:00'));

    act(() => getPickerOptions().onValueChange({}, new Date('2001-01-01T16:30:00Z')));
    if (!isAndroid) {
        fireEvent.press(screen.getByRole('button', { name: 'Done' }));
    }

    expect(recordCall.mock.calls).toEqual([['onClose'], ['onSelect', '16:30']]);
});

test('calls only onClose when dismissed', async () => {
    await renderAsync(buildPicker('15:00'));

    if (isAndroid) {
        getPickerOptions().onDismiss();
    } else {
        fireEvent.press(screen.getByRole('button', { name: 'Close' }));
    }

    expect(recordCall.mock.calls).toEqual([['onClose']]);
});

if (isAndroid) {
    test('does not reopen the dialog when the callbacks change', async () => {
        await renderAsync(buildPicker('15:00'));
        await screen.rerenderAsync(buildPicker('15:00'));

        expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
    });

    test('dismisses the dialog on unmount', async () => {
        await renderAsync(buildPicker('15:00'));
        await screen.unmountAsync();

        expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('time');
    });
}

import { connectToEmulators } from '@madang/dev/emulators/client';
import { DEV_CLIENT_CONFIG } from '@madang/dev/environment';
import { systemClock } from '@madang/domain/dates';
import { generateId } from '@madang/domain/ids';
import { act, fireEvent, render, waitFor, within } from '@testing-library/react-native';
import { deleteApp } from 'firebase/app';
import { getReactNativePersistence } from 'firebase/auth';
import { disableNetwork } from 'firebase/firestore';
import { View } from 'react-native';
import { createStore, useStore } from 'zustand';

import App from '../../App';
import { signIn } from '../../src/api/auth';
import { createFirebase } from '../../src/api/firebase';
import { createInboxPushGateway } from '../../src/api/pushGateway';
import { FakeTimePicker, FakeWebView } from './fakeComponents';
import {
    createFakeCalendar,
    createFakeDevice,
    createFakeNetwork,
    createFakeNotifier,
    createFakeStorage,
} from './fakeServices';

const CONTROL_ROLE = /^(button|radio|checkbox|switch)$/;

/** Testing Library delivers events to one root, so all of a test's phones render side by side in it. */
const runningPhones = createStore(() => ({ phones: [] }));
let root = null;

const PhoneList = () =>
    useStore(runningPhones).phones.map(({ id, services }) => (
        <View key={id} testID={id}>
            <App services={services} />
        </View>
    ));

const stopApp = async ({ id, services }) => {
    await act(async () =>
        runningPhones.setState(({ phones }) => ({
            phones: phones.filter((phone) => phone.id !== id),
        })),
    );
    await deleteApp(services.firebase.auth.app);
};

afterEach(async () => {
    for (const phone of runningPhones.getState().phones) {
        await stopApp(phone);
    }
    root = null;
});

const createServices = async ({
    user,
    isOnline = true,
    storage = createFakeStorage(),
    ...overrides
}) => {
    // Auth keys its session by the app's name, so a restarted phone keeps the name.
    storage.appName ??= generateId();
    const firebase = connectToEmulators(
        createFirebase({
            options: DEV_CLIENT_CONFIG.firebase,
            persistence: getReactNativePersistence(storage),
            appName: storage.appName,
        }),
    );
    if (user) {
        await signIn(firebase, user);
    }
    if (!isOnline) {
        await disableNetwork(firebase.db);
    }
    return {
        firebase,
        storage,
        webServiceUrl: DEV_CLIENT_CONFIG.webServiceUrl,
        deviceClock: systemClock,
        pushGateway: createInboxPushGateway({ firebase, storage }),
        network: createFakeNetwork(isOnline),
        device: createFakeDevice(),
        notifier: createFakeNotifier(),
        calendar: createFakeCalendar(),
        TimePicker: FakeTimePicker,
        WebView: FakeWebView,
        ...overrides,
    };
};

const createGestures = (queries) => {
    const findControl = (name) => queries.findByRole(CONTROL_ROLE, { name, disabled: false });
    return {
        findControl,
        /** Presses the controls named by `names` in turn, waiting for each to be enabled. */
        pressControls: async (...names) => {
            for (const name of names) {
                fireEvent.press(await findControl(name));
            }
        },
        selectChip: async (name) => fireEvent.press(await queries.findByRole('radio', { name })),

        openTab: async (name) => fireEvent.press(await queries.findByLabelText(name)),
        fillFields: async (valuesByLabel) => {
            for (const [label, value] of Object.entries(valuesByLabel)) {
                fireEvent.changeText(await queries.findByLabelText(label), value);
            }
        },
        expectText: async (text) => expect(await queries.findAllByText(text)).not.toHaveLength(0),
        expectLabel: async (label) =>
            expect(await queries.findByLabelText(label)).toBeOnTheScreen(),
        expectNoText: (text) => waitFor(() => expect(queries.queryAllByText(text).length).toBe(0)),
    };
};

/**
 * Starts the app against the emulators, signed in as `user` if given. The other `options` replace
 * its services. Returns those, the queries of Testing Library for this phone, and its gestures.
 */
export const launchApp = async (options = {}) => {
    const services = await createServices(options);
    const phone = { id: generateId(), services };
    root ??= render(<PhoneList />);
    await act(async () => runningPhones.setState(({ phones }) => ({ phones: [...phones, phone] })));
    const queries = within(root.getByTestId(phone.id));

    return {
        ...services,
        ...queries,
        ...createGestures(queries),
        disconnect: async () => {
            await disableNetwork(services.firebase.db);
            await act(async () => services.network.setOnline(false));
        },
        reconnect: () => services.network.setOnline(true),
        /** Stops the app, and starts it again on the same storage. */
        restart: async (restartOptions) => {
            await stopApp(phone);
            return launchApp({ storage: services.storage, ...restartOptions });
        },
    };
};

/** Starts the app as `user`, opens `tabName`, and presses the controls named by `controlNames`. */
export const openScreen = async (user, tabName, ...controlNames) => {
    const phone = await launchApp({ user });
    await phone.openTab(tabName);
    await phone.pressControls(...controlNames);
    return phone;
};

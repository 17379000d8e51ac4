import { render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';

jest.mock('@notifee/react-native', () => ({ AndroidImportance: {} }));
jest.mock('@react-native-async-storage/async-storage', () => ({}));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@react-native-community/netinfo', () => ({}));
jest.mock('react-native-webview', () => ({}));
jest.mock('../../../client.config.json', () => ({ firebase: { apiKey: 'api-key' } }));

test('displays the keys that client.config.json lacks', () => {
    const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
    require('../../index');
    const Root = registerComponent.mock.lastCall[1]();

    render(<Root />);

    expect(screen.getByText(/no value for: firebase\.authDomain, /)).toBeOnTheScreen();
});

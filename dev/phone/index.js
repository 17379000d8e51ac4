import App from '@madang/mobile/App';
import { name as appName } from '@madang/mobile/app.json';
import { createNativeServices } from '@madang/mobile/src/services/createNativeServices';
import { AppRegistry } from 'react-native';

import { connectToEmulators } from '../emulators/client.js';
import { DEV_CLIENT_CONFIG } from '../environment.js';

const services = createNativeServices(DEV_CLIENT_CONFIG);
connectToEmulators(services.firebase);

const Root = () => <App services={services} />;

AppRegistry.registerComponent(appName, () => Root);

import { renderSite } from '@madang/web/src/renderSite.jsx';
import { createFirebase } from '@madang/web/src/api/createFirebase.js';

import { connectToEmulators } from '../emulators/client.js';
import { DEV_CLIENT_CONFIG } from '../environment.js';

renderSite(() => connectToEmulators(createFirebase(DEV_CLIENT_CONFIG)));

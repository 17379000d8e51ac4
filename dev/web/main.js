import { renderSite } from '@madang/web/src/renderSite.jsx';
import { createFirebase } from '@madang/web/src/api/createFirebase.js';

import { connectPageToEmulators } from '../emulators/connectPageToEmulators.js';
import { DEV_CLIENT_CONFIG } from '../environment.js';

renderSite(() => connectPageToEmulators(createFirebase(DEV_CLIENT_CONFIG)));

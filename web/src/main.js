import { validateClientConfig } from '@madang/domain/config';

import clientConfig from '../../client.config.json';
import { createFirebase } from './api/createFirebase.js';
import { renderSite } from './renderSite.jsx';

renderSite(() => createFirebase(validateClientConfig(clientConfig)));

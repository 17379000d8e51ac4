import { createFunctions } from '@madang/backend/createFunctions';
import { systemClock } from '@madang/domain/dates';

import { createAdminApp } from './admin.js';

export const createDevFunctions = () =>
    createFunctions({ app: createAdminApp(), clock: systemClock });

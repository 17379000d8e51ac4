import * as familyGroups from './familyScenarios.js';
import * as staffGroups from './staffScenarios.js';

/** A group is `{ role, prepareData, scenarios }`. Its scenarios share one academy and run in order. */
export const SCENARIO_GROUPS = { ...familyGroups, ...staffGroups };

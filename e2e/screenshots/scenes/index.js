import * as familyGroups from './familyScenes.js';
import * as staffGroups from './staffScenes.js';

/** A group is `{ role, prepareData, scenes }`. Its scenes share one academy and run in order. */
export const SCENE_GROUPS = { ...familyGroups, ...staffGroups };

export * from './academies/index.js';
export * from './admissions/index.js';
export * from './attendance/index.js';
export * from './classes/index.js';
export * from './clock/index.js';
export * from './invites/index.js';

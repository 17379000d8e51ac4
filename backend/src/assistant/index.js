export { detectAbsencePatterns } from './detectAbsencePatterns.js';

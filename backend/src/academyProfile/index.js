export { saveAcademyProfile } from './saveAcademyProfile.js';

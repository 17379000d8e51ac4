export { getAcademyByJoinCode } from './getAcademyByJoinCode.js';
export { registerAcademy } from './registerAcademy.js';

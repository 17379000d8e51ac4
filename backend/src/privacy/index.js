export { cancelDeletion } from './cancelDeletion.js';
export { deleteApplication } from './deleteApplication.js';
export { eraseExpiredData } from './eraseExpiredData.js';
export { listAcademiesToClose } from './listAcademiesToClose.js';
export { requestDeletion } from './requestDeletion.js';

export { approveApplication } from './approveApplication.js';
export { markApplicationContacted } from './markApplicationContacted.js';
export { refreshSuggestion } from './refreshSuggestion.js';
export { rejectApplication } from './rejectApplication.js';
export { clearExpiredStatusInvites, syncStatusInvite } from './statusInvites.js';
export { submitApplication } from './submitApplication.js';
export { updateApplication } from './updateApplication.js';

export { syncMemberProfile } from './syncMemberProfile.js';

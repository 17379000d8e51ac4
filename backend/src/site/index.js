export { site } from './site.js';

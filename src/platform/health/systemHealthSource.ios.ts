export { appleHealthSource as systemHealthSource } from './appleHealthSource';

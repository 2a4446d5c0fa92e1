// For Android. Metro resolves the `.ios.ts` file on iOS, so neither bundle holds the other
// platform's library, whose import can throw without its native module.
export { healthConnectSource as systemHealthSource } from './healthConnectSource';

// A browser has no Settings app, so the pretend prompt stands in for its switch.
export { requestScreenTimeAccess as openSettings } from './shield';

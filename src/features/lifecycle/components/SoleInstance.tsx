// A phone runs one copy of the app. The browser's twin of this file keeps other tabs waiting.
export { Fragment as SoleInstance } from 'react';

export { localService as entitlementService } from './localService';

export { maskStoredRoute } from './maskedRoutes';
export { measureUpload } from './measuring';

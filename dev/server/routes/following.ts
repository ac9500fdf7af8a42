import type { DevServer } from '../devServer';

export const addFollowingRoutes: (server: DevServer) => void = () => undefined;

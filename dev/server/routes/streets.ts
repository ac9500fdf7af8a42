import type { DevServer } from '../devServer';

export const addStreetRoutes: (server: DevServer) => void = () => undefined;

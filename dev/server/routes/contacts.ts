import type { DevServer } from '../devServer';

export const addContactRoutes: (server: DevServer) => void = () => undefined;

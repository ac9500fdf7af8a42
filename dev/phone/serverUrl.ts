import { DEV_SERVER_PORT } from '../protocol';

export const serverUrl =
  process.env.EXPO_PUBLIC_DEV_SERVER_URL ?? `http://localhost:${DEV_SERVER_PORT}`;

import Constants from 'expo-constants';
import { DEV_SERVER_PORT } from '../protocol';

const bundlerHost = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '') ?? 'localhost';

/** The dev server runs on the computer that serves the bundle. */
export const serverUrl = `http://${bundlerHost}:${DEV_SERVER_PORT}`;

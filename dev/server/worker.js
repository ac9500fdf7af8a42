// A worker thread does not inherit the loader that runs the server's TypeScript.
import { register } from 'tsx/esm/api';

register();

export default (await import('@lamppost/server/worker')).default;

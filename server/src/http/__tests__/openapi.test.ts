import { startTestServer } from '@lamppost/dev/testing/testServer';
import { afterAll, expect, test } from 'vitest';
import { packagePath } from '../../platform/packagePath';

const server = await startTestServer();
afterAll(server.stop);

test('docs/openapi.json describes today’s routes (`npm run openapi` rewrites it)', async () => {
  const text = `${JSON.stringify(server.app.swagger(), null, 1)}\n`;
  await expect(text).toMatchFileSnapshot(packagePath('../docs/openapi.json'));
});

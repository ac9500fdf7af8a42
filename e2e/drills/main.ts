import { readdir } from 'node:fs/promises';
import { buildServer, deploy, type Deployment } from '../../dev/testing/deployment';

/** A `*.drills.ts` file's default export: each drill by its name. A drill fails by throwing. */
export type Drills = Record<string, (deployment: Deployment) => Promise<unknown>>;

const wanted = process.argv.slice(2);
const files = (await readdir(import.meta.dirname)).filter((file) => file.endsWith('.drills.ts'));
const tally = { passed: 0, failed: 0 };

await buildServer();
for (const file of files) {
  const drills: Drills = (await import(`./${file}`)).default;
  for (const [name, drill] of Object.entries(drills)) {
    if (wanted.length > 0 && !wanted.some((word) => `${file} ${name}`.includes(word))) continue;
    const deployment = await deploy();
    try {
      await drill(deployment);
      tally.passed++;
      console.log(`ok    ${name}`);
    } catch (error) {
      tally.failed++;
      console.log(`FAIL  ${name}`);
      console.error(error);
    } finally {
      await deployment.remove();
    }
  }
}

console.log(`${tally.passed} passed, ${tally.failed} failed`);
process.exit(tally.failed > 0 || tally.passed === 0 ? 1 : 0);

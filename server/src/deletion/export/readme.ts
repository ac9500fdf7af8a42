import { FILE_STORE_RULES } from '../rules/fileStores';
import { TABLE_RULES } from '../rules/tables';
import { JSON_FILES } from './sections';

const contents = [
  ['runs/', 'A GPX file for each run, which other running apps can import'],
  ['recordings/', 'Each run exactly as your phone sent it, as gzipped JSON'],
  ['media/', 'Your photo and your run cards'],
  ...JSON_FILES,
] as const;

const omissions = [...Object.values(TABLE_RULES), ...Object.values(FILE_STORE_RULES)].flatMap(
  (rule) =>
    typeof rule.export === 'object' && 'omitted' in rule.export ? rule.export.omitted : [],
);

export const README = `Your Lamppost data

${contents.map(([path, about]) => path.padEnd(26) + about).join('\n')}

Your routes are whole here, with their real start and end. Take care where you share them.

Times are in UTC. A name that ends in M is in meters, and one that ends in S in seconds.
In GPX files, cadence counts the steps of one foot, as Garmin’s format does.
Other runners appear by name, and only where the app shows them to you.

Left out:
${[...new Set(omissions)].map((reason) => `- ${reason}`).join('\n')}
`;

import path from 'node:path';
import type { Command } from '../platform/command';
import { importArea } from './area/importArea';

export const mapCommands: Command[] = [
  {
    name: 'import-map',
    argument: 'FILE.osm.pbf',
    summary: 'Make an OpenStreetMap extract the map area, also for servers that are running.',
    // npm runs scripts in the project's root, and notes where the command was typed.
    run: (ctx, file) => importArea(ctx, path.resolve(process.env.INIT_CWD ?? '.', file)),
  },
];

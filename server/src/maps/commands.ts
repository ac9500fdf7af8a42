import type { Command } from '../platform/command';

export const mapCommands: Command[] = [];

import type { Command } from '../platform/command';

export const moderationCommands: Command[] = [];

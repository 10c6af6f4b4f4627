import { alertCommands } from './alerts/commands';
import type { AnyCommand } from './change/command';
import { dayCommands } from './chores/days';
import { decisionCommands } from './chores/decisions';
import { taskCommands } from './chores/tasks';
import { tickCommands } from './chores/ticks';
import { familyCommands } from './family/commands';
import { lessonCommands } from './lessons/commands';
import { zoneCommands } from './location/zones';
import { pointCommands } from './points/commands';
import { piggyBankCommands } from './rewards/piggyBank';
import { requestCommands } from './rewards/requests';
import { storeCommands } from './rewards/store';
import { sosCommands } from './sos/commands';

/** Every write that works offline. Devices store these names, so a name never changes. */
export const commands = {
  ...familyCommands,
  ...taskCommands,
  ...tickCommands,
  ...decisionCommands,
  ...dayCommands,
  ...pointCommands,
  ...alertCommands,
  ...storeCommands,
  ...requestCommands,
  ...piggyBankCommands,
  ...lessonCommands,
  ...zoneCommands,
  ...sosCommands,
};

export type CommandName = keyof typeof commands;

export const COMMAND_NAMES = Object.keys(commands) as CommandName[];

export const isCommandName = (name: unknown): name is CommandName =>
  typeof name === 'string' && Object.hasOwn(commands, name);

/** The caller vouches that the input was parsed with the same command's schemas. */
export const commandNamed = (name: CommandName) => commands[name] as AnyCommand;

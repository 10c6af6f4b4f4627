import { backup, restore } from './backup';
import type { Command } from './command';
import { resetCode } from './resetCode';
import { serve } from './serve';

export const COMMANDS: Record<string, Command> = {
  serve,
  backup,
  restore,
  'reset-code': resetCode,
};

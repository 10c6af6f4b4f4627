#!/usr/bin/env node
import { parseArgs } from 'node:util';
import { readConfig } from '../config';
import { StartupError } from '../startupError';
import { version } from '../installation';
import { COMMANDS } from './commands';
import { help, PROGRAM, usageOf } from './help';

const OPTIONS = {
  help: { type: 'boolean', short: 'h' },
  version: { type: 'boolean', short: 'v' },
} as const;

const misuse = (problem: string) => new StartupError(`${problem} See ${PROGRAM} --help.`);

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({ options: OPTIONS, strict: false });
  if (values.help) return console.log(help());
  if (values.version) return console.log(version);
  const [option] = Object.keys(values);
  if (option) throw misuse(`There is no option "${option}". Settings are environment variables.`);

  const [name = 'serve', ...args] = positionals;
  const command = Object.hasOwn(COMMANDS, name) ? COMMANDS[name] : undefined;
  if (!command) throw misuse(`There is no command "${name}".`);
  if (args.length !== command.args.length) {
    throw misuse(`Usage: ${PROGRAM} ${usageOf(name, command)}.`);
  }
  await command.run(readConfig(process.env), ...args);
}

try {
  await main();
} catch (error) {
  if (!(error instanceof StartupError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}

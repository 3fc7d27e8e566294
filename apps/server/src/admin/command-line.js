import { parseArgs } from 'node:util';
import { validateInput } from '@mizalla/rules/validation';
import { OperatorError } from '../common/operator-error.js';
import { INSURER_COMMANDS } from './insurer-commands.js';
import { MAINTENANCE_COMMANDS } from './maintenance-commands.js';
import { USER_COMMANDS } from './user-commands.js';

/**
 * A command is `{name, usage, schema, positional?, run}`. Each key of `schema` is an option, except
 * the one that `positional` names. `run(input, services)` returns the text to print.
 */
const COMMANDS = [...USER_COMMANDS, ...INSURER_COMMANDS, ...MAINTENANCE_COMMANDS];

function createUsageError(problem, commands) {
  const usageLines = commands.map(({ name, usage }) =>
    `  npm run admin -- ${name} ${usage}`.trimEnd(),
  );
  return new OperatorError([problem, 'Usage:', ...usageLines].join('\n'));
}

function readArguments(command, args) {
  const optionNames = Object.keys(command.schema.shape).filter(
    (name) => name !== command.positional,
  );
  const options = Object.fromEntries(optionNames.map((name) => [name, { type: 'string' }]));
  try {
    return parseArgs({ args, options, allowPositionals: command.positional !== undefined });
  } catch (error) {
    throw createUsageError(error.message, [command]);
  }
}

export function parseCommandLine([commandName, ...args]) {
  const command = COMMANDS.find(({ name }) => name === commandName);
  if (!command) {
    throw createUsageError(
      commandName ? `Unknown command: ${commandName}` : 'Missing command.',
      COMMANDS,
    );
  }

  const { values, positionals } = readArguments(command, args);
  if (positionals.length > 1) {
    throw createUsageError(`Unexpected argument: ${positionals[1]}`, [command]);
  }
  if (command.positional) values[command.positional] = positionals[0];

  const { data, fieldErrors } = validateInput(command.schema, values);
  if (fieldErrors) {
    const problems = Object.entries(fieldErrors).map(([name, code]) => `${name} (${code})`);
    throw createUsageError(`Invalid arguments: ${problems.join(', ')}`, [command]);
  }
  return { command, input: data };
}

import { StartError } from '../production/environment';
import { runCommand } from '../production/run-command';
import { OperatorError } from './command';
import { help, operate } from './operate';

async function run([name = 'help', ...args]: string[]): Promise<string> {
  if (['help', '--help', '-h'].includes(name)) return help;
  return runCommand(process.env, (services) => operate(services, name, ...args));
}

try {
  process.stdout.write(`${await run(process.argv.slice(2))}\n`);
} catch (error) {
  if (!(error instanceof OperatorError || error instanceof StartError)) throw error;
  process.stderr.write(`${error.message}\n`);
  process.exitCode = 1;
}

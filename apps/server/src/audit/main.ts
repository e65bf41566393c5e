import { StartError } from '../production/environment';
import { runCommand } from '../production/run-command';
import { audit, describeFinding, isBroken } from './audit';

const BOOKS_ARE_WRONG = 1;
const COULD_NOT_START = 2;

try {
  const findings = await runCommand(process.env, ({ db }) => audit(db));
  process.stdout.write(`${findings.map(describeFinding).join('\n')}\n`);
  if (findings.some(isBroken)) process.exitCode = BOOKS_ARE_WRONG;
} catch (error) {
  if (!(error instanceof StartError)) throw error;
  process.stderr.write(`${error.message}\n`);
  process.exitCode = COULD_NOT_START;
}

import type { Services } from '../kernel/services';
import { transact } from '../kernel/work';
import { cutStreamCommand, listReports, listStreams } from '../live/operator-commands';
import { exportStatements } from '../reports/operator-commands';
import { acceptDisputed, listDisputes, rejectDisputed } from '../returns/operator-commands';
import { type Command, OperatorError } from './command';
import { flagBrand, flagDeal, unflagBrand, unflagDeal } from './flags';
import { listDeals, listProducts, listUsers } from './look-ups';
import { restoreProduct, takeDown } from './products';
import { restoreShop, restoreUser, suspendShop, suspendUser } from './suspensions';

const commands = new Map<string, Command>([
  ['products', listProducts],
  ['deals', listDeals],
  ['users', listUsers],
  ['streams', listStreams],
  ['reports', listReports],
  ['disputes', listDisputes],
  ['statements', exportStatements],
  ['flag-deal', flagDeal],
  ['unflag-deal', unflagDeal],
  ['flag-brand', flagBrand],
  ['unflag-brand', unflagBrand],
  ['take-down', takeDown],
  ['restore-product', restoreProduct],
  ['accept-return', acceptDisputed],
  ['reject-return', rejectDisputed],
  ['cut-stream', cutStreamCommand],
  ['suspend-shop', suspendShop],
  ['restore-shop', restoreShop],
  ['suspend-user', suspendUser],
  ['restore-user', restoreUser],
]);

const USAGE_WIDTH = 30;

export const help = [
  'Usage: operator COMMAND [ARGUMENT...]',
  '',
  ...[...commands].map(
    ([name, { usage, summary }]) => `  ${`${name} ${usage}`.padEnd(USAGE_WIDTH)}${summary}`,
  ),
  '',
  'PRODUCT and STREAM are ids. USER is an id, a phone number or an e-mail address.',
  "DAY is a calendar day in Beijing, such as 2027-01-08. The settings are the server's.",
].join('\n');

/** Runs one command line of the operator's, and returns what to print. */
export async function operate(
  services: Services,
  name: string,
  ...args: string[]
): Promise<string> {
  const command = commands.get(name);
  if (!command) throw new OperatorError(`There is no command "${name}".\n\n${help}`);
  return transact(services, (work) => command.run(work, args));
}

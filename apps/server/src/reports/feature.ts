import type { Feature } from '../kernel/feature';
import { exportStatement } from './export-statement';
import { getEarnings } from './get-earnings';
import { getStatement } from './get-statement';

export const reports = {
  handlers: { getStatement, exportStatement, getEarnings },
} satisfies Feature;

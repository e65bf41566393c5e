import { once } from 'node:events';
import { createRequire } from 'node:module';
import { Worker } from 'node:worker_threads';
import pLimit from 'p-limit';

const LIBRARY = createRequire(import.meta.url).resolve('write-excel-file/node');

/**
 * The one call that the thread makes. As text, it runs alike from source and from a build.
 * The library names a cell's type by its constructor, which cannot be sent to a thread.
 */
const THREAD = `
  const { parentPort, workerData } = require('node:worker_threads');
  const [rows, options] = JSON.parse(workerData.args);
  for (const cell of rows.flat()) cell.type = cell.value.constructor;
  require(workerData.library)(rows, options)
    .toBuffer()
    .then((bytes) => parentPort.postMessage(bytes.toString('base64')));
`;

/** A file of the most rows takes about 250 MB until its thread ends. */
const twoAtOnce = pLimit(2);

export interface Cell {
  value: string | number;
  format?: string;
  fontWeight?: 'bold';
}

interface SheetOptions {
  columns: { width: number }[];
  stickyRowsCount: number;
}

/** An xlsx file as base64. The writer never yields and can take seconds, so it gets its own thread. */
export function writeWorkbook(rows: Cell[][], options: SheetOptions): Promise<string> {
  return twoAtOnce(async () => {
    // As JSON, because cloning so many small objects is slower.
    const workerData = { library: LIBRARY, args: JSON.stringify([rows, options]) };
    const thread = new Worker(THREAD, { eval: true, execArgv: [], workerData });
    const [base64] = (await once(thread, 'message')) as [string];
    return base64;
  });
}

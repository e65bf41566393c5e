import { json } from 'node:stream/consumers';
import { finished } from 'node:stream/promises';
import { setImmediate } from 'node:timers/promises';
import { endpointNames, endpoints } from '@huoyuan/contract/endpoints';
import { fileSchema } from '@huoyuan/contract/fields';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { z } from 'zod';
import { streamReply } from './file-reply';
import { inTurn, MAX_FILES_IN_LINE, MAX_FILES_OF_A_SHOP } from './in-turn';
import { spoolFile } from './spool-file';

const schema = z.object({ note: z.string(), file: fileSchema });

test('a streamed reply is the JSON of its schema, however the file was cut up', async () => {
  const text = fc.oneof(fc.string(), fc.constantFrom('"base64":"', '"base64', 'base64'));
  await fc.assert(
    fc.asyncProperty(text, fc.array(fc.uint8Array()), async (name, chunks) => {
      const file = await spoolFile(name, 'text/plain', chunks);
      expect(await json(streamReply(schema, { note: name, file, cost: 5900 }))).toEqual({
        note: name,
        file: { name, mediaType: 'text/plain', base64: Buffer.concat(chunks).toString('base64') },
      });
    }),
    { numRuns: 30 },
  );
});

test('a reply that nobody reads lets go of its file', async () => {
  const file = await spoolFile('a.txt', 'text/plain', ['text']);
  streamReply(schema, { note: '', file }).destroy();
  await expect(finished(file.content)).rejects.toThrow('Premature close');
});

test('a file that fails halfway is an error, and not a short file', async () => {
  async function* failing() {
    yield 'the first rows';
    throw new Error('The database went away');
  }
  await expect(spoolFile('a.txt', 'text/plain', failing())).rejects.toThrow('went away');
});

test('a file is begun when the one before has ended, even by failing', async () => {
  const steps = [];
  const failing = async () => {
    steps.push('began');
    await setImmediate();
    steps.push('ended');
    throw new Error('Failed');
  };
  await Promise.allSettled([inTurn('his', failing), inTurn('hers', failing)]);
  expect(steps).toEqual(['began', 'ended', 'began', 'ended']);
});

test('one shop cannot fill the line, and a full line refuses at once', async () => {
  const written = async (shops) => {
    const outcomes = await Promise.all(shops.map((shop) => inTurn(shop, async () => shop)));
    return outcomes.filter(({ code }) => code !== 'rateLimited');
  };
  const flood = Array(20).fill('his');
  const crowd = flood.map((_, place) => `shop ${place}`);

  expect(await written([...flood, 'hers'])).toEqual([
    ...flood.slice(0, MAX_FILES_OF_A_SHOP),
    'hers',
  ]);
  expect(await written(crowd)).toEqual(crowd.slice(0, MAX_FILES_IN_LINE));
});

test('no command replies with a file, as a stream cannot be kept under its key', () => {
  const withFile = endpointNames.filter((name) => endpoints[name].output.shape?.file);
  expect(withFile).toContain('printLabels');
  expect(withFile.filter((name) => endpoints[name].kind === 'command')).toEqual([]);
});

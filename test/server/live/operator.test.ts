import { operate } from '@huoyuan/server/operator/operate';
import { expect, test } from 'vitest';
import { scheduleStream } from '../../../dev/live/hosting';
import { StandInEncoder } from '../../../dev/live/stand-in-encoder';
import { newStream, ownSession, watch } from '../../actors/live';
import { worldForFile } from '../../support/world-for-file';
import { until } from './support';

const world = worldForFile();

test('the operator reads the reports and cuts the stream', async () => {
  const stream = await newStream(world);
  const { host, sessionId } = stream;
  const encoder = await StandInEncoder.connect(stream);
  const [author, reporter] = [await world.newReseller(), await world.newReseller()];
  const viewer = await watch(author, sessionId);
  const messageNumber = await viewer.say('加我微信');
  await reporter.call('reportLive', { sessionId, messageNumber, reason: 'spam' });
  await reporter.call('reportLive', { sessionId, reason: 'fraud' });
  await reporter.call('reportLive', { sessionId, reason: 'fraud' });

  expect(await operate(world.services, 'streams')).toMatch(
    new RegExp(`^${sessionId}.*1 watching$`),
  );
  expect((await operate(world.services, 'reports')).split('\n')).toEqual([
    expect.stringMatching(`fraud\t${sessionId}\tlive\t.*stream: 春装上新`),
    expect.stringMatching(`spam\t${sessionId}\tlive\t.*user ${author.account.id}: 加我微信`),
  ]);
  expect(await operate(world.services, 'reports', crypto.randomUUID())).toBe('None');

  await operate(world.services, 'cut-stream', sessionId);
  expect(await encoder.disconnected).toBe('The stream has ended');
  await until(viewer.status).toMatchObject({ hasEnded: true });
  expect((await ownSession(host)).endedBy).toBe('operator');
  await expect(operate(world.services, 'cut-stream', sessionId)).rejects.toThrow('no open stream');
});

test.each(['suspend-shop', 'suspend-user'])(
  '%s ends her stream, and only hers',
  async (command) => {
    const [stream, bystander] = [await newStream(world), await newStream(world)];
    const encoder = await StandInEncoder.connect(stream);

    await operate(world.services, command, stream.host.account.id);
    expect(await encoder.disconnected).toBe('The stream has ended');
    await expect(scheduleStream(stream.host)).rejects.toThrow(/suspended/i);
    expect((await ownSession(bystander.host)).state).toBe('live');
  },
);

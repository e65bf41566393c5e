import type { Handler } from '../kernel/handler';
import { refuse } from '../kernel/refusal';
import { presentGroups } from './present-groups';

export const getGroup: Handler<'getGroup'> = async (reading, { groupId }) => {
  const [group] = await presentGroups(reading, reading.caller.userId, [groupId]);
  return group ?? refuse('notFound');
};

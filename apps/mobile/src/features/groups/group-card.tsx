import type { Group } from '@huoyuan/contract/endpoints/groups';
import type { ReactNode } from 'react';
import { Card } from '../../ui/card';
import { GroupGoods } from './group-goods';
import { GroupProgress } from './group-progress';

export function GroupCard({ group, prompt }: { group: Group; prompt?: string }): ReactNode {
  return (
    <Card>
      <GroupGoods goods={group} prompt={prompt} />
      <GroupProgress group={group} />
    </Card>
  );
}

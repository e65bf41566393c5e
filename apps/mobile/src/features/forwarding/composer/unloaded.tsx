import type { Output, Problem } from '@huoyuan/contract/calls';
import type { ReactNode } from 'react';
import { PendingScreen } from '../../../data/pending-screen';
import type { Resource } from '../../../data/use-resource';
import { useStrings } from '../../../i18n/strings';
import { Bone, Skeleton } from '../../../ui/skeleton';
import { forwardingStrings } from '../strings';

export type Goods = Resource<Output<'prepareForward'>, Problem<'prepareForward'>>;

/** The Forward screen until its products have come. */
export function Unloaded({ goods }: { goods: Goods }): ReactNode {
  const t = useStrings(forwardingStrings);
  const outline = (
    <Skeleton>
      <Bone height={44} />
      <Bone height={340} />
      <Bone height={90} />
    </Skeleton>
  );
  return (
    <PendingScreen title={t.forward} resource={goods} skeleton={outline} notFound={t.withdrawn} />
  );
}

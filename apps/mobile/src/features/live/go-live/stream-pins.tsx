import type { OwnLiveSession } from '@huoyuan/contract/endpoints/live';
import { idsOf } from '@huoyuan/domain/collections';
import { type ReactNode, useState } from 'react';
import type { Pin } from './pin';
import { PinList } from './pin-list';
import { useUpdateStream } from './use-update-stream';

/** The pins of an open stream. A change shows at once, and is saved as it is made. */
export function StreamPins({ session }: { session: OwnLiveSession }): ReactNode {
  const [saving, setSaving] = useState<Pin[]>();
  const update = useUpdateStream(session.id);

  async function save(pins: Pin[]): Promise<void> {
    setSaving(pins);
    await update.run({ sessionId: session.id, pinnedProductIds: idsOf(pins) });
    setSaving((latest) => (latest === pins ? undefined : latest));
  }

  return <PinList pins={saving ?? session.pinnedProducts} onChange={save} />;
}

import { SECOND } from '@huoyuan/domain/time';
import { loadCards } from '../catalogue/product-cards';
import type { Handler } from '../kernel/handler';
import { encoderState, viewerCount } from './sessions';

export const getOwnLiveSession: Handler<'getOwnLiveSession'> = async (context) => {
  const { db, now, settings, caller } = context;
  const session = await db
    .selectFrom('liveSessions')
    .selectAll()
    .select([viewerCount(now).as('viewers'), encoderState(now).as('encoderState')])
    .where('merchantId', '=', caller.merchantId)
    .orderBy('id', 'desc')
    .limit(1)
    .executeTakeFirst();
  if (!session) return { session: null };

  const { streamKey, keyframeMs } = session;
  const encoder = {
    serverUrl: settings.rtmpUrl ?? `rtmp://${new URL(settings.publicUrl).hostname}/live`,
    state: session.encoderState,
    keyframeSeconds: keyframeMs && Number((keyframeMs / SECOND).toFixed(1)),
    fault: session.encoderFault,
  };
  return {
    session: {
      ...session,
      pinnedProducts: await loadCards(context, session.pinnedProductIds),
      encoder: streamKey ? { ...encoder, streamKey } : null,
    },
  };
};

import type { trackingEventSchema } from '@huoyuan/contract/tracking';
import { TRACKING_PHRASES } from '@huoyuan/domain/tracking';
import type { ReactNode } from 'react';
import type { z } from 'zod';
import { formatDateTime } from '../../i18n/format';
import { useLanguage } from '../../i18n/language';
import { Timeline } from '../../ui/timeline';

interface ParcelTimelineProps {
  events: z.output<typeof trackingEventSchema>[];
  /** What happened besides, newest first. The delivery gives way to the carrier's event of it. */
  milestones: { title: string; time: string; isDelivery?: boolean }[];
}

/** Tracking in the merchant's own words, for him and the reseller. It is never for customers. */
export function ParcelTimeline({ events, milestones }: ParcelTimelineProps): ReactNode {
  const language = useLanguage();
  const wasSignedFor = events.some(({ kind }) => kind === 'delivered');
  const entries = [
    ...events.map(({ kind, time, location, text }) => {
      const title = TRACKING_PHRASES[kind][language];
      const news = [location, text].filter((words) => words !== '' && words !== title);
      return { time, title, detail: news.join(' · ') };
    }),
    ...milestones.filter(({ isDelivery }) => !(isDelivery && wasSignedFor)),
  ].sort((one, other) => Date.parse(other.time) - Date.parse(one.time));

  return (
    <Timeline
      entries={entries.map((entry) => ({ ...entry, time: formatDateTime(entry.time, language) }))}
    />
  );
}

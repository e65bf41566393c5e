import { type Carrier, CARRIER_NAMES } from './carriers';
import type { NonEmpty } from './collections';
import type { Language, Phrase } from './language';
import { formatBeijing } from './time';
import { TRACKING_KINDS, TRACKING_PHRASES } from './tracking';

// A parcel as the reseller's customer sees it. The text, the image and the page all word it here.

export const STEP_KINDS = ['shipped', ...TRACKING_KINDS] as const;

export interface ParcelStep {
  kind: (typeof STEP_KINDS)[number];
  time: Date | string;
  city: Phrase | null;
}

interface Addressed {
  recipient: { name: string; phoneEnding: string };
  items: { title: string; variant: string; qty: number }[];
}

interface CustomerParcel extends Addressed {
  senderName: string;
  carrier: Carrier;
  trackingNo: string;
  /** Newest first. */
  steps: NonEmpty<ParcelStep>;
  link: string;
}

const STEP_PHRASES = { shipped: { en: 'Shipped', zh: '已发货' }, ...TRACKING_PHRASES };

const WORDS = {
  en: {
    title: 'Your parcel',
    to: 'To',
    from: 'From',
    goods: 'Goods',
    follow: 'Follow it',
    scan: 'Scan to follow this parcel',
    beijingTime: 'Times are Beijing time.',
    notShipped: 'Not shipped yet',
    exchange: 'Exchange',
    colon: ': ',
    person: (name: string, ending: string) => `${name} (phone ending ${ending})`,
  },
  zh: {
    title: '您的包裹',
    to: '收件人',
    from: '寄件人',
    goods: '商品',
    follow: '查看物流',
    scan: '长按识别二维码，查看最新物流',
    beijingTime: '以上均为北京时间。',
    notShipped: '待发货',
    exchange: '换货',
    colon: '：',
    person: (name: string, ending: string) => `${name}（尾号 ${ending}）`,
  },
};

/** "Departed sorting center · Hangzhou". */
export function stepPhrase({ kind, city }: ParcelStep, language: Language): string {
  return [STEP_PHRASES[kind][language], city?.[language]].filter(Boolean).join(' · ');
}

function goodsOf({ items }: Addressed): string[] {
  return items.map(({ title, variant, qty }) =>
    [title, variant, `×${qty}`].filter(Boolean).join(' '),
  );
}

export interface ParcelWords {
  title: string;
  carrier: string;
  trackingNo: string;
  steps: NonEmpty<{ phrase: string; time: string; isProblem: boolean }>;
  facts: { label: string; lines: string[] }[];
  scan: string;
  beijingTime: string;
}

export function wordParcel(parcel: CustomerParcel, language: Language): ParcelWords {
  const { title, scan, beijingTime, to, from, goods, person } = WORDS[language];
  const [latest, ...earlier] = parcel.steps;
  const wordStep = (step: ParcelStep): ParcelWords['steps'][0] => ({
    phrase: stepPhrase(step, language),
    time: formatBeijing(step.time, 'YYYY-MM-DD HH:mm'),
    isProblem: step.kind === 'problem',
  });
  return {
    title,
    scan,
    beijingTime,
    carrier: CARRIER_NAMES[parcel.carrier][language],
    trackingNo: parcel.trackingNo,
    steps: [wordStep(latest), ...earlier.map(wordStep)],
    facts: [
      { label: to, lines: [person(parcel.recipient.name, parcel.recipient.phoneEnding)] },
      { label: goods, lines: goodsOf(parcel) },
      { label: from, lines: [parcel.senderName] },
    ],
  };
}

/** The text card, for a chat. */
export function parcelText(parcel: CustomerParcel, language: Language): string {
  const { colon, follow } = WORDS[language];
  const { title, carrier, trackingNo, steps, facts } = wordParcel(parcel, language);
  return [
    `${title}${colon}${steps[0].phrase}`,
    steps[0].time,
    `${carrier} ${trackingNo}`,
    ...facts.map(({ label, lines }) => label + colon + lines.join('\n')),
    follow + colon + parcel.link,
  ].join('\n');
}

/** A paragraph for each order and exchange of a checkout, for a group chat. */
export function trackingListText(
  entries: (Addressed & {
    carrier: Carrier | null;
    trackingNo: string | null;
    isExchange: boolean;
  })[],
  language: Language,
): string {
  const { person, notShipped, exchange, colon } = WORDS[language];
  const paragraphs = entries.map((entry) => [
    person(entry.recipient.name, entry.recipient.phoneEnding),
    ...goodsOf(entry).map((goods) => (entry.isExchange ? exchange + colon + goods : goods)),
    entry.carrier ? `${CARRIER_NAMES[entry.carrier][language]} ${entry.trackingNo}` : notShipped,
  ]);
  return paragraphs.map((lines) => lines.join('\n')).join('\n\n');
}

import type { TextStyle } from 'react-native';

/** Every text colour keeps a contrast of 4.5 on the grounds that it is used on. */
export const colors = {
  background: '#F6F4F2',
  card: '#FFFFFF',
  /** Fields, chips and steppers. */
  fill: '#F1EEEB',
  /** Tracks and skeletons, which must show on the background too. */
  fillStrong: '#E8E4E0',
  line: '#E8E4E0',
  /** The outline of a control that is off. */
  outline: '#8F8983',
  text: '#1C1917',
  muted: '#68625D',
  white: '#FFFFFF',
  /** Prices and the one main action. As small text it needs a white ground. */
  red: '#D92D20',
  /** Red text on any ground but white. */
  redDeep: '#B42318',
  redSoft: '#FDECEA',
  /** What the reseller earns, and what went well. */
  green: '#0B7A53',
  greenSoft: '#E6F5EE',
  /** What needs a look. */
  amber: '#B45309',
  amberSoft: '#FEF5E7',
  scrim: 'rgba(28, 25, 23, 0.6)',
} as const;

export type Color = keyof typeof colors;

export type Tone = 'neutral' | 'red' | 'green' | 'amber' | 'dark' | 'solid';

export const tones: Record<Tone, { ink: Color; ground: Color }> = {
  neutral: { ink: 'muted', ground: 'fill' },
  red: { ink: 'redDeep', ground: 'redSoft' },
  green: { ink: 'green', ground: 'greenSoft' },
  amber: { ink: 'amber', ground: 'amberSoft' },
  dark: { ink: 'white', ground: 'text' },
  solid: { ink: 'white', ground: 'red' },
};

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { sm: 6, md: 8, card: 12, sheet: 20, pill: 999 } as const;

/** The least size of anything that can be tapped. */
export const TOUCH = 44;

export const typography = {
  display: { fontSize: 28, lineHeight: 36, fontWeight: '700' },
  title: { fontSize: 19, lineHeight: 26, fontWeight: '700' },
  heading: { fontSize: 16, lineHeight: 22, fontWeight: '700' },
  body: { fontSize: 15, lineHeight: 21 },
  caption: { fontSize: 13, lineHeight: 18 },
  micro: { fontSize: 11, lineHeight: 15 },
} as const satisfies Record<string, TextStyle>;

/** How a control that cannot be used is drawn. */
export const dimmed = { opacity: 0.4 } as const;

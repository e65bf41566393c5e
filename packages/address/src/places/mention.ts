import type { RegionNode } from '../data/region-table';
import type { Span } from '../text/normalise';

/** How much each way of writing a name says that a region is meant. */
export const WEIGHTS = {
  /** 富阳区, Xihu District. */
  full: 3,
  /** 富阳市, as it once was. */
  former: 2.8,
  /** 广西省, 恩施州: the right name with another rank. */
  reranked: 2.5,
  /** 富阳, Xihu. */
  short: 1.6,
  /** Xi Hu, which is also how people's names are written. */
  syllables: 1.3,
} as const;

/** A stretch of text that could name a region. */
export interface Mention extends Span {
  region: RegionNode;
  form: keyof typeof WEIGHTS;
  /**
   * What the name runs on into. A `namesake` (南京路) can be anywhere; a `landmark` (萧山机场)
   * lies in the region, but needs the name to stay in the detail. Before an `unknown` word, the name
   * counts only where the province and the city are both spelt out.
   */
  leadsInto: 'namesake' | 'landmark' | 'unknown' | null;
}

export const hasRank = ({ form }: Mention): boolean => WEIGHTS[form] >= WEIGHTS.reranked;

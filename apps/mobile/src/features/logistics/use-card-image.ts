import type { CustomerParcel } from '@huoyuan/contract/endpoints/logistics';
import { wordParcel } from '@huoyuan/domain/customer-parcel';
import { useMemo } from 'react';
import { useLanguage } from '../../i18n/language';
import type { SkiaKit } from '../../ports/skia';
import { type CardFile, useCardFile } from '../sharing/use-card-file';
import type { Prepared } from '../sharing/use-prepared';
import { drawCard } from './draw-card';

/** Draws the parcel's card, and again whenever the parcel changes. */
export function useCardImage(parcel: CustomerParcel | undefined): Prepared<CardFile> {
  const language = useLanguage();
  const draw = useMemo(
    () => parcel && ((kit: SkiaKit) => drawCard(kit, wordParcel(parcel, language), parcel.link)),
    [parcel, language],
  );
  return useCardFile(`${parcel?.trackingNo}.png`, draw);
}

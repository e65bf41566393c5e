import type { CustomerParcel } from '@huoyuan/contract/endpoints/logistics';
import { wordParcel } from '@huoyuan/domain/customer-parcel';
import { useEffect, useState } from 'react';
import { usePorts } from '../../data/ports';
import { useLanguage } from '../../i18n/language';
import type { LocalFile } from '../../ports/files';
import { drawCard } from './draw-card';

interface Drawing {
  image?: { file: LocalFile; aspectRatio: number };
  failed?: boolean;
}

/** Draws the parcel's card, and again whenever the parcel changes. An outdated one is never given. */
export function useCardImage(wanted: CustomerParcel | undefined): Drawing & { retry: () => void } {
  const { skia, files, monitoring } = usePorts();
  const language = useLanguage();
  const [attempt, setAttempt] = useState(0);
  const [last, setLast] = useState<Drawing & { parcel: CustomerParcel; attempt: number }>();

  useEffect(() => {
    if (!wanted) return;

    async function draw(parcel: CustomerParcel): Promise<Drawing> {
      try {
        const words = wordParcel(parcel, language);
        const { png, aspectRatio } = drawCard(await skia.load(), words, parcel.link);
        const label = { name: `${parcel.trackingNo}.png`, type: 'image/png' };
        return { image: { file: await files.writeBytes(png, label), aspectRatio } };
      } catch (error) {
        monitoring.report(error);
        return { failed: true };
      }
    }

    let isAwaited = true;
    void draw(wanted).then((drawing) => {
      if (isAwaited) setLast({ ...drawing, parcel: wanted, attempt });
    });
    return () => {
      isAwaited = false;
    };
  }, [wanted, language, attempt, skia, files, monitoring]);

  const isCurrent = last?.parcel === wanted && last?.attempt === attempt;
  return { ...(isCurrent && last), retry: () => setAttempt(attempt + 1) };
}

import type { CustomerParcel } from '@huoyuan/contract/endpoints/logistics';
import { wordParcel } from '@huoyuan/domain/customer-parcel';
import { drawCard } from '../../apps/mobile/src/features/logistics/draw-card';
import { skia } from './skia';

/** Draws a parcel's image card with real Skia, and gives it with all the text that went into it. */
export async function imageCardOf(parcel: CustomerParcel, language: 'en' | 'zh') {
  const kit = await skia.load();
  const texts = [];
  function paragraphBuilder(style) {
    const builder = kit.paragraphBuilder(style);
    const addText = builder.addText.bind(builder);
    builder.addText = (text) => {
      texts.push(text);
      return addText(text);
    };
    return builder;
  }
  const card = drawCard({ ...kit, paragraphBuilder }, wordParcel(parcel, language), parcel.link);
  return { ...card, text: texts.join('\n') };
}

import type { Region } from '@huoyuan/address/regions';
import type { Language } from '@huoyuan/domain/language';

/** "新疆" or "Xinjiang", as a product's terms name it. */
export function provinceName(province: Region, language: Language): string {
  return language === 'zh' ? province.shortName : province.romanised;
}

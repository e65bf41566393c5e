import type { PostalAddress } from './postal-address';

/** "文三路 1 号" is "文三路1号", but "3 201" is not "3201". */
const IDLE_SPACE = /(?<!\d) | (?!\d)/g;

/** The same for two addresses that differ only in spacing, letter case or character width. */
export function addressIdentity(address: Omit<PostalAddress, 'provinceCode'>): string {
  const { name, phone, phoneExtension, province, city, district, detail } = address;
  return [name, phone, phoneExtension, province, city, district, detail]
    .join('\n')
    .normalize('NFKC')
    .toLowerCase()
    .replace(/ +/g, ' ')
    .replace(IDLE_SPACE, '');
}

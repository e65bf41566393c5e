import type { Recipient } from './recipient';
import { recognise } from './recognise';
import { normalise } from './text/normalise';
import { NAME_LENGTH } from './words/name-likeness';

/** A spreadsheet row. It may give the whole `address`, its parts, or both. */
interface RecipientCells {
  name?: string;
  phone?: string;
  address?: string;
  province?: string;
  city?: string;
  district?: string;
  detail?: string;
}

const nobody = (leftover: string): Recipient => ({
  name: '',
  phone: '',
  extension: '',
  province: '',
  city: '',
  district: '',
  detail: '',
  missing: ['name', 'phone', 'province', 'city', 'district', 'detail'],
  candidates: { name: [], phone: [], region: [] },
  source: '',
  leftover,
  ignored: [],
});

const tidy = (cell = ''): string => normalise(cell).plain.replace(/\s+/g, ' ').trim();
const spaced = (parts: string[]): string => parts.filter(Boolean).join(' ');

/** Reads a row as a labelled paste, so that its cells get all the leniency that a paste gets. */
export function recogniseCells(cells: RecipientCells): Recipient {
  const [name, phone, whole, detail] = [
    tidy(cells.name),
    tidy(cells.phone),
    tidy(cells.address),
    tidy(cells.detail),
  ];
  const regions = [cells.province, cells.city, cells.district].map((cell) => tidy(cell));
  const address = spaced([...regions, whole, whole.includes(detail) ? '' : detail]);

  // The column says that this is a name, however odd, unless it holds a phone or an extension too.
  const isName =
    name.length >= NAME_LENGTH.min && name.length <= NAME_LENGTH.max && !/\d{4}/.test(name);
  const { recipients, unread } = recognise(
    `姓名:${isName ? '某某' : name} 电话:${phone} 地址:${address}`,
  );
  const [read, ...others] = recipients;
  const recipient = read ?? nobody(spaced([name, phone, address]));
  return {
    ...recipient,
    name: isName ? name : recipient.name,
    source: spaced([name, phone, address]),
    leftover: spaced([
      recipient.leftover,
      ...others.map(({ source }) => source),
      read ? unread : '',
    ]),
  };
}

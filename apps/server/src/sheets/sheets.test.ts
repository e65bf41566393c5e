import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { MAX_SHEET_BYTES, MAX_SHEET_ROWS } from '@huoyuan/contract/sheets';
import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { describe, expect, test } from 'vitest';
import writeXlsxFile from 'write-excel-file/node';
import { isRefusal } from '../kernel/refusal';
import { isDestroyedNumber } from './cells';
import { readSheet } from './read-sheet';
import { writeSheet } from './write-sheet';

const layout = {
  headers: { order: ['订单号', 'Order no'], tracking: ['快递单号', '运单号', 'Tracking no'] },
  required: ['order', 'tracking'],
  recognise: (cell) => ({ H: 'order', Y: 'tracking' })[cell[0]],
};
const HEADER = ['订单号', '快递单号'];
const CLEAN = [
  { order: 'H1', tracking: 'YT1' },
  { order: 'H2', tracking: 'YT2' },
];

const file = (bytes) => ({ base64: Buffer.from(bytes).toString('base64') });

async function workbook(sheets) {
  const named = Object.entries(sheets).map(([sheet, data]) => ({ sheet, data }));
  return file(await writeXlsxFile(named).toBuffer());
}

/** A workbook with rows of raw XML under the header, as other programs write them. */
async function workbookWithXml(rows) {
  const parts = unzipSync(Buffer.from((await workbook({ Sheet1: [HEADER] })).base64, 'base64'));
  const path = 'xl/worksheets/sheet1.xml';
  const xml = strFromU8(parts[path]).replace('</sheetData>', `${rows}</sheetData>`);
  return file(zipSync({ ...parts, [path]: strToU8(xml) }, { level: 1 }));
}

async function read(source) {
  const result = await readSheet(source, layout);
  return isRefusal(result) ? result : result.map(({ cells }) => cells);
}

describe('text', () => {
  test.each(
    Object.entries({
      commas: '订单号,快递单号\nH1,YT1\nH2,YT2',
      'a byte-order mark and CRLF': '\ufeff"订单号",快递单号\r\nH1,YT1\r\nH2,YT2\r\n',
      semicolons: 'sep=;\nORDER NO.;tracking_no\nH1;YT1\nH2;YT2',
      'a title and empty rows':
        '一月发货, 共两单\n\n*订单号（勿删）\t运单号\n\t\nH1\tYT1\n\nH2\tYT2',
      'padded and guarded cells': '订单号, 快递单号\n H1, "\tYT1"\n="H2",\'YT2\u200b',
      'a repeated header': '订单号,快递单号\nH1,YT1\n订单号,快递单号\nH2,YT2',
      'a filled column beside the empty one': '订单号,快递单号,运单号\nH1,,YT1\nH2,,YT2',
      'a title and no header': '今日发货\nH1 YT1\nH2 YT2',
      'spaces and no header': ' YT1   H1\nYT2\u3000H2',
    }),
  )('reads %s, as a file and as a paste', async (_, text) => {
    expect(await read(file(text))).toEqual(CLEAN);
    expect(await read({ pasted: text })).toEqual(CLEAN);
  });

  test('reads GBK and UTF-16', async () => {
    const rows = '\nH1,YT1\nH2,YT2';
    const gbkHeader = Buffer.from('b6a9b5a5bac52cbfecb5ddb5a5bac5', 'hex');
    expect(await read(file(Buffer.concat([gbkHeader, Buffer.from(rows)])))).toEqual(CLEAN);
    expect(await read(file(Buffer.from(`\ufeff${HEADER}${rows}`, 'utf16le')))).toEqual(CLEAN);
  });

  test('takes a number format off a long number, and leaves a price alone', async () => {
    const rows = await read({
      pasted: '订单号;运单号\nH1;78123456789012.0\nH2;78,123,456,789,012\nH3;59.00',
    });
    expect(rows.map(({ tracking }) => tracking)).toEqual([
      '78123456789012',
      '78123456789012',
      '59.00',
    ]);
  });

  test('numbers rows as the spreadsheet does', async () => {
    const rows = await readSheet({ pasted: `标题\n${HEADER}\n\nH1,"Y\nT"\nH2,YT2` }, layout);
    expect(rows.map(({ line }) => line)).toEqual([4, 5]);
  });
});

describe('workbooks', () => {
  test('passes over empty sheets and instructions', async () => {
    const source = await workbook({
      空: [],
      填写说明: [['请勿改动表头'], HEADER, ['H0', 'YT0']],
      发货: [HEADER, [' H1', 'YT1'], [], ['H2', 'YT2']],
    });
    expect(await read(source)).toEqual(CLEAN);
  });

  test('joins rich text, keeps 15 digits and exposes longer numbers as destroyed', async () => {
    const rich = '<is><r><t>H</t></r><r><t>1</t></r></is>';
    const rows = await read(
      await workbookWithXml(
        `<row r="2"><c r="A2" t="inlineStr">${rich}</c><c r="B2"><v>4.33123456789012E+14</v></c></row>` +
          '<row r="3"><c r="B3"><v>7512345678901230</v></c></row>',
      ),
    );
    expect(rows[0]).toEqual({ order: 'H1', tracking: '433123456789012' });
    expect(rows.map(({ tracking }) => isDestroyedNumber(tracking))).toEqual([false, true]);
  });

  test("keeps a formula's error where asked, and drops a row that has nothing else", async () => {
    const failed = (address) => `<c r="${address}" t="e"><f>1/0</f><v>#DIV/0!</v></c>`;
    const source = await workbookWithXml(
      `<row r="2"><c r="A2"><v>1</v></c>${failed('B2')}</row><row r="3">${failed('B3')}</row>`,
    );
    expect(await read(source)).toEqual([{ order: '1', tracking: '' }]);
    expect(await readSheet(source, { ...layout, keepsErrors: ['tracking'] })).toEqual([
      { line: 2, cells: { order: '1', tracking: '#DIV/0!' } },
    ]);
  });

  const columns = [
    { header: '订单号', width: 20, text: ({ order }) => order },
    { header: '快递单号', width: 20, text: ({ tracking }) => tracking },
  ];

  const written = async (items) =>
    file(await buffer((await writeSheet('orders', columns, items)).content));

  test('reads back whatever text was written', async () => {
    const cell = fc.stringMatching(/^[=+@<&"李0-9]{1,20}A$/);
    const rows = fc.array(fc.record({ order: cell, tracking: cell }), { minLength: 1 });
    await fc.assert(
      fc.asyncProperty(rows, async (items) => {
        expect(await read(await written(items))).toEqual(items);
      }),
      { numRuns: 10 },
    );
  });

  test('keeps what looks like an escape, and leaves out what XML cannot hold', async () => {
    const items = [{ order: '_x0041_', tracking: 'Y\u0001T\uFFFF1' }];
    const { base64 } = await written(items);
    const strings = strFromU8(unzipSync(Buffer.from(base64, 'base64'))['xl/sharedStrings.xml']);

    expect(strings).toContain('>_x005F_x0041_<');
    expect(strings).toContain('>YT1<');
  });

  test.each([
    ['a list', (items) => items],
    ['a stream', Readable.from],
  ])('writes a formula and empty rows as text, from %s', async (_, give) => {
    const count = 250;
    const empty = { order: '', tracking: '' };
    const items = [{ ...empty, order: '=1+1' }, ...Array(count).fill(empty)];
    const { base64 } = await written(give(items));
    const parts = unzipSync(Buffer.from(base64, 'base64'));
    const sheet = strFromU8(parts['xl/worksheets/sheet1.xml']);
    const formats = strFromU8(parts['xl/styles.xml'])
      .split('<cellXfs')[1]
      .match(/<xf\b[^>]*>/g);

    expect(sheet).not.toContain('<f>');
    for (const address of ['A2', 'B2', `A${count + 2}`]) {
      const [, style] = sheet.match(new RegExp(`<c r="${address}"[^>]* s="(\\d+)"`));
      expect(formats[style]).toContain('numFmtId="49"');
    }
  });
});

describe('refusals', () => {
  const withRows = (count) => ({ pasted: `${HEADER}\n${'H1,YT1\n'.repeat(count)}` });

  test('takes the most rows allowed, and no more', async () => {
    expect(await read(withRows(MAX_SHEET_ROWS))).toHaveLength(MAX_SHEET_ROWS);
    expect(await read(withRows(MAX_SHEET_ROWS + 1))).toEqual({ code: 'sheetTooLong' });
  });

  test.each([
    ['sheetTooLarge', 'a large file', () => file(Buffer.alloc(MAX_SHEET_BYTES + 1))],
    ['sheetTooLarge', 'a file that inflates', () => workbookWithXml(' '.repeat(34_000_000))],
    [
      'sheetTooLarge',
      'a far-off cell',
      () => workbookWithXml('<row r="9000"><c r="XFD9000"><v>1</v></c></row>'),
    ],
    ['sheetLegacy', '.xls', () => file(Buffer.from('d0cf11e0a1b11ae10000', 'hex'))],
    ['sheetUnreadable', 'another kind of zip', () => file(zipSync({ 'a.xml': strToU8('<a/>') }))],
    [
      'sheetUnreadable',
      'a picture',
      () => file(Buffer.from('89504e470d0a1a0a0000000d49484452', 'hex')),
    ],
    ['sheetUnreadable', 'an unclosed quote', () => file(`${HEADER}\n"H1,YT1\nH2,YT2`)],
    ['sheetEmpty', 'an empty file', () => file('')],
    ['sheetEmpty', 'a header alone', () => withRows(0)],
  ])('%s for %s', async (code, _, make) => {
    expect(await read(await make())).toEqual({ code });
  });

  test('names what is missing or ambiguous', async () => {
    expect(await read({ pasted: '订单号\nH1' })).toEqual({
      code: 'sheetLacksColumns',
      details: { columns: [{ name: 'tracking', header: '快递单号' }] },
    });
    expect(await read({ pasted: '订单号,运单号,运单号\nH1,YT1,YT2' })).toEqual({
      code: 'sheetRepeatsColumn',
      details: { header: '运单号' },
    });
    const rows = [HEADER, ['H1', 'YT1']];
    expect(await read(await workbook({ 周一: rows, 周二: rows }))).toEqual({
      code: 'sheetAmbiguous',
      details: { sheets: ['周一', '周二'] },
    });
  });

  test.each(['4.33123E+14', '1,38e+10', '433123000000000', '7512345678901230000'])(
    '%s is a destroyed number',
    (cell) => expect(isDestroyedNumber(cell)).toBe(true),
  );
});

import { MAX_SHEET_MEGABYTES, MAX_SHEET_ROWS } from '@huoyuan/contract/sheets';
import { defineStrings } from '../../i18n/strings';

type MissingColumn = { name: string; header: string };

/** Why a whole spreadsheet was refused, and what to do about it. Pass it to an action as `refusals`. */
export const sheetRefusalStrings = defineStrings({
  en: {
    sheetTooLarge: `This spreadsheet is too large (the limit is ${MAX_SHEET_MEGABYTES} MB). Copy just the rows you need into a new file.`,
    sheetTooLong: `This spreadsheet has more than ${MAX_SHEET_ROWS} rows. Split it and import each part.`,
    sheetLegacy:
      'This is an old .xls file, or it has a password. Save it as .xlsx without a password and try again.',
    sheetUnreadable:
      'This cannot be read as a spreadsheet. Open it in Excel or WPS and save it as .xlsx.',
    sheetEmpty: 'This spreadsheet has no rows to import.',
    sheetLacksColumns: ({ columns }: { columns: MissingColumn[] }) =>
      `There is ${columns.map(({ name, header }) => `no ${name} column (${header})`).join(' and ')}. Check the header row and try again.`,
    sheetRepeatsColumn: ({ header }: { header: string }) =>
      `Two columns are headed “${header}”. Rename or delete the one that should not be read.`,
    sheetAmbiguous: ({ sheets }: { sheets: string[] }) =>
      `Several sheets have rows to import: ${sheets.join(', ')}. Save each as a file of its own.`,
  },
  zh: {
    sheetTooLarge: `表格过大（上限 ${MAX_SHEET_MEGABYTES} MB），请只把需要的行复制到新文件。`,
    sheetTooLong: `表格超过 ${MAX_SHEET_ROWS} 行，请拆分后分批导入。`,
    sheetLegacy: '这是旧版 .xls 文件或设有密码，请另存为不带密码的 .xlsx 后重试。',
    sheetUnreadable: '无法读取该表格，请用 Excel 或 WPS 打开并另存为 .xlsx。',
    sheetEmpty: '表格里没有可导入的行。',
    sheetLacksColumns: ({ columns }) =>
      `缺少${columns.map(({ header }) => `“${header}”`).join('、')}列，请检查表头后重试。`,
    sheetRepeatsColumn: ({ header }) => `有两列都叫“${header}”，请把不需要的一列改名或删除。`,
    sheetAmbiguous: ({ sheets }) => `多个工作表都有数据：${sheets.join('、')}。请分别另存后导入。`,
  },
});

export const fileStrings = defineStrings({
  en: { notShared: 'The file could not be shared. Free some space and try again.' },
  zh: { notShared: '文件未能分享，请清理存储空间后重试。' },
});

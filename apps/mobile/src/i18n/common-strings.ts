import { defineStrings, plural } from './strings';

/** Words that mean the same on every screen. */
export const commonStrings = defineStrings({
  en: {
    cancel: 'Cancel',
    retry: 'Retry',
    save: 'Save',
    saved: 'Saved',
    done: 'Done',
    remove: 'Remove',
    quantity: 'Quantity',
    variant: 'Variant',
    onlyVariant: 'Standard',
    soldOut: 'Sold out',
    priceInvalid: 'Enter a price, such as 29.90',
    viewOrder: 'View order',
    orders: (count: number) => plural(count, 'order'),
    note: (note: string) => `Note: ${note}`,
    list: (names: string[]) => names.join(', '),
  },
  zh: {
    cancel: '取消',
    retry: '重试',
    save: '保存',
    saved: '已保存',
    done: '完成',
    remove: '删除',
    quantity: '数量',
    variant: '规格',
    onlyVariant: '默认规格',
    soldOut: '已售罄',
    priceInvalid: '请输入价格，例如 29.90',
    viewOrder: '查看订单',
    orders: (count) => `${count} 个订单`,
    note: (note) => `备注：${note}`,
    list: (names) => names.join('、'),
  },
});

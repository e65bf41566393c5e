import { MAX_NOTE_LENGTH } from '@huoyuan/contract/endpoints/cart';
import { MAX_PASTED_ORDERS } from '@huoyuan/contract/endpoints/order-import';
import { MAX_QUANTITY } from '@huoyuan/contract/fields';
import { MAX_SHEET_MEGABYTES, MAX_SHEET_ROWS } from '@huoyuan/contract/sheets';
import { defineStrings, plural } from '../../i18n/strings';

const EXAMPLE = [
  '李明 13800001234 杭州西湖区文三路1号\n红色M 2件',
  '王芳 13700008810 东莞塘厦镇花园街6号\n蓝 S x1 周末送',
].join('\n\n');

export const pasteStrings = defineStrings({
  en: {
    title: 'Paste orders',
    messages: 'Customers’ messages',
    placeholder: `Paste a chat or a list, or just tap Recognise to read what you copied.\n\n${EXAMPLE}`,
    textDiscarded: 'Text cleared',
    editText: 'Edit text',
    pasteMore: 'Paste more',
    waiting: (count: number) => `${plural(count, 'pasted order')} waiting`,
    review: 'Review',
    listFull: `The list holds ${MAX_PASTED_ORDERS} orders. Add or clear those in it first.`,
    importSheet: 'Import a spreadsheet',
    importHint: `xlsx or CSV, up to ${MAX_SHEET_MEGABYTES} MB and ${MAX_SHEET_ROWS} rows`,
    readingSheet: 'Reading the spreadsheet…',
    template: 'Get the template',
    sheetRow: (line: number) => `Spreadsheet row ${line}`,

    anyProduct: 'Any of your goods',
    anyProductHint: 'Forwarded, selected or in your cart',
    oneProductHint: 'Variants and quantities are read for this product',
    noProductsHint: 'None yet. Tap to find a product.',
    chooseProduct: 'Choose a product',
    searchAll: 'Search all goods',
    searchHint: 'Try a word of the title, or the item code.',
    otherGoods: 'From all goods',
    noSuchProduct: 'No such product',
    withoutProduct: (count: number) => `${count} orders need a product`,
    chooseForAll: 'Choose for all',

    found: (count: number) => `${plural(count, 'order')} found`,
    clearList: 'Clear list',
    removed: (count: number) => `Removed ${plural(count, 'order')}`,
    sameAsAbove: (name: string) => `Same as above: ${name}`,
    addToNote: (words: string) => `Add to note: ${words}`,
    alike: (count: number) => `${plural(count, 'more row')} with the same words`,
    applyToAll: 'Apply to all',

    doubts: {
      product: (): string => 'Which product?',
      withdrawn: (): string => 'This is no longer on sale. Which product instead?',
      variant: (): string => 'Which variant?',
      soldOut: (goods: string) => `${goods} is sold out`,
      quantity: (goods: string) => `How many of ${goods}?`,
    },
    noteTooLong: `Shorten the note to ${MAX_NOTE_LENGTH} characters`,
    change: 'Change…',
    repeatInList: 'Already in this list for this phone',
    repeatInCart: 'Already in your cart for this phone',
    repeatOrdered: (when: string) => `Already ordered for this phone on ${when}`,
    orderAgain: 'Order again',
    repeats: (count: number) => `${count} orders repeat earlier ones`,
    removeRepeats: 'Remove them',

    goods: 'Goods',
    addItem: 'Add another variant',
    removeItem: 'Remove this item',

    addToCart: (count: number) =>
      count > 0 ? `Add ${count} to cart` : 'Answer the questions first',
    added: (count: number) => `Added ${plural(count, 'order')} to the cart`,
    refusals: {
      quantityTooHigh: `One cart line holds at most ${MAX_QUANTITY} units. Check the quantities.`,
      cartFull: 'These do not fit in the cart. Check out some of it first.',
    },
  },
  zh: {
    title: '粘贴下单',
    messages: '顾客的消息',
    placeholder: `粘贴聊天记录或接龙，也可以直接点“识别”读取刚复制的内容。\n\n${EXAMPLE}`,
    textDiscarded: '已清空文字',
    editText: '修改原文',
    pasteMore: '继续粘贴',
    waiting: (count) => `还有 ${count} 单粘贴后未加购`,
    review: '去处理',
    listFull: `列表最多 ${MAX_PASTED_ORDERS} 单，请先加入购物车或清空。`,
    importSheet: '导入表格',
    importHint: `xlsx 或 CSV，最大 ${MAX_SHEET_MEGABYTES} MB、${MAX_SHEET_ROWS} 行`,
    readingSheet: '正在读取表格…',
    template: '获取模板',
    sheetRow: (line) => `表格第 ${line} 行`,

    anyProduct: '我的全部商品',
    anyProductHint: '转发过的、选品和购物车里的',
    oneProductHint: '按这件商品识别规格和数量',
    noProductsHint: '还没有商品，点这里搜索',
    chooseProduct: '选择商品',
    searchAll: '搜索全部货源',
    searchHint: '试试标题里的一个词，或货号。',
    otherGoods: '全部货源',
    noSuchProduct: '没有这件商品',
    withoutProduct: (count) => `${count} 单没有匹配到商品`,
    chooseForAll: '统一选择',

    found: (count) => `识别到 ${count} 单`,
    clearList: '清空列表',
    removed: (count) => `已删除 ${count} 单`,
    sameAsAbove: (name) => `同上：${name}`,
    addToNote: (words) => `加为备注：${words}`,
    alike: (count) => `还有 ${count} 行写法相同`,
    applyToAll: '全部套用',

    doubts: {
      product: () => '是哪件商品？',
      withdrawn: () => '这件商品已下架，换成哪件？',
      variant: () => '要哪个规格？',
      soldOut: (goods) => `${goods} 已售罄`,
      quantity: (goods) => `${goods} 要几件？`,
    },
    noteTooLong: `备注不能超过 ${MAX_NOTE_LENGTH} 个字`,
    change: '去修改',
    repeatInList: '列表里已有这个手机号的同款',
    repeatInCart: '购物车里已有这个手机号的同款',
    repeatOrdered: (when) => `${when} 已为这个手机号下过同款`,
    orderAgain: '再下一单',
    repeats: (count) => `${count} 单与之前的重复`,
    removeRepeats: '删除重复',

    goods: '商品',
    addItem: '再加一个规格',
    removeItem: '删除这一项',

    addToCart: (count) => (count > 0 ? `${count} 单加入购物车` : '请先处理待确认的订单'),
    added: (count) => `已将 ${count} 单加入购物车`,
    refusals: {
      quantityTooHigh: `购物车每条最多 ${MAX_QUANTITY} 件，请检查数量。`,
      cartFull: '购物车放不下了，请先结算一部分。',
    },
  },
});

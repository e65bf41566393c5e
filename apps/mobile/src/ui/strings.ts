import { defineStrings } from '../i18n/strings';

export const kitStrings = defineStrings({
  en: {
    back: 'Back',
    close: 'Close',
    clear: 'Clear',
    undo: 'Undo',
    loading: 'Loading',
    priceFrom: { before: 'from ', after: '' },
    earn: (amount: string) => `Earn ${amount}`,
    fewer: (label: string) => `Decrease ${label}`,
    more: (label: string) => `Increase ${label}`,
    discard: {
      title: 'Discard your changes?',
      message: 'What you typed here is not saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
    },
    required: 'Fill this in',
    tooLong: 'This is too long',
    invalid: 'Check this field',
  },
  zh: {
    back: '返回',
    close: '关闭',
    clear: '清除',
    undo: '撤销',
    loading: '加载中',
    priceFrom: { before: '', after: ' 起' },
    earn: (amount) => `赚 ${amount}`,
    fewer: (label) => `减少${label}`,
    more: (label) => `增加${label}`,
    discard: {
      title: '放弃修改？',
      message: '已填写的内容还没有保存。',
      confirmLabel: '放弃',
      cancelLabel: '继续编辑',
    },
    required: '请填写此项',
    tooLong: '内容过长',
    invalid: '请检查此项',
  },
});

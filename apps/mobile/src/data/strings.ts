import { defineStrings } from '../i18n/strings';

export const dataStrings = defineStrings({
  en: {
    loadingMore: 'Loading more',
    offline: 'You are offline. Try again when you are connected.',
    rateLimited: (wait: string) => `Too many tries. Try again in ${wait}.`,
    problems: {
      unreachable: 'Cannot reach the server. Try again.',
      serverError: 'Something went wrong on our side. Try again.',
      invalidInput: 'Some of this was not accepted. Check it and try again.',
      signedOut: 'Sign in again to go on.',
      forbidden: 'This account cannot do that.',
      suspended: 'This account is suspended.',
      notFound: 'This is no longer available.',
      unknownEndpoint: 'Update the app to use this.',
      replyExpired: 'This was already done.',
      keyReused: 'That did not go through. Try again.',
      tooLarge: 'This is too large to send.',
    },
  },
  zh: {
    loadingMore: '正在加载更多',
    offline: '当前无网络，请联网后重试。',
    rateLimited: (wait) => `操作太频繁，请${wait}后重试。`,
    problems: {
      unreachable: '无法连接服务器，请重试。',
      serverError: '服务器出错了，请重试。',
      invalidInput: '部分内容有误，请检查后重试。',
      signedOut: '请重新登录。',
      forbidden: '当前账号无法进行此操作。',
      suspended: '该账号已被停用。',
      notFound: '内容不存在或已失效。',
      unknownEndpoint: '请更新应用后再使用此功能。',
      replyExpired: '该操作已完成。',
      keyReused: '操作未成功，请重试。',
      tooLarge: '内容过大，无法发送。',
    },
  },
});

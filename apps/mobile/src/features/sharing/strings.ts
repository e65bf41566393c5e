import { defineStrings } from '../../i18n/strings';

export const sharingStrings = defineStrings({
  en: {
    copy: 'Copy',
    share: 'Share',
    shareAs: 'Share as',
    save: 'Save to Photos',
    saved: 'Saved to Photos',
    notHandedOver: 'That did not work. Please try again.',
    copied: 'Copied',
    openWeChat: 'Open WeChat',
    noWeChat: 'WeChat is not installed',
    deniedTitle: 'Allow access to Photos',
    deniedMessage:
      'Huoyuan saves images to Photos so that you can send them in WeChat. Allow it in Settings, then try again.',
    openSettings: 'Open Settings',
    notNow: 'Not now',
  },
  zh: {
    copy: '复制',
    share: '分享',
    shareAs: '分享方式',
    save: '保存到相册',
    saved: '已保存到相册',
    notHandedOver: '操作未成功，请重试。',
    copied: '已复制',
    openWeChat: '打开微信',
    noWeChat: '未安装微信',
    deniedTitle: '请允许访问相册',
    deniedMessage: '图片需要先保存到相册，才能在微信里发送。请在设置中允许后重试。',
    openSettings: '去设置',
    notNow: '暂不',
  },
});

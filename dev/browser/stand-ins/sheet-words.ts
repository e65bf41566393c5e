const english = {
  targets: {
    share: { title: 'Share', note: 'A phone’s share sheet would get this.', done: 'Done' },
    photos: { title: 'Save to Photos', note: 'A phone would save these, in order.', done: 'Done' },
    settings: { title: 'Settings', note: 'A phone would open its Settings.', done: 'Allow Photos' },
    weChat: { title: 'WeChat', note: 'A phone would now be in WeChat.', done: 'Back to Huoyuan' },
  },
  standIn: 'Stand-in',
  cancel: 'Cancel',
  download: 'Download',
  image: (position: number, count: number) => `Image ${position} of ${count}`,
};

const chinese: typeof english = {
  targets: {
    share: { title: '分享', note: '手机的分享面板会收到以下内容。', done: '完成' },
    photos: { title: '保存到相册', note: '手机会按顺序保存以下图片。', done: '完成' },
    settings: { title: '设置', note: '手机此时会打开系统设置。', done: '允许访问相册' },
    weChat: { title: '微信', note: '手机此时会打开微信。', done: '返回货源' },
  },
  standIn: '模拟',
  cancel: '取消',
  download: '下载',
  image: (position, count) => `第 ${position} 张，共 ${count} 张`,
};

/** A system sheet speaks the device's language, whichever one the app is set to. */
export const words = navigator.language.startsWith('zh') ? chinese : english;

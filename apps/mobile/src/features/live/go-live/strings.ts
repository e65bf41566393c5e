import { defineStrings } from '../../../i18n/strings';

export const goLiveStrings = defineStrings({
  en: {
    goLive: 'Go Live',
    title: 'Title',
    titleExample: 'New spring dresses',
    saveTitle: 'Save title',
    getKey: 'Get stream key',
    howItWorks: 'You stream from OBS or another encoder. Nobody can watch until you tap Start.',
    notStarted: 'Not started: nobody can watch yet',
    start: 'Start',
    end: 'End',
    discard: 'Discard',
    openRoom: 'Open room',
    endQuestion: {
      title: 'End the stream?',
      message: 'Chat closes, your encoder is disconnected, and this stream key stops working.',
      confirmLabel: 'End stream',
    },
    discardQuestion: {
      title: 'Discard this stream?',
      message: 'Its stream key stops working.',
      confirmLabel: 'Discard stream',
    },
    endedBy: {
      host: 'Your last stream has ended',
      silence: 'Your last stream ended after two minutes without video',
      operator: 'The platform ended your last stream',
    },
    shopSuspended: 'Your shop is suspended, so it cannot go live',

    pin: 'Pin products',
    pinHint: 'The first one is shown over your video.',
    showFirst: (title: string) => `Show first: ${title}`,
    unpin: (title: string) => `Unpin ${title}`,
    unpinned: 'Unpinned',
    noProducts: 'No published products found',
    noProductsHint: 'Only products on sale can be pinned. Publish them in Products.',
    done: (count: number, max: number) => `Done (${count} of ${max})`,

    encoder: 'Encoder',
    encoderStates: {
      absent: 'Not connected',
      connected: 'Connected, no video yet',
      streaming: 'Receiving video',
    },
    server: 'Server',
    streamKey: 'Stream key',
    copyBoth: 'Copy both for your computer',
    encoderHint:
      'In OBS, open Settings › Stream › Custom and paste both. Use H.264, AAC and a keyframe interval of 1 second. Keep the key secret.',
    longKeyframes: (interval: number, delay: number) =>
      `Keyframes are ${interval} s apart, so viewers are about ${delay} s behind. Set the keyframe interval to 1 s.`,
    unsupportedCodec: (codec: string) =>
      `${codec} is not supported. Set your encoder to H.264 video and AAC audio.`,
    keyframesTooRare: 'Your encoder sends keyframes too rarely. Set the keyframe interval to 1 s.',
    damaged: 'Your encoder sent damaged audio or video. Restart it.',
  },
  zh: {
    goLive: '开播',
    title: '直播标题',
    titleExample: '春装上新，工厂直供',
    saveTitle: '保存标题',
    getKey: '获取推流码',
    howItWorks: '请用 OBS 等推流软件直播。点“开始直播”之前，没有人能看到画面。',
    notStarted: '尚未开始，观众还看不到',
    start: '开始直播',
    end: '结束直播',
    discard: '放弃',
    openRoom: '进入直播间',
    endQuestion: {
      title: '结束本场直播？',
      message: '聊天将关闭，推流将断开，推流码随即失效。',
      confirmLabel: '结束直播',
    },
    discardQuestion: {
      title: '放弃本场直播？',
      message: '推流码将随即失效。',
      confirmLabel: '放弃直播',
    },
    endedBy: {
      host: '上一场直播已结束',
      silence: '上一场直播因两分钟没有画面而结束',
      operator: '上一场直播已被平台关闭',
    },
    shopSuspended: '店铺已被停用，无法开播',

    pin: '添加商品',
    pinHint: '排在第一的商品会显示在直播画面上。',
    showFirst: (title) => `置顶：${title}`,
    unpin: (title) => `移除${title}`,
    unpinned: '已移除',
    noProducts: '没有找到在售商品',
    noProductsHint: '只能添加出售中的商品，请先到“商品”页上架。',
    done: (count, max) => `完成（${count}/${max}）`,

    encoder: '推流',
    encoderStates: { absent: '未连接', connected: '已连接，暂无画面', streaming: '已收到画面' },
    server: '服务器',
    streamKey: '推流码',
    copyBoth: '一起复制，发到电脑',
    encoderHint:
      '在 OBS 中打开“设置 › 直播 › 自定义”，粘贴以上两项。请用 H.264 和 AAC，关键帧间隔设为 1 秒。推流码请勿外泄。',
    longKeyframes: (interval, delay) =>
      `关键帧间隔为 ${interval} 秒，观众会延迟约 ${delay} 秒。请把关键帧间隔设为 1 秒。`,
    unsupportedCodec: (codec) => `不支持 ${codec}。请把视频编码设为 H.264，音频编码设为 AAC。`,
    keyframesTooRare: '关键帧间隔过长，请设为 1 秒。',
    damaged: '收到的音视频数据已损坏，请重启推流软件。',
  },
});

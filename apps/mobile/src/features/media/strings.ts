import { MAX_IMAGE_BYTES, MAX_VIDEO_BYTES, MEGABYTE } from '@huoyuan/contract/endpoints/media';
import { defineStrings } from '../../i18n/strings';

const IMAGE_LIMIT = `${MAX_IMAGE_BYTES / MEGABYTE} MB`;
const VIDEO_LIMIT = `${MAX_VIDEO_BYTES / MEGABYTE} MB`;

export const mediaStrings = defineStrings({
  en: {
    image: {
      add: 'Add photos',
      name: (place: number) => `Photo ${place}`,
      removed: 'Photo removed',
      tooLarge: (file: string) => `${file} is over ${IMAGE_LIMIT}.`,
      wrongType: (file: string) => `${file} is not a JPEG, PNG or WebP image.`,
    },
    video: {
      add: 'Add a video',
      name: 'Video',
      hint: `MP4 or MOV, up to ${VIDEO_LIMIT}`,
      removed: 'Video removed',
      tooLarge: (file: string) => `${file} is over ${VIDEO_LIMIT}.`,
      wrongType: (file: string) => `${file} is not an MP4 or MOV video.`,
    },
    cover: 'Cover',
    makeCover: 'Make cover',
    moveEarlier: 'Move earlier',
    moveLater: 'Move later',
    reorderHint: 'Tap a photo to move it.',
    uploaded: 'Uploaded',
    retryNamed: (name: string) => `Retry ${name}`,
    remove: (name: string) => `Remove ${name}`,
    uploading: (name: string) => `Uploading ${name}`,
    failed: (name: string, reason: string) => `${name}: ${reason}`,
    pickFailed: 'Your library could not be opened. Try again.',
    problems: {
      uploadExpired: 'The upload was interrupted. Try again.',
      alreadyUploaded: 'The upload was interrupted. Try again.',
      notAsDeclared: 'The upload was interrupted. Try again.',
      unreadableFile: 'The file is damaged, or is not what its name says. Choose another.',
      tooManyPixels: 'It has too many pixels. Choose a smaller copy.',
      unplayableVideo: 'Phones cannot play it. Export it as H.264 with AAC sound.',
      fileGone: 'The file is no longer on this phone. Remove it and add it again.',
    },
  },
  zh: {
    image: {
      add: '添加图片',
      name: (place) => `第 ${place} 张图`,
      removed: '已删除图片',
      tooLarge: (file) => `${file} 超过 ${IMAGE_LIMIT}。`,
      wrongType: (file) => `${file} 不是 JPEG、PNG 或 WebP 图片。`,
    },
    video: {
      add: '添加视频',
      name: '视频',
      hint: `MP4 或 MOV，不超过 ${VIDEO_LIMIT}`,
      removed: '已删除视频',
      tooLarge: (file) => `${file} 超过 ${VIDEO_LIMIT}。`,
      wrongType: (file) => `${file} 不是 MP4 或 MOV 视频。`,
    },
    cover: '封面',
    makeCover: '设为封面',
    moveEarlier: '前移',
    moveLater: '后移',
    reorderHint: '点按图片可调整顺序。',
    uploaded: '已上传',
    retryNamed: (name) => `重新上传${name}`,
    remove: (name) => `删除${name}`,
    uploading: (name) => `正在上传${name}`,
    failed: (name, reason) => `${name}：${reason}`,
    pickFailed: '无法打开相册，请重试。',
    problems: {
      uploadExpired: '上传中断，请重试。',
      alreadyUploaded: '上传中断，请重试。',
      notAsDeclared: '上传中断，请重试。',
      unreadableFile: '文件已损坏或格式不符，请换一个。',
      tooManyPixels: '像素过高，请缩小后再上传。',
      unplayableVideo: '手机无法播放，请导出为 H.264 + AAC 格式。',
      fileGone: '手机上已找不到该文件，请删除后重新添加。',
    },
  },
});

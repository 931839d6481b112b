import { type mediaContract, mediaLimits } from '@expat/contract/media';
import { defineStrings, type ErrorWording } from '../../i18n';

export const useStrings = defineStrings('media', {
  addPhoto: { en: 'Add photo', zh: '添加照片' },
  addVideo: { en: 'Add video', zh: '添加视频' },
  takePhoto: { en: 'Take a photo', zh: '拍照' },
  recordVideo: { en: 'Record a video', zh: '拍视频' },
  chooseFromLibrary: { en: 'Choose from library', zh: '从相册选择' },
  cameraDenied: { en: 'Camera access is off', zh: '未开启相机权限' },
  libraryDenied: { en: 'Photo access is off', zh: '未开启相册权限' },
  howToAllow: {
    en: 'To turn it on, open your phone’s Settings, choose Expat Social and allow it there. You can also continue without a photo or video.',
    zh: '请在手机“设置”中找到“Expat 社交”并开启权限。也可以不添加，直接继续。',
  },
  openSettings: { en: 'Open Settings', zh: '前往设置' },
  continueWithout: { en: 'Continue without', zh: '暂不添加' },
  pickFailed: {
    en: 'That couldn’t be added. Try again, or choose another.',
    zh: '添加失败，请重试或换一个。',
  },
  photoNumber: { en: 'Photo {{number}} of {{total}}', zh: '第 {{number}} 张照片，共 {{total}} 张' },
  removePhoto: { en: 'Remove photo {{number}}', zh: '移除第 {{number}} 张照片' },
  moveToFront: { en: 'Move to the front', zh: '移到最前' },
  view: { en: 'View', zh: '查看大图' },
  playVideo: { en: 'Play video', zh: '播放视频' },
  playbackFailed: { en: 'This video couldn’t be loaded. Tap to try again.', zh: '视频加载失败，点按重试。' },
  previousPhoto: { en: 'Previous photo', zh: '上一张' },
  nextPhoto: { en: 'Next photo', zh: '下一张' },
});

export const errors: ErrorWording<typeof mediaContract> = {
  photo_unreadable: {
    en: 'That photo is damaged or isn’t a JPEG, PNG, WebP or HEIC. Choose another.',
    zh: '照片已损坏，或不是 JPEG、PNG、WebP、HEIC 格式，请换一张。',
  },
  photo_too_large: {
    en: `A photo can be up to {{photoMegabytes}} MB and ${mediaLimits.photoMegapixels} megapixels. Choose a smaller one.`,
    zh: `照片不能超过 {{photoMegabytes}} MB 或 ${mediaLimits.photoMegapixels / 100} 亿像素，请换一张小一些的。`,
  },
  video_unreadable: {
    en: 'That video is damaged or isn’t an MP4 or MOV. Choose another.',
    zh: '视频已损坏，或不是 MP4、MOV 格式，请换一个。',
  },
  video_too_large: {
    en: 'A video can be up to {{videoMegabytes}} MB. Choose a smaller one.',
    zh: '视频不能超过 {{videoMegabytes}} MB，请换一个小一些的。',
  },
  video_too_long: {
    en: 'A video can be up to 3 minutes long. Trim it or choose another.',
    zh: '视频最长 3 分钟，请剪短或换一个。',
  },
};

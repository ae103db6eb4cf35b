import type {StringTable} from '../stringTable';

export const share = {
  audio: {zh: '语音', en: 'Audio', lo: 'ສຽງ'},
  audioUnavailable: {
    zh: '现在取不到语音文件，只能分享文字。',
    en: 'No audio file is available right now, so only text can be shared.',
    lo: 'ຕອນນີ້ບໍ່ມີໄຟລ໌ສຽງ ຈຶ່ງແບ່ງປັນໄດ້ແຕ່ຂໍ້ຄວາມ.',
  },
  failed: {
    zh: '分享没有成功，请重试',
    en: 'Sharing didn’t work. Try again.',
    lo: 'ແບ່ງປັນບໍ່ສຳເລັດ. ກະລຸນາລອງໃໝ່.',
  },
  text: {zh: '文字', en: 'Text', lo: 'ຂໍ້ຄວາມ'},
  title: {zh: '分享', en: 'Share', lo: 'ແບ່ງປັນ'},
} satisfies StringTable;

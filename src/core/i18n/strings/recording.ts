import type {StringTable} from '../stringTable';

export const recording = {
  failure_interrupted: {
    zh: '录音被打断了，请再说一遍',
    en: 'The recording was interrupted. Say it again.',
    lo: 'ການອັດສຽງຖືກຂັດ. ກະລຸນາເວົ້າອີກເທື່ອໜຶ່ງ.',
  },
  failure_unavailable: {
    zh: '没能录音，请再试一次',
    en: 'Couldn’t record. Try again.',
    lo: 'ອັດສຽງບໍ່ໄດ້. ກະລຸນາລອງໃໝ່.',
  },
  holdToTalk: {zh: '按住说话', en: 'Hold to talk', lo: 'ກົດເພື່ອເວົ້າ'},
  inProgress: {zh: '正在录音', en: 'Recording', lo: 'ກຳລັງອັດສຽງ'},
  noSpeech: {zh: '没听清', en: 'Didn’t catch that', lo: 'ຟັງບໍ່ຊັດ'},
  releaseToFinish: {zh: '松开结束', en: 'Release to finish', lo: 'ປ່ອຍເມື່ອຈົບ'},
  talkHint: {
    zh: '也可以点一下开始，再点一下结束',
    en: 'Or tap once to start and again to finish',
    lo: 'ກົດຄ້າງໄວ້ ຫຼື ແຕະເພື່ອເລີ່ມ ແລ້ວແຕະອີກເພື່ອຈົບ',
  },
  tapToFinish: {zh: '点击结束', en: 'Tap to finish', lo: 'ແຕະເມື່ອຈົບ'},
} satisfies StringTable;

import type {StringTable} from '../stringTable';

export const conversation = {
  alternativesTitle: {
    zh: '请选一句，或再说一遍',
    en: 'Pick one, or say it again',
    lo: 'ເລືອກ ຫຼື ເວົ້າໃໝ່',
  },
  compose: {
    zh: '打字或选常用语',
    en: 'Type or pick a phrase',
    lo: 'ພິມ ຫຼື ເລືອກເອົາ',
  },
  emptyHint: {
    zh: '按住或点一下按钮说话。',
    en: 'Hold the button and talk, or tap it to start.',
    lo: 'ກົດປຸ່ມຄ້າງໄວ້ແລ້ວເວົ້າ.',
  },
  emptyTitle: {zh: '请说中文', en: 'Speak your language', lo: 'ເຊີນເວົ້າພາສາລາວ'},
  noSpeechHint: {
    zh: '请靠近一点再说，或点键盘按钮输入。',
    en: 'Move closer and say it again, or use the keyboard button.',
    lo: 'ເວົ້າໃກ້ໆອີກເທື່ອ ຫຼື ກົດປຸ່ມແປ້ນພິມ.',
  },
  offlineHint: {
    zh: '点键盘按钮选常用语，没有网络也能翻译。',
    en: 'Use the keyboard button for phrases that work offline.',
    lo: 'ບໍ່ມີເນັດກໍເລືອກປະໂຫຍກໄດ້ຢູ່ປຸ່ມແປ້ນພິມ.',
  },
  otherIsTalking: {
    zh: '对方正在说话…',
    en: 'They are talking…',
    lo: 'ອີກຝ່າຍກຳລັງເວົ້າ…',
  },
  phrasesOnly: {
    zh: '能听懂日常用语',
    en: 'Knows everyday phrases',
    lo: 'ເຂົ້າໃຈປະໂຫຍກທົ່ວໄປ',
  },
  recognizing: {zh: '正在识别', en: 'Recognising', lo: 'ກຳລັງຖອດສຽງ'},
  replay: {zh: '重播上一句', en: 'Replay the last turn', lo: 'ຟັງຄືນ'},
  send: {zh: '翻译并播放', en: 'Translate and play', lo: 'ແປ ແລະ ອ່ານອອກສຽງ'},
  swapSides: {zh: '交换上下两边', en: 'Swap sides', lo: 'ສະຫຼັບເບື້ອງ'},
} satisfies StringTable;

import type {StringTable} from '../stringTable';

export const audio = {
  failed: {
    zh: '暂时无法播放，请检查网络后重试',
    en: 'Can’t play this now. Check your connection.',
    lo: 'ຫຼິ້ນສຽງບໍ່ໄດ້. ກະລຸນາກວດເບິ່ງເນັດ.',
  },
  noLaoVoice: {
    zh: '这部手机没有老挝语语音，将使用占芭的合成语音。',
    en: 'This phone has no Lao voice, so Champa’s synthetic voice is used.',
    lo: 'ໂທລະສັບນີ້ບໍ່ມີສຽງພາສາລາວ ຈຶ່ງໃຊ້ສຽງສັງເຄາະຂອງຈຳປາ.',
  },
  play: {zh: '播放', en: 'Play', lo: 'ຟັງ'},
  playSlowly: {zh: '慢速', en: 'Slow', lo: 'ຟັງຊ້າ'},
  stop: {zh: '停止', en: 'Stop', lo: 'ຢຸດ'},
  voice_device: {zh: '手机语音', en: 'Phone voice', lo: 'ສຽງໂທລະສັບ'},
  voice_recorded: {zh: '真人录音', en: 'Human recording', lo: 'ສຽງຄົນແທ້'},
  voice_synthetic: {zh: '合成语音', en: 'Synthetic voice', lo: 'ສຽງສັງເຄາະ'},
} satisfies StringTable;

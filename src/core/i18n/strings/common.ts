import type {StringTable} from '../stringTable';

export const common = {
  appName: {zh: '占芭', en: 'Champa', lo: 'ຈຳປາ'},
  back: {zh: '返回', en: 'Back', lo: 'ກັບຄືນ'},
  cancel: {zh: '取消', en: 'Cancel', lo: 'ຍົກເລີກ'},
  close: {zh: '关闭', en: 'Close', lo: 'ປິດ'},
  copied: {zh: '已复制', en: 'Copied', lo: 'ສຳເນົາແລ້ວ'},
  copy: {zh: '复制', en: 'Copy', lo: 'ສຳເນົາ'},
  date: {
    zh: '{{year}}年{{month}}月{{day}}日',
    en: '{{day}}/{{month}}/{{year}}',
    lo: '{{day}}/{{month}}/{{year}}',
  },
  delete: {zh: '删除', en: 'Delete', lo: 'ລຶບ'},
  language_lo: {zh: '老挝语', en: 'Lao', lo: 'ລາວ'},
  language_zh: {zh: '中文', en: 'Chinese', lo: 'ຈີນ'},
  loading: {zh: '正在加载', en: 'Loading', lo: 'ກຳລັງໂຫຼດ'},
  retry: {zh: '重试', en: 'Retry', lo: 'ລອງໃໝ່'},
  swapLanguages: {zh: '互换语言', en: 'Swap languages', lo: 'ສະຫຼັບພາສາ'},
  tabDictionary: {zh: '词典', en: 'Dictionary', lo: 'ຄຳສັບ'},
  tabLearn: {zh: '学习', en: 'Learn', lo: 'ຮຽນ'},
  tabMe: {zh: '我的', en: 'Me', lo: 'ຂ້ອຍ'},
  tabTranslate: {zh: '翻译', en: 'Translate', lo: 'ແປ'},
  today: {zh: '今天', en: 'Today', lo: 'ມື້ນີ້'},
  yesterday: {zh: '昨天', en: 'Yesterday', lo: 'ມື້ວານ'},
} satisfies StringTable;

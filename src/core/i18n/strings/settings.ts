import type {StringTable} from '../stringTable';

export const settings = {
  fontScale: {zh: '字号', en: 'Text size', lo: 'ຂະໜາດຕົວໜັງສື'},
  mode: {zh: '日夜模式', en: 'Day and night', lo: 'ກາງເວັນ ແລະ ກາງຄືນ'},
  mode_day: {zh: '日间', en: 'Day', lo: 'ກາງເວັນ'},
  mode_night: {zh: '夜间', en: 'Night', lo: 'ກາງຄືນ'},
  mode_system: {zh: '跟随系统', en: 'System', lo: 'ຕາມລະບົບ'},
  sampleLetter: {zh: '字', en: 'A', lo: 'ກ'},
  start: {zh: '开始使用', en: 'Get started', lo: 'ເລີ່ມໃຊ້'},
  theme: {zh: '主题', en: 'Theme', lo: 'ສີຂອງແອັບ'},
  theme_ink: {zh: '墨色·高对比', en: 'Ink, high contrast', lo: 'ມຶກ ຄົມຊັດ'},
  theme_jade: {zh: '翡翠', en: 'Jade', lo: 'ຢົກ'},
  theme_sun: {zh: '暖阳', en: 'Sun', lo: 'ຕາເວັນ'},
  title: {zh: '设置', en: 'Settings', lo: 'ຕັ້ງຄ່າ'},
  uiLanguage: {zh: '界面语言', en: 'Language', lo: 'ພາສາຂອງແອັບ'},
  welcomeHint: {
    zh: '中老互译，边用边学老挝语',
    en: 'Translate Chinese and Lao, and learn Lao as you go',
    lo: 'ແປພາສາຈີນ–ລາວ ແລະ ຮຽນພາສາໄປພ້ອມກັນ',
  },
  welcomeTitle: {
    zh: '欢迎使用占芭',
    en: 'Welcome to Champa',
    lo: 'ຍິນດີຕ້ອນຮັບສູ່ຈຳປາ',
  },
} satisfies StringTable;

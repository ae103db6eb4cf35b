import type {StringTable} from '../stringTable';

export const translate = {
  camera: {zh: '拍照翻译', en: 'Camera', lo: 'ແປຈາກຮູບ'},
  cameraHint: {
    zh: '菜单、路牌、文件',
    en: 'Menus, signs, papers',
    lo: 'ເມນູ, ປ້າຍ, ເອກະສານ',
  },
  clear: {zh: '清空输入', en: 'Clear text', lo: 'ລຶບຂໍ້ຄວາມ'},
  conversation: {zh: '对话翻译', en: 'Conversation', lo: 'ສົນທະນາ'},
  conversationHint: {
    zh: '面对面交谈',
    en: 'Talk face to face',
    lo: 'ລົມກັນເຊິ່ງໜ້າ',
  },
  directionSwitched_lo: {
    zh: '已切换为老挝语译中文',
    en: 'Now translating Lao into Chinese',
    lo: 'ຕອນນີ້ແປລາວເປັນຈີນ',
  },
  directionSwitched_zh: {
    zh: '已切换为中文译老挝语',
    en: 'Now translating Chinese into Lao',
    lo: 'ຕອນນີ້ແປຈີນເປັນລາວ',
  },
  edit: {zh: '修改原文', en: 'Edit the text', lo: 'ແກ້ໄຂຂໍ້ຄວາມ'},
  flip: {zh: '转向对方', en: 'Turn it around', lo: 'ປິ້ນໃຫ້ອີກຝ່າຍເບິ່ງ'},
  fullScreen: {zh: '全屏展示', en: 'Show full screen', lo: 'ສະແດງເຕັມຈໍ'},
  inputLabel: {zh: '要翻译的文字', en: 'Text to translate', lo: 'ຂໍ້ຄວາມທີ່ຈະແປ'},
  method_dictionary: {
    zh: '词典词条',
    en: 'Dictionary word',
    lo: 'ຈາກວັດຈະນານຸກົມ',
  },
  method_phrasebook: {zh: '常用语', en: 'Common phrase', lo: 'ປະໂຫຍກທີ່ໃຊ້ເລື້ອຍ'},
  method_rules: {zh: '机器翻译', en: 'Machine translation', lo: 'ແປດ້ວຍເຄື່ອງ'},
  offlineHint: {
    zh: '单词和常用语可离线翻译。',
    en: 'Words and common phrases work offline.',
    lo: 'ຄຳສັບ ແລະ ປະໂຫຍກທົ່ວໄປ ແປໄດ້ໂດຍບໍ່ໃຊ້ເນັດ.',
  },
  placeholder_lo: {zh: '输入老挝语', en: 'Type in Lao', lo: 'ພິມພາສາລາວ'},
  placeholder_zh: {zh: '输入中文', en: 'Type in Chinese', lo: 'ພິມພາສາຈີນ'},
  relatedPhrases: {
    zh: '相关常用语',
    en: 'Related phrases',
    lo: 'ປະໂຫຍກທີ່ກ່ຽວຂ້ອງ',
  },
  starterPhrases: {zh: '开口就能用', en: 'Handy phrases', lo: 'ປະໂຫຍກທີ່ໃຊ້ໄດ້ເລີຍ'},
  tooLong: {
    zh: '最多 {{maximum}} 个字，请删掉 {{excess}} 个。',
    en: 'The limit is {{maximum}} characters. Remove {{excess}}.',
    lo: 'ສູງສຸດ {{maximum}} ຕົວ. ລຶບອອກ {{excess}} ຕົວ.',
  },
  translating: {zh: '正在翻译', en: 'Translating', lo: 'ກຳລັງແປ'},
  unknownWords: {
    zh: '这些词没有译出，已按原样保留：{{words}}',
    en: 'Not translated, and kept as typed: {{words}}',
    lo: 'ຄຳເຫຼົ່ານີ້ແປບໍ່ໄດ້ ຈຶ່ງຄົງໄວ້ຄືເກົ່າ: {{words}}',
  },
  unknownWordsShort: {
    zh: '未译出：{{words}}',
    en: 'Not translated: {{words}}',
    lo: 'ແປບໍ່ໄດ້: {{words}}',
  },
  untranslatedHint: {
    zh: '请检查拼写，或换一种简单的说法。',
    en: 'Check the spelling, or use simpler words.',
    lo: 'ກວດການສະກົດ ຫຼື ໃຊ້ຄຳທີ່ງ່າຍກວ່າ.',
  },
  untranslatedTitle: {
    zh: '暂时译不出这句话',
    en: 'We can’t translate this yet',
    lo: 'ຍັງແປຂໍ້ຄວາມນີ້ບໍ່ໄດ້',
  },
} satisfies StringTable;

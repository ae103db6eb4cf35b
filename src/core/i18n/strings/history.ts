import type {StringTable} from '../stringTable';

export const history = {
  clearAll: {zh: '全部清空', en: 'Clear all', lo: 'ລຶບທັງໝົດ'},
  clearMessage: {
    zh: '所有记录和保存的照片都会删除，无法恢复。收藏、星星和连续天数会保留。',
    en: 'Every item and saved photo is deleted for good. Favourites, stars and your streak stay.',
    lo: 'ປະຫວັດ ແລະ ຮູບທີ່ບັນທຶກໄວ້ຈະຖືກລຶບຖາວອນ. ລາຍການທີ່ມັກ, ດາວ ແລະ ມື້ຮຽນຕິດຕໍ່ກັນຍັງຢູ່.',
  },
  clearTitle: {
    zh: '清空全部历史？',
    en: 'Clear all history?',
    lo: 'ລຶບປະຫວັດທັງໝົດບໍ່?',
  },
  emptyAction: {zh: '去翻译', en: 'Translate now', lo: 'ໄປແປພາສາ'},
  emptyHint: {
    zh: '翻译会保存在这里，离线也能查看。',
    en: 'Your translations are kept here, and open without a connection.',
    lo: 'ຄຳແປຂອງເຈົ້າຈະເກັບໄວ້ບ່ອນນີ້ ແລະ ເປີດໄດ້ໂດຍບໍ່ໃຊ້ເນັດ.',
  },
  emptyTitle: {
    zh: '还没有翻译记录',
    en: 'No translations yet',
    lo: 'ຍັງບໍ່ມີປະຫວັດການແປ',
  },
  mode_conversation: {zh: '对话', en: 'Conversation', lo: 'ສົນທະນາ'},
  mode_photo: {zh: '拍照', en: 'Photo', lo: 'ຮູບ'},
  mode_text: {zh: '文字', en: 'Text', lo: 'ຂໍ້ຄວາມ'},
  study: {zh: '学习', en: 'Study', lo: 'ການຮຽນ'},
  title: {zh: '历史', en: 'History', lo: 'ປະຫວັດ'},
  translations: {zh: '翻译', en: 'Translations', lo: 'ການແປ'},
} satisfies StringTable;

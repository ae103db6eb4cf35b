import type {StringTable} from '../stringTable';

export const favourites = {
  add: {zh: '收藏', en: 'Add to favourites', lo: 'ເພີ່ມໃສ່ລາຍການທີ່ມັກ'},
  emptyHint: {
    zh: '点一下单词或翻译旁的爱心，离线也能查看。',
    en: 'Tap the heart beside a word or translation to keep it, even offline.',
    lo: 'ແຕະຮູບຫົວໃຈຂ້າງຄຳສັບ ຫຼື ຄຳແປ ເພື່ອເກັບໄວ້ເບິ່ງຕອນບໍ່ມີເນັດ.',
  },
  emptyTitle: {zh: '还没有收藏', en: 'No favourites yet', lo: 'ຍັງບໍ່ມີລາຍການທີ່ມັກ'},
  filter_all: {zh: '全部', en: 'All', lo: 'ທັງໝົດ'},
  filter_phrase: {zh: '短语', en: 'Phrases', lo: 'ວະລີ'},
  filter_translation: {zh: '翻译', en: 'Translations', lo: 'ຄຳແປ'},
  filter_word: {zh: '单词', en: 'Words', lo: 'ຄຳສັບ'},
  openDictionary: {zh: '去查词典', en: 'Find a word', lo: 'ໄປຊອກຄຳສັບ'},
  remove: {
    zh: '取消收藏',
    en: 'Remove from favourites',
    lo: 'ເອົາອອກຈາກລາຍການທີ່ມັກ',
  },
  title: {zh: '收藏', en: 'Favourites', lo: 'ລາຍການທີ່ມັກ'},
} satisfies StringTable;

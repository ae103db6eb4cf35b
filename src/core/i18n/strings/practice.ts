import type {StringTable} from '../stringTable';

export const practice = {
  add: {zh: '加入练习', en: 'Add to practice', lo: 'ເພີ່ມໃສ່ບົດຝຶກ'},
  added: {
    zh: '这个词已在待练习的词里',
    en: 'This word is waiting in Practice.',
    lo: 'ຄຳນີ້ຢູ່ໃນບົດຝຶກແລ້ວ',
  },
  again: {zh: '再练一组', en: 'Practise more', lo: 'ຝຶກອີກ'},
  done: {zh: '完成', en: 'Done', lo: 'ສຳເລັດ'},
  dueTomorrow_one: {
    zh: '明天有 {{count}} 个词等你复习',
    en: '{{count}} word is due tomorrow.',
    lo: 'ມື້ອື່ນມີ {{count}} ຄຳໃຫ້ທວນຄືນ',
  },
  dueTomorrow_other: {
    zh: '明天有 {{count}} 个词等你复习',
    en: '{{count}} words are due tomorrow.',
    lo: 'ມື້ອື່ນມີ {{count}} ຄຳໃຫ້ທວນຄືນ',
  },
  finished: {zh: '练习完成！', en: 'Practice complete!', lo: 'ຝຶກສຳເລັດແລ້ວ!'},
  nothingDue: {
    zh: '该复习的词都练完了',
    en: 'Your reviews are up to date.',
    lo: 'ທວນຄືນຄົບທຸກຄຳແລ້ວ',
  },
  stillDue_one: {
    zh: '还有 {{count}} 个词要复习',
    en: '{{count}} more word is due.',
    lo: 'ຍັງມີ {{count}} ຄຳໃຫ້ທວນຄືນ',
  },
  stillDue_other: {
    zh: '还有 {{count}} 个词要复习',
    en: '{{count}} more words are due.',
    lo: 'ຍັງມີ {{count}} ຄຳໃຫ້ທວນຄືນ',
  },
} satisfies StringTable;

import type {StringTable} from '../stringTable';

export const errors = {
  busy: {
    zh: '现在用的人太多，请稍后重试',
    en: 'Champa is busy. Try again in a moment.',
    lo: 'ຕອນນີ້ມີຄົນໃຊ້ຫຼາຍ. ກະລຸນາລອງໃໝ່ອີກບຶດໜຶ່ງ.',
  },
  connection: {
    zh: '翻译需要网络连接',
    en: 'Translation needs a connection',
    lo: 'ການແປຕ້ອງໃຊ້ເນັດ',
  },
  crashHint: {
    zh: '你的记录都还在。',
    en: 'Your records are safe.',
    lo: 'ຂໍ້ມູນຂອງເຈົ້າຍັງຢູ່ຄົບ.',
  },
  crashTitle: {
    zh: '出了点问题',
    en: 'Something went wrong',
    lo: 'ມີບາງຢ່າງຜິດພາດ',
  },
  engineInitializing: {
    zh: '这项功能正在准备，请过一会儿再试',
    en: 'This is still being prepared. Try again shortly.',
    lo: 'ກຳລັງກະກຽມຢູ່. ກະລຸນາລອງໃໝ່ອີກບຶດໜຶ່ງ.',
  },
  engineUnavailable: {
    zh: '服务器暂时不提供这项功能',
    en: 'The server can’t do this right now',
    lo: 'ຕອນນີ້ເຊີບເວີຍັງໃຫ້ບໍລິການນີ້ບໍ່ໄດ້',
  },
  rejected: {
    zh: '服务器无法处理这些内容',
    en: 'The server couldn’t read this',
    lo: 'ເຊີບເວີອ່ານຂໍ້ມູນນີ້ບໍ່ໄດ້',
  },
  tooLarge: {
    zh: '内容太长或太大，请缩短后重试',
    en: 'This is too long or too large to send',
    lo: 'ຂໍ້ມູນຍາວ ຫຼື ໃຫຍ່ເກີນໄປ',
  },
} satisfies StringTable;

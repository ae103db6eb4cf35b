import type {StringTable} from '../stringTable';

export const levels = {
  allCourses: {zh: '看看其他课程', en: 'See all courses', lo: 'ເບິ່ງຫຼັກສູດອື່ນ'},
  allStars: {
    zh: '这一关的三颗星都到手了',
    en: 'You have all three stars for this level.',
    lo: 'ເຈົ້າໄດ້ຄົບສາມດາວໃນດ່ານນີ້ແລ້ວ',
  },
  answersToClear: {
    zh: '再答对 {{number}} 题就能过关',
    en: 'Get {{number}} more right to clear the level.',
    lo: 'ຕອບຖືກອີກ {{number}} ຂໍ້ ກໍຈະຜ່ານດ່ານ',
  },
  answersToNextStar: {
    zh: '再答对 {{number}} 题就有 {{stars}} 颗星',
    en: 'Get {{number}} more right for {{stars}} stars.',
    lo: 'ຕອບຖືກອີກ {{number}} ຂໍ້ ຈະໄດ້ {{stars}} ດາວ',
  },
  backToCourse: {zh: '返回课程', en: 'Back to the course', lo: 'ກັບໄປບົດຮຽນ'},
  bestResult: {zh: '最好成绩', en: 'Your best', lo: 'ຜົນດີທີ່ສຸດ'},
  nextLevel: {zh: '下一关', en: 'Next level', lo: 'ດ່ານຕໍ່ໄປ'},
  replay: {zh: '再玩一次', en: 'Play again', lo: 'ຫຼິ້ນອີກ'},
  titleCleared: {zh: '过关啦！', en: 'Level cleared!', lo: 'ຜ່ານດ່ານແລ້ວ!'},
  titleCourseComplete: {
    zh: '这门课学完啦！',
    en: 'Course complete!',
    lo: 'ຮຽນຈົບຫຼັກສູດແລ້ວ!',
  },
  titleFailed: {zh: '再接再厉', en: 'Keep going', lo: 'ພະຍາຍາມອີກ'},
  titlePerfect: {zh: '全对，太棒了！', en: 'Perfect!', lo: 'ເກັ່ງຫຼາຍ!'},
} satisfies StringTable;

import type {StringTable} from '../stringTable';

export const video = {
  failedHint: {
    zh: '请检查网络，或者先下载课程。',
    en: 'Check your connection, or download the course first.',
    lo: 'ກະລຸນາກວດເບິ່ງເນັດ ຫຼື ດາວໂຫຼດຫຼັກສູດກ່ອນ.',
  },
  failedLocalHint: {
    zh: '请重试，或者删除课程包后重新下载。',
    en: 'Try again, or delete the download and get it again.',
    lo: 'ລອງໃໝ່ ຫຼື ລຶບແລ້ວດາວໂຫຼດອີກເທື່ອ.',
  },
  failedTitle: {
    zh: '视频暂时无法播放',
    en: 'Can’t play this video',
    lo: 'ເປີດວິດີໂອບໍ່ໄດ້',
  },
  nextLine: {zh: '下一句', en: 'Next line', lo: 'ປະໂຫຍກຕໍ່ໄປ'},
  pause: {zh: '暂停', en: 'Pause', lo: 'ຢຸດຊົ່ວຄາວ'},
  pictureInPicture: {zh: '小窗播放', en: 'Picture in picture', lo: 'ເບິ່ງໃນຈໍນ້ອຍ'},
  play: {zh: '播放', en: 'Play', lo: 'ຫຼິ້ນ'},
  position: {zh: '播放进度', en: 'Position', lo: 'ຕຳແໜ່ງ'},
  previousLine: {zh: '上一句', en: 'Previous line', lo: 'ປະໂຫຍກກ່ອນໜ້າ'},
  replay: {zh: '再看一遍', en: 'Watch again', lo: 'ເບິ່ງອີກເທື່ອ'},
  speed: {
    zh: '播放速度 {{rate}}×',
    en: 'Speed {{rate}}×',
    lo: 'ຄວາມໄວ {{rate}}×',
  },
  transcript: {zh: '课文', en: 'Transcript', lo: 'ເນື້ອໃນບົດຮຽນ'},
} satisfies StringTable;

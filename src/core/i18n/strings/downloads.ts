import type {StringTable} from '../stringTable';

export const downloads = {
  browseCourses: {zh: '去看课程', en: 'Browse courses', lo: 'ເບິ່ງຫຼັກສູດ'},
  deleteMessage: {
    zh: '将腾出 {{size}} 空间。星星和学习进度都会保留。',
    en: 'This frees {{size}}. Your stars and progress are kept.',
    lo: 'ຈະໄດ້ພື້ນທີ່ຄືນ {{size}}. ດາວ ແລະ ຄວາມຄືບໜ້າຍັງຢູ່ຄືເກົ່າ.',
  },
  deleteTitle: {zh: '删除课程包？', en: 'Delete this download?', lo: 'ລຶບຊຸດນີ້ບໍ່?'},
  download: {zh: '下载', en: 'Download', lo: 'ດາວໂຫຼດ'},
  emptyHint: {
    zh: '下载课程后，离线也能看视频、闯关。',
    en: 'Download a course to use its words, videos and levels offline.',
    lo: 'ດາວໂຫຼດຫຼັກສູດ ເພື່ອຮຽນຄຳສັບ, ວິດີໂອ ແລະ ດ່ານ ໂດຍບໍ່ໃຊ້ເນັດ.',
  },
  emptyTitle: {zh: '还没有下载', en: 'No downloads yet', lo: 'ຍັງບໍ່ໄດ້ດາວໂຫຼດ'},
  failure_corrupt: {
    zh: '文件已损坏，请重新下载。',
    en: 'The file was damaged. Try again.',
    lo: 'ໄຟລ໌ເສຍຫາຍ. ກະລຸນາລອງໃໝ່.',
  },
  failure_interrupted: {
    zh: '下载中断了，重试会接着下载。',
    en: 'It was interrupted. Retry picks up where it stopped.',
    lo: 'ການດາວໂຫຼດຢຸດກາງຄັນ. ລອງໃໝ່ເພື່ອສືບຕໍ່.',
  },
  failure_noSpace: {
    zh: '手机空间不足，需要 {{size}}。',
    en: 'Not enough space. Your phone needs {{size}} free.',
    lo: 'ພື້ນທີ່ບໍ່ພໍ. ຕ້ອງມີບ່ອນຫວ່າງ {{size}}.',
  },
  oldVersionWorks: {
    zh: '已下载的版本仍然能学。',
    en: 'The version you have still works.',
    lo: 'ສະບັບເກົ່າຍັງຮຽນໄດ້.',
  },
  state_downloading: {
    zh: '正在下载课程包',
    en: 'Downloading',
    lo: 'ກຳລັງດາວໂຫຼດ',
  },
  state_failed: {zh: '下载失败', en: 'Download failed', lo: 'ດາວໂຫຼດບໍ່ສຳເລັດ'},
  state_none: {zh: '离线课程包', en: 'Study offline', lo: 'ຮຽນອອບລາຍ'},
  state_queued: {zh: '等待下载', en: 'Waiting to download', lo: 'ລໍຖ້າດາວໂຫຼດ'},
  state_ready: {
    zh: '已下载，可离线学习',
    en: 'Available offline',
    lo: 'ດາວໂຫຼດແລ້ວ',
  },
  state_stale: {zh: '有新版本', en: 'Update available', lo: 'ມີສະບັບໃໝ່'},
  notDownloaded: {zh: '未下载', en: 'Not downloaded', lo: 'ຍັງບໍ່ໄດ້ດາວໂຫຼດ'},
  title: {zh: '下载管理', en: 'Downloads', lo: 'ການດາວໂຫຼດ'},
  update: {zh: '更新', en: 'Update', lo: 'ອັບເດດ'},
  usedSpace: {
    zh: '课程包占用的空间',
    en: 'Used by courses on this phone',
    lo: 'ພື້ນທີ່ທີ່ຫຼັກສູດໃຊ້',
  },
} satisfies StringTable;

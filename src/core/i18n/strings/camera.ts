import type {StringTable} from '../stringTable';

export const camera = {
  accuracyHint: {
    zh: '机器翻译，价格和药量请对照照片核实。',
    en: 'Machine translation. Check prices and doses against the photo.',
    lo: 'ແປດ້ວຍເຄື່ອງ. ກະລຸນາທຽບລາຄາ ແລະ ປະລິມານຢາກັບຮູບ.',
  },
  blockLabel: {
    zh: '第 {{number}} 处文字',
    en: 'Text {{number}}',
    lo: 'ຂໍ້ຄວາມທີ {{number}}',
  },
  directionHint_lo: {
    zh: '自动识别文字，英文译成老挝语',
    en: 'English is translated into Lao',
    lo: 'ພາສາອັງກິດຈະແປເປັນລາວ',
  },
  directionHint_zh: {
    zh: '自动识别文字，英文译成中文',
    en: 'English is translated into Chinese',
    lo: 'ພາສາອັງກິດຈະແປເປັນຈີນ',
  },
  framingHint: {
    zh: '把文字放进框内',
    en: 'Fit the text in the frame',
    lo: 'ໃຫ້ຂໍ້ຄວາມຢູ່ໃນກອບ',
  },
  noTextHint: {
    zh: '靠近一点，拿稳手机，在亮处再拍。',
    en: 'Move closer, hold the phone steady and make sure there is enough light.',
    lo: 'ຫຍັບເຂົ້າໃກ້, ຖືໂທລະສັບໃຫ້ນິ້ງ ແລະ ຖ່າຍໃນບ່ອນທີ່ແຈ້ງ.',
  },
  noTextTitle: {zh: '没有找到文字', en: 'No text found', lo: 'ບໍ່ພົບຂໍ້ຄວາມ'},
  openInTranslate: {
    zh: '在翻译中修改',
    en: 'Edit in Translate',
    lo: 'ແກ້ໄຂໃນໜ້າແປ',
  },
  overlay: {zh: '图上显示译文', en: 'Text overlay', lo: 'ແປເທິງຮູບ'},
  photoFailed: {
    zh: '没能打开这张照片',
    en: 'Couldn’t open that photo',
    lo: 'ເປີດຮູບນີ້ບໍ່ໄດ້',
  },
  photoKept: {
    zh: '照片还在，不用重拍。',
    en: 'No need to retake the photo.',
    lo: 'ຮູບຍັງຢູ່, ບໍ່ຕ້ອງຖ່າຍໃໝ່.',
  },
  photoMissing: {
    zh: '照片已不在这部手机上，文字还在。',
    en: 'The photo is no longer on this phone. Its text is kept.',
    lo: 'ຮູບບໍ່ມີໃນໂທລະສັບນີ້ແລ້ວ ແຕ່ຂໍ້ຄວາມຍັງຢູ່.',
  },
  pickPhoto: {zh: '从相册选择', en: 'Choose a photo', lo: 'ເລືອກຮູບ'},
  reading: {zh: '正在识别文字…', en: 'Reading the text…', lo: 'ກຳລັງອ່ານຂໍ້ຄວາມ…'},
  retake: {zh: '重拍', en: 'Retake', lo: 'ຖ່າຍໃໝ່'},
  save: {zh: '保存到历史', en: 'Save to history', lo: 'ບັນທຶກໄວ້'},
  saved: {zh: '已保存', en: 'Saved', lo: 'ບັນທຶກແລ້ວ'},
  savedTitle: {zh: '保存的照片', en: 'Saved photo', lo: 'ຮູບທີ່ບັນທຶກໄວ້'},
  saveFailed: {
    zh: '没能保存，请检查手机的存储空间',
    en: 'Couldn’t save. Check the free space on your phone.',
    lo: 'ບັນທຶກບໍ່ໄດ້. ກະລຸນາກວດເບິ່ງພື້ນທີ່ຫວ່າງໃນໂທລະສັບ.',
  },
  takePhoto: {zh: '按下快门', en: 'Take photo', lo: 'ຖ່າຍຮູບ'},
  torch: {zh: '手电筒', en: 'Torch', lo: 'ໄຟສາຍ'},
  unavailableHint: {
    zh: '相机可能被占用，也可以从相册选择。',
    en: 'Another app may be using it. You can also choose a photo.',
    lo: 'ອາດມີແອັບອື່ນໃຊ້ກ້ອງຢູ່. ລອງເລືອກຮູບແທນ.',
  },
  unavailableTitle: {
    zh: '相机打不开',
    en: 'The camera didn’t start',
    lo: 'ເປີດກ້ອງບໍ່ໄດ້',
  },
  unsupported: {
    zh: '这段文字无法翻译',
    en: 'Can’t translate this text',
    lo: 'ແປຂໍ້ຄວາມນີ້ບໍ່ໄດ້',
  },
  uploading: {zh: '正在发送照片…', en: 'Sending photo…', lo: 'ກຳລັງສົ່ງຮູບ…'},
  zoomIn: {zh: '放大', en: 'Zoom in', lo: 'ຂະຫຍາຍ'},
  zoomOut: {zh: '缩小', en: 'Zoom out', lo: 'ຫຍໍ້'},
} satisfies StringTable;

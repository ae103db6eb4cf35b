import type {StringTable} from '../stringTable';

export const permissions = {
  message_camera: {
    zh: '在设置里允许使用相机，就能拍照翻译。',
    en: 'Allow the camera in Settings to translate menus, signs and papers.',
    lo: 'ອະນຸຍາດໃຫ້ໃຊ້ກ້ອງໃນການຕັ້ງຄ່າ ເພື່ອແປເມນູ, ປ້າຍ ແລະ ເອກະສານ.',
  },
  message_microphone: {
    zh: '请先在设置里允许使用麦克风。',
    en: 'Allow the microphone in Settings so that Champa can hear you.',
    lo: 'ອະນຸຍາດໃຫ້ໃຊ້ໄມ ເພື່ອໃຫ້ຈຳປາໄດ້ຍິນເຈົ້າ.',
  },
  openSettings: {zh: '打开设置', en: 'Open Settings', lo: 'ເປີດການຕັ້ງຄ່າ'},
  title_camera: {zh: '相机还没有开启', en: 'The camera is off', lo: 'ກ້ອງຍັງປິດຢູ່'},
  title_microphone: {
    zh: '麦克风还没有开启',
    en: 'The microphone is off',
    lo: 'ໄມຍັງປິດຢູ່',
  },
} satisfies StringTable;

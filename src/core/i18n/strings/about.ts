import type {StringTable} from '../stringTable';

export const about = {
  contentText: {
    zh: '词典、常用语和课程由 AI 模型编写，没有经过母语者审校。看病、签合同和涉及安全的事，请再找人确认。',
    en: 'The dictionary, phrases and courses are model-written, and no native speaker has reviewed them. For medicine, contracts and safety, confirm with a person.',
    lo: 'ຄຳສັບ, ປະໂຫຍກ ແລະ ບົດຮຽນຂຽນໂດຍ AI ແລະ ຍັງບໍ່ມີເຈົ້າຂອງພາສາກວດແກ້. ເລື່ອງຢາ, ສັນຍາ ແລະ ຄວາມປອດໄພ ກະລຸນາຖາມຄົນຄືນອີກ.',
  },
  contentTitle: {zh: '关于内容', en: 'About the content', lo: 'ກ່ຽວກັບເນື້ອໃນ'},
  creditsTitle: {
    zh: '开源许可与致谢',
    en: 'Licences and credits',
    lo: 'ໃບອະນຸຍາດ ແລະ ຄຳຂອບໃຈ',
  },
  privacyText: {
    zh: '不用注册。历史、收藏和学习进度只保存在这部手机和它的系统备份里。服务器处理完文字、照片和录音后不会保留。',
    en: 'There is no account. History, favourites and progress stay on this phone and in its system backup. The server keeps none of your text, photos or recordings.',
    lo: 'ບໍ່ຕ້ອງລົງທະບຽນ. ປະຫວັດ, ລາຍການທີ່ມັກ ແລະ ຜົນການຮຽນຢູ່ໃນໂທລະສັບນີ້ ແລະ ຂໍ້ມູນສຳຮອງຂອງເຄື່ອງເທົ່ານັ້ນ. ເຊີບເວີບໍ່ເກັບຂໍ້ຄວາມ, ຮູບ ຫຼື ສຽງຂອງເຈົ້າ.',
  },
  privacyTitle: {zh: '你的隐私', en: 'Your privacy', lo: 'ຄວາມເປັນສ່ວນຕົວ'},
  title: {zh: '关于占芭', en: 'About Champa', lo: 'ກ່ຽວກັບຈຳປາ'},
  version: {
    zh: '版本 {{version}}',
    en: 'Version {{version}}',
    lo: 'ເວີຊັນ {{version}}',
  },
  voiceText: {
    zh: '没有真人录音时，朗读和讲解课使用合成语音，并会注明。',
    en: 'Where no human recording exists, words and narrated lessons use a synthetic voice and are labelled so.',
    lo: 'ຖ້າບໍ່ມີສຽງຄົນແທ້ ຄຳສັບ ແລະ ບົດຮຽນຈະໃຊ້ສຽງສັງເຄາະ ພ້ອມມີປ້າຍບອກ.',
  },
  voiceTitle: {zh: '关于语音', en: 'About the voices', lo: 'ກ່ຽວກັບສຽງ'},
} satisfies StringTable;

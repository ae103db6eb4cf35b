import type {StringTable} from '../stringTable';

export const quiz = {
  accuracy: {zh: '正确率', en: 'Accuracy', lo: 'ຕອບຖືກ'},
  cannotListen: {zh: '现在不方便听', en: 'Can’t listen now', lo: 'ຕອນນີ້ຟັງບໍ່ໄດ້'},
  cannotSpeak: {zh: '现在不方便说', en: 'Can’t speak now', lo: 'ຕອນນີ້ເວົ້າບໍ່ໄດ້'},
  check: {zh: '检查', en: 'Check', lo: 'ກວດຄຳຕອບ'},
  combo: {
    zh: '连对 {{number}} 题',
    en: '{{number}} in a row',
    lo: 'ຖືກ {{number}} ຂໍ້ລຽນກັນ',
  },
  continue: {zh: '继续', en: 'Continue', lo: 'ຕໍ່ໄປ'},
  correct: {zh: '答对了！', en: 'Correct!', lo: 'ຖືກຕ້ອງ!'},
  deleteLetter: {
    zh: '删除上一个字母',
    en: 'Delete the last letter',
    lo: 'ລຶບຕົວສຸດທ້າຍ',
  },
  extraLetters: {
    zh: '多了：',
    en: 'Not needed:',
    lo: 'ເກີນ:',
  },
  faceDownCard: {
    zh: '第 {{number}} 张牌',
    en: 'Card {{number}}',
    lo: 'ບັດທີ {{number}}',
  },
  goalMet: {zh: '今日目标已完成', en: 'Today’s goal met', lo: 'ບັນລຸເປົ້າໝາຍມື້ນີ້'},
  goalProgress: {
    zh: '今天 {{minutes}} / {{goalMinutes}} 分钟',
    en: '{{minutes}} / {{goalMinutes}} min today',
    lo: 'ມື້ນີ້ {{minutes}} / {{goalMinutes}} ນາທີ',
  },
  gotIt: {zh: '记住了', en: 'Got it', lo: 'ຈື່ແລ້ວ'},
  heard: {
    zh: '听到的是：{{text}}',
    en: 'We heard: {{text}}',
    lo: 'ໄດ້ຍິນວ່າ: {{text}}',
  },
  leave: {zh: '退出', en: 'Leave', lo: 'ອອກ'},
  leaveMessage: {
    zh: '答过的词会计入复习，但这一轮下次要从头开始。',
    en: 'The words you answered are saved for review, but this round will start over.',
    lo: 'ຄຳທີ່ຕອບແລ້ວຈະເກັບໄວ້ທວນຄືນ ແຕ່ຮອບນີ້ຕ້ອງເລີ່ມໃໝ່.',
  },
  leaveTitle: {zh: '现在退出吗？', en: 'Leave now?', lo: 'ຈະອອກດຽວນີ້ບໍ່?'},
  matchHint: {
    zh: '拖动连线，或先后点两张卡片',
    en: 'Drag a line, or tap one card and then the other.',
    lo: 'ລາກເສັ້ນ ຫຼື ແຕະບັດເທື່ອລະໃບ',
  },
  memoryHint: {
    zh: '放心翻，翻开没见过的牌不算错',
    en: 'Explore freely: turning a new card is never a mistake.',
    lo: 'ປີ້ນບັດໃໝ່ໄດ້ເລີຍ ບໍ່ນັບວ່າຜິດ',
  },
  mismatched: {
    zh: '刚才配错的词：',
    en: 'You mixed up:',
    lo: 'ຄຳທີ່ຈັບຄູ່ຜິດ:',
  },
  missingLetters: {
    zh: '少了：',
    en: 'Missing:',
    lo: 'ຂາດ:',
  },
  newWord: {zh: '学个新词', en: 'A new word', lo: 'ຄຳສັບໃໝ່'},
  noSpeech: {
    zh: '没听清，请靠近手机再说一遍',
    en: 'Didn’t catch that. Move closer and say it again.',
    lo: 'ຟັງບໍ່ຊັດ. ເຂົ້າໃກ້ໂທລະສັບ ແລ້ວເວົ້າອີກ.',
  },
  notRecognized: {
    zh: '没听出你说的内容，和示范比一比吧',
    en: 'We couldn’t make it out. Compare it with the model.',
    lo: 'ຟັງບໍ່ອອກ. ລອງທຽບກັບສຽງຕົວຢ່າງ.',
  },
  noWeakWords: {
    zh: '每个词都答对了。到了该复习的时候，它们会出现在练习里。',
    en: 'You got every word right. Practice brings them back when they are due.',
    lo: 'ເຈົ້າຕອບຖືກທຸກຄຳ. ເມື່ອຮອດເວລາທວນຄືນ ຄຳເຫຼົ່ານີ້ຈະຢູ່ໃນບົດຝຶກ.',
  },
  playModel: {zh: '听示范', en: 'Model', lo: 'ສຽງຕົວຢ່າງ'},
  playRecording: {zh: '听自己', en: 'My voice', lo: 'ສຽງຂ້ອຍ'},
  progress: {zh: '答题进度', en: 'Questions answered', lo: 'ຂໍ້ທີ່ຕອບແລ້ວ'},
  prompt_handwrite: {
    zh: '描一描字母 {{letter}}',
    en: 'Trace the letter {{letter}}',
    lo: 'ຂຽນຕາມຕົວ {{letter}}',
  },
  prompt_listenPick: {
    zh: '选出你听到的词',
    en: 'Pick what you hear',
    lo: 'ເລືອກຄຳທີ່ໄດ້ຍິນ',
  },
  prompt_match: {
    zh: '把词和意思连起来',
    en: 'Match the pairs',
    lo: 'ຈັບຄູ່ຄຳກັບຄວາມໝາຍ',
  },
  prompt_memory: {
    zh: '翻牌找出每一对',
    en: 'Find the hidden pairs',
    lo: 'ປີ້ນບັດຊອກຫາຄູ່',
  },
  prompt_repeat: {
    zh: '听一听，跟着说',
    en: 'Listen and repeat',
    lo: 'ຟັງແລ້ວເວົ້າຕາມ',
  },
  prompt_spell: {zh: '拼出这个词', en: 'Spell the word', lo: 'ສະກົດຄຳນີ້'},
  pronunciationScore: {
    zh: '发音 {{score}}',
    en: 'Speech {{score}}',
    lo: 'ອອກສຽງ {{score}}',
  },
  recordingUnplayable: {
    zh: '这段录音无法播放',
    en: 'Can’t play your recording.',
    lo: 'ຫຼິ້ນສຽງທີ່ອັດບໍ່ໄດ້.',
  },
  replaced_microphone: {
    zh: '麦克风未开启，已换成别的题，不扣分',
    en: 'The microphone is off, so here is another question. No penalty.',
    lo: 'ໄມໂຄຣໂຟນປິດຢູ່ ຈຶ່ງປ່ຽນຄຳຖາມໃຫ້ ໂດຍບໍ່ຫັກຄະແນນ.',
  },
  replaced_server: {
    zh: '暂时无法评分，已换成别的题，不扣分',
    en: 'Speech can’t be scored now, so here is another question. No penalty.',
    lo: 'ຕອນນີ້ໃຫ້ຄະແນນສຽງບໍ່ໄດ້ ຈຶ່ງປ່ຽນຄຳຖາມໃຫ້ ໂດຍບໍ່ຫັກຄະແນນ.',
  },
  scoring: {zh: '正在评分', en: 'Scoring', lo: 'ກຳລັງໃຫ້ຄະແນນ'},
  segmentClear: {
    zh: '{{text}}：清楚',
    en: '{{text}}: clear',
    lo: '{{text}}: ຊັດເຈນ',
  },
  segmentWeak: {
    zh: '{{text}}：需要多练',
    en: '{{text}}: needs work',
    lo: '{{text}}: ຕ້ອງຝຶກຕື່ມ',
  },
  showHint: {zh: '看一眼', en: 'Take a peek', lo: 'ເບິ່ງຄຳນີ້'},
  spellPlaceholder: {
    zh: '按顺序点下面的字母',
    en: 'Tap the letters in order',
    lo: 'ແຕະຕົວອັກສອນຕາມລຳດັບ',
  },
  stay: {zh: '继续答题', en: 'Keep playing', lo: 'ຫຼິ້ນຕໍ່'},
  time: {zh: '用时', en: 'Time', lo: 'ເວລາ'},
  traceAccepted: {
    zh: '相似度 {{percent}}%',
    en: '{{percent}}% match',
    lo: 'ຄືກັນ {{percent}}%',
  },
  traceRejected: {
    zh: '相似度 {{percent}}%，需要 {{minPercent}}%',
    en: '{{percent}}% match; {{minPercent}}% passes',
    lo: 'ຄືກັນ {{percent}}%, ຕ້ອງໄດ້ {{minPercent}}%',
  },
  wrong: {zh: '不太对', en: 'Not quite', lo: 'ຍັງບໍ່ຖືກ'},
  wrongOrder: {
    zh: '字母都对，顺序不对',
    en: 'Right letters, wrong order',
    lo: 'ຕົວອັກສອນຖືກ ແຕ່ລຽງຜິດ',
  },
} satisfies StringTable;

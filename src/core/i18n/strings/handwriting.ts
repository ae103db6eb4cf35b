import type {StringTable} from '../stringTable';

export const handwriting = {
  canvas: {
    zh: '书写区：用手指描写 {{letter}}',
    en: 'Writing area: trace {{letter}} with your finger',
    lo: 'ບ່ອນຂຽນ: ໃຊ້ນິ້ວຂຽນຕາມຕົວ {{letter}}',
  },
  clear: {zh: '重写', en: 'Clear', lo: 'ຂຽນໃໝ່'},
  showStrokes: {zh: '看笔顺', en: 'Show strokes', lo: 'ເບິ່ງວິທີຂຽນ'},
} satisfies StringTable;

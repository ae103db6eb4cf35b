import {splitExample} from '../logic/courseContent';

it.each([
  ['between words', 'ມາ', 'ຂ້ອຍມາຊ້າ', ['ຂ້ອຍ', 'ມາ', 'ຊ້າ'], 'ຂ້ອຍ [ມາ] ຊ້າ'],
  ['before punctuation', 'ໄດ້', 'ໄດ້, ດີບໍ່?', ['ໄດ້', 'ດີ', 'ບໍ່'], '[ໄດ້], ດີ ບໍ່?'],
  ['beside a word that contains it', 'ດີ', 'ໂຊກດີດີ', ['ໂຊກດີ', 'ດີ'], 'ໂຊກດີ [ດີ]'],
  ['as two words', 'ກິນເຂົ້າ', 'ມາກິນເຂົ້າ', ['ມາ', 'ກິນ', 'ເຂົ້າ'], 'ມາ [ກິນ] [ເຂົ້າ]'],
  ['inside a compound', 'ຈີນ', 'ມາເມືອງຈີນ', ['ມາ', 'ເມືອງຈີນ'], 'ມາ [ເມືອງຈີນ]'],
])(
  'marks a headword that is written %s',
  (_, lao, exampleLao, exampleWords, expected) => {
    const parts = splitExample({lao, exampleLao, exampleWords});

    expect(
      parts
        .map(({text, isHeadword}) => (isHeadword ? `[${text}]` : text))
        .join(''),
    ).toBe(expected);
  },
);

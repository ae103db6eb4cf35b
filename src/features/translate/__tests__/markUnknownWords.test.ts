import {markUnknownWords} from '../logic/markUnknownWords';

function listMarkedTexts(text, unknownWords) {
  return markUnknownWords(text, unknownWords)
    .filter(span => span.isUnderlined)
    .map(span => span.text);
}

it('marks every occurrence of an unknown word', () => {
  expect(listMarkedTexts('ຊື້ 饕餮 ແລະ 饕餮', ['饕餮'])).toEqual([
    '饕餮',
    '饕餮',
  ]);
});

it('marks a longer word whole when a shorter one is part of it', () => {
  expect(listMarkedTexts('饕餮 ກັບ 饕', ['饕', '饕餮'])).toEqual(['饕餮', '饕']);
});

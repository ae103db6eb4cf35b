import {toByteArray} from 'base64-js';

import type {TranslateResponse} from '@core/api';
import type {Direction} from '@core/text';

export const EMPTY_TRANSLATION: TranslateResponse = {
  target: '',
  roman: '',
  translationMethod: 'rules',
  tokens: [],
  unknownWords: [],
  phrases: [],
};

const RELATED_PHRASES = [
  {
    id: 'canned',
    zh: '太贵了',
    lao: 'ແພງໂພດ',
    en: 'Too expensive',
    roman: 'pháeng phôot',
    pinyin: 'tài guì le',
  },
];

export const CANNED_TRANSLATIONS: Record<Direction, TranslateResponse> = {
  'zh-lo': {
    ...EMPTY_TRANSLATION,
    target: 'ຄຳແປຕົວຢ່າງ',
    roman: 'khám-pǎe tǔa-yaang',
    tokens: [
      {source: '译文', target: 'ຄຳແປ'},
      {source: '示例', target: 'ຕົວຢ່າງ'},
    ],
    phrases: RELATED_PHRASES,
  },
  'lo-zh': {
    ...EMPTY_TRANSLATION,
    target: '示例译文',
    roman: 'shìlì yìwén',
    tokens: [
      {source: 'ຕົວຢ່າງ', target: '示例'},
      {source: 'ຄຳແປ', target: '译文'},
    ],
    phrases: RELATED_PHRASES,
  },
};

/** 0.3 s of silence as AAC in an `.m4a` file. */
export const SILENT_CLIP = toByteArray(
  'AAAAHGZ0eXBNNEEgAAACAE00QSBpc29taXNvMgAAAAhmcmVlAAAAGG1kYXQBGCAHARggBwEYIAcBGCAHAAAC1m1vb3YAAABsbXZoZAAAAAAAAAAAAAAAAAAAA+gAAAEsAAEAAAEAAAAAAAAAAAAAAAABAAAAAAAAAAAAAAAAAAAAAQAAAAAAAAAAAAAAAAAAQAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAIAAAIldHJhawAAAFx0a2hkAAAAAwAAAAAAAAAAAAAAAQAAAAAAAAEsAAAAAAAAAAAAAAABAQAAAAABAAAAAAAAAAAAAAAAAAAAAQAAAAAAAAAAAAAAAAAAQAAAAAAAAAAAAAAAAAAAJGVkdHMAAAAcZWxzdAAAAAAAAAABAAABLAAABAAAAQAAAAABnW1kaWEAAAAgbWRoZAAAAAAAAAAAAAAAAAAAH0AAAA1gVcQAAAAAAC1oZGxyAAAAAAAAAABzb3VuAAAAAAAAAAAAAAAAU291bmRIYW5kbGVyAAAAAUhtaW5mAAAAEHNtaGQAAAAAAAAAAAAAACRkaW5mAAAAHGRyZWYAAAAAAAAAAQAAAAx1cmwgAAAAAQAAAQxzdGJsAAAAanN0c2QAAAAAAAAAAQAAAFptcDRhAAAAAAAAAAEAAAAAAAAAAAACABAAAAAAH0AAAAAAADZlc2RzAAAAAAOAgIAlAAEABICAgBdAFQAAAAAAH0AAAAErBYCAgAUViFblAAaAgIABAgAAACBzdHRzAAAAAAAAAAIAAAADAAAEAAAAAAEAAAFgAAAAHHN0c2MAAAAAAAAAAQAAAAEAAAAEAAAAAQAAABRzdHN6AAAAAAAAAAQAAAAEAAAAFHN0Y28AAAAAAAAAAQAAACwAAAAac2dwZAEAAAByb2xsAAAAAgAAAAH//wAAABxzYmdwAAAAAHJvbGwAAAABAAAABAAAAAEAAAA9dWR0YQAAADVtZXRhAAAAAAAAACFoZGxyAAAAAAAAAABtZGlyYXBwbAAAAAAAAAAAAAAAAAhpbHN0',
);

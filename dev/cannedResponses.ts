import {toByteArray} from 'base64-js';

import type {HealthResponse, PhotoResponse, TranslateResponse} from '@core/api';
import type {Direction, Language} from '@core/text';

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

export const CANNED_SPEECH: Record<Language, string> = {
  zh: '这是一句示例',
  lo: 'ນີ້ແມ່ນປະໂຫຍກຕົວຢ່າງ',
};

const MENU_LINES = [
  {sourceText: 'ປີ້ງໄກ່ 45.000', targetText: '烤鸡 45,000'},
  {sourceText: 'ເຂົ້າໜຽວ 10.000', targetText: '糯米饭 10,000'},
];

export const CANNED_PHOTO: PhotoResponse = {
  blocks: MENU_LINES.map((line, index) => {
    const box = {x: 100, y: 100 + 150 * index, w: 600, h: 100};
    const {x, y, w, h} = box;
    return {
      ...line,
      index,
      box,
      corners: [
        {x, y},
        {x: x + w, y},
        {x: x + w, y: y + h},
        {x, y: y + h},
      ],
      sourceLanguage: 'lo',
      targetLanguage: 'zh',
      unknownWords: [],
    };
  }),
};

const READY_ENGINE: HealthResponse['engines']['audio'] = {
  status: 'ready',
  missing: [],
};

export const CANNED_HEALTH: HealthResponse = {
  status: 'ok',
  database: 'ready',
  engines: {
    audio: READY_ENGINE,
    lessons: READY_ENGINE,
    photo: READY_ENGINE,
    speech: READY_ENGINE,
  },
  dictationLanguages: [],
  pendingTemplateCount: 0,
};

/** 0.3 s of silence as AAC in an `.m4a` file. */
export const SILENT_CLIP = toByteArray(
  'AAAAHGZ0eXBNNEEgAAACAE00QSBpc29taXNvMgAAAAhmcmVlAAAAGG1kYXQBGCAHARggBwEYIAcBGCAHAAAC1m1vb3YAAABsbXZoZAAAAAAAAAAAAAAAAAAAA+gAAAEsAAEAAAEAAAAAAAAAAAAAAAABAAAAAAAAAAAAAAAAAAAAAQAAAAAAAAAAAAAAAAAAQAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAIAAAIldHJhawAAAFx0a2hkAAAAAwAAAAAAAAAAAAAAAQAAAAAAAAEsAAAAAAAAAAAAAAABAQAAAAABAAAAAAAAAAAAAAAAAAAAAQAAAAAAAAAAAAAAAAAAQAAAAAAAAAAAAAAAAAAAJGVkdHMAAAAcZWxzdAAAAAAAAAABAAABLAAABAAAAQAAAAABnW1kaWEAAAAgbWRoZAAAAAAAAAAAAAAAAAAAH0AAAA1gVcQAAAAAAC1oZGxyAAAAAAAAAABzb3VuAAAAAAAAAAAAAAAAU291bmRIYW5kbGVyAAAAAUhtaW5mAAAAEHNtaGQAAAAAAAAAAAAAACRkaW5mAAAAHGRyZWYAAAAAAAAAAQAAAAx1cmwgAAAAAQAAAQxzdGJsAAAAanN0c2QAAAAAAAAAAQAAAFptcDRhAAAAAAAAAAEAAAAAAAAAAAACABAAAAAAH0AAAAAAADZlc2RzAAAAAAOAgIAlAAEABICAgBdAFQAAAAAAH0AAAAErBYCAgAUViFblAAaAgIABAgAAACBzdHRzAAAAAAAAAAIAAAADAAAEAAAAAAEAAAFgAAAAHHN0c2MAAAAAAAAAAQAAAAEAAAAEAAAAAQAAABRzdHN6AAAAAAAAAAQAAAAEAAAAFHN0Y28AAAAAAAAAAQAAACwAAAAac2dwZAEAAAByb2xsAAAAAgAAAAH//wAAABxzYmdwAAAAAHJvbGwAAAABAAAABAAAAAEAAAA9dWR0YQAAADVtZXRhAAAAAAAAACFoZGxyAAAAAAAAAABtZGlyYXBwbAAAAAAAAAAAAAAAAAhpbHN0',
);

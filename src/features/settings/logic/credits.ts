interface Credit {
  names: string;
  licence: string;
}

/** Third-party work in the app and on its server. Names and licence identifiers are not translated. */
export const CREDITS: Credit[] = [
  {
    names: 'Lexend; Noto Sans, Noto Sans Lao Looped, Noto Sans CJK',
    licence: 'SIL Open Font License 1.1',
  },
  {names: 'Material Symbols (Google)', licence: 'Apache-2.0'},
  {names: 'Fluent Emoji (Microsoft)', licence: 'MIT'},
  {
    names:
      'React Native, React Navigation, Reanimated, React Native Skia, zustand, zod, i18next, Moment.js',
    licence: 'MIT',
  },
  {names: 'Skia (Google), MMKV (Tencent)', licence: 'BSD-3-Clause'},
  {
    names: 'PaddleOCR, Tesseract, OpenCC, Notifee, speech_embedding (Google)',
    licence: 'Apache-2.0',
  },
  {names: 'axum, SQLx, jieba, RTen, resvg', licence: 'MIT'},
  {names: 'eSpeak NG; gcin-voice (Edward Der-Hua Liu)', licence: 'GPL-3.0'},
  {
    names: 'gcin-voice, female voice (ChionMeilin, Chu Lo)',
    licence: 'CC BY 3.0',
  },
  {names: 'Common Voice (Mozilla)', licence: 'CC0 1.0'},
  {names: '粵音資料集叢 (jyut.net)', licence: 'CC BY 4.0'},
  {
    names: 'audio-cmn (Chen Wang, Hugo Pierre Lopez); Wiktionary, WikiPron',
    licence: 'CC BY-SA 4.0',
  },
  {names: 'FFmpeg', licence: 'GPL-2.0-or-later'},
];

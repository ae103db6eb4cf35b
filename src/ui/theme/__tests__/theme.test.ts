import {createTheme, THEME_NAMES} from '../theme';

const TEXT_PAIRS = [
  ...['background', 'surface', 'surfaceMuted', 'primarySoft'].flatMap(
    background => [
      ['text', background],
      ['textMuted', background],
      ['primary', background],
    ],
  ),
  ['text', 'accentSoft'],
  ['primary', 'accentSoft'],
  ['onPrimary', 'primary'],
  ['onAccent', 'accent'],
  ['onHero', 'hero'],
  ['onHero', 'heroOverlay'],
  ['danger', 'surface'],
  ['danger', 'dangerSoft'],
  ['success', 'surface'],
  ['success', 'successSoft'],
];

function parseChannels(color) {
  return color.match(/\w\w/g).map(hex => parseInt(hex, 16) / 255);
}

function calculateLuminance(channels) {
  const [red, green, blue] = channels.map(value =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(firstChannels, secondChannels) {
  const luminances = [firstChannels, secondChannels].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(
  THEME_NAMES.flatMap(name => [
    [name, 'day'],
    [name, 'night'],
  ]),
)('%s by %s', (name, mode) => {
  const {colors} = createTheme(name, mode === 'night', 1);
  const minContrast = name === 'ink' ? 7 : 4.5;

  it(`gives every text pair a contrast of ${minContrast}`, () => {
    const weakPairs = TEXT_PAIRS.filter(
      ([text, background]) =>
        calculateContrast(
          parseChannels(colors[text]),
          parseChannels(colors[background]),
        ) < minContrast,
    );

    expect(weakPairs).toEqual([]);
  });
});

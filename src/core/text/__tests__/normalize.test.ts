import fixtures from '../../../../server/tests/fixtures/normalization.json';
import {simplifiedCharacters} from '../../dictionary/generated/dictionary.json';
import {createMatchKey, normalizeText} from '../normalize';

it.each(fixtures)(
  'normalises like the server: $name',
  ({input, normalized}) => {
    expect(normalizeText(input, simplifiedCharacters)).toBe(normalized);
  },
);

it.each(fixtures)(
  'creates the match key of the server: $name',
  ({input, matchKey}) => {
    expect(createMatchKey(input, simplifiedCharacters)).toBe(matchKey);
  },
);

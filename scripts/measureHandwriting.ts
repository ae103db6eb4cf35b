// Prints how often the handwriting matcher accepts synthetic traces, for docs/handwriting.md.
import {
  createHalfTrace,
  createJitteredTrace,
  createScribble,
  measureAcceptanceRate,
  OTHER_LETTER_PAIRS,
  SAME_LETTER_PAIRS,
} from '../test/syntheticTraces';

/** Reserved for reporting: neither the tests nor the choice of thresholds use this seed. */
const SEED = 740_119;

const MEASUREMENTS = [
  ['Jittered letter', SAME_LETTER_PAIRS, createJitteredTrace, 200],
  ['Jittered other letter', OTHER_LETTER_PAIRS, createJitteredTrace, 20],
  ['Jittered ບ for ປ', [['ປ', 'ບ']], createJitteredTrace, 1000],
  ['Jittered ໜ for ໝ', [['ໝ', 'ໜ']], createJitteredTrace, 1000],
  ['Jittered ຮ for ຣ', [['ຣ', 'ຮ']], createJitteredTrace, 1000],
  ['Half a letter', SAME_LETTER_PAIRS, createHalfTrace, 100],
  ['Scribble over the glyph', SAME_LETTER_PAIRS, createScribble, 100],
] as const;

for (const [name, pairs, generateTrace, tracesPerPair] of MEASUREMENTS) {
  const rate = measureAcceptanceRate(pairs, generateTrace, {
    seed: SEED,
    tracesPerPair,
  });
  const traceCount = pairs.length * tracesPerPair;
  console.log(`${name}: ${(rate * 100).toFixed(2)}% of ${traceCount} accepted`);
}

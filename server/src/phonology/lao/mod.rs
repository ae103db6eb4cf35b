mod candidates;
mod contour;
mod letters;
mod parser;
mod romanization;
mod spelling;
mod syllable;
#[cfg(test)]
mod tests;

pub use contour::{LaoDialect, PitchContour};
pub use letters::is_lao_letter;
pub use parser::parse_lao_syllables;
pub use romanization::{romanize_lao_syllable, romanize_lao_word};
pub use spelling::{ConsonantClass, get_consonant_class};
pub use syllable::{Coda, Consonant, LaoSyllable, LaoTone, Onset, Vowel, VowelQuality};

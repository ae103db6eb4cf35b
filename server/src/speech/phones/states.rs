//! Turns phones into the chain of states that speech passes through.

use itertools::{Itertools, chain};

use super::Phone;

#[derive(Clone, Copy, Debug, PartialEq)]
pub struct State {
    /// `None` matches any speech.
    pub part: Option<(Phone, Position)>,
    /// `None` for a silence, which speech may skip.
    pub syllable_index: Option<usize>,
}

/// A third of a phone. The outer thirds glide from the previous phone and to the next.
#[derive(Clone, Copy, Debug, PartialEq)]
pub enum Position {
    Start { previous: Phone },
    Middle,
    End { next: Phone },
}

const SILENCE: State = State {
    part: Some((Phone::Silence, Position::Middle)),
    syllable_index: None,
};

impl State {
    pub fn is_optional(&self) -> bool {
        self.syllable_index.is_none()
    }

    pub fn is_voiced(&self) -> bool {
        self.part.is_some_and(|(phone, _)| phone.is_voiced())
    }
}

/// Puts a silence around each syllable. One without phones matches any speech.
pub fn list_states(syllables: &[impl AsRef<[Phone]>]) -> Vec<State> {
    let phones = syllables.iter().flat_map(AsRef::as_ref).copied();
    let mut triphones = chain!([Phone::Silence], phones, [Phone::Silence]).tuple_windows();
    let mut states = vec![SILENCE];
    for (index, syllable) in syllables.iter().map(AsRef::as_ref).enumerate() {
        let create_state = |part| State {
            part,
            syllable_index: Some(index),
        };
        if syllable.is_empty() {
            states.push(create_state(None));
        }
        for (previous, phone, next) in triphones.by_ref().take(syllable.len()) {
            let positions = [
                Position::Start { previous },
                Position::Middle,
                Position::End { next },
            ];
            states.extend(positions.map(|position| create_state(Some((phone, position)))));
        }
        states.push(SILENCE);
    }
    states
}

#[cfg(test)]
mod tests {
    use super::*;
    use Phone::{A, I, M};

    #[test]
    fn a_silence_is_optional_around_each_syllable() {
        let states = list_states(&[[A], [I]]);

        assert_eq!(
            states.iter().positions(State::is_optional).collect_vec(),
            [0, 4, 8]
        );
    }

    #[test]
    fn a_phone_ends_towards_the_next_syllable() {
        let states = list_states(&[vec![A], vec![M, I]]);

        assert_eq!(states[3].part, Some((A, Position::End { next: M })));
    }

    #[test]
    fn a_syllable_without_phones_matches_any_speech() {
        let states = list_states(&[vec![], vec![A]]);

        assert_eq!((states[1].part, states[1].is_optional()), (None, false));
    }
}

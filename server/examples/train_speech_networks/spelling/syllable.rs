//! A syllable of another language, and the Lao syllable that is nearest to it.

use champa_server::phonology::{Coda, Consonant, LaoSyllable, LaoTone, Onset, Vowel};
use champa_server::speech::phones::{Phone, transcribe_lao_rime};

#[derive(Clone, Debug, PartialEq)]
pub struct ForeignSyllable {
    pub onset: Vec<Phone>,
    pub vowel: Vowel,
    pub coda: Option<Coda>,
}

impl ForeignSyllable {
    pub fn list_phones(&self) -> Vec<Phone> {
        let rime = transcribe_lao_rime(self.vowel.quality, self.coda);
        [self.onset.as_slice(), &rime].concat()
    }

    pub fn to_lao_syllable(&self, tone: LaoTone) -> LaoSyllable {
        LaoSyllable {
            text: String::new(),
            onset: Onset {
                consonant: self
                    .onset
                    .first()
                    .map_or(Consonant::GlottalStop, |&phone| convert_onset(phone)),
                is_labialized: self.onset.get(1) == Some(&Phone::W),
            },
            vowel: self.vowel,
            coda: self.coda,
            tone,
        }
    }
}

fn convert_onset(phone: Phone) -> Consonant {
    match phone {
        Phone::P => Consonant::P,
        Phone::T => Consonant::T,
        Phone::K | Phone::G => Consonant::K,
        Phone::Ph => Consonant::Ph,
        Phone::Th => Consonant::Th,
        Phone::Kh => Consonant::Kh,
        Phone::B => Consonant::B,
        Phone::D => Consonant::D,
        Phone::J | Phone::Ts => Consonant::J,
        Phone::F => Consonant::F,
        Phone::S | Phone::Ch | Phone::Tsh => Consonant::S,
        Phone::H => Consonant::H,
        Phone::M => Consonant::M,
        Phone::N => Consonant::N,
        Phone::Ny => Consonant::Ny,
        Phone::Ng => Consonant::Ng,
        Phone::L | Phone::R | Phone::Rr => Consonant::L,
        Phone::W | Phone::V => Consonant::W,
        Phone::Y | Phone::Z => Consonant::Y,
        _ => unreachable!("no spelling has the onset {phone:?}"),
    }
}

//! Reads the human recordings, and has the server's voices speak the same syllables.

use std::path::Path;

use anyhow::Result;
use champa_server::audio::Utterance;
use champa_server::language::Language;
use champa_server::phonology::LaoTone;
use champa_server::speech::VocabularyEntry;
use champa_server::speech::phones::Phone;
use champa_server::speech::templates::{TemplateVoice, prepare_speech};
use champa_server::translation::Translator;
use fastrand::Rng;
use futures_util::{StreamExt, TryStreamExt, stream};

use crate::corpus::TranscribedSpeech;
use crate::data_files::{ManifestRow, load_clip, read_tsv};
use crate::spelling::ForeignSyllable;
use crate::vocabulary::list_phones;

/// Bounds the memory that one speaker's complete set of syllables takes.
const MAX_CLIP_COUNT: usize = 1800;
const DECODER_COUNT: usize = 4;
const TONES: [LaoTone; 5] = [
    LaoTone::LowRising,
    LaoTone::HighRising,
    LaoTone::MidLevel,
    LaoTone::HighFalling,
    LaoTone::LowFalling,
];

/// What a clip says, for the classifier and for the template voices.
pub struct Transcript {
    phones: Vec<Vec<Phone>>,
    utterance: Utterance,
}

impl Transcript {
    /// The templates get random tones, so that the projection ignores pitch.
    pub fn from_syllables(syllables: &[Option<ForeignSyllable>], random: &mut Rng) -> Self {
        let lao_syllables = syllables
            .iter()
            .flatten()
            .map(|syllable| syllable.to_lao_syllable(TONES[random.usize(..TONES.len())]));
        Self {
            phones: syllables
                .iter()
                .map(|syllable| syllable.iter().flat_map(ForeignSyllable::list_phones))
                .map(Iterator::collect)
                .collect(),
            utterance: Utterance::from_lao_syllables(lao_syllables.collect()),
        }
    }

    pub fn from_chinese(translator: &Translator, text: &str) -> Self {
        let entry = VocabularyEntry::new(translator, Language::Zh, text);
        Self {
            phones: list_phones(&entry),
            utterance: entry.utterance,
        }
    }
}

/// `directory` holds the clips and their `manifest.tsv`. A clip is skipped if it has no speech, or
/// if none of its text is known.
pub async fn load_recordings(
    directory: &Path,
    voices: &[TemplateVoice; 2],
    mut transcribe_text: impl FnMut(&str) -> Transcript,
) -> Result<Vec<TranscribedSpeech>> {
    let rows: Vec<ManifestRow> = read_tsv(&directory.join("manifest.tsv"))?;
    let rows = Rng::with_seed(1).choose_multiple(rows, MAX_CLIP_COUNT);
    let clips: Vec<_> = stream::iter(&rows)
        .map(|row| load_clip(directory, &row.file))
        .buffered(DECODER_COUNT)
        .try_collect()
        .await?;
    let (clips, transcripts): (Vec<_>, Vec<_>) = clips
        .into_iter()
        .zip(rows.iter().map(|row| transcribe_text(&row.text)))
        .filter(|(clip, transcript)| clip.has_speech() && !transcript.utterance.is_empty())
        .unzip();
    let [male, female] = voices.each_ref().map(|voice| {
        let utterances = transcripts.iter().map(|text| text.utterance.clone());
        voice.synthesize_utterances(utterances.collect())
    });
    let (male, female) = tokio::try_join!(male, female)?;
    let create_speech = |(index, transcript): (usize, Transcript)| TranscribedSpeech {
        query: clips[index].list_segments().concat(),
        templates: vec![prepare_speech(&male[index]), prepare_speech(&female[index])],
        phones: transcript.phones,
    };
    Ok(transcripts
        .into_iter()
        .enumerate()
        .map(create_speech)
        .collect())
}

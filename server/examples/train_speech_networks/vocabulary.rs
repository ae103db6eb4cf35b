//! Has the server's own voices speak texts from the recogniser's list, and single syllables.

use std::ops::RangeInclusive;

use anyhow::Result;
use champa_server::audio::{Synthesizer, Voice};
use champa_server::content::Content;
use champa_server::language::Language;
use champa_server::phonology::convert_to_pinyin;
use champa_server::speech::phones::{Phone, transcribe_words};
use champa_server::speech::templates::{TemplateVoice, prepare_speech};
use champa_server::speech::{VocabularyEntry, list_vocabulary};
use champa_server::translation::Translator;
use fastrand::Rng;
use itertools::Itertools;

use crate::corpus::TranscribedSpeech;

const TEXTS_PER_VOICE: usize = 700;
/// Short texts align more reliably.
const MAX_SYLLABLE_COUNT: usize = 4;
const HAN_CHARACTERS: RangeInclusive<char> = '\u{4E00}'..='\u{9FA5}';

pub struct VocabularySpeech {
    pub chinese: Vec<TranscribedSpeech>,
    /// Every Mandarin syllable, by each of the two people of gcin-voice. They have no templates.
    pub syllables_by_speaker: [Vec<TranscribedSpeech>; 2],
    /// Each voice speaks half of the queries, and the templates of the other half.
    pub lao: Vec<TranscribedSpeech>,
}

impl VocabularySpeech {
    pub async fn synthesize(
        content: &Content,
        translator: &Translator,
        synthesizer: Synthesizer,
    ) -> Result<Self> {
        let entries = list_vocabulary(translator, &content.language.phrases, &content.courses);
        let mut random = Rng::with_seed(1);
        let mut choose_entries = |language: Language| {
            let short_entries = entries.iter().filter(|entry| {
                entry.language == language
                    && entry.utterance.count_syllables() <= MAX_SYLLABLE_COUNT
            });
            random.choose_multiple(short_entries.cloned(), TEXTS_PER_VOICE)
        };

        let [male, female] = TemplateVoice::create_pair(synthesizer.clone());
        let recorded_female = TemplateVoice::new(synthesizer, Voice::Female);
        let mut lao = speak_entries(&choose_entries(Language::Lo), &male, Some(&female)).await?;
        lao.extend(speak_entries(&choose_entries(Language::Lo), &female, Some(&male)).await?);
        let syllables = list_mandarin_syllables(translator);
        Ok(Self {
            chinese: speak_entries(&choose_entries(Language::Zh), &male, Some(&female)).await?,
            syllables_by_speaker: [
                speak_entries(&syllables, &male, None).await?,
                speak_entries(&syllables, &recorded_female, None).await?,
            ],
            lao,
        })
    }
}

/// Returns a character for each reading.
fn list_mandarin_syllables(translator: &Translator) -> Vec<VocabularyEntry> {
    HAN_CHARACTERS
        .map(String::from)
        .unique_by(|character| convert_to_pinyin(character))
        .map(|character| VocabularyEntry::new(translator, Language::Zh, &character))
        .filter(|entry| !entry.utterance.is_empty())
        .collect()
}

async fn speak_entries(
    entries: &[VocabularyEntry],
    query_voice: &TemplateVoice,
    template_voice: Option<&TemplateVoice>,
) -> Result<Vec<TranscribedSpeech>> {
    let queries = query_voice.synthesize_entries(entries).await?;
    let templates = match template_voice {
        Some(voice) => voice.synthesize_entries(entries).await?,
        None => Vec::new(),
    };
    let create_speech = |(index, entry): (usize, &VocabularyEntry)| TranscribedSpeech {
        query: prepare_speech(&queries[index]),
        templates: Vec::from_iter(templates.get(index).map(|clip| prepare_speech(clip))),
        phones: list_phones(entry),
    };
    Ok(entries.iter().enumerate().map(create_speech).collect_vec())
}

pub fn list_phones(entry: &VocabularyEntry) -> Vec<Vec<Phone>> {
    let syllables = transcribe_words(&entry.words).into_iter();
    syllables.map(|syllable| syllable.phones).collect()
}

use itertools::Itertools;

use super::measurement::measure_loudness_lufs;
use super::{
    FEMALE, MALE, SLOW, create_utterance, synthesize_texts, synthesize_with_gcin_directory,
};
use crate::audio::utterance::Segment;
use crate::audio::waveform::{count_samples, trim_silence};
use crate::language::Language::{self, Lo, Zh};
use crate::translation::test_support::get_content;

const LEXICON_BATCH_SIZE: usize = 2500;
const MIN_SYLLABLE_LENGTH: usize = count_samples(70);

async fn assert_every_headword_is_audible(language: Language) {
    let headwords = get_content()
        .lexicon
        .iter()
        .map(|entry| entry.headword(language))
        .unique()
        .collect_vec();
    for batch in headwords.chunks(LEXICON_BATCH_SIZE) {
        let clips = synthesize_texts(language, batch, MALE).await;
        for (headword, clip) in batch.iter().zip_eq(clips) {
            let min_length = count_syllables(language, headword).max(1) * MIN_SYLLABLE_LENGTH;
            assert!(trim_silence(&clip, 0).len() >= min_length, "{headword}");
            assert!(clip.iter().all(|sample| sample.abs() < 1.0), "{headword}");
        }
    }
}

fn count_syllables(language: Language, text: &str) -> usize {
    let segments = create_utterance(language, text).segments;
    segments
        .iter()
        .map(|segment| match segment {
            Segment::Lao(syllables) => syllables.len(),
            Segment::Mandarin(syllables) => syllables.len(),
            Segment::LatinWord(_) | Segment::Pause(_) => 0,
        })
        .sum()
}

#[tokio::test]
async fn every_lexicon_entry_yields_lao_audio() {
    assert_every_headword_is_audible(Lo).await;
}

#[tokio::test]
async fn every_lexicon_entry_yields_chinese_audio() {
    assert_every_headword_is_audible(Zh).await;
}

#[tokio::test]
async fn all_voices_are_within_three_loudness_units() {
    let chinese = ["请问火车站在哪里"];
    let mut levels = Vec::new();
    for settings in [MALE, FEMALE] {
        let clips = [
            synthesize_texts(Lo, &["ສະຖານີລົດໄຟຢູ່ໃສ", "Vientiane Center"], settings).await,
            synthesize_texts(Zh, &chinese, settings).await,
            synthesize_with_gcin_directory("missing".as_ref(), Zh, &chinese, settings).await,
        ];
        for clip in clips.concat() {
            levels.push(measure_loudness_lufs(&clip).await);
        }
    }
    let (min_level, max_level) = levels.iter().minmax().into_option().unwrap();
    assert!(max_level - min_level <= 3.0, "{levels:?}");
}

#[tokio::test]
async fn the_slow_rate_lengthens_speech() {
    for (language, text) in [(Lo, "ຂອບໃຈຫຼາຍໆ"), (Zh, "非常感谢")] {
        let normal_length = synthesize_texts(language, &[text], MALE).await[0].len();
        let slow_length = synthesize_texts(language, &[text], SLOW).await[0].len();
        assert!(slow_length as f32 > 1.2 * normal_length as f32, "{text}");
    }
}

#[tokio::test]
async fn the_same_batch_gives_the_same_samples() {
    let texts = ["ສະບາຍດີ", "你好 ATM"];
    assert!(synthesize_texts(Lo, &texts, MALE).await == synthesize_texts(Lo, &texts, MALE).await);
}

#[tokio::test]
async fn unpronounceable_latin_words_are_audible() {
    let texts = ["xqzjkw", "aBcDeFgHiJ", "XIV", &"W".repeat(100)];
    for clip in synthesize_texts(Lo, &texts, MALE).await {
        assert!(trim_silence(&clip, 0).len() >= MIN_SYLLABLE_LENGTH);
    }
}

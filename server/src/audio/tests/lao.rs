use itertools::Itertools;

use super::measurement::{measure_contour, measure_longest_gap_ms, measure_voiced_duration_ms};
use super::{FEMALE, MALE, SLOW, synthesize_texts};
use crate::audio::VoiceSettings;
use crate::language::Language::Lo;

/// Each set is one syllable in the tones low rising, high rising, mid level, high falling and low falling.
const TONE_SETS: [[&str; 5]; 3] = [
    ["ຂາ", "ຄາ", "ຄ່າ", "ຄ້າ", "ຂ້າ"],
    ["ເຂົາ", "ເຄົາ", "ເຂົ່າ", "ເຄົ້າ", "ເຂົ້າ"],
    ["ເສືອ", "ເຊືອ", "ເຊື່ອ", "ເຊື້ອ", "ເສື້ອ"],
];

async fn measure_contours<const COUNT: usize>(
    texts: [&str; COUNT],
    settings: VoiceSettings,
) -> [[f32; 3]; COUNT] {
    let clips = synthesize_texts(Lo, &texts, settings).await;
    std::array::from_fn(|index| measure_contour(&clips[index]))
}

#[tokio::test]
async fn any_two_of_the_five_tones_differ_by_two_semitones() {
    for (words, settings) in TONE_SETS.into_iter().cartesian_product([MALE, FEMALE]) {
        let contours = measure_contours(words, settings).await;
        for [first, second] in contours.into_iter().array_combinations() {
            let is_distinct = (0..3).any(|index| (first[index] - second[index]).abs() >= 2.0);
            assert!(is_distinct, "{words:?}: {first:?} and {second:?}");
        }
    }
}

#[tokio::test]
async fn each_tone_moves_in_the_direction_of_its_name() {
    for words in TONE_SETS {
        let contours = measure_contours(words, MALE).await;
        let directions = contours.map(|[start, _, end]| ((end - start) as i32).signum());
        assert_eq!(directions, [1, 1, 0, -1, -1], "{words:?}: {contours:?}");
    }
}

#[tokio::test]
async fn low_tones_lie_below_the_mid_tone_and_high_tones_above() {
    let contours = measure_contours(TONE_SETS[0], MALE).await;
    let [
        low_rising,
        high_rising,
        mid_level,
        high_falling,
        low_falling,
    ] = contours.map(|[_, middle, _]| middle);
    assert!(low_rising.max(low_falling) < mid_level);
    assert!(high_rising.min(high_falling) > mid_level);
}

#[tokio::test]
async fn the_female_voice_is_higher_than_the_male_voice() {
    let [[_, male_pitch, _]] = measure_contours(["ຄ່າ"], MALE).await;
    let [[_, female_pitch, _]] = measure_contours(["ຄ່າ"], FEMALE).await;
    assert!(female_pitch - male_pitch > 6.0);
}

#[tokio::test]
async fn a_long_vowel_lasts_at_least_one_and_a_half_times_a_short_one() {
    // With voiceless consonants, the voiced part of a word is its vowel.
    let pairs = [
        ["ກະ", "ກາ"],
        ["ສິ", "ສີ"],
        ["ຕຶ", "ຕື"],
        ["ເຕະ", "ເຕ"],
        ["ແກະ", "ແກ"],
        ["ເກາະ", "ກໍ"],
        ["ຂັດ", "ຂາດ"],
        ["ສຸກ", "ສູກ"],
        ["ຕົບ", "ໂຕບ"],
        ["ເປິດ", "ເປີດ"],
    ];
    for settings in [MALE, FEMALE, SLOW] {
        let clips = synthesize_texts(Lo, pairs.as_flattened(), settings).await;
        let durations = clips
            .iter()
            .map(|clip| measure_voiced_duration_ms(clip) as f32);
        for (pair, (short_ms, long_ms)) in pairs.iter().zip(durations.tuples()) {
            assert!(short_ms >= 100.0, "{pair:?}: {short_ms} ms");
            assert!(
                long_ms >= 1.5 * short_ms,
                "{pair:?}: {short_ms} ms and {long_ms} ms"
            );
        }
    }
}

#[tokio::test]
async fn syllables_without_stops_are_joined_without_a_gap() {
    let phrases = ["ແມ່ມາໂຮງຮຽນແລ້ວ", "ລາວຍັງຢູ່ເມືອງວຽງໄຊ"];
    for clip in synthesize_texts(Lo, &phrases, MALE).await {
        assert_eq!(measure_longest_gap_ms(&clip), 0);
    }
}

#[tokio::test]
async fn pauses_grow_from_space_to_comma_to_full_stop() {
    let clips = synthesize_texts(Lo, &["ມາ ແລ້ວ", "ມາ, ແລ້ວ", "ມາ. ແລ້ວ"], MALE).await;
    let gaps = clips
        .iter()
        .map(|clip| measure_longest_gap_ms(clip))
        .collect_vec();
    assert!(
        gaps[0] >= 100 && gaps.is_sorted_by(|gap, next| gap < next),
        "{gaps:?}"
    );
}

#[tokio::test]
async fn a_final_stop_is_not_released() {
    for clip in synthesize_texts(Lo, &["ມາກ", "ລົດ", "ລາບ"], MALE).await {
        assert_eq!(measure_longest_gap_ms(&clip), 0);
    }
}

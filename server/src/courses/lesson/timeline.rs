//! Places a lesson's speech, slides and captions in time.

use std::collections::HashMap;
use std::io::{self, Write};
use std::time::Duration;

use super::script::{Pause, Scene};
use crate::audio::SAMPLE_RATE;
use crate::courses::manifest::Caption;
use crate::courses::narrator::SpeechRequest;
use crate::courses::word::Sentence;

/// Slides are still, so a low rate loses nothing and keeps encoding cheap.
pub const FRAMES_PER_SECOND: u32 = 4;
/// The time that a learner needs before starting to speak.
const MIN_REACTION_SECONDS: f64 = 0.25;
const MAX_REACTION_SECONDS: f64 = 2.0;
/// The middle of the intended 2 to 3 minutes.
const TARGET_LESSON_SECONDS: f64 = 150.0;

#[derive(Default)]
pub struct Timeline {
    /// Each is a whole number of frames, so the picture never drifts from the sound.
    pub scene_durations: Vec<Duration>,
    pub captions: Vec<Caption>,
}

impl Timeline {
    /// A unit with little speech gets longer pauses for repetition.
    pub fn new(scenes: &[Scene], speech: &HashMap<SpeechRequest, Vec<f32>>) -> Self {
        let shortest = Self::with_reaction_time(scenes, speech, MIN_REACTION_SECONDS).duration();
        let pause_count = scenes
            .iter()
            .filter(|scene| matches!(scene.pause, Pause::Repetition))
            .count();
        let spare_seconds = (TARGET_LESSON_SECONDS - shortest.as_secs_f64()) / pause_count as f64;
        let reaction_seconds = (MIN_REACTION_SECONDS + spare_seconds)
            .clamp(MIN_REACTION_SECONDS, MAX_REACTION_SECONDS);
        Self::with_reaction_time(scenes, speech, reaction_seconds)
    }

    pub fn duration(&self) -> Duration {
        self.scene_durations.iter().sum()
    }

    /// Writes each scene's speech and then its silence, as little-endian `f32` samples.
    pub fn write_soundtrack(
        &self,
        scenes: &[Scene],
        speech: &HashMap<SpeechRequest, Vec<f32>>,
        output: &mut impl Write,
    ) -> io::Result<()> {
        let mut start = Duration::ZERO;
        for (scene, &duration) in scenes.iter().zip(&self.scene_durations) {
            let clips = scene.speech.iter().map(|request| &speech[request]);
            let mut samples: Vec<_> = clips.flatten().map(|sample| sample.to_le_bytes()).collect();
            // A frame is not a whole number of samples, so the ends are rounded, not the lengths.
            let sample_count = count_samples(start + duration) - count_samples(start);
            samples.resize(sample_count, 0_f32.to_le_bytes());
            output.write_all(samples.as_flattened())?;
            start += duration;
        }
        Ok(())
    }

    fn with_reaction_time(
        scenes: &[Scene],
        speech: &HashMap<SpeechRequest, Vec<f32>>,
        reaction_seconds: f64,
    ) -> Self {
        let mut timeline = Self::default();
        let mut last_clip_seconds = 0.0;
        for scene in scenes {
            let mut speech_seconds = 0.0;
            for clip in scene.speech.iter().map(|request| &speech[request]) {
                last_clip_seconds = clip.len() as f64 / f64::from(SAMPLE_RATE);
                speech_seconds += last_clip_seconds;
            }
            let pause_seconds = match scene.pause {
                Pause::Seconds(seconds) => seconds,
                Pause::Repetition => reaction_seconds + last_clip_seconds,
            };
            timeline.end_scene(speech_seconds + pause_seconds, scene.caption.as_ref());
        }
        timeline
    }

    fn end_scene(&mut self, min_seconds: f64, caption: Option<&Sentence>) {
        let start_sec = self.duration().as_secs_f64();
        let frame_count = (min_seconds * f64::from(FRAMES_PER_SECOND)).ceil() as u64;
        self.scene_durations
            .push(Duration::from_secs(frame_count) / FRAMES_PER_SECOND);
        let end_sec = self.duration().as_secs_f64();
        match (caption, self.captions.last_mut()) {
            (None, _) => {}
            (Some(sentence), Some(previous)) if previous.sentence == *sentence => {
                previous.end_sec = end_sec
            }
            (Some(sentence), _) => self.captions.push(Caption {
                start_sec,
                end_sec,
                sentence: sentence.clone(),
            }),
        }
    }
}

fn count_samples(duration: Duration) -> usize {
    (duration.as_secs_f64() * f64::from(SAMPLE_RATE)) as usize
}

#[cfg(test)]
mod tests {
    use super::*;
    use crate::courses::lesson::script::Slide;

    const CLIP_SAMPLE: f32 = 0.5;

    /// Each word lasts 1.1 s and is followed by the pause to repeat it.
    fn create_lesson(word_count: usize) -> (Vec<Scene>, HashMap<SpeechRequest, Vec<f32>>) {
        let request = SpeechRequest::for_lao("ປາ");
        let caption = Sentence::from_spaced_lao("ປາ", "鱼".into(), "fish".into());
        let create_scene = |speech, pause| Scene {
            slide: Slide::Title,
            speech,
            pause,
            caption: Some(caption.clone()),
        };
        let create_word_scenes = |_| {
            [
                create_scene(vec![request.clone()], Pause::Seconds(0.0)),
                create_scene(Vec::new(), Pause::Repetition),
            ]
        };
        let scenes: Vec<_> = (0..word_count).flat_map(create_word_scenes).collect();
        let clip = vec![CLIP_SAMPLE; SAMPLE_RATE as usize * 11 / 10];
        (scenes, HashMap::from([(request, clip)]))
    }

    fn create_timeline(word_count: usize) -> Timeline {
        let (scenes, speech) = create_lesson(word_count);
        Timeline::new(&scenes, &speech)
    }

    fn create_soundtrack(word_count: usize) -> Vec<f32> {
        let (scenes, speech) = create_lesson(word_count);
        let mut bytes = Vec::new();
        Timeline::new(&scenes, &speech)
            .write_soundtrack(&scenes, &speech, &mut bytes)
            .unwrap();
        let (samples, _) = bytes.as_chunks();
        samples.iter().copied().map(f32::from_le_bytes).collect()
    }

    #[test]
    fn rounds_a_scene_up_to_whole_frames() {
        assert_eq!(create_timeline(1).scene_durations[0].as_millis(), 1250);
    }

    #[test]
    fn pauses_longer_than_the_word_even_in_a_long_lesson() {
        assert_eq!(create_timeline(60).scene_durations[1].as_millis(), 1500);
    }

    #[test]
    fn lengthens_the_pauses_to_reach_the_target_duration() {
        assert_eq!(create_timeline(40).duration().as_secs(), 150);
    }

    #[test]
    fn makes_the_soundtrack_as_long_as_the_slides() {
        assert_eq!(create_soundtrack(40).len(), 150 * SAMPLE_RATE as usize);
    }

    #[test]
    fn starts_a_word_with_its_slide() {
        // The first word and its pause last 4.5 s.
        let start = SAMPLE_RATE as usize * 9 / 2;
        assert_eq!(create_soundtrack(2)[start - 1..=start], [0.0, CLIP_SAMPLE]);
    }

    #[test]
    fn keeps_one_caption_across_a_word_and_its_pause() {
        let [caption] = &create_timeline(1).captions[..] else {
            panic!("expected one caption")
        };
        assert_eq!((caption.start_sec, caption.end_sec), (0.0, 4.5));
    }
}

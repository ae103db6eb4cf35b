//! Places a lesson's speech, slides and captions in time.

use std::collections::HashMap;
use std::time::Duration;

use super::script::{Pause, Scene};
use crate::audio::SAMPLE_RATE;
use crate::courses::manifest::Caption;
use crate::courses::narrator::SpeechRequest;
use crate::courses::word::Sentence;

/// Slides are still, so a low rate loses nothing and keeps encoding cheap.
pub const FRAMES_PER_SECOND: u32 = 4;
/// The time that a learner needs before starting to speak.
const REACTION_SECONDS: f64 = 0.6;

#[derive(Default)]
pub struct Timeline {
    pub samples: Vec<f32>,
    /// Each is a whole number of frames, so the picture never drifts from the sound.
    pub scene_durations: Vec<Duration>,
    pub captions: Vec<Caption>,
}

impl Timeline {
    pub fn new(scenes: &[Scene], speech: &HashMap<SpeechRequest, Vec<f32>>) -> Self {
        let mut timeline = Self::default();
        let mut last_clip_seconds = 0.0;
        for scene in scenes {
            let mut speech_seconds = 0.0;
            for clip in scene.speech.iter().map(|request| &speech[request]) {
                timeline.samples.extend(clip);
                last_clip_seconds = clip.len() as f64 / f64::from(SAMPLE_RATE);
                speech_seconds += last_clip_seconds;
            }
            let pause_seconds = match scene.pause {
                Pause::Seconds(seconds) => seconds,
                Pause::Repetition => REACTION_SECONDS + last_clip_seconds,
            };
            timeline.end_scene(speech_seconds + pause_seconds, scene.caption.as_ref());
        }
        timeline
    }

    pub fn duration(&self) -> Duration {
        self.scene_durations.iter().sum()
    }

    fn end_scene(&mut self, min_seconds: f64, caption: Option<&Sentence>) {
        let start_sec = self.duration().as_secs_f64();
        let frame_count = (min_seconds * f64::from(FRAMES_PER_SECOND)).ceil() as u64;
        self.scene_durations
            .push(Duration::from_secs(frame_count) / FRAMES_PER_SECOND);
        let end_sec = self.duration().as_secs_f64();
        self.samples
            .resize((end_sec * f64::from(SAMPLE_RATE)) as usize, 0.0);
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

#[cfg(test)]
mod tests {
    use super::*;
    use crate::courses::lesson::script::Slide;

    /// A word of 1.1 s and the pause to repeat it.
    fn create_timeline() -> Timeline {
        let request = SpeechRequest::for_lao("ປາ");
        let caption = Sentence::from_spaced_lao("ປາ", "鱼".into(), "fish".into());
        let create_scene = |speech, pause| Scene {
            slide: Slide::Title,
            speech,
            pause,
            caption: Some(caption.clone()),
        };
        let scenes = [
            create_scene(vec![request.clone()], Pause::Seconds(0.0)),
            create_scene(Vec::new(), Pause::Repetition),
        ];
        let clip = vec![0.5; SAMPLE_RATE as usize * 11 / 10];
        Timeline::new(&scenes, &HashMap::from([(request, clip)]))
    }

    #[test]
    fn rounds_a_scene_up_to_whole_frames() {
        assert_eq!(
            create_timeline().scene_durations[0],
            Duration::from_millis(1250)
        );
    }

    #[test]
    fn pauses_longer_than_the_word_to_repeat() {
        assert_eq!(
            create_timeline().scene_durations[1],
            Duration::from_millis(1750)
        );
    }

    #[test]
    fn makes_the_soundtrack_as_long_as_the_slides() {
        assert_eq!(create_timeline().samples.len(), 3 * SAMPLE_RATE as usize);
    }

    #[test]
    fn keeps_one_caption_across_a_word_and_its_pause() {
        let captions = create_timeline().captions;
        let ranges: Vec<_> = captions
            .iter()
            .map(|caption| (caption.start_sec, caption.end_sec))
            .collect();
        assert_eq!(ranges, [(0.0, 3.0)]);
    }
}

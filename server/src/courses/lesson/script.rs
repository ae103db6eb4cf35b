//! What a lesson shows and says, in order.

use serde::Serialize;

use crate::audio::SpeechRate;
use crate::courses::manifest::{CourseManifest, Unit};
use crate::courses::narrator::SpeechRequest;
use crate::courses::word::{Sentence, Word};
use crate::language::Language;

const TITLE_SECONDS: f64 = 2.5;
const SUMMARY_SECONDS: f64 = 3.0;
const SENTENCE_PAUSE_SECONDS: f64 = 0.5;

/// Its JSON form is part of the lesson's cache key, so it holds only what the video shows.
#[derive(Serialize)]
pub struct Script {
    pub course_title: String,
    pub unit_number: usize,
    pub title_zh: String,
    pub title_en: String,
    pub title_lo: String,
    pub illustration: String,
    pub words: Vec<Word>,
    pub dialogue: Vec<Sentence>,
    #[serde(skip)]
    pub scenes: Vec<Scene>,
}

pub struct Scene {
    pub slide: Slide,
    pub speech: Vec<SpeechRequest>,
    /// The silence after `speech`.
    pub pause: Pause,
    pub caption: Option<Sentence>,
}

#[derive(Clone, Copy)]
pub enum Slide {
    Title,
    Word { index: usize, step: WordStep },
    Dialogue { line_index: usize },
    Summary,
}

#[derive(Clone, Copy)]
pub enum WordStep {
    Listen,
    Repeat,
    Example,
}

#[derive(Clone, Copy)]
pub enum Pause {
    Seconds(f64),
    /// Long enough for the learner to say what was last spoken.
    Repetition,
}

impl Script {
    pub fn new(manifest: &CourseManifest, unit: &Unit) -> Self {
        let words: Vec<Word> = manifest
            .list_unit_words(unit)
            .into_iter()
            .cloned()
            .collect();
        let dialogue: Vec<_> = unit
            .dialogue
            .iter()
            .map(|line| line.sentence.clone())
            .collect();
        let mut scenes = vec![create_silent_scene(Slide::Title, TITLE_SECONDS)];
        scenes.extend(words.iter().enumerate().flat_map(create_word_scenes));
        scenes.extend(dialogue.iter().enumerate().map(create_dialogue_scene));
        scenes.push(create_silent_scene(Slide::Summary, SUMMARY_SECONDS));
        Self {
            course_title: manifest.course.title_zh.clone(),
            unit_number: unit.order,
            title_zh: unit.title_zh.clone(),
            title_en: unit.title_en.clone(),
            title_lo: unit.title_lo.clone(),
            illustration: unit.illustration.clone(),
            words,
            dialogue,
            scenes,
        }
    }

    pub fn list_speech(&self) -> Vec<SpeechRequest> {
        self.scenes
            .iter()
            .flat_map(|scene| scene.speech.clone())
            .collect()
    }
}

fn create_silent_scene(slide: Slide, seconds: f64) -> Scene {
    Scene {
        slide,
        speech: Vec::new(),
        pause: Pause::Seconds(seconds),
        caption: None,
    }
}

fn create_word_scenes((index, word): (usize, &Word)) -> [Scene; 3] {
    let create_slide = |step| Slide::Word { index, step };
    [
        Scene {
            slide: create_slide(WordStep::Listen),
            // The meaning is spoken too, so that the lesson works with the screen off.
            speech: vec![
                SpeechRequest::new(Language::Zh, &word.zh, SpeechRate::Normal),
                SpeechRequest::new(Language::Lo, &word.lao, SpeechRate::Slow),
            ],
            pause: Pause::Seconds(0.0),
            caption: Some(word.headword()),
        },
        Scene {
            slide: create_slide(WordStep::Repeat),
            speech: Vec::new(),
            pause: Pause::Repetition,
            caption: Some(word.headword()),
        },
        Scene {
            slide: create_slide(WordStep::Example),
            speech: vec![SpeechRequest::for_lao(&word.example_lao)],
            pause: Pause::Seconds(SENTENCE_PAUSE_SECONDS),
            caption: Some(word.example()),
        },
    ]
}

fn create_dialogue_scene((line_index, line): (usize, &Sentence)) -> Scene {
    Scene {
        slide: Slide::Dialogue { line_index },
        speech: vec![SpeechRequest::for_dialogue_line(&line.lao, line_index)],
        pause: Pause::Seconds(SENTENCE_PAUSE_SECONDS),
        caption: Some(line.clone()),
    }
}

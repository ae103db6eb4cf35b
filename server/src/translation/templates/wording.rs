//! One side of a template: fixed text with slots.

use super::slots::SlotType;

pub struct Slot {
    /// The text between the braces, such as `place:2`.
    pub name: String,
    pub slot_type: SlotType,
    /// The fixed text after the slot.
    pub suffix: String,
}

pub struct Wording {
    /// The fixed text before the first slot.
    pub prefix: String,
    pub slots: Vec<Slot>,
}

impl Wording {
    /// Returns `None` for an unknown slot type, which the content reader rejects.
    pub fn parse(text: &str, convert_fixed_text: impl Fn(&str) -> String) -> Option<Self> {
        let mut sections = text.split('{');
        let prefix = convert_fixed_text(sections.next()?);
        let slots = sections.map(|section| {
            let (name, suffix) = section.split_once('}')?;
            Some(Slot {
                name: name.to_owned(),
                slot_type: SlotType::parse(name)?,
                suffix: convert_fixed_text(suffix),
            })
        });
        Some(Self {
            prefix,
            slots: slots.collect::<Option<_>>()?,
        })
    }

    pub fn count_fixed_bytes(&self) -> usize {
        self.prefix.len()
            + self
                .slots
                .iter()
                .map(|slot| slot.suffix.len())
                .sum::<usize>()
    }

    pub fn get_outer_characters(&self) -> (Option<char>, Option<char>) {
        (
            self.prefix.chars().next(),
            self.slots
                .last()
                .and_then(|slot| slot.suffix.chars().next_back()),
        )
    }

    /// A quick test that is true of every clause that matches.
    pub fn has_fixed_text_in(&self, key: &str) -> bool {
        let mut suffixes = self.slots.iter().map(|slot| slot.suffix.as_str());
        key.starts_with(&self.prefix)
            && suffixes
                .next_back()
                .is_some_and(|suffix| key.ends_with(suffix))
            && suffixes.all(|suffix| key.contains(suffix))
    }
}

//! What each type of template slot accepts.

use crate::content::PartOfSpeech::{
    Adjective, Auxiliary, Conjunction, Name, Noun, Numeral, Particle, Pronoun, Time, Verb,
};
use crate::content::{GrammaticalSlot, SemanticClass};
use crate::language::Direction;
use crate::translation::chunk::{Chunk, Piece, PieceKind, collect_pieces};
use crate::translation::grammar::get_rules;
use crate::translation::rules::Boundaries;
use crate::translation::segmentation::Word;
use crate::translation::tags::{Category, Feature, TagSet};

/// A longer value has a structure of its own, which the grammar handles better.
const MAX_WORD_COUNT: usize = 6;
const MAX_NAME_WORD_COUNT: usize = 3;

#[derive(Clone, Copy)]
pub enum SlotType {
    /// A noun phrase whose head has one of these semantic classes.
    Class(TagSet),
    /// One phrase with one of these tags.
    Phrase(TagSet),
    /// A quantity of time.
    Duration,
    VerbPhrase,
    PersonalName,
}

impl SlotType {
    /// Parses a slot name such as `place` or `place:2`.
    pub fn parse(name: &str) -> Option<Self> {
        let (type_name, _) = name.split_once(':').unwrap_or((name, ""));
        match type_name.parse() {
            Ok(slot) => Some(Self::from_grammatical_slot(slot)),
            Err(_) => type_name.parse().ok().map(Self::from_class),
        }
    }

    fn from_grammatical_slot(slot: GrammaticalSlot) -> Self {
        match slot {
            GrammaticalSlot::Noun => Self::Phrase(get_nominal_tags()),
            GrammaticalSlot::Verb => Self::VerbPhrase,
            GrammaticalSlot::Adjective => Self::Phrase(Adjective.into()),
            GrammaticalSlot::Number => Self::Phrase(Numeral.into()),
            GrammaticalSlot::Quantity => Self::Phrase(Category::Quantity.into()),
            GrammaticalSlot::Price => Self::Phrase(TagSet::from(Numeral) | SemanticClass::Currency),
            GrammaticalSlot::Time => Self::Phrase(Time.into()),
            GrammaticalSlot::Name => Self::PersonalName,
        }
    }

    fn from_class(class: SemanticClass) -> Self {
        use SemanticClass::{
            Country, Drink, Duration, Food, Fruit, Kin, Organization, Person, Place, Role, Town,
        };
        match class {
            Duration => Self::Duration,
            Place => Self::Class(TagSet::from(Place) | Town | Country | Organization),
            Food => Self::Class(TagSet::from(Food) | Fruit | Drink),
            Person => Self::Class(TagSet::from(Person) | Kin | Role),
            _ => Self::Class(class.into()),
        }
    }

    /// Whether the slot takes words of any semantic class.
    pub fn is_general(self) -> bool {
        !matches!(self, Self::Class(_))
    }

    /// Returns `None` when `words` are not a value of this type.
    pub fn translate<'a>(self, words: &'a [Word], direction: Direction) -> Option<Vec<Piece<'a>>> {
        if words.len() > MAX_WORD_COUNT {
            return None;
        }
        let mut chunks: Vec<_> = words.iter().map(Chunk::from_word).collect();
        match (self, chunks.as_mut_slice()) {
            (Self::PersonalName, _) => return translate_name(&chunks),
            // The slot tells which sense is meant: ລາວ in a place slot is Laos.
            (Self::Class(tags), [chunk]) if chunk.tags.intersects(get_nominal_tags()) => {
                chunk.prefer_sense(tags)
            }
            _ => {}
        }
        let chunks = get_rules(direction).apply(chunks, Boundaries::for_embedded_words());
        self.accepts(&chunks).then(|| collect_pieces(&chunks))
    }

    fn accepts(self, chunks: &[Chunk]) -> bool {
        // These belong to the whole clause, so the template's wording would misplace them.
        let clause_tags = TagSet::from(Feature::Interrogative)
            | Feature::Negative
            | Auxiliary
            | Particle
            | Conjunction;
        if chunks
            .iter()
            .any(|chunk| chunk.tags.intersects(clause_tags))
        {
            return false;
        }
        match (self, chunks) {
            (Self::Class(tags), [chunk]) => {
                chunk.tags.intersects(tags) && chunk.tags.intersects(get_nominal_tags())
            }
            (Self::Phrase(tags), [chunk]) => chunk.tags.intersects(tags),
            (Self::Duration, [chunk]) => {
                chunk.tags.intersects(Category::Quantity)
                    && chunk.tags.intersects(SemanticClass::Duration)
            }
            (Self::VerbPhrase, [first, ..]) => first.tags.intersects(Verb),
            _ => false,
        }
    }
}

fn get_nominal_tags() -> TagSet {
    TagSet::from(Noun) | Name | Pronoun | Category::Foreign | Category::Unknown
}

/// Passes a name through, also when some of its syllables are words.
fn translate_name<'a>(chunks: &[Chunk<'a>]) -> Option<Vec<Piece<'a>>> {
    let mut pieces = collect_pieces(chunks);
    if chunks.iter().all(|chunk| {
        chunk
            .tags
            .intersects(TagSet::from(Name) | Category::Foreign)
    }) {
        return Some(pieces);
    }
    let non_name_tags =
        TagSet::from(Pronoun) | Particle | SemanticClass::Role | SemanticClass::Vehicle;
    if chunks.len() > MAX_NAME_WORD_COUNT
        || chunks
            .iter()
            .any(|chunk| chunk.tags.intersects(non_name_tags))
    {
        return None;
    }
    pieces
        .iter_mut()
        .for_each(|piece| piece.restore_source(PieceKind::Unknown));
    Some(pieces)
}

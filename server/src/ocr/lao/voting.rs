//! Aligns several readings of one text, character by character.

use crate::ocr::symbol::Symbol;

/// What each reading has at one position. `None` is a reading that has no character there.
pub type Votes = Vec<Option<Symbol>>;

const GAP_COST: u32 = 2;

pub fn align_readings(readings: &[Vec<Symbol>]) -> Vec<Votes> {
    let mut positions = Vec::new();
    for (reading_count, reading) in readings.iter().enumerate() {
        positions = add_reading(positions, reading_count, reading);
    }
    positions
}

/// Whether `character` is written above or below a consonant.
pub fn is_mark(character: char) -> bool {
    unicode_normalization::char::is_combining_mark(character)
}

fn add_reading(mut positions: Vec<Votes>, reading_count: usize, reading: &[Symbol]) -> Vec<Votes> {
    let costs = calculate_edit_costs(&positions, reading);
    let mut symbols = reading.to_vec();
    let mut aligned = Vec::new();
    while !positions.is_empty() || !symbols.is_empty() {
        let (row, column) = (positions.len(), symbols.len());
        let (votes, symbol) = if row > 0 && costs[row][column] == costs[row - 1][column] + GAP_COST
        {
            (positions.pop(), None)
        } else if column > 0 && costs[row][column] == costs[row][column - 1] + GAP_COST {
            (None, symbols.pop())
        } else {
            (positions.pop(), symbols.pop())
        };
        let mut votes = votes.unwrap_or_else(|| vec![None; reading_count]);
        votes.push(symbol);
        aligned.push(votes);
    }
    aligned.reverse();
    aligned
}

/// Returns the cost of aligning each prefix of `positions` with each prefix of `reading`.
fn calculate_edit_costs(positions: &[Votes], reading: &[Symbol]) -> Vec<Vec<u32>> {
    let mut costs: Vec<Vec<u32>> = vec![
        (0..=reading.len() as u32)
            .map(|count| count * GAP_COST)
            .collect(),
    ];
    for (row, votes) in positions.iter().enumerate() {
        let above = &costs[row];
        let mut current = vec![above[0] + GAP_COST];
        for (column, symbol) in reading.iter().enumerate() {
            let with_gap = current[column].min(above[column + 1]) + GAP_COST;
            current
                .push(with_gap.min(above[column] + calculate_match_cost(votes, symbol.character)));
        }
        costs.push(current);
    }
    costs
}

/// A character is only aligned with one of its kind: a mark, a space or a base character.
fn calculate_match_cost(votes: &Votes, character: char) -> u32 {
    let get_kind = |character| (is_mark(character), character == ' ');
    let mut characters = votes.iter().flatten().map(|symbol| symbol.character);
    if characters.clone().any(|other| other == character) {
        0
    } else if characters.next().map(get_kind) == Some(get_kind(character)) {
        GAP_COST + 1
    } else {
        2 * GAP_COST + 1
    }
}

#[cfg(test)]
mod tests {
    use super::*;
    use crate::ocr::symbol::create_symbols;

    fn align_texts(texts: [&str; 2]) -> Vec<String> {
        let positions = align_readings(&texts.map(|text| create_symbols(text, 1.0)));
        let format_vote = |vote: &Option<Symbol>| vote.map_or('_', |symbol| symbol.character);
        positions
            .iter()
            .map(|votes| votes.iter().map(format_vote).collect())
            .collect()
    }

    #[test]
    fn aligns_a_substituted_letter() {
        assert_eq!(align_texts(["ປາ", "ບາ"]), ["ປບ", "າາ"]);
    }

    #[test]
    fn leaves_a_gap_for_a_lost_mark() {
        assert_eq!(align_texts(["ປາ", "ປ່າ"]), ["ປປ", "_່", "າາ"]);
    }

    #[test]
    fn aligns_an_empty_reading() {
        assert_eq!(align_texts(["ປາ", ""]), ["ປ_", "າ_"]);
    }
}

//! Reading order by recursive cuts: columns from left to right, each from top to bottom.

use std::ops::Range;

use itertools::Itertools;

use super::region::Region;

pub fn sort_in_reading_order(mut regions: Vec<Region>) -> Vec<Region> {
    if regions.len() <= 1 {
        return regions;
    }
    let mut parts = split_sections(&regions);
    if parts.len() == 1 {
        parts = split_columns(&regions);
    }
    if parts.len() == 1 {
        regions.sort_by(|a, b| a.center_y().total_cmp(&b.center_y()));
        return regions;
    }
    parts.into_iter().flat_map(sort_in_reading_order).collect()
}

/// Cuts between rows, except where the columns above continue below.
fn split_sections(regions: &[Region]) -> Vec<Vec<Region>> {
    // The boxes of consecutive lines overlap by their margins.
    let get_text_rows = |region: &Region| {
        region.y.start + region.line_height / 4.0..region.y.end - region.line_height / 4.0
    };
    let join_bands = |above: Vec<Region>, below: Vec<Region>| {
        let section = [above.as_slice(), &below].concat();
        if split_columns(&above).len() > 1 && split_columns(&section).len() > 1 {
            Ok(section)
        } else {
            Err((above, below))
        }
    };
    split_at_gaps(regions, get_text_rows)
        .into_iter()
        .coalesce(join_bands)
        .collect()
}

fn split_columns(regions: &[Region]) -> Vec<Vec<Region>> {
    split_at_gaps(regions, |region| region.x.clone())
}

fn split_at_gaps(
    regions: &[Region],
    get_extent: impl Fn(&Region) -> Range<f32>,
) -> Vec<Vec<Region>> {
    let mut groups: Vec<Vec<Region>> = Vec::new();
    let mut group_end = f32::MIN;
    for region in regions
        .iter()
        .sorted_by(|a, b| get_extent(a).start.total_cmp(&get_extent(b).start))
    {
        let extent = get_extent(region);
        match groups.last_mut() {
            Some(group) if extent.start <= group_end => group.push(region.clone()),
            _ => groups.push(vec![region.clone()]),
        }
        group_end = group_end.max(extent.end);
    }
    groups
}

//! The model definition (`mdef`): which senones, or tied states, make up each phone in context.

use anyhow::{Context, Result, ensure};
use rustc_hash::FxHashMap;

use super::model_file::ByteReader;

const MAGIC_AND_VERSION: &[u8] = b"BMDF\x01\0\0\0";
const STATES_PER_PHONE: usize = 3;
const TREE_NODE_BYTES: usize = 8;

type SenoneSequence = [u16; STATES_PER_PHONE];

/// The position of a phone in its word. The discriminants are those of the file.
#[derive(Debug, Clone, Copy, PartialEq)]
pub enum Position {
    Internal,
    Initial,
    Final,
    Single,
}

pub struct ModelDefinition {
    phone_ids: FxHashMap<String, u8>,
    /// The senones of each phone without context, by phone ID.
    pub monophones: Vec<SenoneSequence>,
    /// Keyed by position, phone, left neighbour and right neighbour.
    triphones: FxHashMap<[u8; 4], SenoneSequence>,
    /// The codebook of each senone. Every phone has its own.
    pub codebooks: Vec<usize>,
}

struct Header {
    monophone_count: usize,
    phone_count: usize,
    senone_count: usize,
    tree_node_count: usize,
}

struct PhoneRecord {
    sequence_index: usize,
    phone_id: usize,
    context: [u8; 4],
}

impl ModelDefinition {
    pub fn parse(bytes: &[u8]) -> Result<Self> {
        let mut reader = ByteReader { remainder: bytes };
        let header = read_header(&mut reader)?;
        let mut definition = Self {
            phone_ids: read_phone_ids(&mut reader, header.monophone_count)?,
            monophones: Vec::new(),
            triphones: FxHashMap::default(),
            codebooks: vec![0; header.senone_count],
        };
        reader.read_bytes(header.tree_node_count * TREE_NODE_BYTES)?;
        let records: Vec<_> = (0..header.phone_count)
            .map(|_| read_phone_record(&mut reader))
            .collect::<Result<_>>()?;
        let sequences = read_sequences(&mut reader)?;
        for (index, record) in records.into_iter().enumerate() {
            let senones = *sequences
                .get(record.sequence_index)
                .context("a senone sequence is missing")?;
            for senone in senones {
                *definition
                    .codebooks
                    .get_mut(usize::from(senone))
                    .context("a senone is out of range")? = record.phone_id;
            }
            if index < header.monophone_count {
                definition.monophones.push(senones);
            } else {
                definition.triphones.insert(record.context, senones);
            }
        }
        Ok(definition)
    }

    pub fn get_monophone(&self, name: &str) -> SenoneSequence {
        self.monophones[usize::from(self.phone_ids[name])]
    }

    /// Returns the senones of the middle one of `names`. English lacks some contexts, which get
    /// those of another position or of the phone alone.
    pub fn find_triphone(&self, names: [&str; 3], position: Position) -> SenoneSequence {
        let [left, phone, right] = names.map(|name| self.phone_ids[name]);
        [
            position,
            Position::Internal,
            Position::Initial,
            Position::Final,
            Position::Single,
        ]
        .into_iter()
        .find_map(|position| {
            self.triphones
                .get(&[position as u8, phone, left, right])
                .copied()
        })
        .unwrap_or(self.monophones[usize::from(phone)])
    }
}

fn read_header(reader: &mut ByteReader) -> Result<Header> {
    ensure!(
        reader.read_bytes(MAGIC_AND_VERSION.len())? == MAGIC_AND_VERSION,
        "the file is not a binary model definition"
    );
    let _description = reader.read_block()?;
    let mut fields = [0; 10];
    for field in &mut fields {
        *field = reader.read_integer()?;
    }
    let [
        monophone_count,
        phone_count,
        _,
        _,
        senone_count,
        _,
        _,
        _,
        tree_node_count,
        _,
    ] = fields;
    Ok(Header {
        monophone_count,
        phone_count,
        senone_count,
        tree_node_count,
    })
}

fn read_phone_ids(reader: &mut ByteReader, phone_count: usize) -> Result<FxHashMap<String, u8>> {
    let initial_length = reader.remainder.len();
    let mut phone_ids = FxHashMap::default();
    for id in 0..u8::try_from(phone_count)? {
        phone_ids.insert(str::from_utf8(reader.read_until(b"\0")?)?.to_owned(), id);
    }
    let byte_count = initial_length - reader.remainder.len();
    let _padding = reader.read_bytes(byte_count.next_multiple_of(size_of::<u32>()) - byte_count)?;
    Ok(phone_ids)
}

fn read_phone_record(reader: &mut ByteReader) -> Result<PhoneRecord> {
    Ok(PhoneRecord {
        sequence_index: reader.read_integer()?,
        phone_id: reader.read_integer()?,
        context: reader.read_bytes(size_of::<[u8; 4]>())?.try_into()?,
    })
}

fn read_sequences(reader: &mut ByteReader) -> Result<Vec<SenoneSequence>> {
    let senone_count = reader.read_integer()?;
    let (senones, _) = reader
        .read_bytes(senone_count * size_of::<u16>())?
        .as_chunks();
    let (sequences, _) = senones.as_chunks();
    Ok(sequences
        .iter()
        .map(|sequence| sequence.map(u16::from_le_bytes))
        .collect())
}

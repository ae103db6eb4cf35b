pub(super) const SETS: super::RuleFile = super::include_rules!("sets.rules");
pub(super) const CATEGORIES: super::RuleFile = super::include_rules!("categories.rules");
pub(super) const CHINESE_SENSES: super::RuleFile = super::include_rules!("chinese_senses.rules");
pub(super) const LAO_SENSES: super::RuleFile = super::include_rules!("lao_senses.rules");

pub(super) const RULES: super::RuleFile = super::include_rules!("negation.rules");

#[cfg(test)]
mod tests {
    use crate::translation::test_support::{assert_chinese, assert_lao};

    #[test]
    fn translates_a_missing_thing() {
        assert_lao("我没有钱", "ຂ້ອຍບໍ່ມີເງິນ");
        assert_chinese("ຫ້ອງນີ້ບໍ່ມີນ້ຳຮ້ອນ", "这个房间没有热水");
    }
}

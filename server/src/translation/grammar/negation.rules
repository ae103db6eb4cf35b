# Negators and prohibitions.

== zh-lo senses
不要 (NOMINAL|det|num|clf|taste|conj|symbol* FINAL) => $1=ບໍ່ເອົາ+v        # 不要香菜
不要 (degree? adj 的) => $1=ບໍ່ເອົາ+v                                      # 不要辣的
(我|我们|他|她) 不要&adv => $1=ບໍ່ຢາກ                                     # 我不要
没 (NOMINAL|num|FINAL|那么|这么) => $1=ບໍ່ມີ+v                             # 没钱
没有 (v|prep|不) => $1=ບໍ່ໄດ້+adv                                          # 没有去
没|没有 (v 过) => $1=ບໍ່+adv                                              # 没去过
没|没有 (adj|看到|看见|听到|听见|听懂|找到|想到|发现) => $1=ບໍ່+adv
没有 (adj 的? NOUN) => $1=ບໍ່ມີ+v
没有 (v&!short VERBAL_HEAD) => $1=ບໍ່ມີ+v
没有 (ANY+ 的 NOUN) => $1=ບໍ່ມີ+v
不用 (NOMINAL) => $1=ບໍ່ໃຊ້+v                                              # 不用签证

== zh-lo words
(NOMINAL) 不 见 (了) => $2=ຫາຍໄປ   # 不见了 is "has disappeared".
还没 有 (v|prep|adj) => $1
还没 (v 过|有) => $1=ຍັງບໍ່
还 没|没有 (v&!有|adj !过) => $1 $2=ບໍ່ທັນ+adv
从 没|没有 (v) => $2=ບໍ່+adv $1=ເຄີຍ+adv
从来 不|没|没有 => $2=ບໍ່+adv $1=ເຄີຍ+adv
不 再 [PREDICATE TAIL*] => $1 $3 $2+closed
不 怎么 (PREDICATE) => $1=ບໍ່ຄ່ອຍ
一点|一点儿 也|都 [neg ANY+] => $3 $1=ເລີຍ+part                          # 一点也不辣

== zh-lo predicates
wh&!谁&NOMINAL 也|都 [neg PREVERB* v*] => $3 $1 ເລີຍ+part                # 什么都不吃

== zh-lo particles
(别|不要&adv TAIL+) 了 (end) => $1=ເດີ                                   # 别忘了
[PREVERB&!ability+] 下雨 => ຝົນ $1 $2=ຕົກ                                 # 不会下雨

== lo-zh senses
(ກະລຸນາ) ຢ່າ => $1=不要

== lo-zh words
ບໍ່ ດົນປານໃດ => $1=没 $2
ບໍ່ໄດ້ (v&!ແລ້ວ|prep|ຖືກ) => $1=没+adv
(ກິນ|ນອນ|ໃຊ້|ຍ່າງ|ເຮັດ|ເປີດ) ບໍ່ໄດ້ => $1=不能+aux+ability
ຍັງ ບໍ່|ບໍ່ໄດ້|ບໍ່ທັນ ໄດ້? (v&!mental&!ແມ່ນ|ສຸກ|ແຫ້ງ|ແລ້ວ|end) => $1 $2=没+adv        # ຍັງບໍ່ມາ
ຍັງບໍ່ທັນ|ບໍ່ທັນ ໄດ້ => $1                                                      # ຍັງບໍ່ທັນໄດ້
ບໍ່ (ເຫັນ|ໄດ້ຍິນ|ໄດ້ຮັບ|ພົບ|ມີ) => $1=没
(v OBJECT*) ບໍ່ທັນ (FINAL) => $1=来不及+closed
ຢ່າ ຊິ|ສູ່ => $1
ບໍ່|ບໍ່ຄ່ອຍ [adj|mental|aux TAIL|ຂອງ*] ປານໃດ|ຫຼາຍ|ເທົ່າໃດ (FINAL|conj) => $1=不太 $2  # ບໍ່ແພງປານໃດ
ບໍ່ໄດ້ (NOUN) => $1=没拿到+v
ຝົນ|ຫິມະ [PREVERB+] ຕົກ => $2 $3 $1
(neg ANY*) ຈັກ ເທື່ອ|ໜ້ອຍ (FINAL) => $1=+part
v [OBJECT*] ບໍ່ທັນ&closed => $3 $1 $2
(START) ຍັງ (END) => $1=还没

== lo-zh predicates
[neg&!part PREVERB* v*] ຫຍັງ|ໃສ (FINAL&!ບໍ່&!question) => $2 都+adv $1     # ບໍ່ກິນຫຍັງ
ບໍ່ມີ ໃຜ|ຜູ້ໃດ => $1 $2=人

== lo-zh particles
[ຢ່າ ANY*] ເດັດຂາດ&movable => $2 $1

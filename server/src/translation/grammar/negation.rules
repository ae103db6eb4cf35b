# Negators and prohibitions.

== zh-lo senses
不要 (NOMINAL|det|num|clf|taste|conj|symbol* FINAL) => $1=ບໍ່ເອົາ+v        # 不要香菜
不要 (degree? adj 的) => $1=ບໍ່ເອົາ+v                                      # 不要辣的
(我|我们|他|她) 不要&adv => $1=ບໍ່ຢາກ                                     # 我不要
(PERSONAL) 不要 (这么|那么 多 FINAL) => $1=ບໍ່ເອົາ+v
没 (NOMINAL|num|FINAL) => $1=ບໍ່ມີ+v                             # 没钱
没有 (v|prep|不) => $1=ບໍ່ໄດ້+adv                                          # 没有去
没|没有 (v 过) => $1=ບໍ່+adv                                              # 没去过
没|没有 (adj|看到|看见|看清|听清|听清楚|听到|听见|听懂|找到|想到|发现) => $1=ບໍ່+adv
没有 (adj 的? NOUN) => $1=ບໍ່ມີ+v
没有 (v&!short VERBAL_HEAD) => $1=ບໍ່ມີ+v
没有 (ANY+ 的 NOUN) => $1=ບໍ່ມີ+v
(PERSONAL) 没有 (ACTION PERSONAL 的 NOUN) => $1=ບໍ່ໄດ້+adv
不用 (NOMINAL) => $1=ບໍ່ໃຊ້+v                                              # 不用签证
不要 (num 整? ~clf NOUN&!人? FINAL) => $1=ບໍ່ເອົາ+v
没 (v|停稳 OBJECT* 不要|别|不能|不准) => $1=ຍັງບໍ່ທັນ+adv
没|没有 (那么|这么 adj&!多) => $1=ບໍ່+adv
没 (那么|这么 多) => $1=ບໍ່ມີ+v
没|没有 (呼吸|好转|收到|领到|得到|受伤|symptom&v) => $1=ບໍ່+adv
不大 (adj|v|aux) => $1=ບໍ່ຄ່ອຍ+adv+neg

== zh-lo words
连? ONE 分 钱 => $2=ແມ່ນແຕ່ $3=ກີບດຽວ+symbol
差点|差点儿 没 (赶上|来得及|找到|认出) => $1 $2=ບໍ່+adv
(NOMINAL) 不 见 (了) => $2=ຫາຍໄປ   # 不见了 is "has disappeared".
还没 有 (v|prep|adj) => $1
还没 (v 过|有) => $1=ຍັງບໍ່
还 没|没有 (v&!有|adj !过) => $1 $2=ບໍ່ທັນ+adv
从 没|没有 (v) => $2=ບໍ່+adv $1=ເຄີຍ+adv
从来 不|没|没有 => $2=ບໍ່+adv $1=ເຄີຍ+adv
不 再 [PREDICATE TAIL*] => $1 $3 $2+closed
不 怎么 (PREDICATE) => $1=ບໍ່ຄ່ອຍ
一点|一点儿 也|都 [neg ANY+] => $3 $1=ເລີຍ+part                          # 一点也不辣
好久 [没|没有 v OBJECT*] (了|end) => $2 $1+adj                                    # 好久没回家
(START) 没有 HUMAN 的 同意|允许|批准|许可 => ຖ້າ $2 $1=ບໍ່+adv $4=ອະນຸຍາດ+v
(!neg) ONE clf NOUN&!人? 也|都 [neg v+] => $5 $3 $1=ຈັກ+closed $2+closed                 # 一句话也没说
还没 来得及 (v) => $1 $2=ໄດ້+adv

== zh-lo predicates
wh&!谁&NOMINAL 也|都 [neg PREVERB* v* PERSONAL?] => $3 $1 ເລີຍ+part                # 什么都不吃
DURATION [没|没有 TAIL+] (了) => $2 $1                                            # 两天没吃饭了
严禁 [v TAIL*] => $1=ຫ້າມ $2 ເດັດຂາດ

== zh-lo particles
(别|不要&adv TAIL+) 了 (end) => $1=ເດີ                                   # 别忘了
[PREVERB&!ability+] 下雨 => ຝົນ $1 $2=ຕົກ                                 # 不会下雨

== lo-zh senses
(ກະລຸນາ) ຢ່າ => $1=不要

== lo-zh words
ຍັງ? ບໍ່ ເຊົາ ເຈັບ|ປວດ|ຄັນ|symptom (FINAL) => $4+closed $1 $2=没+adv $3=好+closed   # ຍັງບໍ່ເຊົາໄອ
ບໍ່ ໃຫ້ (ເກີນ) => $1 $2=能+closed
ຍັງ v [OBJECT*] ບໍ່ ແລ້ວ => $1 $4=没+adv $2 $5=完+v $3                                 # ຍັງແປງບໍ່ແລ້ວ
ບໍ່ໄດ້ (ຄຽດ|ໃຈຮ້າຍ|ເມົາ|feeling|ຢູ່) => $1=没+adv+merged
(neg v* ໃຜ ANY*) ຈັກ ຄົນ (FINAL) => $1=+part
ບໍ່ໄດ້ money (PERSONAL) => $1=拿不到+v $2+determined
(money|ເຄື່ອງ|document ANY*) ຍັງ ບໍ່ໄດ້ (FINAL) => $1 $2=没拿到+v
(FUTURE_MARKER|ຢ້ານ|ໄປ|ມາ) ບໍ່ທັນ (vehicle) => $1=赶不上+v
(FUTURE_MARKER|ຢ້ານ) ບໍ່ທັນ (FINAL) => $1=来不及+v
ຫ້າມ v ຫຍັງ => $1=不能+aux $2 $3=任何东西
ບໍ່ ດົນປານໃດ => $1=没 $2
ບໍ່ໄດ້ (v&!ແລ້ວ|prep|ຖືກ) => $1=没+adv
(ກິນ|ນອນ|ໃຊ້|ຍ່າງ|ເຮັດ|ເປີດ) ບໍ່ໄດ້ => $1=不能+aux+ability
ຍັງ ບໍ່|ບໍ່ໄດ້|ບໍ່ທັນ ໄດ້? (v&!mental&!ແມ່ນ|ສຸກ|ແຫ້ງ|ແລ້ວ|end) => $1 $2=没+adv        # ຍັງບໍ່ມາ
ຍັງບໍ່ທັນ|ບໍ່ທັນ ໄດ້ => $1                                                      # ຍັງບໍ່ທັນໄດ້
ບໍ່ (ເຫັນ|ໄດ້ຍິນ|ໄດ້ຮັບ|ພົບ|ມີ) => $1=没
(v OBJECT|adv&manner*) ບໍ່ທັນ (FINAL) => $1=来不及+closed
ຢ່າ ຊິ|ສູ່ => $1
ບໍ່|ບໍ່ຄ່ອຍ [adj|mental|aux&!ຄວນ TAIL|ຂອງ*] ປານໃດ|ຫຼາຍ|ເທົ່າໃດ (FINAL|conj) => $1=不太 $2  # ບໍ່ແພງປານໃດ
ບໍ່ໄດ້ (NOUN) => $1=没拿到+v
ຝົນ|ຫິມະ [PREVERB+] ຕົກ => $2 $3 $1
(neg ANY*) ຈັກ ເທື່ອ|ໜ້ອຍ (FINAL) => $1=+part
v [NOUN?] ບໍ່ໄດ້ ຈັກ ~clf|ຄົນ (FINAL) => $2 $4=一+num $5+clf 都 $1 $3=不了+closed
[ຍັງ? neg&!part v* NOUN?] ຈັກ ~clf|ຄົນ (FINAL) => $2=一+num $3+clf 都 $1             # ບໍ່ໄດ້ຂາຍຈັກອັນ
v [OBJECT|adv&manner*] ບໍ່ທັນ&closed => $3 $1 $2
(START) ຍັງ (END) => $1=还没
[neg&!part PREVERB* speech] ຫຍັງ PERSONAL (FINAL&!ບໍ່&!question) => $2 都+adv $1 $3+closed
v [OBJECT*] ບໍ່ໄດ້ [num duration] (ແລ້ວ) => $4+closed $3=不能+closed $1 $2                 # ກິນບໍ່ໄດ້ສອງມື້ແລ້ວ

== lo-zh predicates
[neg&!part PREVERB* v*] ຫຍັງ|ໃສ (FINAL&!ບໍ່&!question) => $2 都+adv $1     # ບໍ່ກິນຫຍັງ
ບໍ່ມີ ໃຜ|ຜູ້ໃດ => $1 $2=人
ບໍ່ໄດ້|ບໍ່ມີ [TAIL&!duration|symbol+] DURATION (ແລ້ວ) => $3+closed $1 $2   # ບໍ່ໄດ້ນອນສອງມື້ແລ້ວ

== lo-zh particles
[ຢ່າ ANY*] ເດັດຂາດ&movable => $2 $1

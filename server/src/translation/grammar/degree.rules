# Degree adverbs precede the Chinese adjective and follow the Lao one.

DEGREE = adv&degree
A_LITTLE = 一点|一点儿|点|点儿|一些|些

== zh-lo senses
好 (adj&!好&!多) => $1=ແທ້+adv+degree                                   # 好热
特别|真的|十分|相当 (adj|mental) => $1+adv
(!degree&!不&!num&!clf) 多 (v&!了&!~n) => $1=ຫຼາຍໆ+adv+manner            # 多喝水
(!degree&!不) 少 (v) => $1=ໜ້ອຍໆ+adv+manner

== zh-lo adjectives
很|非常 多 => $2
adj same 的|地? => @1 ໆ                                               # 慢慢
快|慢|早|晚|小心|轻 A_LITTLE (v) => @1+adv+manner ໆ $2=ແດ່                # 快点走
快|慢 (v&!了 !了) => @1+adv+manner ໆ
太 adj 了 => @2 $1+movable
(start|NOMINAL) 好&merged|棒&merged|好吃&merged|漂亮&merged|美&merged|高兴&merged (end) => $1
DEGREE&!A_LITTLE adj => @2 $1                                         # 很贵
DEGREE&!A_LITTLE 不 adj => $2 @3 $1
DEGREE&!A_LITTLE adj => @2 $1
adj A_LITTLE => @1 $2=ໜ້ອຍໜຶ່ງ

== zh-lo predicates
很 会 [v OBJECT*] => $3 $2=ເກັ່ງ+adj                                    # 很会游泳
DEGREE&!A_LITTLE [PREVERB* v TAIL*] => $2 $1                          # 很喜欢你

== lo-zh senses
ຫຼາຍ => $1=很+adv+degree
(start|prep|conj|ມີ) ຫຼາຍ (n) => $1=很多+det+movable
(ບໍ່|ຢ່າ v? NOUN?) ຫຼາຍ (DEGREE) => $1=多+adj
(n|v&!mental) ຫຼາຍ (DEGREE|ກວ່າ|ຂຶ້ນ) => $1=多+adj
(ບໍ່) ຫຼາຍ => $1=多+adj

== lo-zh adjectives
det&movable n => $1 @2
adj ດີ (FINAL|conj) => $2=很 @1+degree                                 # ແຊບດີ
adj ໂພດ|ເກີນໄປ ແລ້ວ? => $2 @1+degree 了
(v|start) adj ໜ້ອຍໜຶ່ງ|ແດ່ => @1+degree $2=一点
ບໍ່ adj ໜ້ອຍໜຶ່ງ => $3=有点 $1 @2+degree
adj ໜ້ອຍໜຶ່ງ => $2=有点 @1+degree
adj ຫຼາຍ ແທ້|ແທ້ໆ|ອີ່ຫຼີ => $3=真的 $2 @1+degree
adj&!degree ທີ່ສຸດ|ກວ່າໝູ່ => $2 @1
adj&!degree DEGREE => $2 @1+degree                                    # ແພງຫຼາຍ

== lo-zh predicates
adj&!degree ໜ້ອຍໜຶ່ງ => $2=有点 @1
adj&!degree DEGREE => $2 @1
[mental|ຢາກ|ຂອບໃຈ|symptom&v TAIL*] DEGREE&!ໜ້ອຍໜຶ່ງ => $2+closed $1       # ມັກອາຫານລາວຫຼາຍ
symptom&v ໜ້ອຍໜຶ່ງ => $2=有点 $1
(v) n ຫຼາຍ|ຫຼາຍໆ => $2=很多 @1                                         # ມີຄົນຫຼາຍ
(v) n ໜ້ອຍໜຶ່ງ|ໜ້ອຍດຽວ => $2 @1
(n|v) ຫຼາຍ&adv|ຫຼາຍໆ&adv => $1=很多+adj
[PREVERB* v OBJECT*] ແທ້|ແທ້ໆ|ອີ່ຫຼີ => $2=真的+closed $1

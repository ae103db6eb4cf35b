# Degree adverbs precede the Chinese adjective and follow the Lao one.

DEGREE = adv&degree
A_LITTLE = 一点|一点儿|点|点儿|一些|些

== zh-lo senses
好 (adj&!好&!多) => $1=ແທ້+adv+degree                                    # 好热
特别|真的|十分|相当 (adj|mental) => $1+adv
(!degree&!不&!num&!clf) 多 (v&!了&!~n) => $1=ຫຼາຍໆ+adv+manner            # 多喝水
多&adv (v num|点|点儿|一点|一些|些) => $1=ຕື່ມ   # 多住一晚
(!degree&!不) 少&adj (v) => $1=ໜ້ອຍໆ+adv+manner
少&adv (发|给|找|算|付) => $1=ຂາດ
很 少 (v|prep) => $2=ບໍ່ຄ່ອຍ+adv+neg   # 很少喝酒

== zh-lo words
有点|有点儿 NOUN => $1=ມີ+v $2 ໜ້ອຍໜຶ່ງ+adj
(v) 点&clf|点儿 (!NOUN) => $1=ແດ່+part                                   # 小心点

== zh-lo adjectives
很|非常 多 => $2                                                        # 很多
adj same 地? => @1 ໆ                                                    # 慢慢
快|慢|早|晚|小心|轻 A_LITTLE (v) => @1+adv+manner ໆ $2=ແດ່               # 快点走
快|慢 (v&!了 !了) => @1+adv+manner ໆ                                    # 慢走
太 好|棒|好吃|漂亮|美|高兴|开心|可爱|好看|厉害|好玩 了 => @2 $1=ຫຼາຍ     # 太好了
太 adj 了 => @2 $1                                                      # 太贵了
DEGREE&!A_LITTLE adj => @2 $1                                           # 很贵
DEGREE&!A_LITTLE 不 adj => $2 @3 $1
DEGREE&!A_LITTLE adj => @2 $1                                           # 很好
adj A_LITTLE => @1 $2=ໜ້ອຍໜຶ່ງ                                             # 便宜一点
不 够 adj => @3 $1 $2
够 adj => @2 $1
quantity&unit&!岁 深|长|宽|高|厚|重 (FINAL|的) => @2+adj $1   # 一米深

== zh-lo predicates
很 会 [v OBJECT*] => $3 $2=ເກັ່ງ+adj                                      # 很会游泳
DEGREE&!A_LITTLE [PREVERB* v TAIL*] => $2 $1                            # 很喜欢你

== lo-zh senses
ຫຼາຍ => $1=很+adv+degree
(start|prep|conj|ມີ) ຫຼາຍ (n) => $1=很多+det+movable                      # ມີຫຼາຍໆແບບ
(ຢ່າ v NOUN?) ຫຼາຍ (FINAL) => $1=太多+adj+merged                          # ຢ່າຄິດຫຼາຍ
(n|clf|v&!mental) ຫຼາຍ (DEGREE|ກວ່າ|ຂຶ້ນ) => $1=多+adj
(ບໍ່) ຫຼາຍ => $1=多+adj
(start&embedded) ຫຼາຍ (end) => $1=多+adj
ຫຼາຍໆ (clf|n) => $1=很多+det+movable
ຫຼາຍ (~clf&!v&!prep) => $1=很多+det+movable
ຫຼາຍ|ຫຼາຍໆ (ຄົນ|ບ່ອນ|ແບບ|ສີ|ປະເທດ) => $1=很多+det+movable

== lo-zh words
(ມີ|ຂາຍ|ຊື້|ເຫັນ) n adj ຫຼາຍ (FINAL) => $3=很多 $2 的 @1+determined          # ມີຕຶກສູງຫຼາຍ

== lo-zh adjectives
(mental ANY*) ຫຼາຍ ທີ່ສຸດ => $2
det&movable n => $1 @2
n det&movable ~clf&!duration|ຄົນ => $2 $3= @1+determined
det&movable clf => $1 @2+quantity
adj ດີ (FINAL|conj) => $2=很 @1+degree                                   # ແຊບດີ
adj ໂພດ|ເກີນໄປ ແລ້ວ? => $2 @1+degree 了                                   # ແພງໂພດ
(v|aux|ໃຫ້) adj ໜ້ອຍໜຶ່ງ|ແດ່ => @1+degree $2=一点                            # ມາໄວໆແດ່
(start) adj ແດ່ => @1+degree $2=一点                                     # ໄວແດ່
ບໍ່ adj ໜ້ອຍໜຶ່ງ => $3=有点 $1 @2+degree
adj ໜ້ອຍໜຶ່ງ => $2=有点 @1+degree
adj ຫຼາຍ ແທ້|ແທ້ໆ|ອີ່ຫຼີ => $3=真的 $2 @1+degree                               # ງາມຫຼາຍແທ້ໆ
adj&!degree ທີ່ສຸດ|ກວ່າໝູ່ => $2 @1
adj&!degree DEGREE => $2 @1+degree                                      # ແພງຫຼາຍ
(v) ເລິກ|ຍາວ|ກວ້າງ|ສູງ|ໜາ quantity&unit => $2 @1   # ຂຸດເລິກໜຶ່ງແມັດ

== lo-zh predicates
adj&!degree ໜ້ອຍໜຶ່ງ => $2=有点 @1
adj&!degree DEGREE => $2 @1                                             # ເຈັບຫຼາຍ
[mental|ຢາກ|ຂອບໃຈ TAIL&!ມີ*] DEGREE&!ໜ້ອຍໜຶ່ງ => $2+closed $1               # ມັກອາຫານລາວຫຼາຍ
ເຈັບ|ປວດ DEGREE => $2 @1                                                 # ເຈັບຫຼາຍ
symptom&v ຫຼາຍ|ຫຼາຍໆ|ແຮງ => @1 $2=得厉害
symptom&v ໜ້ອຍໜຶ່ງ => $2=有点 $1
(v) n ຫຼາຍ|ຫຼາຍໆ => $2=很多 @1                                            # ມີຄົນຫຼາຍ
(v) n ໜ້ອຍໜຶ່ງ|ໜ້ອຍດຽວ => $2 @1
[v pron|name] ຫຼາຍ&adv|ຫຼາຍໆ&adv => $2+closed $1                          # ເໝາະກັບເຈົ້າຫຼາຍ
(n|v) ຫຼາຍ&adv|ຫຼາຍໆ&adv => $1=很多+adj
ຂໍໂທດ ຫຼາຍ&adv|ຫຼາຍໆ&adv => $2=非常 $1                                     # ຂໍໂທດຫຼາຍໆ
[PREVERB* v OBJECT*] ແທ້|ແທ້ໆ|ອີ່ຫຼີ => $2=真的+closed $1

== lo-zh particles
(!adj) ຫຼາຍ&adv|ຫຼາຍໆ&adv (FINAL) => $1=很多
ໂພດ&adv|ເກີນໄປ&adv (FINAL) => $1=太多了

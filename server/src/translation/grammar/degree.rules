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
(wh|哪 ANY*) 比较 (adj) => $1=ກວ່າ+adv+degree

== zh-lo words
少 找|给|算|算了|发|付|收|干|做|上 了? HUMAN? (num|半天) => $2 $4 $1=ຂາດ+v                               # 少找了我五千
多 找|给|算|发|付|收 了 HUMAN? (num) => $2 $4 $1=ເກີນ+v
(START PERSONAL?) 早 来|到|走|去|回来|起 (num 个? duration) => $2 $1=ໄວຂຶ້ນ+adj
(比 HUMAN) 早 来|到|走|去|回来|起 => @2+adj $1=ໄວ
(比 HUMAN) 晚 来|到|走|去|回来|起 => @2+adj $1=ຊ້າ
有点|有点儿 NOUN => $1=ມີ+v $2 ໜ້ອຍໜຶ່ງ+adj
(v) 点&clf|点儿 (!NOUN) => $1=ແດ່+part                                   # 小心点
最 多 (v OBJECT* num) => $2=ຢ່າງຫຼາຍ+adv+merged
最 少 (v OBJECT* num) => $2=ຢ່າງໜ້ອຍ+adv+merged
最 晚|迟 (time|num|下|这) => $2=ຢ່າງຊ້າ+closed
越 早 (越) => $1 $2=ໄວ
最后 ONE clf NOUN => @4+determined $3 $1=ສຸດທ້າຍ
(是|的|v) 最后 ONE clf (!NOUN) => @3+n $1=ສຸດທ້າຍ
大|小 瓶|包|碗|杯|份|袋|盒|箱 的 (!NOUN) => @2 $1
大|小 瓶|包|碗|杯|份|袋|盒|箱 的 NOUN => @4 $2 $1
再 adj A_LITTLE 的 => @4=ອັນ+n $2 $1=ກວ່ານີ້                                             # 再大一点的
最 高|低 温度|气温|价|价格|工资|速度 => @3 $2 $1=ສຸດ
(不|没) 早 说|讲|来|告诉 => @2 $1=ແຕ່ທຳອິດ
加|放|给|喝|吃|买 多 (了 end) => @1 $2=ຫຼາຍໂພດ
num 米 多? 高 的 地方 => @6=ບ່ອນ+n+place $4 $1 $2 $3=ກວ່າ
左边|右边 的? 牙疼|头疼|肚子疼 => @3 $1
多 给 HUMAN [num clf?] (FINAL) => $2=ເອົາ+v $1=ຕື່ມ+closed ໃຫ້ $3+closed $4

== zh-lo adjectives
很|非常 多 => $2                                                        # 很多
adj same 地? => @1 ໆ                                                    # 慢慢
快|慢|早|晚|小心|轻 A_LITTLE (v) => @1+adv+manner ໆ $2=ແດ່               # 快点走
快&adj|慢 (v&!了 !了) => @1+adv+manner ໆ                                    # 慢走
太 好|棒|好吃|漂亮|美|高兴|开心|可爱|好看|厉害|好玩 了 => @2 $1=ຫຼາຍ     # 太好了
太 adj 了 => @2 $1                                                      # 太贵了
DEGREE&!A_LITTLE adj => @2 $1                                           # 很贵
DEGREE&!A_LITTLE 不 adj => $2 @3 $1
DEGREE&!A_LITTLE adj => @2 $1                                           # 很好
adj A_LITTLE&!part|点&part|点儿&part => @1 $2=ໜ້ອຍໜຶ່ງ                                             # 便宜一点
不 够 adj => @3 $1 $2
够 adj => @2 $1
quantity&unit&!岁 深|长|宽|高|厚|重 (FINAL|的) => @2+adj $1   # 一米深

== zh-lo predicates
很 会 [v OBJECT*] => $3 $2=ເກັ່ງ+adj                                      # 很会游泳
DEGREE&!A_LITTLE [PREVERB* v TAIL*] => $2 $1                            # 很喜欢你

== lo-zh senses
ຫຼາຍ => $1=很+adv+degree
(start|prep|conj|ມີ) ຫຼາຍ (n) => $1=很多+det+movable                      # ມີຫຼາຍໆແບບ
(ຢ່າ|ຫ້າມ v NOUN?) ຫຼາຍ (FINAL) => $1=太多+adj+merged                          # ຢ່າຄິດຫຼາຍ
(ບໍ່ ຄວນ v NOUN?) ຫຼາຍ (FINAL) => $1=太多+adj+merged
(n|clf|ໄດ້|v&!mental) ຫຼາຍ (DEGREE|ກວ່າ|ຂຶ້ນ) => $1=多+adj
(ບໍ່) ຫຼາຍ => $1=多+adj
(start&embedded) ຫຼາຍ (end) => $1=多+adj
ຫຼາຍໆ (clf|n) => $1=很多+det+movable
ຫຼາຍ (~clf&!v&!prep) => $1=很多+det+movable
ຫຼາຍ|ຫຼາຍໆ (ຄົນ|ບ່ອນ|ແບບ|ສີ|ປະເທດ) => $1=很多+det+movable

== lo-zh words
(!neg) ACTION [NOUN?] ຫຼາຍ&repeated&!merged|ຫຼາຍໆ (FINAL|conj) => 多+adv $1 $2       # ດື່ມນ້ຳຫຼາຍໆ
ACTION [NOUN?] ໜ້ອຍ&repeated (FINAL|conj) => 少+adv $1 $2
ACTION [NOUN?] ຄ່ອຍ&repeated|ຄ່ອຍໆ|ຊ້າ&repeated|ຊ້າໆ (FINAL|conj) => 慢慢+adv $1 $2
ຫາຍໃຈ|ຫາຍໃຈເຂົ້າ ເລິກ&repeated => $2+adv $1
ຄ່ອຍ&repeated (v) => $1=慢慢+adv+merged
ເຈັບ|ປວດ ໜ້ອຍໜຶ່ງ => $2=有点 @1
(ມີ|ຂາຍ|ຊື້|ເຫັນ) n adj ຫຼາຍ (FINAL) => $3=很多 $2 的 @1+determined          # ມີຕຶກສູງຫຼາຍ
ຫຼາຍ (ຮ້ອຍ|ພັນ|ໝື່ນ|ລ້ານ|ສິບ) => $1=几+num
(START) motion [OBJECT*] ໄວ&repeated (END|ເດີ) => $3=快+adv $1 $2                    # ລົງມາໄວໆ
ຫາຍ ໄວ&repeated => $2=早日+adv $1
(motion&!ຍ່າງ&!ແລ່ນ) ຊ້າ => $1=晚

== lo-zh adjectives
(mental ANY*) ຫຼາຍ ທີ່ສຸດ => $2
det&movable n => $1 @2
n det&movable ~clf&!duration|ຄົນ => $2 $3= @1+determined
det&movable clf => $1 @2+quantity
adj ດີ (FINAL|conj) => $2=很 @1+degree                                   # ແຊບດີ
ຫຼາຍ ໂພດ|ເກີນໄປ ແລ້ວ? => $2 @1=多+adj+degree 了
adj ໂພດ|ເກີນໄປ ແລ້ວ? => $2 @1+degree 了                                   # ແພງໂພດ
(v|aux|ໃຫ້) adj ໜ້ອຍໜຶ່ງ|ແດ່ => @1+degree $2=一点                            # ມາໄວໆແດ່
(start) adj ແດ່ => @1+degree $2=一点                                     # ໄວແດ່
ບໍ່ adj ໜ້ອຍໜຶ່ງ => $3=有点 $1 @2+degree
adj ໜ້ອຍໜຶ່ງ => $2=有点 @1+degree
adj ຫຼາຍ ແທ້|ແທ້ໆ|ອີ່ຫຼີ => $3=真的 $2 @1+degree                               # ງາມຫຼາຍແທ້ໆ
adj&!degree ທີ່ສຸດ|ກວ່າໝູ່|ສຸດ&adv => $2 @1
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

# Prepositional phrases and adverbs of manner precede the Chinese verb phrase and follow the Lao one.

# After these verbs a place stays after the verb in Chinese too.
PLACING = ພັກ|ລວມ|ນັ່ງ|ວາງ|ຈອດ|ອາໄສ|ຕັ້ງ|ຢືນ|ແຂວນ|ປະ|ຕົກ|ເກີດ

== zh-lo prepositions
跟|和|与 OBJECT 没关系|没有关系|无关 => $3=ບໍ່ກ່ຽວ+v $1=ກັບ+v $2                     # 和我无关
在|到|从|离|去|来 这里|这儿 => $1 $2=ນີ້                                  # 在这里
在|到|从|离|去 那里|那儿 => $1 $2=ຫັ້ນ                                    # 在那里
(!prep&!v) 哪里|哪儿 (PREDICATE) => $1=ຢູ່ໃສ+pp                           # 哪里可以
对 OBJECT+ [PREVERB|DEGREE*] 过敏|感兴趣|满意 => $3 $4+v $2             # 对花生过敏
给|跟 HUMAN [PREVERB*] 打电话 => $3 $4=ໂທ $1=ຫາ+v $2                    # 给我打电话
给 HUMAN 打 quantity 电话 => $3 $1=ຫາ+v $2 $4                                     # 给他打了三次电话
(start !money&!财务&!公司&!会计*) 打电话|打 给 (HUMAN !num) => $1=ໂທ $2=ຫາ+v                                              # 给打电话
离 OBJECT 近&merged => ຢູ່ $3 $1=ກັບ+closed $2
离 OBJECT [PREVERB*] 近 => $3 $4 $2
离 OBJECT [PREVERB*] adj => $3 $4 $1+closed $2                          # 离这里很远
离&prep OBJECT => $1=ຫ່າງຈາກ+v $2
从 OBJECT|time 到 OBJECT|time => @1=ແຕ່+closed $2 $3=ຫາ $4               # 从膝盖到脚
time 到|至 time => @1 $2=ຫາ $3                                          # 星期一到星期五
从 time 开始|起? => @1=ຕັ້ງແຕ່+pp $2
在&prep time => $2
帮|帮忙 HUMAN [ADJUNCT* v TAIL|一下*] => $1=ຊ່ວຍ $3 ໃຫ້+v $2              # 帮我拿行李
用 language (ADJUNCT* speech|写) => @1=ເປັນ+pp $2
给&prep (HUMAN 看|吃|喝|用|听|尝 FINAL) => $1+v                         # 给我看
prep&!为了&!除了 OBJECT|time => @1+pp $2                                # 在哪里

== zh-lo adjuncts
ADJUNCT [PREVERB+] ADJUNCT (ADJUNCT|PREVERB* v) => $2 $1 $3             # 哪里可以给车充电
跟&pp|和&pp|与&pp 一起 => $1
ADJUNCT ADJUNCT (ADJUNCT|PREVERB* v) => $2 @1
往&pp|向&pp|朝&pp 走|去 => $1+v                                         # 往前走
ADJUNCT [PREVERB* v|adj TAIL*] => $2 $1                                 # 在家吃饭

== lo-zh prepositions
(ມີ ຫຍັງ) ໃຫ້ (HUMAN? v) => $1=要+closed
ຈ່າຍ|ຄິດ|ຮັບ|ທອນ|ໄລ່ ເປັນ money => $1 $2=用+prep $3                          # ຈ່າຍເປັນເງິນຢວນ
(ໃຫ້&v HUMAN) ເບິ່ງ|ຟັງ|ກິນ (FINAL|ໄດ້) => $1+closed+movable
(v OBJECT|motion*) ໃຫ້&v (HUMAN closed&movable) => $1=给+closed
(ຂ້ອຍ FUTURE_MARKER v+ OBJECT*) ໃຫ້&v (FINAL) => @1=给+pp 你                            # ຊິໄປເອົາມາໃຫ້
(ຂ້ອຍ ຄິດ|ໄລ່|ຂາຍ|ຫຼຸດ) ໃຫ້&v (pp|num|quantity) => @1=给+pp 你
(START FUTURE_MARKER? ໃຫ້ ACTION OBJECT*) ໃຫ້&v (ບໍ່) => @1=帮+pp 你
(START ACTION OBJECT*) ໃຫ້&v (part? ບໍ່ END) => @1=要帮+pp 你                      # ປອກໃຫ້ບໍ່
(start time?) FUTURE_MARKER ໃຫ້ (v ANY* wh|ບໍ່) => $1=要+aux
(PLACING|ຖອກ|ຖິ້ມ) ໃສ => 在+v $1
ຂໍໂທດ PERSONAL => 向 $2 $1=道歉+v
[PREVERB*] ມີ NOUN ຢູ່&prep located|loc (FINAL|ບໍ່) => $5+closed $1 $2 $3
(!ໃຫ້&!ບອກ&!ຂໍ NOUN&!ຫົວໜ້າ) ໃຫ້ (ກິນ|ທາ|ໃຊ້ pp|quantity|time) => $1=+symbol
[PREVERB*] ສົນໃຈ NOMINAL => 对 $3 $1 $2
n ກ່ຽວກັບ NOMINAL => $2 $3 的 @1
ເກີດ time => $2 $1
ເຮັດ ດ້ວຍ|ຈາກ|ມາຈາກ NOMINAL => 是 $2=用+closed $3 $1 的
ໂທ|ໂທລະສັບ ໄປ|ມາ? ຫາ HUMAN => $3=给 $4 @1=打电话+v
ໂທຫາ HUMAN => 给 $2 @1=打电话+v                                         # ໂທຫາຂ້ອຍ
[PREVERB*] ແພ້ NOMINAL => 对 $3 $1 $2=过敏+v
ຢູ່? [neg?] ໄກ|ໃກ້&adj|ຫ່າງ ຈາກ|ກັບ NOMINAL => $4=离+closed $5 $2 $3
[v&!mental&!speech? vehicle?] ມາ ແຕ່|ຈາກ NOMINAL => $3=从+closed $4 $1 $2  # ມາແຕ່ໃສ
ແຕ່&prep|ຈາກ|ຕັ້ງແຕ່ OBJECT|time ຫາ|ເຖິງ|ຮອດ|ຈົນຮອດ OBJECT|time => @1=从+pp $2 $3=到 $4
time ຫາ|ເຖິງ time => @1 $2=到 $3                                         # ວັນຈັນຫາວັນສຸກ
ໄປ|ມາ [ACTION&!PLACING OBJECT*] ຢູ່ນີ້|ຢູ່ຫັ້ນ => $1 $3+closed $2
ໄປ|ມາ [v&!PLACING OBJECT*] ຢູ່&prep|ທີ່&prep NOMINAL|loc => $1 $4 $2            # ໄປຊື້ຜັກຢູ່ຕະຫຼາດ
ລືມ|ປະ|ວາງ|ເກັບ NOUN ຢູ່|ໄວ້ LOCATION => 把 $2 $1 $3=在+v $4                 # ລືມກະແຈຢູ່ເຮືອນ
ຂຽນ|ເຊັນ|ຈົດ|ຕິດ NOUN ໃສ່ NOMINAL => 把 $2 $1 $3=在+v $4
ສົ່ງ|ຂົນ|ຍ້າຍ|ໂອນ NOUN&!HUMAN ໄປ LOCATION => 把 $2 $1 $3=到+v $4            # ຂົນດິນຈີ່ໄປພຸ້ນ
ບອກ ໃຫ້ (HUMAN) => $2=让+closed
ມາ ຢູ່&prep (LOCATION) => $1   # ມາຢູ່ລາວ
(PLACING) ຢູ່&prep => $1=在+v                                             # ພັກຢູ່
(PLACING) ຢູ່ນີ້|ຢູ່ຫັ້ນ => 在 @1
(!start&!prep&!v&!conj|ລົງ|ຂຶ້ນ|v&!motion&!ມັກ) ຢູ່ນີ້&pron&!merged|ຢູ່ຫັ້ນ&pron&!merged => 在 @1+pp                # ກິນຢູ່ນີ້
(ບອກ|ຂໍ|ສັ່ງ|ອະນຸຍາດ|ຕ້ອງການ|ຫ້າມ|PREVERB|start|conj|ເພື່ອ|HUMAN) ໃຫ້&!conj&!closed (NOMINAL? PREVERB* PREDICATE|ຖືກ) => $1=让+closed
(ບອກ|ສັ່ງ HUMAN) ໃຫ້ (v) => $1=要+aux
(start|time|closed|conj|mental&!ຕ້ອງການ) ໃຫ້&!conj (v) => $1=要+aux
(v&!ສົ່ງ&!ໂອນ&!ຈ່າຍ&!ມອບ&!ຂາຍ&!ຄືນ&!ທອນ OBJECT*) ໃຫ້&v HUMAN => @1=给+pp $2
(v OBJECT*) ໃຫ້&v (ແດ່|ແນ່) => @1=帮+pp 我                                 # ຂຽນໃຫ້ແດ່
(v OBJECT*) ໃຫ້&v (FINAL|ໄດ້) => $1=+symbol
prep&!ເພື່ອ&!ເຖິງ&!ຫາ&!ກວ່າ OBJECT|time => @1+pp $2                         # ຢູ່ໃສ

== lo-zh adjuncts
[v OBJECT*] ໄດ້ time|ADJUNCT&wh => $3+closed $2+closed $1                # ມາໄດ້ມື້ໃດ
(ໄປ|ມາ) [ACTION OBJECT|v*] ໃຫ້&pp => $2+closed $1                            # ໄປຊື້ຢາໃຫ້ແມ່
[v&!mental&!speech OBJECT|v*] ໃຫ້&pp => $2 $1
ເພື່ອ (v|aux|closed) => $1=以便+conj
[motion|ເລີ່ມ|ເຊົາ|ຢຸດ* v&!ແມ່ນ OBJECT|adj|ໄວ້*] [ADJUNCT+] => $2 $1                        # ກິນເຂົ້າຢູ່ເຮືອນ
adj ADJUNCT => $2 $1
[PREVERB|ADJUNCT* v&!ແມ່ນ&!ເປັນ&!ມີແຕ່&!ເລື່ອນ&!ປ່ຽນ|CHANGE_OF_STATE TAIL&!time*] time (FINAL|conj&!ກັບ|ໄດ້|ບໍ່ໄດ້|time|quantity|pp) => $2 $1  # ອອກຈັກໂມງ
[PREVERB* v&!ແມ່ນ&!ເປັນ OBJECT*] time (closed part) => $2 $1
(start) ຢູ່&pp (PREVERB* ມີ|ບໍ່ມີ) => $1=

== lo-zh words
ຄຽດ|ໃຈຮ້າຍ ໃຫ້ PERSONAL => $1=生+v $3+closed 的气
(ໄວ້) ໃຫ້ ໄກ ຈາກ => ,+conj $2=远离+v

== lo-zh predicates
(ຢູ່&v ນຳ&symbol) PERSONAL => $1 那里

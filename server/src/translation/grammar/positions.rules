# Words of place and time follow their noun or clause in Chinese, and precede it in Lao.

# What a clause of time can hold.
EVENT = v&!是&!听说&!觉得&!希望&!以为|OBJECT|prep|了|adj|neg|closed
TEMPORAL = ຫຼັງ|ຫຼັງຈາກ|ກ່ອນ|ເມື່ອ|ຕອນ|ພາຍຫຼັງ|ເວລາ|ຍາມ

== zh-lo senses
(NOUN&!HUMAN) 上 (!大学&!夜班&!厕所&!vehicle&!楼&!了&!来&!去&!个&!PERIOD) => $1=ເທິງ+loc  # 桌子上
(NOUN&!HUMAN&!雨&!雪) 下 (!vehicle&!楼&!了&!来&!去&!个&!PERIOD) => $1=ກ້ອງ+loc
(NOUN) 里|中|内|外|边|旁 => $1+loc                                      # 房间里
(document|abstract|machine|event|organization|世界|市场|网|书) 上&loc => $1=ໃນ
(abstract) 下&loc => $1=ພາຍໃຕ້
(body|路|墙|门|衣服|街) 上&loc => $1=
(NOMINAL 的?) 里面|里边 => $1=ໃນ
(NOMINAL 的?) 上面|上边 => $1=ເທິງ                                       # 桌子上面
(NOMINAL 的?) 下面|下边 => $1=ກ້ອງ
(NOMINAL 的?) 前面|前边 => $1=ໜ້າ
(NOMINAL 的?) 后面|后边 => $1=ຫຼັງ                                        # 学校后面
(NOMINAL 的?) 外面|外边 => $1=ນອກ                                       # 医院外面
(!NOUN&!的) 附近 => $1=ແຖວນີ້
(在|到|从 det|clf* NOUN&!HUMAN) 上 (了|来|去) => $1=ເທິງ+loc   # 落在车上了
(从 NOUN) 里|中 (v) => $1=
(除了 ANY+) 以外|之外|外 => $1=+closed
(给 家) 里 => $1=
(PERSONAL) 身上 (PREVERB* 有|没|没有|剩|带) => $1=+adv

== zh-lo words
饭|餐 BEFORE => $2=ກ່ອນ @1=ອາຫານ+time+clock   # 饭前
饭|餐 AFTER => $2=ຫຼັງ @1=ອາຫານ+time+clock

== zh-lo times
这|这里|这儿 附近 => $2
DURATION BEFORE => $1 @2=ກ່ອນ+time                                       # 三天前
DURATION AFTER => @2=ອີກ+time $1
DURATION|time 内|以内|之内 => @2=ພາຍໃນ+pp $1
time BEFORE => $2=ກ່ອນ @1+clock
time AFTER => $2=ຫຼັງ @1+clock
time 的时候|时 => $1

== zh-lo positions
event BEFORE => @2=ກ່ອນ+time $1                                          # 饭前
event AFTER => @2=ຫຼັງ+time $1                                            # 饭后
NOUN 的? loc&!的时候&!时&!之前&!之后&!以前&!以后&!前&!后&!左&!右 => $3 @1+located  # 桌子上
(!v) NOUN 前|后 => $2 @1+located
(prep) PERSONAL 的? loc => $3 @1+located

== zh-lo subordinates
(start|conj|time|closed|听说|觉得|希望|以为) 在|当? [PERSONAL? EVENT+] 的时候|时 => @3=ເວລາ+closed $2  # 吃饭的时候
(start|conj|time|aux|请) 在? [v EVENT*] BEFORE => @3=ກ່ອນ+closed $2
(start|conj|time|aux|请) 在? [v EVENT*] AFTER => @3=ຫຼັງຈາກ+closed $2     # 退后
(NOMINAL) 在? [v EVENT*] BEFORE&!merged (ANY* v) => @3=ກ່ອນ+pp $2
(!被 NOMINAL) 在? [v EVENT*] AFTER&!merged (ANY* v|adj) => @3=ຫຼັງຈາກ+pp $2
[被 EVENT+] AFTER (ANY* v) => @2=ຫຼັງຈາກ+pp $1   # 被狗咬了以后
(start|conj) 在|当? [ANY+] 的时候&loc|时&loc => @3=ເວລາ+closed $2
(start|conj) 在? [ANY+] BEFORE&!merged (end) => @3=ກ່ອນ+closed $2
(start|conj) 在? [ANY+] AFTER&!merged (end) => @3=ຫຼັງຈາກ+closed $2

== zh-lo predicates
(START) located|loc (PREVERB* 有|没有) => ຢູ່ $1                          # 冰箱里有水
(START) located (neg|禁止|严禁 aux? v) => ຢູ່ @1+pp   # 宿舍里不许做饭

== lo-zh times
ເມື່ອ|ຕອນ (DURATION ກ່ອນ|ຜ່ານມາ) => $1=+symbol
DURATION ກ່ອນ|ຜ່ານມາ|ທີ່ຜ່ານມາ => $1 @2=前+time
(start|NOMINAL) ອີກ DURATION (ANY* v) => $2 @1=后+time                   # ອີກຈັກມື້ຊິດີຂຶ້ນ
ຫຼັງ|ຫຼັງຈາກ DURATION|time => $2 @1=以后+time
ກ່ອນ time => $2 @1=以前+time
ພາຍໃນ|ໃນ DURATION|time => $2 @1=内+time
(motion|ອອກ|ເລີ່ມ) ອີກ DURATION (FINAL) => $2 @1=后+time
(ACTION&!motion) ຮອດ time => $1 @2+closed   # ເຮັດຮອດຫ້າໂມງ
ກ່ອນ&time|ຫຼັງ&time|ກ່ອນອາຫານ|ຫຼັງອາຫານ|ກ່ອນນອນ DURATION => @1 $2
(ໃຫ້ HUMAN) ຮອດ time (FINAL) => ,+conj $1=一直到+closed $2+closed

== lo-zh nouns
(v&!ຢູ່&!ມີ&!ວາງ&!ຈອດ&!ຕັ້ງ) place&n ຂ້າງໆ|ໃກ້ໆ|ທາງໜ້າ|ທາງຫຼັງ|ກົງກັນຂ້າມ (FINAL|ເບິ່ງ) => $2 的 @1   # ຮ້ານຂ້າງໆ

== lo-zh coordination
ລະຫວ່າງ NOMINAL|time ກັບ|ແລະ NOMINAL|time => @2+located $3=和 $4 $1                     # ລະຫວ່າງເຮືອນກັບວັດ
ໃກ້&loc|ໃກ້ໆ|ກົງກັນຂ້າມ|ຂ້າງ ກັບ => $1
ແຖວ|ໃກ້ໆ|ໃກ້&loc ນີ້ => $2=这 @1=附近+pron+place                            # ແຖວນີ້
ໃນ country|town => $1=在+prep $2
ໃນ abstract|event => @2+located $1=中
(start) n&!HUMAN ໃນ|ເທິງ NOMINAL (neg? adj|ໝົດ|ເຫຼືອ) => $3 $2 的 @1                  # ເງິນໃນບັດໝົດ
(!prep&!start&!motion&!ໄວ້&!ໃສ່&!ຢູ່) loc&!TEMPORAL NOMINAL => 在 $2 @1+pp
loc&!TEMPORAL NOMINAL => @2+located $1           # ເທິງໂຕະ
ຫຼັງ&loc LOCATION|vehicle|object => @2+located $1

== lo-zh subordinates
ເວລາ|ຍາມ&loc|ຕອນ|ເມື່ອ|ກ່ອນ|ຫຼັງຈາກ|ຫຼັງ|ພາຍຫຼັງ ທີ່? FUTURE_MARKER? (v|PREVERB&!ຈຶ່ງ&!ໄດ້|NOMINAL&!ເຄິ່ງໜຶ່ງ) => $1+movable
ເວລາ&loc (adj) => $1+movable
(v&!motion|det) ເວລາ&movable&n => $1+n+determined
ເວລາ&movable&!determined|ຕອນ&movable|ເມື່ອ&movable => $1=的时候+loc
ກ່ອນ&movable => $1=之前+loc
ຫຼັງຈາກ&movable|ຫຼັງ&movable|ພາຍຫຼັງ&movable => $1=以后+loc
(start|conj) loc&movable [NOMINAL? PREVERB* v|adj v&!ມີ&!ໃຫ້&!ຫ້າມ|adj* NOUN*] ແລ້ວ? (PERSONAL|PREVERB|ໃຫ້|ຫ້າມ|ມີ|pp) => $2 @1+closed  # ກ່ອນນອນຂ້ອຍມັກ…
(start|conj) loc&movable [ANY+] => $2 @1+closed                         # ເວລາຜ່ານໄປໄວແທ້
(start|NOMINAL) [PREVERB* v TAIL|prep|located*] loc&movable [TAIL+] (FINAL) => $3 $2+closed $1   # ກິນເວລາເຈັບ
loc&movable [TAIL|prep+] => $2 @1+time

== lo-zh words
ໃນ ເວລາ&loc|ເວລາເຮັດວຽກ => $2
ກ່ອນ ເຂົ້າ (num|FINAL) => $1=饭前+time+merged
ຫຼັງ ເຂົ້າ (num|FINAL) => $1=饭后+time+merged
ລ່ວງໜ້າ num duration => @1 $2 $3                                                       # ລ່ວງໜ້າສາມມື້
ອີກ ດົນ ບໍ່ ຈຶ່ງ FUTURE_MARKER? [v OBJECT*] => $1=还要+closed $2=很久+closed $4=才+adv $6 $3=吗+part

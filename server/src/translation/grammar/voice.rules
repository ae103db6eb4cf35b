# 把 becomes ເອົາ or plain verb-object order, and 被 becomes ຖືກ.

== zh-lo prepositions
把 OBJECT+ 告诉 HUMAN => $3 $2 ໃຫ້+v $4                                                  # 把这件事告诉他
把|将&prep OBJECT+ 拿|带|递|交|送? 给 => $1=ເອົາ+v $2 $4=ໃຫ້+v            # 把书给他
把|将&prep OBJECT+ 放|摆|挂|停|留|存 在|到 => $1=ເອົາ+v $2 $3 $4=ໄວ້+v
把|将&prep OBJECT+ 还给|借给 => $1=ເອົາ+v $2 $3
把|将&prep OBJECT+ 带来 => $1=ເອົາ+v $2 $3=ມາ
把|将&prep OBJECT+ 带走|拿走|带去 => $1=ເອົາ+v $2 $3=ໄປ                  # 把垃圾带走
把|将&prep OBJECT+ 拿|带 (来|去|过来|过去|到|回|出来|出去|进来|上来|下来) => $1=ເອົາ+v $2
把&prep OBJECT+ 放 回 => $1+v $2 $4=ກັບໄປ $3=ໄວ້
把&prep|将&prep OBJECT+ 都? [ADJUNCT|PREVERB* v] => $4 $2               # 把门关上
把&prep => $1+v
被 => $1=ຖືກ+v
由 HUMAN (ACTION FINAL) => $2 $1=ເປັນຜູ້+closed                                      # 由他付

== lo-zh words
PERSONAL ບໍ່|ບໍ່ໄດ້ ແມ່ນ|ເປັນ ຄົນ|ຜູ້ [ACTION OBJECT*] (FINAL) => 不 $3=是 $1+closed $5 的
(ເຮັດ&movable NOUN ຂອງ? PERSONAL?) ແຕກ|ເພ|ເສຍ|ເປື້ອນ|ຫັກ|ຂາດ|ຕົກ|ປຽກ => 弄 @1                      # ເຮັດຈອກແຕກ
# The possessor of money that is borrowed, owed or docked is the first object in Chinese.
ໃຫ້|ຢືມ|ຕັດ|ຫັກ|ຕິດ|ຄ້າງ|ລັກ ເງິນລາວ (num) => $1 $2=他+closed
ໃຫ້|ຢືມ|ຕັດ|ຫັກ|ຕິດ|ຄ້າງ|ເກັບ|ລັກ|ທອນ ເງິນ PERSONAL ຢູ່? (num) => $1 $3+closed
ຕິດ|ຕິດໜີ້|ຄ້າງ PERSONAL ຢູ່ (num) => $1 $2
ໃຫ້ HUMAN ຢືມ => $3=借给 $2+closed
ເອົາ [OBJECT+] ຢືມ (closed) => $1=把+closed $2 $3
ໃຫ້ HUMAN ມາ|ໄປ (num|money) => $1 $2
(ຂ້ອຍ|FUTURE_MARKER|START ANY*) ທອນ|ຄືນ ໃຫ້ (num) => $1 $2=你+pron
HUMAN FUTURE_MARKER ເປັນ ຄົນ|ຜູ້ (ACTION) => $1 $3=来+aux                            # ໃຜຊິເປັນຄົນຈ່າຍ
HUMAN ເປັນ ຄົນ|ຜູ້ [ACTION OBJECT*] (FINAL) => $2=是 $1+closed $3= $4 的
(START) ບໍ່ ແມ່ນ PERSONAL [ACTION OBJECT*] (FINAL) => $1 $2 $3 $4 的

== lo-zh prepositions
ເອົາ OBJECT+ ມາ? ໃຫ້ HUMAN (!v) => $4=给+v $5 $2                          # ເອົານ້ຳໃຫ້ຂ້ອຍ
ເອົາ OBJECT+ ມາ? ໃຫ້ (ແດ່|ແນ່) => $4=给+v 我+pron $2                        # ເອົາຄ້ອນຕີມາໃຫ້ແດ່
ເອົາ OBJECT+ ໄປ|ມາ? ໄວ້|ໃສ່ (LOCATION|NOUN|pp) => $1=把+closed $2 $4=放在+v  # ເອົາກະເປົາໄວ້ໃສ
ເອົາ OBJECT* ໃຫ້ (!NOMINAL&!v) => $3 $2
ເອົາ ໃຫ້ => $2
ເອົາ OBJECT+ ມາ|ໄປ? ຄືນ => $4 $2
ເອົາ (OBJECT+ ມາ|ໄປ? ໃຫ້) => $1=拿+closed
ເອົາ tool|material|object|clothing ມາ? (ACTION&!motion&!ໃຫ້&!ໃສ່&!ໄວ້&!ວາງ&!ວາງໃສ່&!ປົນ NOUN) => $1=用+closed $2+closed   # ເອົາເຊືອກມັດໄມ້
ເອົາ|ນຳ NOUN ເຂົ້າ => $1=把+closed $2 $3=带进+v
(ໃຜ|ຜູ້ໃດ) ເອົາ OBJECT+ ໄປ (FINAL) => $1=拿走了+v $2
ເອົາ OBJECT+ ມາ|ໄປ ນຳ? (FINAL) => $1=带+closed $2 $3
ເອົາ&v OBJECT+ ໄປ|ມາ|ອອກ|ລົງ|ຂຶ້ນ|ອອກໄປ|ອອກມາ => $1=把+closed $2 拿+v $3
ເອົາ&v (tool ມາ? v&!motion&!ໃຫ້) => $1=用+closed
ເອົາ&v OBJECT&!wh+ (v&!neg&!ໃຫ້&!ແມ່ນ&!ມີ) => $1=把+closed $2
ເອົາ (ໄປ|ມາ|ອອກ) => $1=拿
ເອົາ ໃສ່ => $2=放进+v

== zh-lo predicates
打碎|打破 NOUN => $1=ເຮັດ $2 ແຕກ+adj                                            # 打碎杯子
弄坏 NOUN => $1=ເຮັດ $2 ເພ+adj
弄丢 NOUN => $1=ເຮັດ $2 ເສຍ+adj
卸 OBJECT+ => $1=ເອົາ $2 ລົງ+v
收好 OBJECT+ => $1=ມ້ຽນ $2 ໃຫ້ດີ+adj

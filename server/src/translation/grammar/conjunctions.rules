# Coordination, paired conjunctions and reported speech.

# After these, ໃຫ້ belongs to the verb and opens no instruction.
CAUSATIVE = aux|mental|speech|ຂໍ|ສັ່ງ|ອະນຸຍາດ|ຕ້ອງການ|ຫ້າມ|ແມ່ນ|ຊ່ວຍ|ເອົາ|ຊື້|ສົ່ງ|ຈ່າຍ|ປ່ອຍ

== zh-lo words
(start&continuation) 还是 (听不懂|看不懂|找不到|打不通|睡不着 end&!question) => $1=ກໍຍັງ+conj
(了 PERSONAL) 再 (v) => $1=ຈຶ່ງ+closed
(说|讲) 的话 => $1=ຄຳເວົ້າ+n+movable
又|既 [PREDICATE|neg+] 又 => $1=ທັງ+conj $2 $3=ທັງ+conj                   # 又好吃又便宜
一边|边 [v OBJECT*] 一边|边 => $1=ທັງ+conj $2 $3=ທັງ+conj
(如果|要是|假如 ANY+) 的话&part => $1=+closed                           # 如果下雨的话
(start) [ANY+] 的话&part => $2=ຖ້າ+conj $1                               # 下雨的话
还是 (ANY* 吧|好|比较) => $1=+adv
(NOMINAL|start&!continuation) 还是 (neg|degree|PREDICATE ANY* end&!question) => $1=ຍັງ+adv  # 土还是湿的
(v OBJECT|了|clf*) 还是 (neg|degree|疼|痛|symptom ANY* end&!question) => $1=ກໍຍັງ+conj   # 吃了药还是不好
(先 ANY+) 再 => $1=ແລ້ວຈຶ່ງ+conj
(continuation|了|完|好|AFTER) 再 (v !num&!一点&!一下) => $1=ແລ້ວຈຶ່ງ+conj     # 先断电，再修机器
然后 再 => $1
(先 ANY+) 后 (v) => $1=ແລ້ວຈຶ່ງ+conj                                       # 先付款后发货
一&num (v ANY* 就) => $1=ພໍ+conj
还 有 (num 个? duration|unit 就|才|v) => $2=ອີກ+closed
(PERSONAL|START) 一下 班 (就) => $1=ພໍ+conj $2=ເລີກວຽກ+v
(time) 还是 (num) => $1=ຍັງ+adv
(start&continuation) 就 是 (还|有点|有点儿|太|不) => $1=ແຕ່+conj
(start&continuation) 再 (v OBJECT* 就) => $1=ອີກ+adv+manner
(start&continuation) 还 (有点? symptom&v end) => $1=ແລະ+conj
(把 ANY+) 再 (v FINAL) => $1=ແລ້ວຈຶ່ງ+conj
v 一 (就) => $2=ພໍ+conj $1
(start&continuation) 就 是 (adv|body|symptom|浑身) => $1=ພຽງແຕ່+conj
(START) 没 [v OBJECT*] 之前|以前|前 => ຖ້າ $1=ຍັງບໍ່+adv $2 ,+conj                         # 没通知之前

== zh-lo coordination
NOUN 和|与|及|以及|或|或者|、|还是 NOUN (!PREVERB) => @1 $2 $3
(start|prep) NOMINAL 和&conj|与&conj|、 NOMINAL => @1 $2 $3

== zh-lo subordinates
告诉|问|通知 HUMAN (NOMINAL|time|wh ANY* PREDICATE|prep|wh) => $1 $2 ວ່າ
说|知道|感觉|发现|相信|担心|记得|宣布|指出|保证|确定|承认|显示|强调 (NOMINAL&!language|time|aux|conj ANY* PREDICATE|prep) => $1 ວ່າ
谢谢|感谢|多谢 PERSONAL? (PREVERB|v|prep) => $1 $2 ທີ່                    # 谢谢你来
谢谢|感谢|多谢 (n&!HUMAN) => $1 ສຳລັບ                                    # 感谢您的配合
高兴|开心 能|可以? (v&!是|prep) => $1 ທີ່ໄດ້                               # 很高兴认识

== zh-lo particles
(start) NOMINAL&!这里&!这儿 一&conj|一下&conj|如果|要是|虽然|因为 => $2 $1
(不管|无论 ANY*) 都 => $1=ກໍ
了 (再&conj) => $1=

== lo-zh words
(ເຖິງ|ເຖິງວ່າ|ເຖິງຈະ ANY+) ແລ້ວກໍ => $1=了也+closed
(PREDICATE OBJECT*) ແລ້ວກໍ (ຍັງ? neg) => $1=了也+closed
(START) ຖ້າ (ANY+ ກ່ອນ ຈຶ່ງ|ຄ່ອຍ) => $1=等+closed+movable
(ຖ້າ&movable ANY+) ກ່ອນ ຈຶ່ງ|ຄ່ອຍ => $1=了+closed $2=再+conj
# ໃຫ້ opens the instruction that follows a condition.
(CONDITIONAL ANY* PREDICATE&!CAUSATIVE OBJECT|clf|adj|part|ອີກ*) ໃຫ້ (ຟ້າວ|v&!ເບິ່ງ&!ຟັງ) => ,+conj $1=就+conj
(neg adj|ດີຂຶ້ນ|ເຊົາ|ລົງ|ຫາຍ num? duration?) ໃຫ້ (motion|ໂທ|ບອກ|ເຊົາ|ຢຸດ) => ,+conj $1=就+conj
(v OBJECT*) ແລ້ວ ຈຶ່ງ|ຄ່ອຍ|ຈັ່ງ => $1=后+conj $2=再+conj+merged
(start v OBJECT* num duration) ຈຶ່ງ|ຄ່ອຍ (ACTION&!motion) => $1=再+conj
ທັງ adj ທັງ|ແລະ => $1=又+conj $2 $3=又+conj
ທັງ [v OBJECT*] ທັງ => $1=一边+conj $2 $3=一边+conj
ທັງ&!merged (NOMINAL|num) => $1=+closed
(v ANY?) ວ່າ => $1=+conj
(PERSONAL) ວ່າ&!merged (ANY) => $1+conj
(start) ແລ້ວ (ANY* ເດ) => $1=那+conj                                     # ແລ້ວເຈົ້າເດ
(start) ແລ້ວ&part (ANY) => $1=然后+conj
ແລ້ວ ຈຶ່ງ|ຄ່ອຍ|ຈັ່ງ => $2=再+conj
(v&!ໝົດ OBJECT*) ແລ້ວ&part (v&!ຂອບໃຈ) => $1=后+conj
(ກ່ອນ) ແລ້ວ (v) => $1=再+conj
(ກ່ອນ) ຈຶ່ງ|ຄ່ອຍ => $1=再+conj
ແຮງ|ແຮ່ງ|ຍິ່ງ [PREDICATE OBJECT*] ແຮງ|ແຮ່ງ|ຍິ່ງ (neg? PREDICATE) => $1=越+adv $2 $3=越+adv  # ແຮງກິນແຮງແຊບ
ເຊິ່ງ|ຊຶ່ງ => $1=,+conj
(ຂອບໃຈ) ທີ່ (!PERSONAL) => $1=你+pron   # ຂອບໃຈທີ່ມາ
ຄິດວ່າ|ນຶກວ່າ|ຫວັງວ່າ|ເຫັນວ່າ|ຄາດວ່າ|ໄດ້ຍິນວ່າ|ກ່າວວ່າ|ໝາຍຄວາມວ່າ|ເບິ່ງຄືວ່າ (!wh) => $1+conj   # A new clause starts after these.
(adj|ຄາວຽກ|symptom) ຈົນ => $1=得+conj   # ເມື່ອຍຈົນຍ່າງບໍ່ໄດ້
ແນະນຳ ໃຫ້ (HUMAN v) => $1=建议   # ແນະນຳໃຫ້ຂ້ອຍພັກ
(CONDITIONAL ANY* PREDICATE NOUN) PERSONAL (FUTURE_MARKER|ກໍ) => ,+conj $1
(start num duration) ໃຫ້ (v) => $1=后要+closed
[PREDICATE OBJECT|adv*] ຍາມໃດ|ເມື່ອໃດ (NOMINAL? ກໍ) => $2=一+closed+movable $1           # ກິນຍາມໃດກໍເຈັບ
(closed&movable&ຍາມໃດ|closed&movable&ເມື່ອໃດ ANY+) ກໍ => $1=就
(START) ແຕ່ ແມ່ນ => $1=而+conj $2
(PREDICATE&!CAUSATIVE OBJECT* ແລ້ວ) ໃຫ້ (motion|ໂທ|ບອກ) => $1=就+conj
(ຂໍໂທດ) ທີ່ ໃຫ້|ເຮັດໃຫ້ (v) => ,+conj $2=让+closed 你
(ຕ້ອງ ANY+ ກ່ອນ) ຈຶ່ງ (v OBJECT* ໄດ້) => $1=才+conj
(adj ກວ່າ) ຈຶ່ງ => ,+conj $1=所以+conj
(start&continuation) ເລີຍ (PREDICATE) => $1=所以+conj

== lo-zh coordination
NOMINAL|loc ແລະ|ກັບ&conj|ຫຼື NOMINAL|loc (!PREVERB&!v) => @1 $2 $3
(start) NOMINAL ແລະ|ກັບ&conj NOMINAL => @1 $2 $3
ແລະ&conj (PREVERB|v) => $1=并
(PREDICATE ANY*) ແລະ&conj (adj|PERSONAL PREVERB|v|end) => $1=而且

== lo-zh senses
ຫຼື (!ບໍ່* question) => $1=还是
(START ເຈົ້າ FUTURE_MARKER|ຢາກ|ມັກ|ເອົາ ANY*) ຫຼື (!ບໍ່&!ກໍ* end) => $1=还是              # ເຈົ້າຊິຈ່າຍເງິນສົດຫຼືໂອນ
(START FUTURE_MARKER? ເອົາ|ກິນ|ຈ່າຍ|ໃຊ້ ANY*) ຫຼື (!ກໍ&!ບໍ່ !ກໍ* end) => $1=还是
ຫຼື (ບໍ່ PREDICATE) => $1=还是
(START symptom|ເຈັບ|ປວດ ANY*) ຫຼື (PREDICATE) => $1=还是
(START ອັນນີ້|ນີ້|ອັນນັ້ນ ແມ່ນ ANY*) ຫຼື (!ບໍ່ !ກໍ* end) => $1=还是
(START ເຈັບ|ປວດ ANY*) ຫຼື => $1=还是

== lo-zh particles
(ANY&!conj) ແຕ່&conj|ແຕ່ວ່າ|ເພາະ|ເພາະວ່າ|ຍ້ອນ|ຍ້ອນວ່າ|ສະນັ້ນ|ດັ່ງນັ້ນ|ແລ້ວກໍ&conj|ເພື່ອ&conj => , $1
(ແລ້ວ&part|adj) PERSONAL (PREVERB|v) => , $1

== lo-zh subordinates
# A Chinese condition precedes its result.
(START) [NOMINAL? PREVERB* v TAIL*] CONDITIONAL [NOMINAL? PREVERB* PREDICATE OBJECT|adj|symptom|adv&manner*] (END) => $2 $3 ,+conj $1

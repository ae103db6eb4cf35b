# Coordination, paired conjunctions and reported speech.

REPORTING = 说|知道|觉得|感觉|发现|相信|表示|告诉|问|担心|记得|认为|宣布|称|指出|保证|确定|怕|看|承认|显示|证明|强调|解释

== zh-lo words
又|既 [PREDICATE|neg+] 又 => $1=ທັງ+conj $2 $3=ທັງ+conj                  # 又好吃又便宜
一边|边 [v OBJECT*] 一边|边 => $1=ທັງ+conj $2 $3=ທັງ+conj
(如果|要是|假如 ANY+) 的话 => $1=+closed
(start) [ANY+] 的话 => $2=ຖ້າ+conj $1
还是 (ANY* 吧|好|比较) => $1=+adv
(PERSONAL|start&!continuation) 还是 (neg|degree|aux|v ANY* end&!question) => $1=ຍັງ+adv
(先 ANY+) 再 => $1=ແລ້ວຈຶ່ງ+conj
(continuation|了|完|AFTER) 再 (v !num&!一点&!一下) => $1=ແລ້ວຈຶ່ງ+conj       # 先断电，再修机器
然后 再 => $1

== zh-lo coordination
NOUN 和|与|及|以及|或|或者|、|还是 NOUN (!PREVERB) => @1 $2 $3
(start|prep) NOMINAL 和&conj|与&conj|、 NOMINAL => @1 $2 $3

== zh-lo subordinates
告诉|问|通知 HUMAN (NOMINAL|time|wh ANY* PREDICATE|prep|wh) => $1 $2 ວ່າ
说|知道|觉得|感觉|发现|相信|表示|担心|记得|宣布|称|指出|保证|确定|承认|显示|强调 (NOMINAL&!language|time|aux|conj ANY* PREDICATE|prep) => $1 ວ່າ

== lo-zh words
ທັງ adj ທັງ|ແລະ => $1=又+conj $2 $3=又+conj
ທັງ [v OBJECT*] ທັງ => $1=一边+conj $2 $3=一边+conj
ທັງ (NOMINAL|num) => $1=+closed
(v ANY?) ວ່າ => $1=+conj
(PERSONAL) ວ່າ&!merged (ANY) => $1+conj
(start) ແລ້ວ (ANY* ເດ) => $1=那+conj
(start) ແລ້ວ&part (ANY) => $1=然后+conj
ແລ້ວ ຈຶ່ງ|ຄ່ອຍ|ຈັ່ງ => $2=再+conj
(v OBJECT*) ແລ້ວ&part (v) => $1=后+conj
(ກ່ອນ) ແລ້ວ&conj => $1=再+conj
ແຮງ|ຍິ່ງ [PREDICATE OBJECT*] ແຮງ|ຍິ່ງ (PREDICATE) => $1=越+adv $2 $3=越+adv
ເຊິ່ງ|ຊຶ່ງ => $1=,+conj

== lo-zh coordination
NOMINAL ແລະ|ກັບ&conj|ຫຼື NOMINAL (!PREVERB&!v) => @1 $2 $3
(start) NOMINAL ແລະ|ກັບ&conj NOMINAL => @1 $2 $3
ແລະ&conj (PREVERB|v) => $1=并
ແລະ&conj (adj|NOMINAL PREVERB|v|end) => $1=而且

== lo-zh senses
ຫຼື (!ບໍ່* question) => $1=还是

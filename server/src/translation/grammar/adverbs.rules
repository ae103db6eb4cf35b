# Linking adverbs, and adverbs that are made from adjectives.

== zh-lo senses
都 => $1=+adv
(wh ANY?) 都 => $1=ກໍ
(连 ANY+) 都 => $1=ກໍ
就 => $1=+adv
(continuation|v|adj|了|的话 OBJECT*) 就 (!是) => $1=ກໍ
(time) 再 (v) => $1=ຈຶ່ງ+closed
才 (num) => $1=ພຽງແຕ່
(PERSONAL PREVERB*) 自己 (v) => $1=ເອງ+adv+manner
(!num&!det) 只 (PREDICATE|prep|要) => $1+adv
一直 (走|往|向|开) => $1=ຊື່+adv+manner
这么|那么 (v&!mental) => $1=ແບບນີ້+closed+manner+adv

== zh-lo adjectives
adj 地 (v|prep) => $2=ຢ່າງ @1+adv+manner                               # 认真地做
adv 地 => $1

== zh-lo predicates
只&adv [PREVERB* v] (OBJECT) => $2 $1=ແຕ່+symbol                       # 只收现金
还 要&v OBJECT+ => $2 $3 $1=ຕື່ມ+adj
(HUMAN) 人&quantity (PREVERB* v) => $1+pp

== zh-lo modals
(PERSONAL) 也 [PREVERB* PREDICATE TAIL*] (END) => $1 $2 ຄືກັນ            # 我也去
还 [adj|在|有] (END|吗) => $1 $2 ຢູ່

== lo-zh senses
(continuation|ຖ້າ|ແລ້ວ ANY*) ກໍ|ກໍ່|ກະ (!ຍັງ&!ໄດ້) => $1=就
(wh) ກໍ|ກໍ່|ກະ => $1=都
ກັນ => $1=+symbol
(ຊ່ວຍ|ຮັກ|ເຂົ້າໃຈ|ຊ່ວຍເຫຼືອ) ກັນ => $1=互相+adv+manner
(v OBJECT*) ກ່ອນ (FINAL|conj|ໄດ້|ຈຶ່ງ) => $1=先+adv+manner
(v OBJECT*) ເລີຍ (FINAL) => $1=+part
ເລີຍ (PREDICATE|neg) => $1=就+adv
(v OBJECT*) ຕື່ມ|ອີກ => $1=再+adv+manner
(ມີ|ເອົາ|ເຫຼືອ|ຕ້ອງການ|ຢາກໄດ້ OBJECT*) ຕື່ມ|ອີກ (FINAL|ບໍ່) => $1=还+adv+manner
(v&!ມີ&!ຊື້&!ແມ່ນ&!ເປັນ) ໃໝ່ => $1=重新+adv+manner
(PREDICATE OBJECT|adj+) ໝົດ (end) => $1=都+adv+manner
(PERSONAL) ເອງ => $1+closed

== lo-zh words
(ກໍ|ກໍ່|ກະ ANY+) ຄືກັນ|ເຊັ່ນກັນ (FINAL) => $1=+part
(NOMINAL) [PREVERB* PREDICATE OBJECT|v*] ຄືກັນ&adj (FINAL) => $2=也+adv $1
ຕື່ມ ອີກ => $2
(!num) ຢ່າງ adj => @2+adv+manner $1=地

== lo-zh predicates
v&!ມີ&!ແມ່ນ&!ເປັນ&!mental OBJECT* ເກັ່ງ => $3=很会+aux $1 $2                # ລອຍນ້ຳເກັ່ງ
v&!ມີ&!ແມ່ນ&!ເປັນ&!mental adj&degree (FINAL) => $1 得+symbol $2

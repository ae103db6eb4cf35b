# Linking adverbs, and adverbs that are made from adjectives.

== zh-lo senses
都 => $1=+adv
(wh ANY?) 都 => $1=ກໍ                                                    # 什么都
(连 ANY+) 都 => $1=ກໍ
就 => $1=+adv
(continuation|v|adj|了|的话|clf OBJECT*) 就 (!是&!PERSONAL) => $1=ກໍ
(time|一会儿|一会|一下|duration) 再 (v !num) => $1=ຈຶ່ງ+closed                 # 明天再说
才 (num) => $1=ພຽງແຕ່
(PERSONAL|别|不要|不能 PREVERB*) 自己 (乱? v) => $1=ເອງ+adv+manner                       # 我自己来
(!num&!det) 只 (PREDICATE|prep|要) => $1+adv
一直 (走|往|向|开) => $1=ຊື່+adv+manner
这么|那么 (v&!mental|想|认为) => $1=ແບບນີ້+adv+movable
另外|另 (v&!有&!是) => $1=ຕ່າງຫາກ+adv+manner   # 另外算
手工 (做|制作|织|编|缝) => $1=ດ້ວຍມື+adv+manner   # 手工做的
(一下 班) 就 => $1=ກໍ
(start) 就 (PERSONAL) => $1=ມີແຕ່+closed

== zh-lo words
这样|那样|这么&movable|那么&movable v => @2 $1                          # 这样做
再 过 (num) => $1+closed
(HUMAN|PREVERB|怎么|为什么) 一 个 人 (ACTION) => @3=ຄົນດຽວ+adv+manner   # 别一个人搬
才 卖|要|花|用|给 (num) => $2 $1=ແຕ່+symbol
(START) 快 (给|把|叫|送|找|去|来|拿|跑|让开|打) => $1=ຟ້າວ+adv

== zh-lo adjectives
adj 地 (v|prep) => $2=ຢ່າງ @1+adv+manner                                 # 认真地做
adv 地 => $1
(!DEGREE) 免费|长期|用力|准时|按时|仔细|认真|大声|小声|顺利|正常|安全|及时|正式|积极|成功 (LEXICAL_VERB&!neg&!~n) => $1+adv+manner  # 用力拉
[不|不太?] 容易|难|好&adj&!merged LEXICAL_VERB&!在 (FINAL) => @3+adj $1 $2  # 不容易买

== zh-lo predicates
只&adv [PREVERB* v] (OBJECT) => $2 $1=ແຕ່+symbol                         # 只收现金
还 要&v OBJECT+ => $2 $3 $1=ຕື່ມ+adj
(HUMAN) 人&quantity (PREVERB* v) => $1+pp
(start time?) NOMINAL adv&sentence&!wh => $2 $1
再|又 [PREVERB* v NOUN?] quantity|num => $2 $1+symbol $3                    # 再说一遍
(我们|你们|他们|咱们 !NOMINAL*) 认识|见|联系|商量|合作|吵架 (!NOMINAL) => @1 ກັນ  # 我们见过吗
(是 pp) 认识 (的) => @1 ກັນ

== zh-lo modals
(START PERSONAL&!wh) 也 [PREVERB* PREDICATE TAIL*] (END) => $1 $2 ຄືກັນ       # 我也去
还 [adj&!wh|在|有] (END|吗) => $1 $2 ຢູ່

== lo-zh senses
(continuation|ຖ້າ|ພໍ|ແລ້ວ|duration ANY*) ກໍ|ກໍ່|ກະ (!ຍັງ&!ໄດ້) => $1=就
(START !ເຖິງ&!ເຖິງວ່າ&!ເຖິງຈະ&!neg* ACTION !neg*) ກໍ|ກໍ່|ກະ (!ຍັງ&!ໄດ້&!neg) => $1=就   # ຍ່າງສິບນາທີກໍຮອດ
(start NOMINAL|clf|det+) ກໍ|ກໍ່|ກະ (adj|neg|mental|ເຫຼືອ|ໝົດ|ມີ|ໄດ້) => $1=也
(start neg v OBJECT*) ກໍ|ກໍ່|ກະ (ບໍ່ເປັນຫຍັງ) => $1=也
(neg|CONDITIONAL ANY*) ກໍ (ຢ່າ) => $1=就
(num ANY*) ກໍ (ພໍ) => $1=就
(ແຕ່) ກໍ => $1=也
(wh) ກໍ|ກໍ່|ກະ => $1=都
(ຢາກ v wh) ກໍ|ກໍ່|ກະ (v) => $1=就
(ແມ່ນແຕ່|ບໍ່ວ່າ ANY*) ກໍ|ກໍ່|ກະ => $1=都
ກັນ&!v => $1=+symbol
(ຊ່ວຍ|ຮັກ|ເຂົ້າໃຈ|ຊ່ວຍເຫຼືອ) ກັນ => $1=互相+adv+manner
(v OBJECT*) ກ່ອນ (FINAL|conj|ໄດ້|ຈຶ່ງ|ເຄິ່ງໜຶ່ງ|ບໍ່|ເດີ) => $1=先+adv+manner                  # ຢຸດກ່ອນ
(ANY) ເລີຍ (FINAL|ວ່າ|ບໍ່|conj) => $1=+part                                 # ໄດ້ເລີຍ
(v OBJECT*) ຕື່ມ|ອີກ => $1=再+adv+manner
(!ມາ&!ໄປ ມີ|ເອົາ|ເຫຼືອ|ຕ້ອງການ|ຢາກໄດ້ OBJECT|ຕື່ມ*) ຕື່ມ|ອີກ (FINAL|ບໍ່) => $1=还+adv+manner    # ມີອີກບໍ່
(ຍັງ ANY*) ອີກ => $1=+symbol                                              # ຍັງອີກ
(ບໍ່ໄດ້) ອີກ (ແລ້ວ) => $1=+part
(v&!ມີ&!ຊື້&!ແມ່ນ&!ເປັນ) ໃໝ່&!repeated => $1=重新+adv+manner
(PREDICATE OBJECT|adj+) ໝົດ (end) => $1=都+adv+manner
(PERSONAL) ເອງ => $1+closed
ບຶດໜຶ່ງ|ບຶດດຽວ|ດົນປານໃດ => $1+quantity+duration
(v|NOUN) ດົນ (FINAL) => $1=很久+quantity+duration
(start ຈັກໜ້ອຍ|ມື້ອື່ນ|ມື້ຮື|ມື້ໜ້າ|ເທື່ອໜ້າ) ຈຶ່ງ|ຄ່ອຍ => $1=再
ເກືອບ (ລືມ|ລົ້ມ|ຕົກ|ຕາຍ|ຖືກ|ຕຳ|ບໍ່ທັນ) => $1=差点
(time|ບຶດໜຶ່ງ ANY* motion|ເຊີນ) ໃໝ່ (FINAL) => $1=再+adv+manner

== lo-zh words
(ກໍ|ກໍ່|ກະ ANY+) ຄືກັນ|ເຊັ່ນກັນ|ເໝືອນກັນ|ນຳ (FINAL) => $1=+part
(NOMINAL) [PREVERB* PREDICATE OBJECT|v*] ຄືກັນ&adj (FINAL) => $2=也+adv $1  # ຂ້ອຍເອົາຄືກັນ
ຕື່ມ ອີກ => $2
(!num) ຢ່າງ adj => @2+adv+manner $1=地
(!ພຽງ&!ພຽງແຕ່) [v&!ມີແຕ່ OBJECT|clf|time+] ເທົ່ານັ້ນ => $2=只+adv $1           # ໃຊ້ພາຍນອກເທົ່ານັ້ນ
(ພຽງ|ພຽງແຕ່|ແຕ່|ມີແຕ່ ANY*) ເທົ່ານັ້ນ => $1=
(time) ຈຶ່ງ|ຄ່ອຍ [v OBJECT*] ໃໝ່ => $1=再+closed $2   # ມື້ອື່ນຈຶ່ງມາໃໝ່
(START) v|adj ແບບນີ້|ແນວນີ້ (v|neg|aux) => $2 @1+conj   # ຝົນຕົກແບບນີ້ໄປບໍ່ໄດ້
ACTION ຊ້າ (ມາ? num duration) => $2=晚+adv $1                                   # ອອກຊ້າສອງເດືອນ
(ມີ HUMAN) ມາ|ໄປ ນຳ (FINAL|ບໍ່) => $2=一起+closed $1

== lo-zh predicates
ACTION [ບໍ່?] ຍາກ|ງ່າຍ (FINAL) => $2 $3 $1+closed                          # ຕອບຍາກ
ACTION ບໍ່ adj&!ເກັ່ງ (FINAL) => $1 得+symbol $2 $3                              # ຂາຍບໍ່ດີ
ACTION OBJECT* ເກັ່ງ&adj&!merged => $3=很会+aux $1 $2                                 # ລອຍນ້ຳເກັ່ງ
ACTION OBJECT* ເກັ່ງ&adj&merged => $3=会+aux $1 $2
ACTION&!ເຮັດວຽກ&!ເບິ່ງຄື&!ເອົາ adj&degree&!ດີ&!ຫຼາຍ|ໄວ|ຊ້າ (FINAL) => $1 得+symbol $2      # ມາໄວໆແດ່
ACTION OBJECT* ບໍ່|ບໍ່ຄ່ອຍ ເກັ່ງ => $2 $1 得 $3 $4=好

== lo-zh particles
aux|mental ນຳ&adv => $2 $1                                                    # ຢາກໄປນຳ

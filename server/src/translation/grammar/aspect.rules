# Aspect. 了 and 已经 become one final ແລ້ວ, 过 becomes ເຄີຍ, and 正在 becomes ກຳລັງ.

== zh-lo words
曾经|曾 (ANY* v 过) => $1=+adv
v&!要 过 (!马路&!桥&!河&!来&!去) => $2=ເຄີຍ+adv $1                        # 去过
正 在? (v) => $1=ກຳລັງ+adv
正在 (LOCATION) => $1 ຢູ່+prep
已经|已 => $1+closed+movable

== zh-lo predicates
已经|已 (ANY* 了) => $1=+aux
(v) 了 (ANY* 了) => $1=+symbol
(v) 了 (OBJECT* quantity|determined|wh|num) => $1=+symbol              # 买了两个
(v) 了&part OBJECT+ => $2 $1                                          # 吃了药

== zh-lo particles
已经&closed|已&closed [!part&!conj+] => $2 $1

== lo-zh predicates
ບໍ່ເຄີຍ v => $1=没+adv $2 过+symbol
ບໍ່ ເຄີຍ v => $1=没 $3 $2=过+symbol
ເຄີຍ v => $2 $1=过+symbol                                             # ເຄີຍໄປ
(ຍັງ|ກຳລັງ|ພວມ|adj|ມີ|ໄດ້ ANY*) ຢູ່&v (FINAL) => $1=+part
(ຍັງ) ຢູ່&part => $1=在+v
[v&!ຢູ່ OBJECT*] ຢູ່&v (FINAL) => $2=在+adv $1

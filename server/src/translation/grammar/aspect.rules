# Aspect. 了 and 已经 become one final ແລ້ວ, 过 becomes ເຄີຍ, and 正在 becomes ກຳລັງ.

PAST = ມື້ວານ|ມື້ວານນີ້|ມື້ຊືນ|ມື້ຄືນນີ້|ມື້ກີ້ນີ້|ມື້ເຊົ້ານີ້|ອາທິດແລ້ວ|ເດືອນແລ້ວ|ປີກາຍ|ປີກາຍນີ້|ໄດ້&adv

== zh-lo words
(已经|已 ANY* v) 过 => $1=+symbol
(付钱|吃饭|吃药|洗澡|交钱) 过 (了) => $1=+symbol
(从来|从&adv|从未|从不|不曾 ANY* v) 过 => $1=+symbol
(吃|洗|看|问|付|交) 过 (NOUN? 了) => $1=+symbol
曾经|曾 (ANY* v 过) => $1=+adv
v&!要&!mental|喜欢|学|爱|想|见 过&motion&!symbol (!马路&!桥&!河&!来&!去) => $2=ເຄີຍ+adv $1  # 去过
正 要 => $1 $2=ຊິ
(还) 在&adv [v OBJECT*] => $2 $1=ຢູ່+symbol
正 在? (v) => $1=ກຳລັງ+adv
正在 (LOCATION) => $1 ຢູ່+prep
已经|已 => $1+closed+movable
v 了&part (NOMINAL|num|det|adj|degree|个|多久|多长时间|一会儿|symbol) => @1+perfective
v 个&clf => $1
忘|忘记 了 (v) => $1

== zh-lo predicates
已经|已 (ANY* 了|好&merged) => $1=+aux                                            # 已经到了

== zh-lo particles
(start !time*) perfective [NOUN&!determined&!wh+] (end|吗|PREVERB|v|conj) => $1 $2 ແລ້ວ  # 吃了药
perfective (PERSONAL PREVERB|v) => $1 ແລ້ວ
已经&closed|已&closed [!part&!conj+] => $2 $1
(START 帮|请|把 ANY+) 了 (END) => $1=ແດ່

== lo-zh words
(v|adj OBJECT*) ມາ ໄດ້? (num duration ແລ້ວ) => $1=+symbol                 # ເປັນໄຂ້ມາສາມມື້
(v|adj OBJECT*) ມາ ໄດ້ (num duration) => $1=+symbol
(v|adj OBJECT*) ມາ ໄດ້? (ດົນ|ດົນປານໃດ) => $1=+symbol
ກຳລັງ FUTURE_MARKER => $1=正 $2=要+aux
(ກິນ|ເຮັດ|ຖືກ|ດື່ມ) [ຫຍັງ|EDIBLE] ມາ (FINAL|ບໍ່) => $2=了+symbol $1                 # ກິນຫຍັງມາ
FUTURE_MARKER (ໝົດ|CHANGE_OF_STATE ແລ້ວ) => $1=快+adv
ເລີ່ມ? symptom&v|ເຈັບ|ປວດ [OBJECT*] ມາ? ແຕ່ ມື້ໃດ|ຕອນໃດ|ເມື່ອໃດ|ຍາມໃດ => $5=从+closed $6+closed 开始 $2 $3   # ເຈັບມາແຕ່ມື້ໃດ

== lo-zh predicates
ບໍ່ເຄີຍ v => $1=没+adv $2 过+symbol
ເຄີຍ ຜ່າຕັດ|ສັກຢາ|ນອນໂຮງໝໍ => $1=以前+adv $2
ເຄີຍ v => $2 $1=过+symbol                                                # ເຄີຍໄປ
(ຍັງ|ກຳລັງ|ພວມ|adj|ມີ|ໄດ້ ANY*) ຢູ່&v (FINAL) => $1=+part                     # ມີຄົນຢູ່ບໍ່
(ຍັງ) ຢູ່&part => $1=在+v
(ຍັງ) [v&!ມີ&!ເປັນ&!ແມ່ນ&!mental&!neg&!symptom&!ເຫຼືອ OBJECT*] ຢູ່&part => $2=在+adv $1
[v&!ຢູ່&!ແມ່ນ&!ເປັນ&!mental OBJECT*] ຢູ່&v (END|part) => $2=在+adv $1         # ເຮັດຫຍັງຢູ່
(v&!ຢູ່&!motion&!ມັກ OBJECT*) ຢູ່&v (FINAL) => $1=+part                      # ຄິດຫຍັງຢູ່

== lo-zh modals
(PAST !neg&!aux&!mental*) v&!mental&!motion&!speech&!ແມ່ນ&!ເປັນ&!ມີ&!neg (determined|quantity&!wh) => $1 了  # ມື້ວານນີ້ຊື້ປຶ້ມສອງຫົວ

== lo-zh particles
(!neg&!ລະວັງ&!ຢ້ານ&!ຈຶ່ງ) CHANGE_OF_STATE|ໝົດ&v|ລືມ|ມາຊ້າ (END) => $1 了                    # ລົດຂ້ອຍເພ
ກຳລັງ|ພວມ (ຢູ່&pp) => $1=正
(!neg) ລືມ (v&!ໄວ້&!ຢູ່) => $1 了
(!neg) perfective&!ແລ້ວ [NOUN?] (END) => $1 $2 了
ແຕ່ດົນແລ້ວ [v OBJECT*] (END) => $1 $2 了
(START NOMINAL|time* ຖືກ&closed NOMINAL*) ACTION (END) => $1 了                                          # ຖືກລົດຕຳ

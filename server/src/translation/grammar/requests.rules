# Requests. Lao asks with ຂໍ and a final ແດ່, and softens or urges with ເດີ and ເທາະ.

== zh-lo senses
(PERSONAL PREVERB|time*) 请 (HUMAN) => $1=ເຊີນ+v
请 (HUMAN 吃|喝|吃饭) => $1=ລ້ຽງ+v
请 (坐|进|进来|喝|吃|用) => $1=ເຊີນ+closed                               # 请坐
(START) 麻烦 (PERSONAL? v|prep|帮) => $1=ລົບກວນ+aux
(我们|咱们|一起|走 ANY*) 吧 (!question) => $1=ເທາະ                      # 走吧

== zh-lo subordinates
(START) 请|麻烦? 再? 给 我 NOMINAL|quantity (FINAL) => $3=ຂໍ+v $5 $2 ແດ່+part  # 请给我一杯水
(START) 请? 给|让 我|我们 (先? 看|试|想|读|量|检查|商量|考虑) => $2=ຂໍ+v

== zh-lo particles
(START) 请&aux|麻烦&aux [!neg ANY*] 一下 [TAIL*] => $1 $2 $4 $3+closed  # 请数一下
(START 我|我们 ANY*) 一下&part [TAIL&!先*] (end) => $2 $1=ກ່ອນ+closed    # 我来自我介绍一下
一下&part TAIL+ => $2 $1                                                # 我一下
(START) 请&aux [!neg TAIL*] (END) => $1 $2 ແດ່                           # 请洗手
(START) 帮 [TAIL+] (END) => $1 $2 ແດ່                                    # 帮我报警
请&aux 帮 => $2                                                         # 请帮

== lo-zh words
(start time? PERSONAL) ຂໍ (v ANY* ໄດ້) => $1=+adv
(START) ຂໍ (NOUN) => $1=请给我+v                                         # ຂໍນ້ຳ
(START) ຂໍ (v ANY* ໄດ້) => $1=+adv
(START) ຂໍ&v (ເບິ່ງ) => $1=请给我+aux                                      # ຂໍເບິ່ງ
(START) ຂໍ&v (v) => $1=我想+aux                                          # ຂໍຢືມ
(aux) ຂໍ (v) => $1=+adv
(PERSONAL) ຂໍ&v (v) => $1=想+aux                                         # ຂ້ອຍຂໍລາພັກ
(START ກະລຸນາ|ເຈົ້າ?) ຊ່ວຍ (v ANY* ໃຫ້) => $1=+adv
(START ກະລຸນາ?) ຊ່ວຍ&v (v) => $1=帮忙+aux
(START) ເຊີນ => $1=请+aux
(FUTURE_MARKER) ຫຼຸດ ໃຫ້ (FINAL) => $2=给你 @1=便宜 一点   # ຂ້ອຍຊິຫຼຸດໃຫ້

== lo-zh particles
(ຂໍ|ກະລຸນາ|ເຊີນ|ໄດ້|ຢ່າ ANY*) ແດ່|ແນ່ => $1=+closed                            # ຂໍຖົງແດ່
(START time|conj?) [v&!ມີ&!mental&!ຮູ້ສຶກ&!ດີຂຶ້ນ|pp|closed|adv&manner !wh*] ແດ່&part|ແນ່&part => $2=请+closed $1  # ເປີດປະຕູແດ່
(neg|ຂອບໃຈ|ຂໍໂທດ|ຕ້ອງ|ກະລຸນາ|ແດ່|quantity ANY*) ເດີ|ເດີ້ => $1=                # ຂອບໃຈເດີ
ລະ&part|ລ່ະ => $1=
(ນຳກັນ|ກັນ ANY*) ເນາະ => $1=吧
(!v) ແດ່&part|ແນ່&part => $1=                                             # ຫຍັງແດ່
(wh ANY*) ແດ່|ແນ່ => $1=

== zh-lo words
(START) 请 你|您 (把|帮|v) => $1

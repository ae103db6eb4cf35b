# Questions. Lao ends a yes-no question with ບໍ່, puts "when" and "how" last, and "why" first.

== zh-lo words
有 没有 [ANY*] => $1 $3 $2=ບໍ່+part                                       # 有没有水
是 不 是 (end) => $1=ແມ່ນ+closed $2=ບໍ່+part                               # 是不是
是 不 是 [PREVERB|PREDICATE|degree|prep ANY*] => $4 $1=ແມ່ນ+part $2=ບໍ່+part
PREDICATE|prep 不|没 same [!呢&!啊*] => $1 $4 $2=ບໍ່+part                 # 辣不辣
可|喜|知|认|需 不 可以|喜欢|知道|认识|需要 [!呢&!啊*] => $3 $4 $2=ບໍ່+part  # 可不可以
是否|能否 [ANY+] => $2 $1=ຫຼືບໍ່+part
(v ANY*) 了 没有|没 (END) => $1 $2=ຫຼືຍັງ+part                             # 吃了没有
(过 ANY*) 没有|没 (END) => $1=ບໍ່+part
(PREDICATE OBJECT*) 不 (END) => $1+part
(v !得*) 好|行 (吗) => $1=ໄດ້+closed                                     # 等一下好吗
(START) 好|行 (吗) => $1=ໄດ້+closed                                      # 行吗
(!degree&!不&!好&!num&!clf&!v|有|要|需要) 多 (adj&!多&!了) => $1=ປານໃດ+adv+degree+wh  # 多远
有 多&wh => $2
(HUMAN time?) 多&wh 大 (FINAL|年纪|年龄) => $2=ອາຍຸ+v $1=ຈັກປີ+quantity
怎么 (PERSONAL? 不|没|没有|还|还没|这么|那么|又|才|会) => $1=ເປັນຫຍັງ+closed+movable
为什么|为啥 => $1+movable
(去|在|到|从|住) 哪 (!clf&!num&!NOUN) => $1=ໃສ+pron+place               # 在哪
(wh ANY*) 呢|啊|呀 (end) => $1=                                         # 谁啊
(PREDICATE ANY*) 呢 (end) => $1=ຢູ່
吧 (question) => $1=ແມ່ນບໍ່

== zh-lo determiners
叫 什么 名字 => $1=ຊື່ $2                                                 # 叫什么名字
什么|啥 NOUN => @2 $1                                                   # 什么菜

== zh-lo particles
(start|conj) [NOMINAL|time*] movable&wh [NOMINAL|time*] (PREDICATE|PREVERB) => $2 $1 $3 ຈຶ່ງ  # 你为什么不去

== lo-zh words
ແລ້ວ? ຫຼື|ລະ ຍັງ (FINAL) => $3=了吗+part                                    # ແລ້ວຫຼືຍັງ
(ANY) ບໍ່ ແມ່ນ ບໍ່|ຫວາ (end) => , $1=不+part $2+part $3=吗+part
(PREDICATE|num ANY*) ແມ່ນ&v ບໍ່ (end) => , $1+part $2=吗+part
(ANY&!ວ່າ&!ຕອບ&!ແຕ່&!ກໍ&!ຍັງ&!ຄືຊິ&!ຄິດວ່າ&!intj) ຫຼື? ບໍ່ (end|ນໍ|ເດ|ລະ|ເນາະ) => $2=吗+part  # ໄດ້ບໍ່
(PREDICATE ANY*) ບໍ່ (ເຈົ້າ|ອ້າຍ|ເອື້ອຍ|ນ້ອງ|time end) => $1=吗+part            # ແຊບບໍ່ອ້າຍ
(PREDICATE ANY*) ຫຼື (END) => $1=吗+part
(wh) ແດ່|ແນ່ => $1=+part                                                  # ມີຫຍັງແດ່
ຊື່&v ວ່າ? ຫຍັງ => $1 $3 名字+n                                             # ຊື່ຫຍັງ
(ເປັນຫຍັງ|ຍ້ອນຫຍັງ ANY*) ຈຶ່ງ|ຄື|ຈັ່ງ => $1=+adv                                 # ເປັນຫຍັງເຈົ້າຈຶ່ງ
(START PERSONAL?) ຄື (ບໍ່|adj|ມາ) => $1=怎么+adv
(START) ແມ່ນ ໃຜ|ຫຍັງ (v) => $2
(ຮູ້|ຮູ້ຈັກ|ຈື່|ເຫັນ|ໄດ້) ບໍ່ວ່າ [ANY+] => $2 $1=吗+part
(adj|v) ບໍ່ (ຫຼື|ຫຼືວ່າ) => $1=吗+part

== lo-zh adjectives
(!neg) adj ປານໃດ => $2=多 @1                                            # ໄກປານໃດ

== lo-zh determiners
n&!determined ຫຍັງ|ອີ່ຫຍັງ => $2 @1                                         # ເບີຫຍັງ
n ແບບໃດ => $2 的 @1

== lo-zh particles
(start|conj) ເປັນຫຍັງ|ຍ້ອນຫຍັງ NOMINAL => $2 $1                             # ເປັນຫຍັງເຈົ້າ

# Questions. Lao ends a yes-no question with ບໍ່, puts "when" and "how" last, and "why" first.

== zh-lo words
行 不行 (END) => $1=ໄດ້+closed $2=ບໍ່+part
愿 不 愿意 [!呢&!啊*] => $3 $4 $2=ບໍ່+part
(还没|没|没有 ANY*) 呢 (end) => $1=ເທື່ອ+closed
难道 (ANY* 吗) => $1=
(算错|弄错|搞错|记错|走错|看错|是|不是 ANY*) 吧 (end) => $1=ຕິ
(NOMINAL|time) 怎么 (变成|变|涨价|坏|停) => $1=ເປັນຫຍັງ+closed+movable
是 什么 意思 => $1=ໝາຍຄວາມວ່າ+v $2=ແນວໃດ
是? 干什么|做什么 用 的 => $3=ໃຊ້ $2=ເຮັດຫຍັງ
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
怎么 (PERSONAL? 不|没|没有|还|还没|这么|那么|又|才|会|一) => $1=ເປັນຫຍັງ+closed+movable
为什么|为啥 => $1+movable
(去|在|到|从|住) 哪 (!clf&!num&!NOUN) => $1=ໃສ+pron+place               # 在哪
(wh ANY*) 呢|啊|呀 (end) => $1=                                         # 谁啊
(PREDICATE !在*) 呢&part (end) => $1=ຢູ່
吧 (question) => $1=ແມ່ນບໍ່
准 不准 => $1 $2=ບໍ່+part
(收到|看到|听到|找到|听懂|到|好) 没有|没 (END) => $1=ແລ້ວຫຼືຍັງ+part
(NOMINAL|start) 怎么 (比|打不通|连不上|找不到|adj) => $1=ເປັນຫຍັງ+closed+movable
(PERSONAL) 怎么 (卖|要|收|给 num) => $1=ເປັນຫຍັງ+closed+movable
多久|多长时间 (v OBJECT? ONE 次) => $1+closed ຈຶ່ງ                              # 多久吃一次
多久|多长时间 (才) => $1+closed
(哪个 ANY* 就 v) 哪个 => $1=ອັນນັ້ນ
(什么时候 ANY* 就) 什么时候 (v) => $1=ຕອນນັ້ນ
(在 ANY+) 呢 (end&!question) => $1=
(什么 就 v) 什么 => $1=ອັນນັ້ນ
(哪里|哪儿 就 v) 哪里|哪儿 => $1=ຫັ້ນ
(多少 PERSONAL? 就 v PERSONAL?) 多少 => $1=ເທົ່ານັ້ນ

== zh-lo determiners
叫 什么 名字 => $1=ຊື່ $2                                                 # 叫什么名字
什么|啥 NOUN => @2 $1                                                   # 什么菜

== zh-lo particles
(start|conj) [NOMINAL|time*] movable&wh [NOMINAL|time*] (PREDICATE|PREVERB !才* end) => $2 $1 $3 ຈຶ່ງ  # 你为什么不去
(start|conj) [NOMINAL|time+] movable&wh (ANY* 才) => $2 $1

== lo-zh words
# After a question word, ບໍ່ only softens the question, unless it belongs to an outer verb.
DIRECT = ANY&!ຮູ້&!ຮູ້ຈັກ&!ຈື່&!ເຫັນ&!speech&!ວ່າ&!ບໍ່&!ມີ&!ໄດ້
(START DIRECT* ຢູ່|ຈາກ|ມາຈາກ|ແຕ່) ໃສ ບໍ່ (END) => $1                           # ຢູ່ໃສບໍ
(START DIRECT*) ຢູ່ໃສ|ເທົ່າໃດ|ຕອນໃດ|ປານໃດ ບໍ່ (END) => $1                      # ເທົ່າໃດບໍ
(START) ບໍ່ [v OBJECT*] ບໍ່ໄດ້ (FINAL|ບໍ່) => $1 $2 $3=不行+closed                   # ບໍ່ໄປບໍ່ໄດ້
speech ວ່າ (ແນວໃດ|ຈັ່ງໃດ|ຫຍັງ) => $1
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
(ບໍ່ ຮູ້|ຮູ້ຈັກ|ແນ່ໃຈ ວ່າ NOMINAL|time*) [PREVERB* PREDICATE TAIL*] ຫຼື? ບໍ່ (end) => 是否+adv $1
(ຖາມ|ເບິ່ງ|ກວດ|ກວດເບິ່ງ ANY* ວ່າ NOMINAL|time*) [PREVERB* PREDICATE TAIL*] ຫຼື? ບໍ່ (end) => 是否+adv $1
(ໄດ໋|ເດ|ເດ້) ນໍ|ເນາະ => $1=
(ແດ່|ແນ່|ເດີ|ເດີ້|ບໍ່&part) ອ້າຍ|ເອື້ອຍ|ນ້ອງ|ປ້າ|ລຸງ|ຫົວໜ້າ|ທ່ານໝໍ (END) => ,+conj $1+part
(START ແມ່ນ NOMINAL) ບໍ່ ທີ່ [v OBJECT*] => $3 $2=的+closed $1=吗+part                    # ແມ່ນເຈົ້າບໍ່ທີ່ໂທມາ

== lo-zh adjectives
(!neg) adj ປານໃດ => $2=多 @1                                            # ໄກປານໃດ

== lo-zh determiners
n&!determined ຫຍັງ|ອີ່ຫຍັງ => $2 @1                                         # ເບີຫຍັງ
n ແບບໃດ => $2 的 @1

== lo-zh particles
(start|conj) ເປັນຫຍັງ|ຍ້ອນຫຍັງ NOMINAL => $2 $1                             # ເປັນຫຍັງເຈົ້າ

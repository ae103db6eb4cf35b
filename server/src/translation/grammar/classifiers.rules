# Quantities. Lao counts as noun, numeral, classifier, and the noun selects the classifier.

== zh-lo words
十 几 斤 => $1=ຫ້າຫາສິບ @3=ກິໂລ+quantity+unit
二十 几 斤 => $1=ສິບກວ່າ @3=ກິໂລ+quantity+unit
num&!一&!两&!几 几 (clf) => @1 ກວ່າ                                                      # 十几个
十二|十三|十四|十五|十六|十七|十八 三|四|五|六|七|八|九 (clf) => @1 $2                    # 十五六岁
num 块 num 毛 => $1 ຈຸດ $3 @2+quantity
几 十|百|千|十万 (ANY* end&!question) => $1=ຫຼາຍ @2
(买|喝|吃|来|拿|抽|要|换) 包|瓶|杯|碗|盒|张|支|根|件|双|条 (NOUN) => ໜຶ່ງ+num $1+clf               # 买包烟
几 楼 => @2=ຊັ້ນ+n+place $1=ໃດ
(帮|请|给|再|多|随便 ANY* v) 几 (clf ANY* end&!question) => $1=ສອງສາມ
(num) 整 包|箱|瓶|袋|个 => $2+clf
小学|中学|初中|高中|大学 num 年 级 => @1 $4=ປີ $2
num 分 之 num => @4+quantity $2=ສ່ວນ $1                                  # 三分之二
num 年 级 => @2=ຊັ້ນປີ+n $1
num 分 之一 => @3=ໜຶ່ງ+quantity $2=ສ່ວນ $1
num 块 num&short&!一&!半 毛? (FINAL) => $1 ຈຸດ $3 @2+quantity            # 五块五 is 5.5 yuan.
打 (quantity&unit) => $1=+symbol
百分之 num => @2+quantity $1
num % => @1+quantity $2
num -|~|/ num => @1 $2 $3
num 到|至 num (clf) => @1 $2=ຫາ $3
num&!digits&short num&!digits&!一&!半 => @1 $2                          # 两三天
0.5 (片|粒|颗|包|袋|勺|瓶|支) => $1=ເຄິ່ງ                                 # A dose of 0,5 is misread as 5.
0.5 (end&embedded) => $1=ເຄິ່ງ
好 几 => $2=ຫຼາຍ
(这|那|前|过|了|过去) 几 (clf ANY* end&!question) => $1=ສອງສາມ
几 (个? duration BEFORE|AFTER) => $1=ສອງສາມ
是|成为|当|做 一 个|名|位 (role) => $1
(只有|只 v?) 一 (clf&!unit&!currency&!duration) => $1=ດຽວ
PERSONAL 个 (NOUN) => $1
了 ONE 个? 晚上 => $4=ໝົດຄືນ+adv+manner

== zh-lo quantities
num 国|方|队|地|党 => $1 @2                                                 # 两国
(我们|你们|他们|咱们) num 个 (!NOUN) => $1 @2=ຄົນ+closed
(closed&movable) 是|要? 多少 钱 => $2+quantity                          # 一公斤多少钱
多少 钱 ONE 个? clf|人 => $5+closed $3=ລະ+closed $1+quantity            # 多少钱一个
(!v|买) 是|要|卖? 多少 钱 => $3=ລາຄາ @2+quantity                           # 多少钱
第 ONE 次 => @3+n $2=ທຳອິດ
第 num clf NOUN => @4+determined $3~4 $1 $2                             # 第三辆车
第 num clf|NOUN => @3+n $1 $2
第 num => $1 @2+adj
num 号 NOUN => @3+determined $2=ເບີ $1                                   # 3号窗口
num 楼 => @2=ຊັ້ນ+n+place $1                                              # 二楼
digits 房间|房|室 => @2=ຫ້ອງ+n+place+determined $1
ONE 斤 半 => $1=750 @2=ກຣາມ+quantity+unit
ONE 斤 => $1=ເຄິ່ງ @2=ກິໂລ+quantity+unit
半 斤 => $1=250 @2=ກຣາມ+quantity+unit
wh 斤 => $1=ຈັກ @2=ກິໂລ+quantity+unit
num 个 半 duration => $1 @4+quantity $3                                 # 一个半小时
num 个 多 duration => $1 @4+quantity $3=ກວ່າ
num 个 duration => $1 @3+quantity
num 多 clf => $1 $2=ກວ່າ @3+quantity                                     # 二十多公里
多少 clf => $1=ຈັກ @2+quantity
num 个|位|名|口? 人 => $1 @3+quantity+person                            # 一个人
一 clf&!次 半 => $1 @2+quantity $3                                        # 一片半
一 clf&!unit&!currency&!duration => @2+quantity $1                      # 一个 is ອັນໜຶ່ງ.
num clf => $1 @2+quantity                                               # 几天
num foreign => $1 @2+quantity+unit
quantity 半 => @1 $2                                                    # 两年半
quantity&MEASURE 多 (!adj) => @1 $2=ກວ່າ
quantity&currency 钱|人民币 => $1                                       # 一百元人民币
基普&clf|美元&clf|泰铢&clf => ເງິນ @1+n+money
(!adj) 岁&quantity&!determined => ອາຍຸ @1+determined
每 隔? quantity => $1 @3+pp
每 次 => $1 @2+time

== zh-lo determiners
closed&movable&!已经&!已&!wh [PREVERB* v] quantity NOUN&!determined => $2 $4+determined $1+symbol $3   # 每天吃两片药
DURATION 的? NOUN&!时间 (!PREDICATE) => $3 $1                           # 三天假
DURATION 的? 时间 => $3 $1
quantity&MEASURE&!duration|次&quantity|遍&quantity|种&quantity|份&quantity|双&quantity|套&quantity|块&quantity|片&quantity NOUN&!determined => @2+determined $1
quantity&!MEASURE&!person HUMAN&n&!determined => @2+determined $1=ຄົນ
quantity&!MEASURE&!person NOUN&!determined => @2+determined $1~2        # 两个芒果
num NOUN&!determined => @2+determined $1                                # 多少钱

== zh-lo modifiers
quantity&!MEASURE PERSONAL 的 NOUN => @4+determined $3=ຂອງ $2 $1~4

== zh-lo predicates
closed&movable&!已经&!已&!wh [PREVERB* v NOUN?] (quantity) => $2 $1+symbol  # 每次吃两片

== lo-zh words
(!ຫຼາຍ&!num) ລ້ານ&!merged|ພັນ&!merged|ຮ້ອຍ&!merged (FINAL) => 一 @1
(adj num) ອັນ|ໂຕ|ໜ່ວຍ|ແບບ (adj num) => , $1                                               # ອັນໃຫຍ່ຫ້າໝື່ນ ອັນນ້ອຍສາມໝື່ນ
(start|closed) ອັນ|ໂຕ|ໜ່ວຍ|ແບບ adj (num) => $2 @1=的+n+determined
n ຕື່ມ? ອີກ|ຕື່ມ [num ~clf] => $1 $4 $3                                      # ເບຍອີກສອງແກ້ວ
num % => @1+quantity $2
digits ເປີເຊັນ|ສ່ວນຮ້ອຍ => @1+quantity %
num ເປີເຊັນ|ສ່ວນຮ້ອຍ => $2=百分之 @1+quantity
num -|~|/ num => @1 $2 $3
num ຫາ|ເຖິງ num (clf) => @1 $2=到 $3
ຈັກ num&!ພັນ&!ແສນ&!ລ້ານ&!ຮ້ອຍ => $2                                         # ຈັກ 2 ມື້ is "about two days".
(!ຫຼາຍ) ພັນ&!merged|ຮ້ອຍ&!merged|ລ້ານ&!merged (clf) => 一 @1
(!num) ~clf&!ເຄິ່ງ|ຄົນ ໜຶ່ງ|ນຶ່ງ|ດຽວ (!clf) => $2=一+num $1+clf                # ໝູ່ຄົນໜຶ່ງ
ສອງ|ສາມ|ສີ່|ຫ້າ|ຫົກ|ເຈັດ|ແປດ|ຈັກ num&!digits => @1 $2                         # ສອງສາມມື້
(neg !ວ່າ*) ຈັກ (clf|ຄົນ) => $1=一                                         # ບໍ່ມີຈັກຄົນ
(ລະ) ~clf (FINAL) => 一+num $1+clf
(!num) ເມັດ|ບ່ວງ|clf&!ໂມງ&!ທຸ່ມ ເຄິ່ງ (!clf&!ເມັດ&!ບ່ວງ) => 一+num $1+clf $2               # ເມັດເຄິ່ງ is one and a half tablets.
(ເກືອບ|ເປັນ|ປະມານ) ຊົ່ວໂມງ|ອາທິດ|ເດືອນ|ປີ (FINAL) => 一+num $1+clf
(ແກ່|ອ່ອນ|ໃຫຍ່|ນ້ອຍ ກວ່າ HUMAN+ num) ປີ => $1=岁+clf+unit
ອາຍຸ ໄດ້? num&!wh (FINAL|conj) => $3 @1=岁+adj
ຊື້|ຂາຍ|ຈ່າຍ|ເຊົ່າ|ຄິດ ເປັນ ~clf&!ເງິນ&!currency => $1 $2=按+prep $3+clf+n
(start num MEASURE) ໄດ້ (ປະມານ? num) => $1=有+v
(start) ໃບ num (ນີ້|ນັ້ນ) => $2 的 @1=钞票+n

== lo-zh quantities
ເທື່ອ|ຄັ້ງ|ມື້|ຖ້ຽວ|ອັນ ສຸດທ້າຍ => $2 一 @1+n
n|clf ຕໍ່ໄປ => $2=下一 个~1 @1+n+determined                               # ຜູ້ຕໍ່ໄປ
ທີ|ທີ່ num (!clf) => $1=第 @2+det
ທຳອິດ&!conj => $1=第一+det+merged
ຊັ້ນ det&merged|num&!wh (!clf) => $2 @1=楼+n+place
ເທື່ອ|ຄັ້ງ|ມື້|ປີ det&merged => $2 @1+n
n ~clf det&merged => $3 $2=个~1 @1+determined                           # ລົດຄັນທີສາມ
n|clf det&merged => $2 个~1 @1+n+determined
n ເບີ|ເລກ|ເລກທີ num&!wh (!clf) => $3 $2=号 @1+determined
ຫ້ອງ digits (!clf) => $2 @1+determined
ອາຍຸ ໄດ້? ປະມານ|ກວ່າ? num ປີ => $3 $4 @5=岁+adj
ອາຍຸ ເທົ່າໃດ => @2=多大+adj
(HUMAN&n) num ຄົນ => $1 @2=个+quantity
num ຄົນ => $1 个 @2=人+quantity+person                                   # ຈັກຄົນ
num ເດືອນ|ອາທິດ|ຊົ່ວໂມງ ເຄິ່ງ => $1 个 $3 @2+duration+quantity                # ສອງຊົ່ວໂມງເຄິ່ງ
num ເດືອນ&!time|ອາທິດ&!time|ຊົ່ວໂມງ => $1 个 @2+duration+quantity
num ກວ່າ|ປາຍ clf => $1 $2=多 @3+quantity
num clf => $1 @2+quantity                                               # 几天
num foreign => $1 @2+quantity+unit
quantity ເຄິ່ງ => @1 $2                                                   # ສາມກິໂລເຄິ່ງ
ຫຼາຍ ~duration|ເທື່ອ|ຄັ້ງ|ຢ່າງ|ແນວ|ຊະນິດ => $1=很多 @2+clf+quantity
ເກືອບ (quantity|clock|num) => $1=将近
ປະມານ|ເກືອບ|ພຽງ|ພຽງແຕ່|ກວ່າ&adv quantity|clock|num => $1 @2
ເງິນ currency&clf => @2+n+money
ທຸກ|ທຸກໆ quantity => $1 @2+time
ຄົນ|ຜູ້ ລະ => $2=每 @1=人+pp+movable
clf ລະ => $2=每 @1+pp+movable                                           # ມື້ລະສາມເທື່ອ
quantity ຕໍ່|/ ~clf|ຄົນ => $2=每 $3+clf @1

== lo-zh determiners
(ໄດ້|ຈ່າຍ|ຕັດ|ຫັກ|ມີ) money|ເວລາ ແຕ່ (quantity FINAL) => $2+closed+movable $1
(ໄດ້|ຈ່າຍ|ຕັດ|ຫັກ ແຕ່?) money DURATION (FINAL) => $2 的 @1+determined            # ໄດ້ເງິນສອງມື້
v ແຕ່&closed&movable => $2 $1
ເງິນ|ເວລາ quantity&currency|DURATION => $2
n&!determined&!money quantity&unit|quantity&container|ຄູ່&quantity|ຊຸດ&quantity|ຢ່າງ&quantity|ແນວ&quantity|ຊະນິດ&quantity => $2 @1+determined
n&!determined quantity&!MEASURE&!person&!ເທື່ອ&!ຄັ້ງ => $2~1 @1+determined  # ໝາກມ່ວງສອງໜ່ວຍ
(v) n&!determined ເທົ່າໃດ => $2 @1+determined                             # ຕ້ອງການຈຳນວນເທົ່າໃດ
n&!determined ໜຶ່ງ|ນຶ່ງ => $2 个~1 @1+determined
num n&!determined&!money (!quantity) => $1 个~2 @2+determined

== zh-lo times
快&movable quantity => $1 @2

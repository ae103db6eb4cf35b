# The Lao head noun comes first. 的 becomes ຂອງ before a possessor, ທີ່ before a clause, or nothing.

# A noun after one of these is always its object.
OBJECT_TAKING = 提供|注意|使用|出示|提高|浪费|节省|节约|改变|安排|确认|告诉|填写|制定|签署|签订|参加|准备|收拾|包括|得到|收到|完成|带来|办理|提交|离开
TWO_OBJECTS = 给|送|告诉|问|教|借|还|找|叫|请|让|帮|付|欠|递|卖|发

== zh-lo words
(这个|那个|个|位) 男 的 => $1=ຜູ້ຊາຍ+n+person
(这个|那个|个|位) 女 的 => $1=ຜູ້ຍິງ+n+person
(START) [neg? ACTION|愿意|想 v? NOUN?] 的 (time? 就? 罚款&v|罚|扣|举手|请|去|来|站|留|不准|不能|可以) => $2=ຜູ້ໃດ+closed $1   # 不戴的罚款
(是 material|colour|name) 的 (还是) => $1=+symbol
(NOMINAL 的 adj?) v&!short&!~n&!neg (FINAL|是|conj|DEGREE|loc) => ການ @1+n+abstract
(NOMINAL 的) adj&!short&!wh (是|conj|loc) => ຄວາມ @1+n+abstract
(START) 剩下 的 (!NOUN) => $2=ສ່ວນທີ່ @1=ເຫຼືອ+n
(START) 大|小 的 (才? num 岁) => $2=ຄົນ @1+n+person
(是) 谁 [v+ PERSONAL?] 的 (FINAL) => $1 $2
(START) [time? 打电话|来|说话|敲门|开车] 的 (是 HUMAN) => @2=ຜູ້ທີ່+n+person $1

== zh-lo nouns
HUMAN&n 吃的|喝的 NOUN => @3 $2=ສຳລັບ $1
我们|你们|他们 班|公司|学校|厂|家|国家 => @2+determined $1
我|你|他|她 家 => @2+determined $1                                      # 你家
(!aux&!adv&!请&!要) v&!short&!mental&!neg&!perfective&!OBJECT_TAKING VERBAL_HEAD => @2 $1
foreign|digits symbol&!、|foreign|digits&num (foreign) => @1+foreign $2
foreign foreign|digits&num => @1 $2
“|《|"|‘ [!”&!》&!"&!’+] ”|》|"|’ => $1 $2 @3+name
unknown|name · unknown|name => @1 $2 $3
name&person|unknown|foreign 先生|女士|小姐|老师|医生|经理|老板|师傅 => @2 $1
adj&!merged colour&n => @2 $1                                           # 浅绿色
(!HUMAN|TWO_OBJECTS) adj&!merged&!feeling n => @2 $1                    # 大房间
adj&!merged&!feeling n&!HUMAN => @2 $1
NOUN&!HUMAN&!determined|name n&!body&!HUMAN => @2 $1                           # 老挝咖啡
NOUN&!HUMAN&!determined&!medicine&!EDIBLE&!object&!clothing|name HUMAN&n => @2 $1
HUMAN&n HUMAN&n|place&n|organization&n|abstract&n => @2 $1
animal body => @2 $1
country town|place&name|organization&name => @2 $1
不|不太 adj 的 NOUN => @4 $3=ທີ່ $1 $2
adj&merged 的 NOUN => @3 $2=ທີ່ $1                                        # 很贵的房间
adj|colour|material 的 NOUN => @3 $1
NOUN 们 => $2 @1
adj&!merged&!short&!feeling HUMAN&n (!PREVERB) => @2 $1
adj&short&!多&!少&!对 HUMAN&n => @2 $1
左|右 n => @2 $1                                                        # 右腿
(v|prep) PERSONAL 微信|电话|号码|账户|卡|手机|名字 (FINAL|loc) => @2 $1
前面|后面|对面|旁边 路口|红绿灯|路|桥 => @2 $1

== zh-lo determiners
quantity 以下|以上 的? NOUN => @4+determined $1 $2

== zh-lo modifiers
给&closed HUMAN 的 NOUN => @4 $1 $2
PERSONAL kin|朋友|家|老家|家乡|同事|老板|同学|公司|学校|国家|老师|房间|厂|工厂|村|班|男朋友|女朋友|家人 => @2 $1  # 我妈妈
(start|conj) PERSONAL object|machine|document|vehicle|money|clothing|名字|身体 (PREDICATE|adv|prep) => @2 $1
PERSONAL&!自己 自己 (的) => @1 $2=ເອງ
[HUMAN time? PREVERB* v? 给|送|借给|告诉|欠|教 HUMAN] 的 NOUN => @3 $2=ທີ່ $1        # 你给我的药
(start) [HUMAN 给 HUMAN] 的 (是) => @2=ທີ່+n $1
(有|要) [neg ACTION v?] 的 (FINAL) => @2=ອັນທີ່+n $1
pron&!place 的 NOUN => @3 $2=ຂອງ $1                                     # 我的护照
# A verb and its object before 的 are a relative clause when they cannot be the main predicate.
quantity time? [去|到|回 LOCATION] 的 document => @5+determined $3 $2 $1~5            # 两张去万象的票
[去|到|开往|飞往|往|回 LOCATION] 的 vehicle|document|路|航班 => @3 $1   # 去万象的车
那个 (PREVERB|prep|NOMINAL* LEXICAL_VERB OBJECT? 的 NOUN) => $1=ນັ້ນ
(v&!是|start) [站|坐|住|躺|停|放|挂 在 LOCATION] 的 NOUN => @3 $2=ທີ່ $1                 # 站在门口的人
(start|conj) [neg? ACTION 了|完 NOUN?] 的 NOUN => @3 $2=ທີ່ $1                          # 喝了酒的人
quantity&!MEASURE [PREVERB* LEXICAL_VERB OBJECT?] 的 NOUN => @4+determined $3=ທີ່ $2 $1~4   # 一个会说中文的医生
det|quantity&!duration&!currency|这个|那个 [PREVERB* prep? NOMINAL? LEXICAL_VERB OBJECT?] 的 NOUN => @4+determined $3=ທີ່ $2 $1
(start|conj) [PREVERB* prep? LOCATION? v&!是 了|过? NOUN|quantity] 的 NOUN (adv|time* PREDICATE|prep) => @3 $2=ທີ່ $1
(有|没有|是|找|要|需要|买|喜欢) [PREVERB* v&!是&!mental NOUN] 的 HUMAN|地方|medicine|店|房间 => @3 $2=ທີ່ $1
(要|有|没有|找|订|需要|想要) [有|带 n] 的 NOUN => @3 $2=ທີ່ $1
[HUMAN? time? prep NOMINAL PREVERB|一起* v 过?] 的 NOUN => @3 $2=ທີ່ $1
[HUMAN|organization? time? PREVERB|DEGREE|新* 喜欢|要|需要? v&!是 过?] 的 NOUN|这个|那个 => @3 $2=ທີ່ $1  # 我租的房子
[HUMAN? time? 说|讲] 的话&n => @2=ສິ່ງທີ່ $1
located|loc|pron&place|楼 的 NOUN => @3 $1
time|quantity 的 NOUN => @3 $1
NOUN 的 NOUN|time => @3 $2=ຂອງ $1
[HUMAN time? PREVERB|DEGREE* v+] 的 (是|adv|adj|PERSONAL) => @2=ສິ່ງທີ່+n $1         # 你说的是
quantity&!MEASURE [不? adj|colour] 的 => @3=ອັນ+n+determined $2 $1   # 一个甜的
(START) 新 来 的 => @3=ຜູ້+n+person $2 $1
那个 [adj|colour] 的 => @3=ອັນ+n+determined $2 $1=ນັ້ນ   # 那个最大的
(v&!是|start) [不? adj|colour] 的 => @2=ອັນ+n $1                         # 要大的
(v|start|比|和) HUMAN|name 的 => @2=ຂອງ+n $1                            # 是我的

== zh-lo particles
的&part&!merged (FINAL) => $1=                                          # 的吗
(PREDICATE|pp|了) 的&part => $1=

== lo-zh words
ຝາກ|ບອກ|ຂໍໃຫ້|ຊວນ HUMAN (ເອົາ) => $1 $2+closed
(PERSONAL|kin) ຊື່ ວ່າ? [!wh&!name&!foreign&!part&!pron !part&!pron&!PREVERB?] (FINAL) => $1=叫+v $3+unknown  # ຂ້ອຍຊື່ແສງ
(ເອົາ|ມີ|ຢາກໄດ້|ຂໍ) ແບບ [ບໍ່|ບໍ່ມີ|ມີ|ໃສ່ v? NOUN|adj] => $2 @1=的+n                    # ເອົາແບບບໍ່ໃສ່ນ້ຳກ້ອນ
(ຕ້ອງການ|ຢາກໄດ້|ຫາ|ຊອກ) ຄົນ ຊ່ວຍ => $2=帮手+n+person
ເບີ&movable num => $2 @1+n
(start|ກວ່າ|ເອົາ|ຫຼື) ຕຸກ|ແກ້ວ|ຖົງ|ກ່ອງ|ຈອກ|ຈານ|ຖ້ວຍ|ຊອງ|ແກັດ ໃຫຍ່|ນ້ອຍ (!end) => $2 @1+n+determined
(start) ນີ້ (NOUN&!ລາຄາ) => $1+pron 是+v
ກິນຢາ (ທີ່) => $1=吃 药+n+medicine
ຈ່າຍເງິນ (ທີ່) => $1=付 钱+n+money
drink|EDIBLE ຕຸກ|ແກ້ວ|ຖົງ|ຊອງ|ຈອກ|ຈານ|ຖ້ວຍ ໃຫຍ່|ນ້ອຍ => $3 $2 @1+determined
ເທິງ ນັ້ນ|ນີ້ => $2 @1=上面+pron+place
ໃນ ນັ້ນ|ນີ້ => $2 @1=里面+pron+place
(ເປັນ) ຄົນ [mental|speech TAIL+] (FINAL) => $2 的 @1                                     # ເປັນຄົນມັກຫຼິ້ນ

== lo-zh nouns
ນ້ຳ fruit ປັ່ນ => $2 @3=冰沙+n+drink   # ນ້ຳໝາກນັດປັ່ນ
ນ້ຳ fruit => $2 @1=汁
ນ້ຳ drink&n (END) => $2
(START) ປະເພດ v|n (END) => $2 @1=类   # ປະເພດປີ້ງ
(START) ຈານ|ຖ້ວຍ|ຈອກ|ຕຸກ|ແກ້ວ ໃຫຍ່|ນ້ອຍ (END|num|quantity) => $2 @1+clf   # ຈານນ້ອຍ
n ພິເສດ => $2 @1
(v|adj) ເລື່ອງ&n n => $2 的 @1   # ລົມເລື່ອງລາຄາ
name - name => @1 $2 $3
foreign|digits symbol|foreign|digits&num (foreign) => @1+foreign $2
foreign foreign|digits&num => @1 $2
“|"|‘ [!”&!"&!’+] ”|"|’ => $1 $2 @3+name
(ທ້າວ|ນາງ) n|adj => $1+unknown
ທ່ານ|ທ້າວ [unknown|foreign|name&person+] => $2 @1=先生+name+person
ນາງ [unknown|foreign|name&person+] => $2 @1=女士+name+person
ການ|ຄວາມ v|adj => $2+n+abstract
ພວກ|ບັນດາ n => $2
ປະເທດ country|unknown => $2
ພາສາ country => $2 @1=语+name+language
ສີ colour&adj => $2 @1=色+n+colour
colour&n ແກ່|ເຂັ້ມ => $2=深 @1
colour&n ອ່ອນ => $2=浅 @1
(v|prep) n clf&!MEASURE adj&!degree => $3 $2=的 @1                      # ເສື້ອໂຕໃຫຍ່
(v|start|ຫຼື) ອັນ|ໂຕ|ໜ່ວຍ|ແບບ|ແນວ|ຄູ່|ຄັນ|ໃບ|ຜືນ|ເສັ້ນ adj&!degree|colour (!ກວ່າ) => $2 @1=的+n     # ເອົາໂຕຂາວ
n&!money&!ລາຄາ ລາຄາ => $1 $2+closed
n colour&n => $2 的 @1
n&!HUMAN&!determined HUMAN&n&!merged (!NOUN) => $2 的 @1
n NOUN&!ລາຄາ&!ອາຍຸ (!LAO_DEMONSTRATIVE) => $2 @1                         # ກາເຟລາວ
n NOUN&!ລາຄາ&!ອາຍຸ&!ຄົນ => $2 @1
# An adjective after a noun is its predicate, unless the noun is an object or another predicate follows.
(v&!mental&!speech&!ເຮັດໃຫ້|prep|loc|ມັກ|ຕ້ອງການ|ແຕ່&adv) n adj&!degree&!wh&!merged&!ເກັ່ງ&!ໄວ&!ຊ້າ&!ດົນ&!ຫຼາຍ&!ແຮງ (!ກວ່າ) => $1 $2+movable
(v&!mental&!speech&!ເຮັດໃຫ້|prep) n adj&merged&!degree&!wh (!ກວ່າ) => $1 $2+movable
n adj&!degree&!wh&!CHANGE_OF_STATE (!conj&!part* v|adj|prep) => $1 $2+movable
n adj&!degree&!wh (det|clf|quantity|ຂອງ) => $1 $2+movable
n ໃຫຍ່&movable&!merged|ນ້ອຍ&movable&!merged|ໃໝ່&movable&!merged|ເກົ່າ&movable&!merged|ດີ&movable&!merged|ຮ້ອນ&movable|ເຢັນ&movable|colour&movable|ຍິງ|ຊາຍ => $2 @1
n adj&movable (!ກວ່າ) => $2 的 @1
(ເປັນ|ແມ່ນ) n adj&degree (FINAL|conj) => $2 的 @1                         # ເປັນຄົນໃຈດີຫຼາຍ

== lo-zh modifiers
ຕາມ ທີ່ [NOMINAL? PREVERB* v OBJECT|symbol*] => @1=按+pp $3 $2=的                # ຕາມທີ່ເຈົ້າບອກ
(start) n&!HUMAN&!place time&!clock (neg? adj|ແມ່ນ|ຍັງບໍ່ທັນ|quantity) => $2 的 @1  # ເງິນເດືອນເດືອນນີ້
(start) n&!HUMAN&!animal ຢູ່&prep LOCATION&NOMINAL (ບໍ່? adj|ເປັນແນວໃດ) => $3 $2=的 @1  # ອາກາດຢູ່ລາວ
(start) n&!HUMAN ຢູ່ນີ້|ຢູ່ຫັ້ນ (neg? adj) => $2 的 @1                          # ອາຫານຢູ່ນີ້ແຊບ
(START) determined|ອັນນີ້|ອັນນັ້ນ ຂອງ HUMAN (FINAL) => $1 是+v $3 $2=的+closed  # ອັນນີ້ຂອງໃຜ
kin|ໝູ່|ບໍລິສັດ|ຄອບຄົວ PERSONAL&!wh => $2 @1                                  # ແມ່ຂ້ອຍ
ເຮືອນ&!merged|ບ້ານ&!merged PERSONAL&!wh => $2 @1=家                       # ເຮືອນຂ້ອຍ
n&!determined&!ເວລາ&!ຕອນ PERSONAL (!PREVERB&!mental|ບໍ່|ຍັງ) => $2 的 @1   # ລົດຂ້ອຍເພ
NOUN|loc ຂອງ|ແຫ່ງ NOMINAL|time => $3 $2=的 @1                            # ປຶ້ມຂອງຂ້ອຍ
ຂອງ&part NOMINAL => $2 @1=的+n                                          # ຂອງໃຜ
vehicle|ປີ້|ປີ້ລົດໄຟ|ປີ້ຍົນ|ປີ້ລົດ|ຖ້ຽວບິນ [ໄປ town|country] (ANY) => $2 的 @1
# A relative clause in a subject ends before the main predicate; elsewhere it ends with the clause.
(start|conj) NOMINAL|clf ທີ່ [NOMINAL? PREVERB|ໄດ້* PREDICATE|prep v&!ຊື່&!ແມ່ນ&!ມີ&!ບໍ່ມີ&!ເປັນ* OBJECT|time|prep*] (PREDICATE|PREVERB|prep|closed) => $3 $2=的 @1+n  # ປາທີ່ຂ້ອຍຊື້ແພງຫຼາຍ
NOMINAL|clf ທີ່ [NOMINAL? PREVERB|ຖືກ* PREDICATE|prep TAIL|prep|PREVERB*] => $3 $2=的 @1+n
ທີ່&part (LOCATION) => $1=在+prep
(start|v) ຜູ້&!merged [v OBJECT?] => $2 的 @1=人+n+person
(v|start) ບ່ອນ [v n?] => $2 的 @1
ຮ້ານ|ຄົນ|ບ່ອນ|ໂຮງງານ [ຂາຍ|ແປງ|ຜະລິດ|ເຊົ່າ n&!determined] (ຢູ່|ບໍ່|adj) => $2 的 @1
(start) ລົດ|ເຮືອ [ຂົນ|ແກ່|ສົ່ງ n] (PREDICATE|PREVERB) => $2 的 @1             # ລົດຂົນຊາຍ

== lo-zh particles
ທີ່&part|ຂອງ&part|ຢ່າງ&clf => $1=

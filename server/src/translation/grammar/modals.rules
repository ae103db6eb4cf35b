# "Can" follows the Lao verb phrase as ໄດ້ or ເປັນ. The future is ຈະ or ຊິ.

SKILL = 说|讲|回答|写|读|开|开车|做|做饭|做菜|用|使用|游泳|唱|唱歌|跳舞|骑|修|修理|操作|弹|打|踢|画|画画|喝酒|电焊|焊|焊接|弄|算|弹吉他|弹钢琴|踢球|踢足球|打球|下棋|打字|写字|骑车|language
FUTURE = 明天|后天|明年|明晚|明早|改天|将来|下次|待会儿|一会儿

== zh-lo senses
能|可以 => $1+aux+ability
会 (不 会? SKILL|FINAL|一点|一点儿) => $1=ເປັນ+aux+ability               # 会不会做
会 (SKILL|FINAL&!的|一点|一点儿) => $1=ເປັນ+aux+ability                  # 会开车
(FUTURE ANY*) 会&ability => $1=ຈະ+adv
会&ability (说|讲? language) => $1=ໄດ້                                   # 会说中文
(可能|也许|将 不?) 会&!ability => $1=+adv
想要 (v) => $1=ຢາກ+aux
需要 (v&!~n|prep) => $1=ຕ້ອງ+aux
要 (v&!有|prep|adv&!degree|小心|按时|多|少|和) => $1=ຕ້ອງ+aux            # 要戴安全帽
(!PERSONAL|我们|你|你们) 要 (有|冷静|专心|耐心|安静|干净|整齐|准时|公平|注意) => $1=ຕ້ອງ+aux
要 (押金|签证|护照|预约|处方 吗) => $1=ຕ້ອງມີ+v
(!PERSONAL) 要 (HUMAN v) => $1=ຕ້ອງໃຫ້+v
(我|我们|他|她|他们|咱们|kin|朋友 time|也|还|就|clf|num|上|下*) 要&aux => $1=ຊິ  # 我要
要&aux (ANY* 了 end) => $1=ຊິ
(你|你们|您 time*) 要&aux (ANY* wh|吗|还是) => $1=ຊິ                     # 你要去哪里
(听说|如果|知道 PERSONAL? time*) 要&aux => $1=ຊິ
(一定|必须|千万) 要&aux => $1=ຕ້ອງ
要|需要 (多久|多长时间) => $1=ໃຊ້ເວລາ+v                                  # 要多长时间
要|需要 (num 个? 半|多? duration) => $1=ໃຊ້ເວລາ+v                        # 要几天
快|快要 (要? PREDICATE ANY* 了) => $1=ໃກ້ຊິ+aux                           # 快到了
(说 我|我们) 要&aux => $1=ຕ້ອງ
(START) 要 (v ANY* 得|就) => $1=ຖ້າຊິ+conj
(v OBJECT*) 得&part (提前|先|马上) => $1=ຕ້ອງ+aux
(PERSONAL) 再 (看 看|想 想|考虑 FINAL) => $1=ກ່ອນ
(可能|也许) 要 (晚|adj|v) => $1=+adv
(今天|明天|time 先? 把 ANY+ v) 完 (END) => $1=ໃຫ້ແລ້ວ+closed
要 (不要 num 个? duration) => $1=ໃຊ້ເວລາ+v

== zh-lo words
一定|必须|千万|快&aux 要 => $1=+adv $2
要 不要 [ANY+] => $1 $3 $2=ບໍ່+part                                       # 要不要一起去
不 会&!ability => $2 $1                                                 # 不会下雨
只 能 (v) => $1=ໄດ້ແຕ່+closed                                                        # 只能坐大巴
(START) 不 会 是 (ANY* 吧) => $2=ຄືຊິ+adv $1 $3
可以|能 [先 ANY+] (吗) => $2 $1=ໄດ້+closed

== zh-lo modals
(FUTURE 我|我们|他|她|他们) LEXICAL_VERB&!mental&!neg => ຊິ+aux $1
(!neg) ability&aux [PREVERB* PREDICATE TAIL&!wh&!degree*] (wh&!NOMINAL|一点|一点儿) => $2 $1+closed  # 几点可以入住
[不|不太?] ability&aux [PREVERB* PREDICATE|language TAIL|一下*] => $3 $1 $2+closed  # 不能去
能够|无法|没法|没办法|未能 [v TAIL*] => $1 $2 ໄດ້
最好 [PREVERB* v TAIL*] => $2 $1=ດີກວ່າ+closed

== lo-zh senses
ໄດ້&!v (v&!ຢູ່|ຖືກ) => $1=+adv
(HUMAN|FUTURE_MARKER) ໄດ້ (clf ລະ) => $1=拿+v
(!v&!OBJECT|PERSONAL) ໄດ້&!v (NOUN|num) => $1=得到+v
(!v&!OBJECT|PERSONAL) ໄດ້ (money|ເຄື່ອງ|num) => $1=拿到+v
(!v&!OBJECT|PERSONAL) ໄດ້ (ແຕ່|ພຽງ|ພຽງແຕ່ num|money) => $1=拿到+v
(v OBJECT|ກັນ*) ໄດ້ (num|ດົນ|ດົນປານໃດ) => $1=+symbol
(HUMAN ຫາກໍ|ອາຍຸ?) ໄດ້ (num ເດືອນ|ປີ FINAL) => $1=+symbol
(ຢູ່ OBJECT+) ໄດ້ (num? duration|ດົນ|ດົນປານໃດ) => $1=+symbol   # ຢູ່ລາວໄດ້ສອງປີ
(v OBJECT*) ໄດ້ (adj) => $1=得+closed+movable
(v OBJECT* ບໍ່|ບໍ່ຄ່ອຍ?) ເປັນ (FINAL|ບໍ່|ໜ້ອຍໜຶ່ງ|conj) => $1=会+aux+ability
FUTURE_MARKER => $1=会+aux
(HUMAN|start|time|ໄດ້ຍິນວ່າ|ກໍ) FUTURE_MARKER (motion|ຮຽນຈົບ|ແຕ່ງງານ|ແຕ່ງດອງ|ກິນ|ຊື້|ເຮັດ|ພັກ|ນອນ|ຈ່າຍ|ສັ່ງ|ຮຽນ|ຢູ່) => $1=要+aux  # ຂ້ອຍຊິໄປ
(aux|ຄື|ຄືຊິ|ເກືອບ|ທີ່|ເຖິງວ່າ|ເຖິງ) FUTURE_MARKER => $1=+adv
ຕ້ອງ => $1=要+aux
(PERSONAL) ຕ້ອງ => $1=得+aux   # 我要 would mean "I want".
(HUMAN) ໄດ້ (ຫຼາຍ|ໜ້ອຍ ກວ່າ) => $1=拿得+v
(start|PERSONAL) ໄດ້ (ຢູ່ NOMINAL|ນຳ|ກັບ) => $1=+adv
(ເປັນຫຍັງ|time|PERSONAL ANY?) ໄດ້&!closed (ໜ້ອຍ|ຫຼາຍ) => $1=拿得+v

== lo-zh words
(PERSONAL) ວ່າ FUTURE_MARKER => $1=打算+aux
FUTURE_MARKER ເອົາ|ຕ້ອງ|ຕ້ອງໄດ້ => $2
FUTURE_MARKER ບໍ່ (ANY) => $2 $1=会+aux
ກໍ|ກໍ່|ກະ ໄດ້ (FINAL) => $1 @2=可以+closed                                  # ກໍໄດ້
(ສາມາດ ANY+) ໄດ້&aux => $1=+part
ACTION ໄດ້ ແຕ່|ພຽງ|ພຽງແຕ່ (num|NOUN) => $3=只+adv $2=能+adv $1   # ເວົ້າໄດ້ແຕ່ສອງຄຳ
(HUMAN) FUTURE_MARKER (motion ມື້&wh|ມື້ໃດ|ຕອນໃດ|ເມື່ອໃດ|ຍາມໃດ) => $1=
(FUTURE_MARKER ANY*) ເດີ|ເດີ້ (END) => $1=
v ກ່ອນ ໄດ້ ກ່ອນ => $2=先+closed $1+closed $4=先+closed $3=得+closed
(START) FUTURE_MARKER (v OBJECT* ຕ້ອງ) => $1=要+aux

== lo-zh modals
v OBJECT* closed&movable&ໄດ້ => $2 $1 $3
(ເວົ້າ|ອ່ານ|ຂຽນ language) ໄດ້&aux => $1=会+aux+ability                      # ເວົ້າພາສາຈີນໄດ້
(ເວົ້າ|ອ່ານ|ຂຽນ language) ບໍ່ໄດ້ => $1=不会+aux+ability
ໄດ້&aux => $1+ability
ບໍ່ໄດ້&!ability&!v&!merged (!v&!ADJUNCT&!closed) => $1=不能+aux+ability               # ບໍ່ໄດ້ແລ້ວ
# A condition or a state before the action is outside the scope of "can".
(CONDITIONAL NOMINAL|neg*) [v|adj OBJECT|time*] (v TAIL* ບໍ່? ability&aux) => $1+closed
[symptom&v|ຖືພາ|ເມົາ|ຝົນຕົກ|ຝົນຕົກແຮງ|ນ້ຳຖ້ວມ OBJECT|adj|adv*] (v TAIL* ບໍ່? ability&aux) => $1+closed
[ADJUNCT|ເອົາ|ໃຫ້|v|adj TAIL|ແດ່|ເອົາ|ໃຫ້*] [ບໍ່|ບໍ່ຄ່ອຍ? ability&aux] => $2 $1   # ໄປບໍ່ໄດ້
(!v) ບໍ່ໄດ້&ability (FINAL) => $1=不行                                     # ບໍ່ໄດ້ດອກ

== lo-zh particles
FUTURE_MARKER (ability) => $1=
FUTURE_MARKER (ມື້ໃດ|ຕອນໃດ|ເມື່ອໃດ|ຍາມໃດ|ຈັກ|clock&wh) => $1=
(ມື້ໃດ|ຕອນໃດ|ເມື່ອໃດ|ຍາມໃດ|clock&wh) FUTURE_MARKER => $1=

# Dates and times run from large to small in Chinese, and from small to large in Lao.

PERIOD = 月|星期|周|礼拜|次|学期|站|班|趟|季度
DAY_PART = 早上|上午|中午|下午|晚上|凌晨|早晨|傍晚|夜里|半夜
WEEKDAY = 星期一|星期二|星期三|星期四|星期五|星期六|星期天|星期日|周一|周二|周三|周四|周五|周六|周日|周末
LAO_PERIOD = ເດືອນ|ອາທິດ|ເທື່ອ|ຄັ້ງ|ພາກຮຽນ|ສະຖານີ|ຖ້ຽວ
LAO_DAY_PART = ຕອນເຊົ້າ|ຕອນສວາຍ|ຕອນທ່ຽງ|ຕອນບ່າຍ|ຕອນແລງ|ຕອນຄ່ຳ|ກາງຄືນ|ຕອນກາງຄືນ
MONTH = ມັງກອນ|ກຸມພາ|ມີນາ|ເມສາ|ພຶດສະພາ|ມິຖຸນາ|ກໍລະກົດ|ສິງຫາ|ກັນຍາ|ຕຸລາ|ພະຈິກ|ທັນວາ
MONTH_NAME = 一月|二月|三月|四月|五月|六月|七月|八月|九月|十月|十一月|十二月

== zh-lo words
num 度 num&short|num&digits (FINAL) => $1 ຈຸດ $3 @2+quantity                              # 三十八度五
(num&!ONE) ONE 个? 天|月|小时|晚|公斤 (END) => $1=ຕໍ່+symbol $3+symbol                     # 十万一天
ONE 米 num&short|num&digits num&short? (FINAL|高|长|宽|的) => @1+quantity+unit $2 $3 $4     # 一米八 is a length, not a rate.
差 十分 num 点 => $3 @4=ໂມງ+time+clock $1=ຍັງ $2=ສິບນາທີ                              # 差十分八点
差 num 分 num 点 => $4 @5=ໂມງ+time+clock $1=ຍັງ $2 $3=ນາທີ
(START|PERSONAL) 等 一下 (PERSONAL|再|v&!~n|prep) => @1=ຈັກໜ້ອຍ+time+merged
(DAY_PART) 一点 => $1=ໜຶ່ງໂມງ+time+clock                                  # 下午一点
一点 (半|钟) => $1=ໜຶ່ງໂມງ+time+clock
num 点|点钟|时 => $1 @2=ໂມງ+time+clock                                  # 几点
clock 钟|整 => $1
clock 半 => @1 $2
clock 十分 => @1 $2=ສິບນາທີ                                               # 三点十分
clock 多 (!adj&!少) => @1 $2=ປາຍ                                                        # 八点多
clock ONE 刻 => @1 $3=ສິບຫ້ານາທີ                                           # 五点一刻
clock 零? num 分 => @1 $3 $4=ນາທີ                                        # 七点零五分
clock num (!clf) => @1 $2                                               # 六点四十到
下 个|一? PERIOD => @3+time $1=ໜ້າ                                       # 下个月
上 个|一? PERIOD => @3+time $1=ແລ້ວ
这个|这|本 月|星期|周|礼拜|周末|学期 => @2+time $1=ນີ້
哪个|哪 一? 天|月|年|星期 => @3+time $1=ໃດ
下 个? WEEKDAY => @3 $1=ໜ້າ
上 个? WEEKDAY => @3 $1=ແລ້ວ
这个|这|本 WEEKDAY => @2 $1=ນີ້
星期|周|礼拜 几 => @1=ວັນ+time $2=ຫຍັງ
几 月 几 号|日 => @4=ວັນທີ+time $3=ເທົ່າໃດ $2 $1=ໃດ
大|小 num 号|码 => @1 ກວ່າ $2 $3=ເບີ   # 大一号 is a size, not a date.
num 月|月份 num 号|日 => @4=ວັນທີ+time $3 $2=ເດືອນ $1                      # 5月3日
几 月|月份 => @2=ເດືອນ+time $1=ໃດ
num 月|月份 => @2=ເດືອນ+time $1
year 年 => @2+time $1
几 号 (!NOUN) => @2=ວັນທີ+time $1=ເທົ່າໃດ                                   # 几号
num 号|日 (!NOUN) => @2=ວັນທີ+time $1
每 个? clf|人 (num|最|至少|大约|不) => @3+closed+movable $1=ລະ          # 每天三次
每 个? clf|人 (PREVERB* v|money num 个? MEASURE&!点&!container|次|片|粒|顿|班|勺) => @3+closed+movable $1=ລະ  # 每天吃几次
ONE 个? clf&!点|人 (多少|num currency|次|片|粒|钱) => @3+closed+movable $1=ລະ  # 一公斤多少钱
ONE 个? clf&!点|人 (多少|num&!半 END) => @3+closed+movable $1=ລະ            # 一公斤三万 is a rate; 一片半 is not.
ONE 个? duration|次 (PREVERB* v num num? 个? 次|片|粒|小时|currency|钱) => @3+closed+movable $1=ລະ  # 一天吃几次
每 个? 天|月|年|周|星期|DAY_PART|WEEKDAY => $1 @3+time+determined       # 每天
每 晚 => $1 @2=ຄືນ+time+determined

== zh-lo times
MONTH_NAME&!一月 => ເດືອນ @1
早上|上午|早晨|凌晨 clock => @2 $1=ເຊົ້າ                                  # 早上七点
晚上|傍晚 clock => @2 $1=ແລງ
下午 clock => $1=ບ່າຍ @2
天&determined 早上|上午|早晨 => @1=ເຊົ້າ
天&determined 晚上 => @1=ແລງ
time clock => $1 $2                                                     # 现在几点
今年|明年|去年|年&time|月&time|这个月|下个月|上个月|MONTH_NAME 的? 月&time|号&time|日&time|月份&time|MONTH_NAME => @3 $1
time&!clock 的? time&!clock => @1 $3                                    # 今天几号
time|quantity 左右 => $2=ປະມານ @1
大约|大概|约|差不多 clock|quantity => $1=ປະມານ @2                       # 大约一周

== zh-lo predicates
(start&embedded HUMAN?) time&!clock [ANY+] (end) => $2 $1                         # The time ends a relative clause.
(是) time&!wh (PREVERB|ADJUNCT* v ANY* 的 FINAL) => $1+pp
(start|conj|closed) HUMAN time&!clock&!wh&!determined&!天天 (ANY* PREDICATE|pp) => $2 $1  # 我明天去
(start|conj) time NOMINAL time&!clock&!wh (ANY* PREDICATE) => $1 $3 $2
clock|time&wh (PREVERB|ADJUNCT* v&!是|ability|方便|有空) => $1+pp       # 几点关门
(NOMINAL) time&determined (PREVERB|ADJUNCT* v) => $1+pp
(aux|mental) time&!wh (PREVERB|ADJUNCT* v) => $1+pp
(NOMINAL&!HUMAN|是) time&merged&!wh (PREVERB|ADJUNCT* v&!是) => $1+pp
(name|organization|foreign|unknown) WEEKDAY|月&time|日&time|年&time (v|pp) => ໃນ $1
DURATION (v OBJECT? 次&quantity FINAL) => ທຸກໆ @1+pp                                     # 两个星期回一次家

== lo-zh words
ຕີ ໜຶ່ງ|ສອງ|ສາມ|ສີ່|ຫ້າ|1|2|3|4|5 (!clf) => 凌晨 $2 @1=点+time+clock                  # ຕີຫ້າ
ບ່າຍ ໂມງ => $1=下午一 @2=点+time+clock                                    # One o'clock has no numeral.
# ທຸ່ມ counts the hours after six in the evening.
ONE ທຸ່ມ => $1=晚上七 @2=点+time+clock
ສອງ|2 ທຸ່ມ => $1=晚上八 @2=点+time+clock
ສາມ|3 ທຸ່ມ => $1=晚上九 @2=点+time+clock
ສີ່|4 ທຸ່ມ => $1=晚上十 @2=点+time+clock
ຫ້າ|5 ທຸ່ມ => $1=晚上十一 @2=点+time+clock
ເດືອນ MONTH => $2
(3|4|5|ສາມ|ສີ່|ຫ້າ ໂມງ ເຄິ່ງ?) ແລງ => $1+movable
num ໂມງ => $1 @2=点+time+clock                                          # ຈັກໂມງ
clock&digits ໂມງ => $1
clock ເຄິ່ງ => @1 $2
clock ປາຍ? num ນາທີ => @1 $3 $4=分
clock ປາຍ? num (!clf) => @1 $3 分                                       # 7ໂມງປາຍ10
clock ກົງ => @1 $2=整                                                    # 8ໂມງກົງ
clock ເຊົ້າ => $2=早上 @1
clock ແລງ&movable => $2=下午 @1
clock ແລງ => $2=晚上 @1
ບ່າຍ clock => $1=下午 @2                                                 # ບ່າຍໜຶ່ງໂມງ
ວັນທີ num / num / year => $6 年 $4 月 $2 @1=日+time                       # ວັນທີ3/5/2026
ວັນທີ ເທົ່າໃດ|ຈັກ => $2=几 @1=号+time
(ວັນທີ|ເດືອນ|ທີ|ຊັ້ນ|ເບີ|ເລກ|ປໍ|ມໍ) ສອງ (!clf) => $1=二
ວັນທີ num => $2 @1=号+time
(!num) ເດືອນ num&!wh&!ໜຶ່ງ (!clf|ປີ) => $2 @1=月+time
ປີ year => $2 @1=年+time
LAO_PERIOD ໜ້າ|ຕໍ່ໄປ => $2=下+det+movable $1+time
(!num&!ຫຼາຍ) LAO_PERIOD ແລ້ວ|ກ່ອນ|ກາຍ|ຜ່ານມາ|ທີ່ຜ່ານມາ ນີ້? => $2=上+det+movable $1+time
det&movable ອາທິດ => $1 @2=周+time
det&movable ເດືອນ => $1 个 @2=月+time
det&movable time => $1 @2
time&!clock ໜ້າ => $2=下 @1
ມື້|ວັນ ໃດ => $2 @1=天+time
ວັນ ຫຍັງ => @1=星期+time $2=几
ເດືອນ ໃດ|ຫຍັງ => $2=哪个 @1=月+time
ປີ ໃດ => $2 @1=年+time
ທຸກ|ທຸກໆ|ແຕ່ລະ ເຊົ້າ => $1=每天 @2=早上+time
ທຸກ|ທຸກໆ|ແຕ່ລະ ແລງ|ຄືນ => $1=每天 @2=晚上+time
ທຸກ|ທຸກໆ|ແຕ່ລະ ເດືອນ|ອາທິດ|time => $1=每个 @2+time
ທຸກ|ທຸກໆ|ແຕ່ລະ ມື້|ວັນ|ປີ => $1=每 @2+time
ປີ ທີ? num&!year&!ໜຶ່ງ&!wh (!clf) => $3 @1=年级+n
ເວລາເປີດ - ປິດ => $1
ປໍ|ມໍ num => @1 $2 年级
ຍັງ ອີກ? num ນາທີ FUTURE_MARKER? ຮອດ clock => $1=差 $3 $4=分 @7
clock ຍັງ num ນາທີ? (FINAL) => $2=差 $3 分 @1
(START) ຍັງ ອີກ? (num duration) => $1=还有+v
(START) ໝົດ time => $2 $1=结束后+closed
ເລື່ອນ|ປ່ຽນ|ຍ້າຍ ໄປ? ເປັນ (time|ວັນທີ|ອາທິດ|ເດືອນ|clock) => $1=改 $3=到+v+movable

== lo-zh times
clock -|~ clock => @1 $2 $3
ວັນທີ&time time&!clock&!LAO_DAY_PART => $2 @1                             # ວັນທີ 3 ເດືອນ 5
time&!clock year => $2 年 @1
time ປີ&time|ປີນີ້|ປີໜ້າ|ປີກາຍ|ອາທິດ&time => $2 @1
clock|LAO_DAY_PART ຂອງ? time&!clock => $3 @1
time ທຸກມື້ => $2 @1
time time => $1 @2
time&!merged ນີ້ => $2=这个 @1
ໃນ|ເມື່ອ|ຕອນ|ເວລາ|ຍາມ time => $2

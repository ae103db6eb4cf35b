# What follows a verb: results, directions, manner and a second object.

== zh-lo words
(duration|天|人) 能干 完 => ເຮັດ+v $2=ແລ້ວ+v $1=ໄດ້+closed
回|出|进|过|起|上|下 不 来|去 => $1 $3 $2 ໄດ້+closed                                   # 回不来
ACTION&short 错 => @1 $2=ຜິດ                                                        # 做错
最好 吃|喝 (FINAL|的) => @2=ແຊບ+adj $1=ທີ່ສຸດ
最好 吃的|喝的 NOUN => @3 ທີ່ $2=ແຊບ $1=ທີ່ສຸດ
最好 看 (FINAL|的) => @2=ງາມ+adj $1=ທີ່ສຸດ
最好 玩 (FINAL|的) => @2=ມ່ວນ+adj $1=ທີ່ສຸດ
最好 用 (FINAL|的) => @2=ໃຊ້ດີ+adj $1=ທີ່ສຸດ
考试 考 (得) => $1
v&short same (HUMAN) => $1                                                        # 教教我
(带|拿|买|借) 把 (NOUN !v) => $1=+symbol
盖 起来 => @1 $2=ໄວ້
留|收好 着 => $1
(把 ANY+ 拿|带|接|搬|送|叫|开|抬) 过来 => $1=ມາ+v+movable
下 着 雨 => $1=ຝົນຕົກ+v $2=ຢູ່+symbol
下 着 大雨 => $1=ຝົນຕົກແຮງ+v $2=ຢູ່+symbol
(必须|要|得|一定 PREVERB* v) 完 (END) => $1=ໃຫ້ແລ້ວ+closed
乱 v => @2 $1=ຊະຊາຍ                                                                # 别乱扔
往|向 右拐|左拐|右转|左转 => $2
听清|看清 (NOMINAL ANY* wh) => $1 ວ່າ
唱歌|跳舞|说话|开车|做饭|做菜|写字|画画|跑步|游泳|走路|睡觉|吃饭 唱|跳|说|开|做|写|画|跑|游|走|睡|吃 得 => $1 $3
唱 歌唱 (得) => $2
长 得 => $2=+adv
穿|戴|带|看|等|想|跟 着 => $1
(v|了) 点|点儿|些 (什么) => $1=+symbol                                  # 要点什么
看|等|休息|坐|聊|走|玩|谢 一|了? same => $1                             # 看看
v 一|了? same => @1 ເບິ່ງ                                                 # 试一试
LEXICAL_VERB 不 了|起|动|到|着|下|上|住|开|出|出来|掉|进|起来|惯 => $2 $3=ໄດ້+aux+ability $1  # 去不了
v&short&!是&!有&!要&!想 不 上去|下去|进去|出去|过去|回去|上来|下来|进来|回来 => $2 ໄດ້+aux+ability $1 $3
LEXICAL_VERB 得 了|起|动|到|着|下|上|住|开|惯 => $3=ໄດ້+aux+ability $1
动&ability|起&ability => $1=ໄຫວ
(吃|喝|卖|用|花 不|得?) 完|光 (!的) => $1=ໝົດ+v                                # 用完
v 完 了 => $1 $2=ແລ້ວ+v+movable $3                                       # 用完了
(!吃&!喝&!卖&!用&!花) 完&movable 了 => $2                               # 做完了
完&movable => $1=ໝົດ
LEXICAL_VERB&!mental 不 完|懂|见|清|清楚|干净|明白 => @1 $2 $3
v 得 完|懂|见 => @1 $3
(买|收|拿|得|接|学|做|订|吃|借|租|抢|赚|挣) 到 (!LOCATION&!time&!num) => $1=ໄດ້+v+movable
买|订|借|租|抢 到&movable (了) => @1 $2
v 到&movable => $2 @1
ACTION 好 (了) => $1                                      # 弄好了
(没|还没|没有) ACTION 好 => @1 $2=ແລ້ວ
LEXICAL_VERB&!mental&!speech 好 (!吗&!不) => $1 $2=ໃຫ້ດີ+closed+movable   # 戴好安全帽
LEXICAL_VERB&!要&!去&!来&!在&!mental 上|掉 (!clf&!LOCATION&!vehicle&!来&!去) => $1  # 戴上口罩
LEXICAL_VERB&!要&!去&!来&!下&!mental 住|着&!symbol => $1 $2=ໄວ້+adj+movable
v 起来 (degree|adj|不|像) => @1 $2=ແລ້ວ
v|adj 起来 => @1 $2=ຂຶ້ນ
v&!是&!要&!mental 成 => @1 $2=ເປັນ
拿|带|搬|取|开|偷|抢|运|拉|送 走 => @1 $2=ໄປ
v&!是&!要&!mental 过来&!movable => @1 $2=ມາ
(PERSONAL|adv|START|time|conj) 得&part (v|prep|adv&!degree) => $1=ຕ້ອງ+aux
v OBJECT same 得 => $1 $2 $4
(v|OBJECT) 得&part (degree* neg? 好|不错) => $1=ໄດ້+v                    # 做得好
(v|OBJECT) 得&part (!多) => $1=+v                                       # 玩得开心
(adj) 得&part (!多&!很) => $1=ຈົນ+v
adj 得 很 => $3 $1                                                      # 热得很
请 [num -|到? num? 个? duration] 的? 假 => $1=ຂໍລາພັກ+v $2                # 请两天假
(neg|禁止|严禁|能) 站|坐 人 => $1   # 不要站人
(告诉|说|叫|通知|问 HUMAN?) 一 声 => $2=ແດ່+part   # 告诉我一声
卸 下来|下 => $1
ACTION 着 (ACTION) => $1                                                           # 笑着说
挖|遇 到 (NOUN|num) => @1 $2=ພໍ້
下 了 ONE 夜 的? 雨 => $1=ຝົນຕົກ+v $4=ໝົດຄືນ+adj
下 了 [num 个? duration] 的? 雨 => $1=ຝົນຕົກ+v $3 $2
走 了? 出去|进去|出来|进来 => $1=ຍ່າງ $3
喝完 NOUN (!FINAL) => $1=ດື່ມ $2 ແລ້ວ
(坐下|躺下|蹲下|停下) 来 => $1=+symbol
(出差|上班|上学|买菜|吃饭) 去 (了) => $1=+symbol

== zh-lo prepositions
送|卖|发|寄|交|还|递 给 HUMAN NOMINAL&!HUMAN => $1 $4 $2+v $3                              # 送给他一本书
(!v|要|mental) 给 HUMAN NOMINAL&!HUMAN|quantity (FINAL|conj|closed) => ເອົາ+v $3 $1=ໃຫ້+v $2  # 给我一杯水
借给 HUMAN => $1=ໃຫ້+v $2 ຢືມ+v                                                     # 借给我
教 HUMAN language => $1 $3 ໃຫ້+v $2

== zh-lo predicates
v 好&movable OBJECT+ => $1 $3 $2=ໃຫ້ດີ+adj                                        # 扶好梯子
v 住&movable|着&movable OBJECT+ => $1 $3 $2+adj
v 完 OBJECT+ => $1 $3 $2=ແລ້ວ+closed                                     # 吃完饭
body&n [PREVERB|degree*] 疼|痛|痒|麻 => $2 $3 $1                        # 肚子很疼
v&!是&!要&!mental 给 HUMAN NOMINAL&!HUMAN|quantity => $1 $4 $2 $3
(搬|送|拿|带|运|拉|寄|开|抬|转|汇|发|打|放|快|start|aux OBJECT*) 到 LOCATION 去 => $1=ໄປ $2  # 快到高处去
(搬|送|拿|带|运|拉|寄|开|抬|转|汇|发|打 OBJECT*) 到 (NOMINAL) => $1=ໄປ  # 搬到那边
(HUMAN) language|NOUN&!HUMAN&!body v (得) => $2 $1                      # 她老挝语说得很好
去|来|到 LOCATION&NOMINAL&!wh [LEXICAL_VERB&!来得及&!来不及&!看病&!要&!需要&!neg&!mental&!motion OBJECT*] (FINAL) => $1 $3 ຢູ່+v $2  # 去市场买菜
去|来|到 哪里|哪儿|哪 [v&!motion OBJECT*] => $1 $3 ຢູ່+v $2
提前 DURATION => @1 $2
告诉 HUMAN n&!HUMAN (FINAL) => $1 $3 ໃຫ້+v $2
这里|这儿 [PREVERB|degree*] 疼|痛|痒 => $2 $3 $1                        # 这里疼
打不开 NOUN => $1=ເປີດ $2 ບໍ່ໄດ້   # 打不开门
(去|到 LOCATION) 看病 => $1=ຫາໝໍ
v 干净|清楚|整齐 OBJECT+ => $1 $3 ໃຫ້+adj $2
(把|请|要|必须 ANY* v OBJECT+) 干净|清楚|整齐 => ໃຫ້+adj $1
存下来 OBJECT+ => $1=ບັນທຶກ $2 ໄວ້+adj
写下来|写下 OBJECT+ => $1=ຂຽນ $2 ໄວ້+adj
收起来 OBJECT+ => $1=ມ້ຽນ $2 ໄວ້+adj
包起来 OBJECT+ => $1=ຫໍ່ $2 ໄວ້+adj

== lo-zh words
ເກັ່ງ ຂຶ້ນ ຫຼາຍ => $1=进步很大+closed
(ກິນ|ກິນຢາ|ຈ່າຍ|ເຮັດ OBJECT*) ໃຫ້ ຄົບ => $2=够+symbol
ຖອກ|ຖິ້ມ|ປ່ອຍ|ໂຍນ NOUN ລົງ (LOCATION|nature|object) => 把 $2 $1 $3=进+v                    # ຖິ້ມຂີ້ເຫຍື້ອລົງນ້ຳ
ຖິ້ມຂີ້ເຫຍື້ອ ລົງ (LOCATION|nature|object) => 把 垃圾 $1=扔 $2=进+v
(ໄປ|ມາ|ກັບໄປ) ເອົາມາ => $1=拿来
ເອົາໄປ|ເອົາມາ ໄວ້|ວາງ ຢູ່? => @1=放 $2=在
ເອົາໄປ (ACTION) => $1=拿去
ເອົາມາ (ACTION&!ໃຫ້) => $1=拿来
ລອງ [v ANY*] ເບິ່ງ (FINAL|ກ່ອນ) => $2 $3=试试+closed+movable              # ລອງໂອນໃໝ່ເບິ່ງ
ລອງ [OBJECT|clf+] ເບິ່ງ (FINAL|ກ່ອນ) => $1=试试 $2
ຕົກລົງ ມາ? ມາຈາກ|ຈາກ (LOCATION|NOUN|~clf) => $1 $3=从+prep+movable
ຂຶ້ນລົດ ຜິດ ຄັນ? => $1=上错车+perfective
ສົ່ງ [NOUN?] ໃຫ້ ຮອດ|ເຖິງ => $1 $2 $4=到+v
ເບິ່ງ&movable ກ່ອນ => $1
ເຮັດໃຫ້ ເບິ່ງ => $1=做给我看+v
ໂທ|ໂທຫາ|ໂທລະສັບ [OBJECT*] ບໍ່ ຕິດ => $1=打+v+merged $3=不+v $4=通+v $2
ເສັງ [OBJECT*] ບໍ່ ຜ່ານ|ໄດ້ => $3=没+adv $1=考 $4=过+v $2
ACTION|ຄິດ [NOUN?] ຜິດ ຄັນ|ບ່ອນ|ອັນ|ໂຕ? (FINAL) => @1+perfective $3 $2                          # ທອນຜິດ
ລະລາຍ ໃສ່|ໃນ => $1 $2=于+v
ຕົກ (ນ້ຳ|ຂຸມ|ຮ່ອງ) => $1=掉进
ACTION ແລ້ວ ໝົດ (ແລ້ວ) => $3=都+adv $1 $2=完+v   # ເຮັດແລ້ວໝົດແລ້ວ
ຂາດ ໄປ => $1
(HUMAN) ຕົກ ຈາກ? place|object|vehicle|plant|tool (FINAL|body) => 从 $3 上 $1=摔下来+v   # ລາວຕົກຂັ້ນໄດ
ຊອກ|ຫາ|ຊອກຫາ [OBJECT*] ບໍ່ ເຫັນ|ພົບ|ພໍ້ => $1=找 $3=不+v $4=到+v $2
ຊອກ|ຫາ|ຊອກຫາ [OBJECT*] ເຫັນ|ພົບ|ພໍ້ => $1=找 $3=到+v $2
ຟັງ|ອ່ານ [OBJECT*] ບໍ່ ອອກ|ເຂົ້າໃຈ => $1 $3=不+v $4=懂+v $2
ເບິ່ງ [OBJECT*] ບໍ່ ເຫັນ => $1 $3=不+v $4=见+v $2
v [OBJECT*] ບໍ່ ໄຫວ => $1 $3=不+v $4=动+v $2
v [OBJECT*] ບໍ່ ໝົດ|ແລ້ວ => $1 $3=不+v $4=完+v $2
v&!ມີ&!ແມ່ນ&!mental&!motion ໝົດ (FINAL) => @1 $2=完
(NOMINAL|det) ໝົດ&!adv (FINAL) => $1=没+v
ລອງ|ຄິດ|ຖາມ|ຊີມ ເບິ່ງ (FINAL|ກ່ອນ|ໄດ້) => @1 $2=一下
v&!ເຮັດ&!mental&!speech [OBJECT*] ໃຫ້ adj|ໝົດ => $1 $4+v+movable $2        # ລ້າງມືໃຫ້ສະອາດ
ເຮັດ|mental|speech ໃຫ້ adj|ແລ້ວ|ໝົດ => $1 $3+v+movable
ຍົກ|ພັບ|ດຶງ|ຢືນ|ເກັບ [n?] ຂຶ້ນ (FINAL|ໄດ້|ບໍ່ໄດ້) => $1 $3=起+v $2 来+symbol              # ພັບແຂນເສື້ອຂຶ້ນ
ຍົກມື|ສ້າງ|ຈັດ|ສ້າງຕັ້ງ ຂຶ້ນ => $1                                               # ຍົກມືຂຶ້ນ
ເຮັດ|ຂຽນ|ອ່ານ|ກໍ່ສ້າງ [OBJECT+] ໃຫ້ ແລ້ວ|ສຳເລັດ => $1 $4=完+v+movable $2
ແລ້ວ&movable|ໝົດ&movable => $1=完+v
v v&movable => @1 $2
adj ຂຶ້ນ|ລົງ => 变 @1
ໄວ້ ຢູ່ => $1=在+v+movable
v ໄວ້ (prep|LOCATION) => $1 $2=在+v
(v OBJECT+) ໄວ້ (prep|LOCATION) => $1=在+v
(v OBJECT*) ໄວ້&!movable (!LOCATION&!NOUN) => $1=+symbol
ແກ້|ຖອດ|ທຸບ|ຕັດ|ລຶບ|ມ້າງ|ເຊັດ|ຖອກ|ປົດ|ລ້າງ|ຜ່າ|ຂູດ|ລອກ|ຟັນ|ປອກ|ດຶງ|ສູບ|ຖອນ|ຫັກ|ກວາດ|ຈີກ|ຄັດ [OBJECT|clf|adj*] ອອກ (FINAL|ກ່ອນ|ໃຫ້|conj) => $1 $3=掉+symbol $2   # ຖອດເສື້ອອອກ
ອອກ ມາຈາກ => $1=出来 $2=从+prep
ເຮັດໃຫ້ ແລ້ວ (end|time|num|ກ່ອນ|ພາຍໃນ|ເດີ) => $1=做完+v
(HUMAN) ພາກັນ? motion [OBJECT*] ໝົດ (FINAL) => $4=都+adv $2 $3                     # ເມືອໝົດແລ້ວ
(HUMAN) ຈ່າຍ|ໃຫ້|ທອນ|ໂອນ ເກີນ ມາ|ໄປ? (num clf? FINAL) => $2=多+adv $1 了
(HUMAN) ຈ່າຍ|ໃຫ້|ທອນ|ໂອນ ຂາດ (num) => $2=少+adv $1 了
(ສົ່ງ|ສົ່ງຂໍ້ຄວາມ|ໂອນ|ໂອນເງິນ|ຢືມ|ຂາຍ|ກິນ|ໃຊ້|ຈ່າຍ NOUN?) ໄປ (FINAL|PREVERB|num) => $1=+symbol
(ເຄີຍ v OBJECT*) ມາ ກ່ອນ? (FINAL|ບໍ່) => $1=+symbol
(ໄດ້ ACTION&!motion OBJECT*) ມາ (ບໍ່) => $1=了+symbol
ຫຼຸດ|ປັບ [NOUN+] ລົງ => $1=降低 $2
ຫຼຸດ|ເສື່ອມ ລົງ => $1
ເຊັນ|ເຊັນຊື່|ຂຽນ|ພິມ|ວາງ|ຕິດ|ທາ|ຈົດ|ຖອກ ໃສ່ (NOMINAL|ນີ້|loc) => $1 $2=在+v
(ເຕັມ|adj|v) ໄປ ໝົດ => $2=+symbol
(NOMINAL|det) adj ໝົດ (FINAL) => $2=都+adv $1+merged
ໝົດ (ຄອບຄົວ|ບ້ານ|ເຮືອນ|ປະເທດ|ເມືອງ|ຫ້ອງ|ໂຮງງານ|body) => $1=整个+det+movable
v ໝົດ ທຸກຄົນ => $3 $2=都+adv $1
ກິນ|ດື່ມ|ໃຊ້|ຊື້|ເອົາ|ເຮັດ|ສັ່ງ|ກິນເຫຼົ້າ [NOUN?] ຫຼາຍ&movable => $2 $1+closed $3=多了+closed   # ກິນຫຼາຍຊິຕຸ້ຍ
ຂໍ NOUN ຄືນ => $1=请+aux $3=退还+v $2
(v NOUN+) ໄວ້ (ACTION|wh) => $1=+symbol
ຕໍ່&v ໃສ່|ກັບ => $1 $2=到+v
(ໂອນ|ແອດ|ກິນເຂົ້າ OBJECT*) ມາ (FINAL&!ບໍ່) => $1=+symbol
(ກິນ OBJECT+) ມາ (ແລ້ວ) => $1=+symbol
ACTION ໄປ ACTION ໄປ => $2=边+closed $1+closed $4=边+closed $3                           # ກິນໄປລົມໄປ
ເອົາ body ຂຶ້ນ ສູງ? => $1=把+closed $2 $3=抬+v $4
ມາ ແຕ່&closed&movable => $2=只+adv $1 了
(v OBJECT*) ມາ ແຕ່ເຊົ້າ => $2=从早上到现在+adv+manner
ແຖມ|ຕື່ມ|ຫຼຸດ ໃຫ້ ອີກ (num|clf) => $3=再+adv $1
ໃຫ້ ເລືອກ => $1=可以+closed $2
(ຊື້) ໄປ|ມາ (wh) => $1=+symbol
(ໂທ) ໄປ|ມາ (FINAL|conj) => $1=+symbol
ໄດ້ money ຄົບ => $1=拿到+v $3=全部的+closed $2
ໜີບ|ແຂວນ|ຕິດ|ມັດ ໄວ້ (body) => $1 $2=在+v
ຮູ້|ເຂົ້າໃຈ|ເຫຼືອ|ກິນ|ເວົ້າ ໜ້ອຍດຽວ => 只 $1+closed $2+closed
(!neg) ACTION ຜິດ (NOUN) => @1 $2 了                                                           # ໂອນຜິດບັນຊີ
ຢູ່ນີ້|ຢູ່ຫັ້ນ ຮອດ (time) => 在 $1+closed $2=待到+closed
ເອົາ ລົງ (!NOUN) => $1=放下来+v
ເອົາ NOUN ອອກ (FINAL) => $1=把+closed $2 $3=拿掉+v
ຍັບ ໄປ (loc) => $1 $2=往+prep

== lo-zh predicates
[PREVERB*] ເຈັບ|ປວດ|ຄັນ body => $3 $1 $2+adj                              # ເຈັບຂາ
ເຈັບ&adj|ປວດ&adj => $1=疼+adj
ໄປທ່ຽວ|ໄປຫຼິ້ນ LOCATION|nature|name => 去+v $2 $1=玩
ມາທ່ຽວ|ມາຫຼິ້ນ LOCATION|nature|name => 来+v $2 $1=玩
ກັບມາ|ກັບໄປ (LOCATION) => $1=回
v&!ເອົາ&!motion&!mental&!ມີ NOUN ໃສ່&v object|document|machine|vehicle => 把 $2 $1 $3=在+v $4 里
(speech|v&!ແມ່ນ OBJECT*) ໃຫ້&!merged ຟັງ|ເບິ່ງ|ກິນ (FINAL) => $1=给+closed 我+pron $2

# What follows a verb: results, directions, manner and a second object.


== zh-lo words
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
(吃|喝|卖|用|花 不|得?) 完|光 => $1=ໝົດ+v                                # 用完
v 完 了 => $1 $2=ແລ້ວ+v+movable $3                                       # 用完了
(!吃&!喝&!卖&!用&!花) 完&movable 了 => $2                               # 做完了
完&movable => $1=ໝົດ
LEXICAL_VERB&!mental 不 完|懂|见|清|清楚|干净|明白 => @1 $2 $3
v 得 完|懂|见 => @1 $3
(买|收|拿|得|接|学|做|订|吃) 到 (!LOCATION&!time&!num) => $1=ໄດ້+v+movable
v 到&movable => $2 @1
ACTION 好 (了) => $1                                      # 弄好了
(没|还没|没有) ACTION 好 => @1 $2=ແລ້ວ
LEXICAL_VERB&!mental&!speech 好 (!吗&!不) => $1 $2=ໃຫ້ດີ+closed+movable   # 戴好安全帽
LEXICAL_VERB&!要&!去&!来&!在&!mental 上|掉 (!clf&!LOCATION&!vehicle&!来&!去) => $1  # 戴上口罩
LEXICAL_VERB&!要&!去&!来&!mental 住|着 => $1 $2=ໄວ້+adj+movable
v 起来 (degree|adj|不|像) => @1 $2=ແລ້ວ
v|adj 起来 => @1 $2=ຂຶ້ນ
v&!是&!要&!mental 成 => @1 $2=ເປັນ
拿|带|搬|取|开|偷|抢|运|拉|送 走 => @1 $2=ໄປ
v&!是&!要&!mental 过来 => @1 $2=ມາ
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

== zh-lo prepositions
(!v|要|mental) 给 HUMAN NOMINAL&!HUMAN|quantity (FINAL|conj|closed) => ເອົາ+v $3 $1=ໃຫ້+v $2  # 给我一杯水

== zh-lo predicates
v 好&movable|住&movable|着&movable OBJECT+ => $1 $3 $2+adj                                    # 扶好梯子
v 完 OBJECT+ => $1 $3 $2=ແລ້ວ+closed                                     # 吃完饭
body&n [PREVERB|degree*] 疼|痛|痒|麻 => $2 $3 $1                        # 肚子很疼
v&!是&!要&!mental 给 HUMAN NOMINAL&!HUMAN|quantity => $1 $4 $2 $3
(搬|送|拿|带|运|拉|寄|开|抬|转|汇|发|打|放|快|start|aux OBJECT*) 到 LOCATION 去 => $1=ໄປ $2  # 快到高处去
(搬|送|拿|带|运|拉|寄|开|抬|转|汇|发|打 OBJECT*) 到 (NOMINAL) => $1=ໄປ  # 搬到那边
(HUMAN) language|NOUN&!HUMAN&!body v (得) => $2 $1                      # 她老挝语说得很好
去|来|到 LOCATION&NOMINAL&!wh [LEXICAL_VERB&!要&!需要&!neg&!mental&!motion OBJECT*] (FINAL) => $1 $3 ຢູ່+v $2  # 去市场买菜
去|来|到 哪里|哪儿|哪 [v&!motion OBJECT*] => $1 $3 ຢູ່+v $2
提前 DURATION => @1 $2
告诉 HUMAN n&!HUMAN (FINAL) => $1 $3 ໃຫ້+v $2
这里|这儿 [PREVERB|degree*] 疼|痛|痒 => $2 $3 $1                        # 这里疼
打不开 NOUN => $1=ເປີດ $2 ບໍ່ໄດ້   # 打不开门

== lo-zh words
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
(NOMINAL|det) ໝົດ (FINAL) => $1=没+v
ລອງ [v OBJECT*] ເບິ່ງ => $1=试着+aux $2                                   # ລອງກິນອັນນີ້ເບິ່ງ
ລອງ|ຄິດ|ຖາມ|ຊີມ ເບິ່ງ (FINAL|ກ່ອນ|ໄດ້) => @1 $2=一下
v&!ເຮັດ&!mental&!speech [OBJECT*] ໃຫ້ adj|ໝົດ => $1 $4+v+movable $2        # ລ້າງມືໃຫ້ສະອາດ
ເຮັດ|mental|speech ໃຫ້ adj|ແລ້ວ|ໝົດ => $1 $3+v+movable
ຍົກ|ພັບ|ດຶງ|ຢືນ|ເກັບ [n?] ຂຶ້ນ (FINAL) => $1 $3=起+v $2 来+symbol              # ພັບແຂນເສື້ອຂຶ້ນ
ຍົກມື|ສ້າງ|ຈັດ|ສ້າງຕັ້ງ ຂຶ້ນ => $1                                               # ຍົກມືຂຶ້ນ
ເຮັດ|ຂຽນ|ອ່ານ|ກໍ່ສ້າງ [OBJECT+] ໃຫ້ ແລ້ວ|ສຳເລັດ => $1 $4=完+v+movable $2
ແລ້ວ&movable|ໝົດ&movable => $1=完+v
v v&movable => @1 $2
adj ຂຶ້ນ|ລົງ => 变 @1
ໄວ້ ຢູ່ => $1=在+v+movable
v ໄວ້ (prep|LOCATION) => $1 $2=在+v
(v OBJECT+) ໄວ້ (prep|LOCATION) => $1=在+v
(v OBJECT*) ໄວ້&!movable (!LOCATION&!NOUN) => $1=+symbol
ແກ້|ຖອດ|ທຸບ|ຕັດ|ລຶບ|ມ້າງ|ເຊັດ|ຖອກ|ປົດ|ລ້າງ [OBJECT|clf*] ອອກ (FINAL|ກ່ອນ|ໃຫ້|conj) => $1 $3=掉+symbol $2   # ຖອດເສື້ອອອກ

== lo-zh predicates
[PREVERB*] ເຈັບ|ປວດ|ຄັນ body => $3 $1 $2+adj                              # ເຈັບຂາ
ເຈັບ&adj|ປວດ&adj => $1=疼+adj
ໄປທ່ຽວ|ໄປຫຼິ້ນ LOCATION|nature|name => 去+v $2 $1=玩
ມາທ່ຽວ|ມາຫຼິ້ນ LOCATION|nature|name => 来+v $2 $1=玩
ກັບມາ|ກັບໄປ (LOCATION) => $1=回
v&!ເອົາ&!motion&!mental&!ມີ NOUN ໃສ່&v object|document|machine|vehicle => 把 $2 $1 $3=在+v $4 里
(speech|v OBJECT*) ໃຫ້ ຟັງ|ເບິ່ງ|ກິນ (FINAL) => $1=给+closed 我+pron $2

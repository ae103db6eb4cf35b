# Chooses the Lao for a Chinese word from its context. A later rule overrides an earlier one.

== zh-lo senses
(START) 对|是 (END) => $1=ແມ່ນແລ້ວ
(START) 好|行 (END) => $1=ໄດ້
(START) 那|那么 (PERSONAL|就|time|请|我们) => $1=ຄັນຊັ້ນ+conj

# Words that their subject, object or complement decides
开 (了? num? det? clf? vehicle|挖掘机|拖拉机) => $1=ຂັບ
(vehicle !NOUN*) 开 (FINAL) => $1=ອອກ
(money ANY*) 补 => $1=ຈ່າຍຍ້ອນຫຼັງ
补 (给 HUMAN) => $1=ຈ່າຍເພີ່ມ
开 (ANY? ANY? document) => $1=ອອກ
开 (ANY? ANY? medicine) => $1=ສັ່ງ
(水) 开 (了) => $1=ຟົດ
开 (得? degree? 快|慢) => $1=ຂັບ
(vehicle ANY*) 开 (走) => $1=ຂັບ
坐|乘|搭|乘坐 (det? num? clf? vehicle|什么) => $1=ຂີ່+v
坐 (num|几 个? duration) => $1=ຂີ່ລົດ
带 (HUMAN) => $1=ພາ
戴 (clothing) => $1=ໃສ່
带 (安全帽|口罩|手套|头盔|眼镜) => $1=ໃສ່
(孩子|小孩 ANY*) 带 (FINAL) => $1=ລ້ຽງ
带 (孩子|小孩 FINAL) => $1=ລ້ຽງ
放|加 (了|点|些|一点|一些|太|多|num|clf* food|fruit|冰|冰块|油|辣) => $1=ໃສ່
放 (num|几 个? duration|多久|多长时间) => $1=ເກັບໄວ້
放 (冰箱|袋子|箱子) => $1=ໃສ່
放 (鞭炮|烟花) => $1=ຈູດ
放 (进|入) => $1=ເອົາ
放 (多久|多长时间) => $1=ເກັບໄວ້
洗 (一下? det? clf? clothing) => $1=ຊັກ
洗 (头|头发) => $1=ສະ
洗 (ANY* 掉色|缩水|褪色) => $1=ຊັກ
(clothing ANY*) 洗 => $1=ຊັກ
关|关掉|关上 (灯) => $1=ມອດ
看 (了? num? det? clf? 书|报纸|小说|杂志|报) => $1=ອ່ານ
看 (医生) => $1=ຫາ
(去|来|回家|回去) 看|看望 (kin|PERSONAL|朋友) => $1=ຢາມ
(来|去) 找 (HUMAN) => $1=ຫາ
找 (PERSONAL num) => $1=ທອນໃຫ້
找 (错? 钱) => $1=ທອນ
找 (!FINAL&!HUMAN&!钱&!错) => $1=ຊອກ
(少|多) 找 (了? HUMAN? num) => $1=ທອນໃຫ້
找 (PERSONAL 的? 钱) => $1=ທອນ
(不用) 找 (了) => $1=ທອນ
(PERSONAL) 找 (的 钱) => $1=ທອນ
打 (这个? digits|号码) => $1=ໂທ
打 (领带) => $1=ຜູກ
打 (了|过? det|这个|num? clf|disease? 针|疫苗) => $1=ສັກ
打 (了|过? 好? num|几? clf? 电话|手机) => $1=ໂທ
(start !money*) 打 (给 HUMAN !num) => $1=ໂທ
打 (medicine) => $1=ສັກ
打 (到 country|town) => $1=ໂທ
打 (麻将|牌|游戏|球|篮球|羽毛球) => $1=ຫຼິ້ນ
(财务|公司|会计 PREVERB*) 打 (给) => $1=ໂອນ
打 (num 次|针 medicine) => $1=ສັກ
(瓶|袋 ANY*) 打 完 => $2=ໝົດ+v
(手机|电话) 打 (FINAL) => $1=ໂທ
换 (num? 钱|money|currency) => $1=ແລກ
换 (点|一点|些|一些 money) => $1=ແລກ
(num 块|currency 能|可以) 换 => $1=ແລກ
取 (num? 钱|money|currency) => $1=ຖອນ
发 (工资|奖金|加班费) => $1=ຈ່າຍ
(money ANY*) 发 => $1=ຈ່າຍ
发 (红包|clothing|tool|劳保用品) => $1=ແຈກ
交 (document|作业) => $1=ສົ່ງ
交 (给) => $1=ມອບ
(money ANY*) 交 (给) => $1=ຈ່າຍ
转 (给|钱|money|num) => $1=ໂອນ
(money ANY*) 转|打 (过去|过来|给|到) => $1=ໂອນ
转 (到 adj? 医院) => $1=ສົ່ງຕໍ່
转 (错|到 ANY* 卡|账户) => $1=ໂອນ
拉 (num|clf* material|货|container) => $1=ແກ່
拉 (了|过? num num? 次) => $1=ຖ່າຍ
拉 (不 出来) => $1=ຖ່າຍ
觉得 (NOMINAL|det|aux|time) => $1=ຄິດວ່າ
觉得 (还是|v ANY* adj) => $1=ຄິດວ່າ
表示|称 (end|NOMINAL|aux|time|symbol) => $1=ກ່າວວ່າ
(给|帮 HUMAN) 称 => $1=ຊັ່ງ
罚款|罚 (num) => $1=ປັບໄໝ+v
最近 (的 LOCATION|machine) => $1=ໃກ້ທີ່ສຸດ+adj+merged
~name&!name (先生|女士|小姐|老师|医生|经理|老板|师傅|总) => $1+name
按 (NOMINAL|det|num|clf ANY* v) => $1=ຕາມ+prep
按 (这个|那个|det? 价|价格|规定|合同|计划|要求) => $1=ຕາມ+prep
包 (起来|好|一下) => $1=ຫໍ່+v
(砸|碰|撞|烫|夹|割|伤) 到 (body|HUMAN|NOUN) => $1=ຖືກ
早晚 (各|num|吃|服用|涂|擦) => $1+time
(body adv*) 扭 => $1=ພິກ
生 (的|food) => $1+adj
生 (鱼|肉|水|虾|菜) => $1+adj
包 (num? clf? vehicle) => $1=ເໝົາ+v
(小|大) 包 (的) => $1+clf
(雨|雪) 下 => $1=ຕົກ+v
(收|摘|脱|留|记|写) 下 (!LOCATION) => $1=+symbol
下 错 站 => @1=ລົງ+v $2=ຜິດ $3=ປ້າຍ
扫 (这里|这个|我|你|一下|二维码|微信) => $1=ສະແກນ
上 (夜班|白班|早班) => $1=ເຮັດວຽກ+v
上 (大学|小学|中学|高中|初中|幼儿园) => $1=ຮຽນ+v
上 (num 年 级) => $1=ຮຽນ+v
上 (厕所|洗手间) => $1=ເຂົ້າ+v
(问|回答 ANY*) 问题 => $1=ຄຳຖາມ
问题 (ANY* 回答) => $1=ຄຳຖາມ
(时间|日子) 过 => $1=ຜ່ານໄປ+v
过 (生日|event&name) => $1=ສະຫຼອງ+v
过 (边检|安检|海关|关|收费站|红绿灯|路口) => $1=ຜ່ານ
过 (了 LOCATION&!桥&!河&!马路) => $1=ກາຍ
过 (得) => $1=ຢູ່
(vehicle ANY*) 停 => $1=ຈອດ
停 (在 LOCATION|哪里|哪儿) => $1=ຈອດ
(在 LOCATION) 停 (FINAL|多久) => $1=ຈອດ
(雨 !NOUN*) 停 => $1=ເຊົາ
喂 (animal) => $1=ເກືອ+v
接着 (v) => $1+adv
(有|没|没有|干|这|的|找) 活 => $1+n
活 (干|做|多|少|不|很|太|还) => $1+n
(这个|这|的|个) 活 => $1+n
(穿|clothing ANY*) 紧 => $1=ຄັບ
(vehicle ANY*) 装 => $1=ບັນທຸກ
装 (宽带|空调|软件|灯|门|窗|窗户|电表|水管|玻璃|摄像头|监控|网) => $1=ຕິດຕັ້ງ
从前 天 => $1=ຕັ້ງແຕ່ @2=ມື້ຊືນ+pp   # 从前天 is 从 前天.
(少|多|没|别) 算了 => $1=ໄລ່+v
(object|document|machine|money|clothing ANY*) 落 (在) => $1=ລືມ
(能|可以|再|你|我) 便宜 (一点|点|一点儿|点儿|一些|些|吗) => $1=ຫຼຸດ+v
(start !比*) 便宜 (num&!一) => $1=ຫຼຸດ+v
(毒|浓|黑|冒) 烟 => $1=ຄວັນ
(machine adv*) 烧 => $1=ໄໝ້
烧 (adv* 退) => $1=ໄຂ້+n
烧 (汽油|柴油|油) => $1=ໃຊ້
接 (好|上? 线|电线|地线|管子|水管) => $1=ຕໍ່
还 (书|钱|车|我|你|了|end) => $1=ຄືນ+v
[num 个? duration] 后来 => $2=ອີກ+closed $1 ມາ+v                         # 三天后来 is 三天后 来.
(start 太|很|这么) 晚 => $1=ເດິກ+adj
系 (安全带) => $1=ຮັດ
系 (好|上 安全带) => $1=ຮັດ
动 (NOMINAL|det) => $1=ແຕະ
(object|machine|tool ANY*) 动 (FINAL) => $1=ແຕະ
(taste 的) 东西 => $1=ຂອງ
(眼睛|耳朵|鼻子 ANY*) 东西 => $1=ສິ່ງແປກປອມ
(吃|喝 了|过|点|一点|些*) 东西 => $1=ອາຫານ
(organization|country|aux) 出口|进口 (NOUN) => $1+v
出口|进口 (到|BEFORE|LOCATION&name) => $1+v
(心|心脏) 跳 => $1=ເຕັ້ນ
(LOCATION|天 adv*) 黑 => $1=ມືດ
(玩 得 adv*) 开心|高兴|愉快 => $1=ມ່ວນ
(得 adv*) 厉害 => $1=ແຮງ
(咳嗽|疼|痛|痒|肿|symptom|time adv*) 厉害 => $1=ແຮງ
切 (!EDIBLE) => $1=ຕັດ
(件) 衣服 => $1=ເສື້ອ
照 (det|PERSONAL|n ANY* v) => $1=ຕາມ+prep
照 着 (ANY+ v) => $1=ຕາມ+prep
(v) 不止 => $1=ບໍ່ຢຸດ
应该 (很|不|是|没|没有|有|会|已经|快|在) => $1=ຄືຊິ
(place|organization|你们 ANY*) 开门 => $1=ເປີດ
(place|organization|你们 ANY*) 关门 => $1=ປິດ
借 (我|我们 !的) => $1=ໃຫ້ຢືມ
借 (给) => $1=ໃຫ້ຢືມ
该 (n|clf) => $1+det
(!num&!det) 所 (v) => $1=+adv
数 (num|duration|名|次) => $1=ຫຼາຍ+num
约 (num) => $1=ປະມານ+adv
过去 (的? num|duration) => $1=ທີ່ຜ່ານມາ+det
(start|conj|prep|v|name) 前 (role) => $1=ອະດີດ+closed
以 (v) => $1=ເພື່ອ+closed
(!det&!num) 本 (n) => $1=ນີ້+det
等 (FINAL) => $1=ລໍຖ້າ
(start|conj) 等 (NOMINAL) => $1=ລໍຖ້າ
(NOUN) 等 (end|NOUN&!HUMAN&!vehicle) => $1=ແລະອື່ນໆ+conj
(clothing|material|nature|body adv*) 干 => $1+adj
(墙|柱子|地|地面|漆|油漆|伤口|头发 还没|没|已经|快?) 干 (FINAL) => $1+adj
摘 (下? clothing) => $1=ຖອດ
(眼镜|clothing ANY*) 摘 => $1=ຖອດ
出 (了? 事故|车祸|问题|事) => $1=ເກີດ
(money HUMAN|organization) 出 (FINAL) => $1=ເປັນຜູ້ຈ່າຍ
花 (了|num|钱|时间|多久) => $1=ໃຊ້+v
住 (在 town|country|哪里|哪儿|哪|农村|城市) => $1=ອາໄສ
(START 再?) 来 (num clf&!duration) => $1=ເອົາ
(给 我) 来 (num) => $1=ເອົາ
(让 我|他) 来 (END) => $1=ເຮັດ
(往|向|朝|一直|慢慢|慢 loc?) 走 => $1=ໄປ
走 (着|num|得) => $1=ຍ່າງ
走 (楼梯) => $1=ໃຊ້
(从 loc) 走 => $1=ຍ່າງ
(PERSONAL|kin|名字|朋友) 叫 (name|foreign|unknown|什么) => $1=ຊື່
(这|那|这个|那个|n&!HUMAN&!名字) 叫 (什么) => $1=ເອີ້ນວ່າ
叫 (HUMAN PREVERB* v) => $1=ບອກໃຫ້
叫 (HUMAN 来|过来 FINAL) => $1=ເອີ້ນ
(!num&!adj&!v&!多&!半) 点 (了|菜|什么|num|EDIBLE|的|这个) => $1=ສັ່ງ+v
(EDIBLE !NOUN*) 冷|凉 => $1=ເຢັນ
冷|凉|冰 (EDIBLE) => $1=ເຢັນ+adj
(EDIBLE|鱼 !NOUN*) 坏 => $1=ບູດ
深 (colour) => $1=ແກ່+adj
浅 (colour) => $1=ອ່ອນ+adj
(雨|风|下雨 !NOUN*) 大 => $1=ແຮງ
(声音 !NOUN*) 大 => $1=ດັງ
(money|压力|损失|影响|粉尘|灰尘|灰|差别|变化|风险|开销|量 adv*) 大 => $1=ຫຼາຍ
(噪声|噪音 adv*) 大 => $1=ດັງ
(HUMAN 跟|和 HUMAN 一样) 大 => $1=ອາຍຸ
(比 HUMAN) 大 (FINAL) => $1=ແກ່
(声音 !NOUN*) 小 => $1=ຄ່ອຍ
老 (n&!HUMAN|朋友|客户) => $1=ເກົ່າ
(!num&!det&!多) 天 (adv* 热|冷|凉|好) => $1=ອາກາດ+n
(name) 菜 => $1=ອາຫານ
身体 (adv* 好|怎么样|健康) => $1=ສຸຂະພາບ
身体 (还好|不错) => $1=ສຸຂະພາບ
当 (role|kin) => $1=ເປັນ+v
做 (role) => $1=ເປັນ
得|患 (了|过? ILLNESS|什么) => $1=ເປັນ+v
(num) 块 (!NOUN) => $1=ຢວນ+clf+currency

# 想 is "want to" before a verb, "miss" before a person, and otherwise "think".
想 (FINAL|一下|一|想|起|起来|办法|什么) => $1=ຄິດ+v+mental
想 (NOMINAL|det|time&!clock ANY* 是|会|应该|可能|很|不|可以|已经|有) => $1=ຄິດວ່າ+v
想 (HUMAN|家 FINAL) => $1=ຄິດຮອດ+v+mental

# Prepositions that are also verbs
在|往|向|从|跟|对&!clf|比|离|为|替 (NOMINAL|det|num|loc|time|adj|上|下) => $1+prep
(!v) 在 (v&!~n|工作|学习|休息) => $1=ກຳລັງ+adv
在 (FINAL|不) => $1+v
(v&!mental&!是&!有&!开始&!继续&!禁止&!准备&!要&!严禁&!去&!来&!没有) 在|给|往|向 => $1+v
给 (NOMINAL|det) => $1=ໃຫ້+prep
(是) 给 (HUMAN 的) => $1=ສຳລັບ+closed
对 (FINAL|不) => $1+adj
对|对于 (ANY+ 来说|而言) => $1=ສຳລັບ+closed
把|被 (!end) => $1+prep
(num|这|那|哪) 把 => $1+clf
将 (NOMINAL|det ANY* v) => $1=ເອົາ+prep
(aux|adv|time|要|喜欢|高兴|START) 和|与 (HUMAN) => $1=ກັບ+prep
(PERSONAL) 和 (HUMAN) => $1=ກັບ
和|与 (ANY ANY? ANY? 一起|一样|不同|差不多|结婚|见面|商量|联系|聊天|说话|合作|接壤|相比|有关) => $1=ກັບ+prep
(!v|要) 到 (LOCATION|name v) => $1=ໄປ
(START) 到 (LOCATION ANY* 停) => $1=ຮອດ
向|对 (HUMAN speech) => $1=ກັບ
向|朝 (loc) => $1=ໄປທາງ
来说|而言 => $1=+closed
(!v) 为 (HUMAN v) => $1=ໃຫ້
为 (num) => $1=ແມ່ນ+v
(v) 为 => $1=ເປັນ+v
(别|不要|不用) 为 (NOUN) => $1=ຍ້ອນ

# Other words that a neighbour decides
(布|塑料|被子|毯子|material ANY*) 盖 (起来|上|住|好|着) => $1=ປົກ
盖 (上|住|好|着 !place) => $1=ປົກ
(HUMAN|人 PREVERB*) 留 在 => $1=ຢູ່
留 (个|下? PERSONAL? 的? 号码|电话|地址|名字) => $1=ຝາກ
留 (疤|疤痕) => $1=ເປັນ
(这|那|num) 堵 (墙) => $1=ດ້ານ+clf
配 (num clf material|水) => $1=ປະສົມກັບ
(这|那|哪|别) 家 (的? adv* 卖|便宜|贵|好吃|有|没有|EDIBLE|东西|价格) => $1=ຮ້ານ+n+place
(我|我们|你|你们|他|他们) 家 (有 num 口|个) => $1=ຄອບຄົວ
(烧|发烧|退烧药 ANY*) 退 (FINAL) => $1=ລົງ
(打 ANY? ANY? ANY?) 针 => $1=ຢາ
(打 了|过? 好? num clf) 电话 => $1=
(body adv*) 破 => $1=ເປັນບາດ
冰 (的) => $1=ເຢັນ+adj
扶 (着|好|住|一下? object|tool|material) => $1=ຈັບ
(v) 满 (num 个? duration) => $1=ຄົບ
(再|别|不要|能) 拖 (FINAL) => $1=ຊັກຊ້າ
(PERSONAL 的?) 爱人 => $1=ຄູ່ຊີວິດ
(身体) 还好 => $1=ດີຢູ່
(找到|找不到|换|辞) 工作 => $1+n
改|推迟|换 到 (time|num|下) => $1=ເລື່ອນ $2=ໄປ+v
(从 NOMINAL) 过来 => $1=ມາ
过来 (ACTION) => $1=ມາ
(想) 请 (HUMAN 帮|帮忙|帮个忙) => $1=ຂໍໃຫ້+v
加 (PERSONAL? 的? 微信|好友) => $1=ແອດ
跟 (HUMAN 借|买|要|学) => $1=ນຳ+prep
(money) HUMAN|organization (出 FINAL) => $1+closed
伤 (到|了? body) => $1=ເຮັດໃຫ້ເຈັບ+v
(绑|种|插|铺 得 adv*) 稀 => $1=ຫ່າງ
送 (PERSONAL num clf) => $1=ແຖມໃຫ້
(多|再) 送 (一点|点|一些|num) => $1=ແຖມ
送 (花|礼物|礼|红包) => $1=ມອບ
送 (HUMAN 去|回|回家|到|上) => $1=ໄປສົ່ງ
送 (给 HUMAN) => $1=ເອົາ
(HUMAN PREVERB*) 读书 (FINAL) => $1=ຮຽນໜັງສື
起 (了? 很? 多? symptom|包|泡) => $1=ມີ
起 (晚|早|得) => $1=ຕື່ນ
进 (新? 货) => $1=ເອົາ
(放) 进|入 => $1=ໃສ່
(骂|打|批评 ANY*) 顿 => $1=ບາດ
(发|看|共享|PERSONAL 的?) 位置 => $1=ທີ່ຢູ່
位置 (发) => $1=ທີ່ຢູ່
少 (了 num) => $1=ຂາດ+v
(START) 少|多 了 (num) => $1
(不 会?) 少 (PERSONAL) => $1=ຂາດ+v
(能|可以 再?) 少 (num|点|一点) => $1=ຫຼຸດ+v
多 (了 num) => $1=ເກີນ+v
爱 (v&!~n|吃|喝|玩) => $1=ມັກ
靠 (在|着) => $1=ອີງ
靠 (NOUN|v v|生活) => $1=ອາໄສ
(loc|上|里|plant) 长 (了|满|在|出|出来) => $1=ເກີດ+v
(!degree) 长 (了? symptom|包|痘) => $1=ມີ+v
(event ANY*) 延期 => $1=ເລື່ອນ
提 (了? num? clf? 问题|意见|要求|建议) => $1=ສະເໜີ
省 (一点|点|一些|钱|电|油|时间) => $1=ປະຢັດ+v
气 (死|坏) => $1=ໃຈຮ້າຍ+v
(绳子|线|电线|钢丝绳|皮带|链条 ANY*) 断 => $1=ຂາດ
订 (num? clf? 货|material|EDIBLE) => $1=ສັ່ງ
烫 (一下) => $1=ລວກ+v
(v|LOCATION|HUMAN) 快 (num 个? duration|岁 了) => $1=ເກືອບ+adv+movable
砸 (到|伤) => $1=ຕົກ
算 (双倍|加班|工资|旷工|迟到) => $1=ຄິດເປັນ
(一|几|最后|下|这|那|早|末) 班 (vehicle) => $1=ຖ້ຽວ+clf
(流量|话费|卡 ANY*) 充 => $1=ຕື່ມ
充 (num|流量|钱) => $1=ຕື່ມ
回 (PERSONAL? 的? 消息|信息|微信|短信) => $1=ຕອບ
(回|发|收到|看到 ANY*) 消息 => $1=ຂໍ້ຄວາມ
(time adv*) 晒 (FINAL) => $1=ແດດຮ້ອນ+adj
吊 (东西|material|起来|上去) => $1=ຍົກ
(还|就|只) 差 (num) => $1=ຂາດ+v
(没|从来 ANY*) 见 (过 FINAL|NOUN&!HUMAN&!name) => $1=ເຫັນ
皮 (削|剥) => $1=ເປືອກ
(削|剥 ANY?) 皮 => $1=ເປືອກ
吵 (HUMAN) => $1=ລົບກວນ+v
(不太|不|很) 清楚 (FINAL) => $1=ຮູ້ຄັກ+v+mental
(object|vehicle|money|machine|document) 让|叫 (人|HUMAN ACTION 走|了) => $1=ຖືກ+v
(你|我|他|她) 要 (的 NOUN) => $1=ຢາກໄດ້
# Written reports
(name|role|unknown|foreign) 说 (end|symbol) => $1=ກ່າວວ່າ
补充 (说|道|称) => $1=ກ່າວຕື່ມ
(补充|说|写|问|回答|解释) 道|说|称 (end|symbol) => $1=ວ່າ+conj
(NOMINAL PREVERB*) 是 (一 clf&!MEASURE) => $1=ເປັນ
(start !neg&!不要&!不能&!最多*) 超过 (num&digits|百分之) => $1=ຫຼາຍກວ່າ
(start|NOMINAL) 计划 (ACTION&!要|prep) => $1=ວາງແຜນ+v
自 (ANY+ 以来) => $1=ຕັ້ງແຕ່+prep
赢得 (ANY* 比赛|冠军|胜利|选举) => $1=ຊະນະ
(谁 ANY+) 谁 (v) => $1=ຜູ້ນັ້ນ
奖 (num) => $1=ໄດ້ລາງວັນ+v
(clothing ANY*) 挤 => $1=ຄັບ
(medicine|吃的 ANY*) 擦 => $1=ທາ
擦 (medicine) => $1=ທາ
(先|我|别) 挂 (了|end) => $1=ວາງສາຍ
(跟|和 NOMINAL 里?) 视频 => $1=ໂທວິດີໂອ+v
(跟|和 家) 里 => $1=
(是|当|做|找|请|个) 翻译 (FINAL) => $1=ນາຍພາສາ+n+role
(来) 看病 => $1=ຫາໝໍ
(很|不|真) 像 (FINAL) => $1=ຄືກັນ+adj
太阳 (底下|下) => $1=ແດດ
(太阳) 底下|下 => $1=ກາງ+loc
处理 (一下? 伤口) => $1=ລ້າງ
(伤口 ANY*) 处理 => $1=ລ້າງ
(帮|给 HUMAN) 存 (着) => $1=ເກັບ

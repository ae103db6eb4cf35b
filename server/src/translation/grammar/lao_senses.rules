# Chooses the Chinese for a Lao word from its context. A later rule overrides an earlier one.

GOODS = EDIBLE|clothing|object|tool|machine|material|vehicle|money|document|medicine
INHABITANTS = ຄົນ|ປະຊາຊົນ|ສາວ|ຊາວ|ກຳມະກອນ|ແຮງງານ|ນັກສຶກສາ|ຜູ້ຊາຍ|ຜູ້ຍິງ|ແມ່ຍິງ|ນັກຮຽນ
# Things that more often belong to a nation than to one person.
NATIONAL = EDIBLE|ເພງ|ເງິນ|ວັດທະນະທຳ|ລັດຖະບານ|ປີໃໝ່|ໜັງສື|ປະເພນີ|ປະຫວັດສາດ|ເສດຖະກິດ|ສິນຄ້າ|ເມືອງ|ແບບ|ວັນນະຄະດີ|ຕົວໜັງສື|ດົນຕີ|ໜັງສືພິມ|ສະຖານທູດ|ຮ້ານອາຫານ
SUBJECT_START = start|conj|time|adv&sentence

== lo-zh senses
(START) ແມ່ນ|ເຈົ້າ|ໂດຍ (END) => $1=是的+intj

# ລາວ is "he" or "Laos".
(INHABITANTS|NATIONAL) ລາວ => $1=老挝+name+country
(ໄປ|ມາ|ຢູ່|ຮອດ|ທ່ຽວ|ໄປທ່ຽວ|ໃນ|ມາຈາກ|ເຂົ້າ|ທົ່ວ|ມາຮອດ|ອອກຈາກ|ແຫ່ງ) ລາວ => $1=老挝+name+country
(loc|nature|ນະຄອນຫຼວງ|ພາກເໜືອ|ພາກໃຕ້|ເສດຖະກິດ|ວັດທະນະທຳ|ປະເພນີ|ອາກາດ ຂອງ) ລາວ => $1=老挝+name+country
(country conj|-|ກັບ) ລາວ => $1=老挝+name+country
ລາວ (conj|-? country) => $1=老挝+name+country

# ຖືກ is "cheap", "correct" or the passive marker.
ຖືກ => $1=对+adj
(GOODS|ລາຄາ|ເຄື່ອງ|ອັນນີ້|ອັນນັ້ນ|ອັນ|ອັນໃດ|ຂາຍ|ຊື້|ຮ້ານ|ຫ້ອງ|ໂຮງແຮມ|ແຊບ|ຕະຫຼາດ ANY*) ຖືກ => $1=便宜+adj
ຖືກ (ກວ່າ|ຫຼາຍ|ທີ່ສຸດ|ແທ້) => $1=便宜+adj
ຖືກ (NOMINAL* ~v|ຮ້າຍ) => $1=被+closed

# ຄືນ is "night", "give back" or "again".
(v&!ມາ&!ໄປ OBJECT*) ຄືນ => $1=回+v
(speech|ກວດ|ເຮັດ|ຂຽນ|ນັບ|ນັບເງິນ|ອ່ານ|ໄລ່|ຄິດໄລ່ OBJECT*) ຄືນ => $1=重新+adv+manner
(ເອົາ|ສົ່ງ|aux OBJECT|ມາ|ໄປ*) ຄືນ => $1=还+v
ຄືນ (GOODS|ຫ້ອງ) => $1=退+v
(num|ທຸກ) ຄືນ => $1=晚+clf+duration
ຄືນ (ລະ|ໜຶ່ງ|ດຽວ) => $1=晚+clf+duration

# ລົມ is "wind" or "talk".
(HUMAN|PREVERB|ມາ|ໄປ|ມັກ|ຂໍ) ລົມ => $1=聊+v+speech
ລົມ (ກັບ|ນຳ|ກັນ|ເລື່ອງ) => $1=聊+v+speech

# ເຂົ້າ is "rice" or "enter".
ເຂົ້າ (LOCATION|ປ່າ|body|ໄປ|ມາ|ໄດ້|ບໍ່ໄດ້) => $1=进+v+motion
(start|HUMAN|motion) ເຂົ້າ (v&!ໝົດ&!neg|abstract|event|organization) => $1=进+v+motion
(ກິນ|ແຕ່ງ|ຫຸງ|ຕື່ມ|ເອົາ|ຂໍ) ເຂົ້າ => $1=饭+n+food
(ປູກ|ກ່ຽວ) ເຂົ້າ => $1=水稻+n+plant
(ຊື້|ຂາຍ|ລາຄາ|ສົ່ງອອກ) ເຂົ້າ => $1=大米+n+food
(ຫ້າມ) ເຂົ້າ (FINAL) => $1=进入+v

# ກັບ is "with", "return" or a box.
(SUBJECT_START|PREVERB|PERSONAL|ເດີນທາງ|ບິນ|ສົ່ງ) ກັບ (LOCATION) => $1=回+v+motion
(!num) ກັບ (FINAL|time|adv|ກ່ອນ|ໄດ້|ຈັກ|ມື້|ວັນທີ|adj) => $1=回去+v+motion
(SUBJECT_START NOMINAL|det|clf+) ກັບ&prep (NOMINAL) => $1=和+conj
(NOUN&!HUMAN|symptom num? clf?) ກັບ&prep (NOUN&!HUMAN&!organization) => $1=和+conj
(num) ກັບ (NOMINAL) => $1=和+conj
(time) ກັບ (time) => $1=和+conj
ນຳ (!NOMINAL) => $1=也+adv+manner
(SUBJECT_START|PREVERB|ໄດ້) ນຳ (NOMINAL) => $1=带+v

# ຖ້າ is "if" or "wait".
(PERSONAL|PREVERB|ນັ່ງ|ຢືນ|ໃຫ້|ມາ|ໄປ) ຖ້າ => $1=等+v
ຖ້າ (ຢູ່|ຢູ່ນີ້|ບຶດ|ບຶດໜຶ່ງ|ອີກ|ດົນ|num|FINAL|ກ່ອນ|ໜ້ອຍໜຶ່ງ) => $1=等+v
ຖ້າ (NOMINAL FINAL|ຢູ່ນີ້|ບຶດໜຶ່ງ) => $1=等+v

# ແຕ່ is "but", "from" or "only".
(v OBJECT*) ແຕ່ (time|LOCATION|num|ວັນທີ !PREDICATE&!PREVERB&!PERSONAL) => $1=从+prep
ແຕ່ (time|LOCATION|num|ວັນທີ|ນີ້ ANY? ANY? ANY? ຫາ|ຮອດ|ເຖິງ|ໄປ) => $1=从+prep
(v) ແຕ່&conj (NOUN|num clf? FINAL|ເທົ່ານັ້ນ) => $1=只+adv+manner
(ຢູ່|ກິນ|ຫຼິ້ນ|ເວົ້າ|ເຫັນ|ຮັບ|ຂາຍ|ເຫຼືອ|ເອົາ) ແຕ່&conj (NOUN|num) => $1=只+adv+manner
(time|num|clf|LOCATION|ນີ້) ຫາ|ເຖິງ (time|num|LOCATION|ວັນທີ) => $1=到+prep
(ໄປ|ມາ) ຫາ (HUMAN) => $1=找+v
(ສົ່ງ|ຂຽນ|ໂອນ OBJECT*) ຫາ (HUMAN) => $1=给+v
(SUBJECT_START) ເຖິງ (ANY* ແຕ່|ກໍ|ກໍ່) => $1=虽然+conj
(start) ພໍ (PERSONAL? v) => $1=一+adv

# ຄັນ is a classifier, "if" or "itchy".
(start|conj|time) ຄັນ (PERSONAL|PREVERB|v) => $1=如果+conj
(start|HUMAN|ທີ່|PREVERB|body) ຄັນ (body|ໝົດໂຕ|FINAL|ຫຼາຍ|ບໍ່) => $1=痒+adj
(vehicle) ຄັນ => $1=辆+clf

# ຢູ່ is "at", "stay" or the continuous aspect.
ຢູ່ => $1=在+v
ຢູ່ (NOMINAL|~loc|ນີ້|ນັ້ນ|ຊັ້ນ|ໃກ້|ເບື້ອງ) => $1=在+prep
ຢູ່ (ກັບ|ນຳ|ນຳກັນ|ຄົນດຽວ|num|ດົນ|ດົນປານໃດ|ໄດ້) => $1=住+v
(ຢູ່|ມາ|ໄປ|ຈາກ|ແຕ່|ຮອດ|ໄວ້|ໃກ້|ແຖວ|ຈອດ|ນັ່ງ|ລົງ|ວາງ|ໃສ່) ນີ້ => $1=这里+pron+place
(ຢູ່|ມາ|ໄປ|ຮອດ|ໄວ້|ໃກ້|ແຖວ) ນັ້ນ => $1=那里+pron+place

# Position words that are also nouns or adjectives
(prep|start|v&!ລ້າງ|n) ໜ້າ (LOCATION|ປະຕູ) => $1=前面+loc
(ທຸກ|num) ໜ້າ => $1+clf
(prep|start|v&!ເຈັບ) ຫຼັງ (LOCATION|ປະຕູ|vehicle|object) => $1=后面+loc
(ເຈັບ|ປວດ) ຫຼັງ => $1=背+n+body
(ເຮືອນ|ຕຶກ|ອາຄານ) ຫຼັງ (!LOCATION) => $1+clf
(ຢູ່|start) ໃກ້ (ກັບ? NOMINAL) => $1=附近+loc
ໃຕ້ (n) => $1=下面+loc

# Verbs that their object decides
ກິນ (drink|ແກງ) => $1=喝
(drink ANY*) ກິນ (!food) => $1=喝
ໃສ່ => $1=放+v
ໃສ່ (clothing) => $1=穿
ໃສ່ (ໝວກ|ໝວກກັນກະທົບ|ໝວກນິລະໄພ|ແວ່ນຕາ|ຖົງມື|ຜ້າປິດປາກ|ຜ້າອັດປາກ|ໜ້າກາກ|ແຫວນ|ໂມງ|ສາຍຄໍ) => $1=戴
(clothing|ລອງ !NOUN*) ໃສ່ (!NOUN) => $1=穿
(START food) ໃສ່ (food|animal END) => $1=配
ຂີ່ => $1=坐+v
ຂີ່ (ລົດຈັກ|ລົດຖີບ|animal) => $1=骑
ຂຶ້ນ (vehicle|LOCATION|nature) => $1=上+v
(money|ລາຄາ !v*) ຂຶ້ນ => $1=涨+v
ຫຼິ້ນ (ກີຕາ|ກີຕ້າ|ເປຍໂນ) => $1=弹
ອ່ານ (ປຶ້ມ|ໜັງສືພິມ) => $1=看
ເສຍ (money|ເວລາ|ຄ່າ) => $1=花+v
(object|document|machine|money|vehicle|clothing !v*) ເສຍ (FINAL|ຢູ່|time) => $1=丢+v
ເສຍ (ຄ່າປັບໃໝ|ຄ່າປັບໄໝ|ພາສີ|ຄ່າທຳນຽມ) => $1=交+v
ປ່ຽນ (GOODS|ຫ້ອງ) => $1=换
ສັ່ງ (EDIBLE|ອາຫານ|ຫຍັງ) => $1=点
ສັ່ງ (material|tool|machine|ສິນຄ້າ|ເຄື່ອງ) => $1=订
(material|tool|machine|ສິນຄ້າ|ເຄື່ອງ ANY*) ສັ່ງ => $1=订
ອອກ (document) => $1=开
(vehicle !v*) ອອກ (!NOUN) => $1=出发
(ເງິນເດືອນ ANY*) ອອກ => $1=发
ຂໍ (NOUN) => $1=要+v
ຕ້ອງການ (v) => $1=想+aux

# ຊື່ is "name", "be called" or "straight".
(NOMINAL|ນີ້|start) ຊື່ (ວ່າ|ຫຍັງ|NOUN) => $1=叫+v
(ໃຫ້|ບໍ່) ຊື່ (FINAL) => $1+adj

# Other words that a neighbour decides
(ອາກາດ !NOUN*) ເຢັນ => $1=凉快
(drink) ເຢັນ => $1=冰
(!num&!det&!n) ໂມງ => $1=手表+n+object
(v) ຂອງ (FINAL|v|prep) => $1=东西+n+object
(PREVERB|ອັນນີ້|start) ຫຼຸດ (ໃຫ້|ໄດ້|ບໍ່ໄດ້|ແດ່|ອີກ) => $1=便宜
ບອກ (ວ່າ) => $1=说
(ລົມ|ຝົນ|ຝົນຕົກ|ແດດ|ສຽງ !NOUN*) ແຮງ|ໜັກ|ດັງ => $1=大+adj
(v&!ມີ&!ບໍ່ມີ&!ໃຊ້&!ໝົດ|medicine|drink) ແຮງ&n => $1=厉害+adj
(ຝົນ|ຫິມະ !NOUN*) ຕົກ => $1=下
(ເປີດ|ມອດ|ປິດ|ໄຕ້) ໄຟ => $1=灯
(ເຮັດວຽກ|ວຽກ det?) ໜັກ => $1=辛苦
(ເຊົ່າ|ຊື້|ຂາຍ|ປຸກ|ສ້າງ) ເຮືອນ => $1=房子
ເຮືອນ (ທີ່|ຫຼັງ|adj) => $1=房子
(ເບີ|ຮັບ|ໄດ້ຮັບ|ຕູ້|ລົມ) ໂທລະສັບ => $1=电话
(ຂໍ|ຢຸດ) ພັກ => $1=休息
(event|ບຸນ ANY*) ພັກ => $1=放假
(n|start|prep|ຂອງ) ພັກ (organization|abstract|ປະຊາຊົນ) => $1=党
ເມົາ (vehicle) => $1=晕+v
(vehicle ANY?) ແລ່ນ => $1=行驶
ແລ່ນ (adj|motion|ໄດ້|ໜີ|num) => $1=跑
ຕໍ່ (!NOMINAL&!clf&!time) => $1=继续+adv+manner
(PREVERB|start|ໄປ|ມາ) ຕໍ່ (document) => $1=续+v
(ANY) ລະ|ດ້ວຍ (END) => $1=+part
(ຍັງ|ຍັງບໍ່ທັນ|ບໍ່ທັນ ANY*) ເທື່ອ (FINAL) => $1=+part
(num|ໜຶ່ງ) ເທື່ອ => $1=次+clf
(ຢາກ) ເປັນຫຍັງ => $1=当什么+v
(HUMAN) ເປັນຫຍັງ (FINAL|ບໍ່) => $1=怎么了+v
ທັງໝົດ (num|ເທົ່າໃດ|ມີ|ແມ່ນ|ລາຄາ) => $1=一共+adv
(start) ທຳອິດ => $1=首先+conj
(start) ສຸດທ້າຍ => $1+conj
(ກິນ|ທາ) ເບີ => $1=黄油
(clothing|start|ມີ|ເອົາ|ໃສ່) ເບີ (ໃຫຍ່|ນ້ອຍ) => $1=号
(ໃສ່|ນຸ່ງ) ສູດ => $1=西装
(tool) ບາດ => $1=划伤
(v&!ແລກ&!ຮັບ&!ເປັນ&!ຈ່າຍ|START) ບາດ => $1=伤口+n
(ໄປ|ມາ) ເອົາ (NOUN) => $1=取
(ໄປ|ມາ|aux) ຂໍໂທດ => $1=道歉
(ເບິ່ງ) ດຸ => $1=+part
ແກ້ (clothing) => $1=脱
(clothing ANY*) ຂາດ => $1=破
ຂາດ (ໄປ? num) => $1=少了
(ບ່ອນ|ຫ້ອງ|ໄຟ) ແຈ້ງ => $1=亮
(ສາຍຄໍ|ແຫວນ|ຕຸ້ມຫູ|ກ້ອງແຂນ|ສາຍແຂນ|ຫຼຽນ|ເຄື່ອງ) ເງິນ => $1=银
ຄຳ (ວ່າ|ນີ້|ນັ້ນ|ໃດ) => $1=词+n
(ສາຍຄໍ|ແຫວນ|ຕຸ້ມຫູ|ສາຍແຂນ|ຮ້ານ|ລາຄາ|ຊື້|ຂາຍ|ຂຸດ|ແຮ່) ຄຳ => $1=黄金
ບ້ານ (unknown|name|ໃດ) => $1=村
(num|ແຕ່ລະ|ທຸກ|ໝົດ|ທົ່ວ) ບ້ານ => $1=村
ບ້ານ (ນີ້|ນັ້ນ|ໃກ້ຄຽງ) => $1=村
(ໜັງ|ລະຄອນ|ນິທານ) ເລື່ອງ => $1+clf
ເກັ່ງ (NOUN) => $1=擅长+v
ຟ້າວ (v) => $1=赶快+adv
ຖ້ວຍ|ຈອກ|ຈານ|ຖົງ|ກ່ອງ (clf&!MEASURE) => $1+n
(ເຈົ້າ|ຂ້ອຍ|HUMAN) ສະບາຍດີ (ບໍ່|ຢູ່) => $1=好+adj
(ຂ້ອຍ|kin|ລາວ|ເພິ່ນ|ກໍ|ທຸກຄົນ) ສະບາຍດີ (!ບໍ່) => $1=很好+adj+merged
(ຂຽນ|ເວົ້າ OBJECT*) ເປັນ (language) => $1=用+prep
ສົ່ງ (ອີເມວ|ຂໍ້ຄວາມ|ຮູບ|ຂໍ້ມູນ|ໄຟລ໌) => $1=发
ສົ່ງ (ຈົດໝາຍ|ພັດສະດຸ|ເງິນ) => $1=寄
ຈັດ (ງານ|event) => $1=举办
(event|ງານ ANY*) ຈັດ => $1=举行
(ມີ) ປະຊຸມ => $1=会议+n
ເກີດ (event|abstract|nature) => $1=发生+v
(!num&!n) ດອກ (end) => $1=+part
(money ANY*) ຄິດ => $1=算
ຄິດ (money|ລາຄາ|ເປັນ|ເທົ່າໃດ) => $1=算
(v ANY*) ແນ່ນອນ (FINAL) => $1=一定+adv+manner
(v) ຕໍ່ໄປ (FINAL) => $1=继续+adv+manner
(v&!motion&!mental&!ຂໍ&!ໃຫ້&!ລອງ&!ຊ່ວຍ&!ມີ OBJECT*) ເບິ່ງ (FINAL|ກ່ອນ) => $1=看看+symbol
(ຂາຍ|ຊື້|ເຊົ່າ) ດິນ => $1=地
(start) ອຸ່ນ (NOUN|ໃຫ້) => $1=加热
(ດີໃຈ|ຍິນດີ ANY*) ຮູ້ => $1=认识
ຂໍໃຫ້ (!HUMAN) => $1=祝你
ຜ່ານ (place|town) => $1=经过
(NOMINAL) ພັດ (PREDICATE|neg) => $1=却+adv
(food ໃສ່|ກັບ?) ໝູ => $1=猪肉+food
ຍື່ນ (!document) => $1=递
ສະແດງ (document) => $1=出示
(v) ໄປ (ຢ່າງ) => $1=+symbol
(ຢ່າ ANY*) ເດັດຂາດ => $1=千万+adv+sentence+movable
(NOMINAL&!LOCATION|det|clf) ຫ້າມ => $1=不能+aux
(ດິນ|ທີ່ດິນ|ນາ) ຕອນນີ້ => $1=这块+det
(ທ່ານ|ທ້າວ|ນາງ) ~name (!NOMINAL&!ວ່າ) => $1+name
(start|ມີ|ແພ້) ຂົນ (animal) => $1+n
(machine|ກະດິງ ANY*) ດັງ => $1=响+v
ສະເພາະ (NOMINAL|time) => $1=仅限+v
(start) ສ່ວນ (NOMINAL) => $1+conj
ດີໃຈ|ຍິນດີ (ທີ່) => $1=很高兴+adj+merged
ໄດ້ຮັບ (abstract|event|symptom) => $1=得到
ໄດ້ຮັບ (ຜົນກະທົບ|ຄວາມເສຍຫາຍ|ບາດເຈັບ) => $1=受到
(ຮ້ອງເພງ|ເພງ|ສຽງ|ດົນຕີ ANY*) ມ່ວນ => $1=好听
(ລາຄາ|money ANY*) ເພີ່ມຂຶ້ນ => $1=上涨
ຮຽນ (NOUN|v) => $1=学
(ໄປ|ມາ) ຮຽນ (FINAL) => $1=上课
(ບໍ່) ຮັບ (v|money|document) => $1=接受
ຮັບ (money) => $1=收
ວາງ (money) => $1=交
ຈັກ (!~clf&!num&!n&!ໃຜ&!ໜ້ອຍ) => $1=机器+n
ຈັກ (ໜ່ວຍ ນີ້|ນັ້ນ) => $1=机器+n
(ລະຫັດ|ລະຫັດຜ່ານ|ມີ|ບໍ່ມີ|ໃຊ້|ສັນຍານ) ໄວໄຟ => $1=无线网
(ລ້ຽງ|ຊີ້ນ|ຂົນ) ແກະ => $1+n
(ເລກ|ເບີ) ສູນ => $1+num
ຕັດ (!ຜົມ&!ຜ້າ&!ເລັບ&!ເຈ້ຍ&!plant) => $1=切
ຕັດ (money) => $1=扣
ຕັດ (ນ້ຳ) => $1=停
(ໄປ|ມາ|ສົ່ງ|ຂົນສົ່ງ|ເດີນທາງ) ທາງ (vehicle) => $1=坐+prep
ເມືອ (LOCATION) => $1=回
ໄປ (ທາງນີ້|ທາງນັ້ນ|ທາງໃດ|ທາງອື່ນ|ທາງຊ້າຍ|ທາງຂວາ) => $1=走
ບາງ (n|clf) => $1=有些+det
(material|ເອົາ|ຂົນ|ຕັກ|ແກ່|ຊື້|ຮ່ອນ|ປະສົມ|start conj|ກັບ?) ຊາຍ => $1=沙子
ຊາຍ (ແລະ|ຫຼື? ຍິງ|ຄົນ|ໜຸ່ມ) => $1=男
(v OBJECT*) ແກ່ (HUMAN|organization) => $1+prep
ນາງ (PREVERB|speech|mental|ໄດ້|end|ກໍ) => $1=她+pron+person
(ທີມ|ແຂ່ງ|ແຂ່ງຂັນ|ຫຼິ້ນ|ການແຂ່ງຂັນ ANY*) ແພ້ => $1=输
ພົບ (ວ່າ) => $1=发现
ສັນຍາ (ວ່າ) => $1+v
ຊາວ (name) => $1=人+n
(ເຂົ້າ|ເຂົ້າໄປ|ເຂົ້າມາ|ກ້າວ|ກັບ|ກັບຄືນ|ນຳ) ສູ່ => $1=+symbol
ເຮັດ (NOUN ແຕກ|ເພ|ເສຍ|ເປື້ອນ|ຫັກ|ຂາດ) => $1=把+closed+movable
ການ|ຄວາມ (!end) => $1=+n

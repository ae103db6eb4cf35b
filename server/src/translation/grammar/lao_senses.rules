# Chooses the Chinese for a Lao word from its context. A later rule overrides an earlier one.

GOODS = EDIBLE|clothing|object|tool|machine|material|vehicle|money|document|medicine
INHABITANTS = ຄົນ|ປະຊາຊົນ|ສາວ|ຊາວ|ກຳມະກອນ|ແຮງງານ|ນັກສຶກສາ|ຜູ້ຊາຍ|ຜູ້ຍິງ|ແມ່ຍິງ|ນັກຮຽນ
# Things that more often belong to a nation than to one person.
NATIONAL = EDIBLE|ເພງ|ເງິນ|ວັດທະນະທຳ|ລັດຖະບານ|ປີໃໝ່|ໜັງສື|ປະເພນີ|ປະຫວັດສາດ|ເສດຖະກິດ|ສິນຄ້າ|ເມືອງ|ແບບ|ວັນນະຄະດີ|ຕົວໜັງສື|ດົນຕີ|ໜັງສືພິມ|ສະຖານທູດ|ຮ້ານອາຫານ
SUBJECT_START = start|conj|time|adv&sentence
# Actions that ຂໍໃຫ້ wishes instead of requests.
WISHED_ACTION = ເດີນທາງ|ຫາຍ|ຫາຍດີ|ຢູ່ດີມີແຮງ|ໄດ້ຮັບ|ປະສົບ|ປະສົບຜົນສຳເລັດ|ນອນຫຼັບ|ທ່ຽວ|ຢູ່ເຢັນເປັນສຸກ|ມີຄວາມສຸກ|ເສັງໄດ້|ຂາຍດີ

== lo-zh senses
(START) ແມ່ນ|ເຈົ້າ|ໂດຍ (END) => $1=是的+intj

# ລາວ is "he" or "Laos".
(INHABITANTS|NATIONAL) ລາວ => $1=老挝+name+country
(ໄປ|ມາ|ຢູ່|ຮອດ|ທ່ຽວ|ໄປທ່ຽວ|ໃນ|ມາຈາກ|ເຂົ້າ|ທົ່ວ|ມາຮອດ|ອອກຈາກ|ແຫ່ງ) ລາວ => $1=老挝+name+country
(loc|nature|ນະຄອນຫຼວງ|ພາກເໜືອ|ພາກໃຕ້|ເສດຖະກິດ|ວັດທະນະທຳ|ປະເພນີ|ອາກາດ ຂອງ) ລາວ => $1=老挝+name+country
(country conj|-|ກັບ) ລາວ => $1=老挝+name+country
ລາວ (conj|-? country) => $1=老挝+name+country
(ຮ້ອງເພງ|ຟັງເພງ) ລາວ => $1=老挝的+name+country
(ເວົ້າ|ອ່ານ|ຂຽນ) ລາວ (ໄດ້|ບໍ່ໄດ້|ເກັ່ງ|ເປັນ|ບໍ່) => $1=老挝语+name+language

# ຖືກ is "cheap", "correct" or the passive marker.
ຖືກ => $1=对+adj
(GOODS|ລາຄາ|ເຄື່ອງ|ອັນນີ້|ອັນນັ້ນ|ອັນ|ອັນໃດ|ຂາຍ|ຊື້|ຮ້ານ|ຫ້ອງ|ໂຮງແຮມ|ແຊບ|ຕະຫຼາດ ANY*) ຖືກ => $1=便宜+adj
ຖືກ (ກວ່າ|ຫຼາຍ|ທີ່ສຸດ|ແທ້) => $1=便宜+adj
ຖືກ (NOMINAL* ~v|ຮ້າຍ) => $1=被+closed
(GOODS|ລາຄາ ANY*) ຖືກ (ສຸດ) => $1=便宜
ຖືກ (material|tool|object|nature|animal|vehicle ຈົນ) => $1=被+closed

# ຄືນ is "night", "give back" or "again".
(v&!ມາ&!ໄປ OBJECT*) ຄືນ => $1=回+v
(speech|ກວດ|ເຮັດ|ຂຽນ|ນັບ|ນັບເງິນ|ອ່ານ|ໄລ່|ຄິດໄລ່ OBJECT*) ຄືນ => $1=重新+adv+manner
(ເອົາ|ສົ່ງ|aux OBJECT|ມາ|ໄປ*) ຄືນ => $1=还+v
ຄືນ (GOODS|ຫ້ອງ) => $1=退+v
(num|ທຸກ) ຄືນ => $1=晚+clf+duration
ຄືນ (ລະ|ໜຶ່ງ|ດຽວ) => $1=晚+clf+duration
(ເອົາມາ|ເອົາໄປ) ຄືນ => $1=退+v
(ເອົາໄປ|ເອົາມາ) ຄືນ (LOCATION|HUMAN) => $1=还给+v

# ລົມ is "wind" or "talk".
(HUMAN|PREVERB|ມາ|ໄປ|ມັກ|ຂໍ) ລົມ => $1=聊+v+speech
ລົມ (ກັບ|ນຳ|ກັນ|ເລື່ອງ) => $1=聊+v+speech
(vehicle|ຢາງ|ຢາງຫຼັງ|ຢາງໜ້າ ANY*) ລົມ (FINAL) => $1=气

# ເຂົ້າ is "rice" or "enter".
ເຂົ້າ (LOCATION|ປ່າ|body|ໄປ|ມາ|ໄດ້|ບໍ່ໄດ້) => $1=进+v+motion
(start|HUMAN|motion) ເຂົ້າ (v&!ໝົດ&!neg|abstract|event|organization) => $1=进+v+motion
(ກິນ|ແຕ່ງ|ຫຸງ|ຕື່ມ|ເອົາ|ຂໍ) ເຂົ້າ => $1=饭+n+food
(ປູກ|ກ່ຽວ) ເຂົ້າ => $1=水稻+n+plant
(ຊື້|ຂາຍ|ລາຄາ|ສົ່ງອອກ) ເຂົ້າ => $1=大米+n+food
(ຫ້າມ) ເຂົ້າ (FINAL) => $1=进入+v
(ອະນຸຍາດ|ຫ້າມ ໃຫ້) ເຂົ້າ => $1=进+v+motion
(ເອົາ|ນຳ|ສົ່ງ|ຍ້າຍ|ຂົນ|ໂອນ|ໂອນເງິນ NOUN+) ເຂົ້າ => $1=进+v+motion
(ນ້ຳ|ຂີ້ຝຸ່ນ|ລົມ|ຄວັນ|ຝົນ|animal) ເຂົ້າ (NOUN|FINAL) => $1=进+v+motion
(money PREVERB|ບໍ່ທັນ*) ເຂົ້າ (FINAL|ເທື່ອ|ບໍ່) => $1=到账+v

# ກັບ is "with", "return" or a box.
(SUBJECT_START|PREVERB|PERSONAL|ເດີນທາງ|ບິນ|ສົ່ງ) ກັບ (LOCATION) => $1=回+v+motion
(!num) ກັບ (FINAL|time|adv|ກ່ອນ|ໄດ້|ຈັກ|ມື້|ວັນທີ|adj) => $1=回去+v+motion
(SUBJECT_START NOMINAL|det|clf+) ກັບ&prep (NOMINAL) => $1=和+conj
(NOUN&!HUMAN|symptom num? clf?) ກັບ&prep (NOUN&!HUMAN&!organization) => $1=和+conj
(num) ກັບ (NOMINAL) => $1=和+conj
(time) ກັບ (time) => $1=和+conj
(SUBJECT_START|ມີ|ຂໍ|ເອົາ|ຊື້|ຢືມ|ຂາຍ|ແລະ) ກັບ ໄຟ => $2=打火机+n+object
ນຳ (!NOMINAL) => $1=也+adv+manner
(SUBJECT_START|PREVERB|ໄດ້) ນຳ (NOMINAL) => $1=带+v
(ມາ|ໄປ) ນຳ (vehicle) => $1=坐+prep

# ຖ້າ is "if" or "wait".
(PERSONAL|PREVERB|ນັ່ງ|ຢືນ|ໃຫ້|ມາ|ໄປ) ຖ້າ => $1=等+v
ຖ້າ (ຢູ່|ຢູ່ນີ້|ບຶດ|ບຶດໜຶ່ງ|ອີກ|ດົນ|num|FINAL|ກ່ອນ|ໜ້ອຍໜຶ່ງ) => $1=等+v
ຖ້າ (NOMINAL FINAL|ຢູ່ນີ້|ບຶດໜຶ່ງ) => $1=等+v
(ໄປ|ມາ) ຖ້າ (PERSONAL? ມີ|neg|ຫວ່າງ|ຝົນ|ຝົນຕົກ) => $1=如果+conj
(ນັ່ງ|ຢືນ) ຖ້າ => $1=等+v
ຖ້າ (ຜົນ|ຜົນກວດ|ໝໍ|ທ່ານໝໍ|vehicle|HUMAN num? duration end) => $1=等+v

# ແຕ່ is "but", "from" or "only".
(v OBJECT*) ແຕ່ (time|LOCATION|num|ວັນທີ !PREDICATE&!PREVERB&!PERSONAL) => $1=从+prep
ແຕ່ (time|LOCATION|num|ວັນທີ|ນີ້ ANY? ANY? ANY? ຫາ|ຮອດ|ເຖິງ|ໄປ) => $1=从+prep
(v) ແຕ່&conj (NOUN|num clf? FINAL|ເທົ່ານັ້ນ) => $1=只+adv+manner
(ເຫັນ|ເຫຼືອ) ແຕ່&conj (ACTION|adj) => $1=只+adv+manner
(ຢູ່|ໄດ້|ມັກ|ຮູ້|ACTION&!motion&!neg) ແຕ່&conj (NOUN|num|ອັນນີ້|ອັນນັ້ນ) => $1=只+adv+manner
(v|ໄດ້ NOUN) ແຕ່ (num clf? FINAL) => $1=只+adv+manner
(ເລີ່ມ|ເປັນ) ແຕ່ (time|ເດືອນ|ວັນທີ|ປີ|ຕອນໃດ|ເມື່ອໃດ|ຍາມໃດ) => $1=从+prep
(CHANGE_OF_STATE|symptom) ແຕ່ (time FINAL) => $1=从+prep
(ມາ) ແຕ່ (LOCATION&name|ໃສ) => $1=从+prep
(ເຈັບ|ປວດ|symptom|ມາ|ມາຮອດ) ແຕ່ (ຕອນໃດ|ເມື່ອໃດ|ຍາມໃດ|ມື້ໃດ|time FINAL) => $1=从+prep
(ຂຽນ|ບັນທຶກ|ລົງ|ຈ່າຍ|ໄລ່|ພັກ|ເຮັດ|ນອນ) ແຕ່ (num duration FINAL) => $1=只+adv+manner
(ຫວ່າງ|ເປີດ|ມີ|ຂາຍ|ພັກ) ແຕ່ (time !ຫາ&!ຮອດ&!ເຖິງ) => $1=只+adv+manner
(ມາ) ແຕ່ (num ຄົນ) => $1=只+closed+movable
(ໃຫ້|ຈ່າຍ|ທອນ|ໂອນ|ໄດ້ HUMAN?) ແຕ່ (num clf? FINAL) => $1=只+adv+manner
(v&!motion) ແຕ່&adv (NOUN PERSONAL? neg&!part|ຍັງ PREDICATE|neg) => $1=但是+conj
(v&!motion) ແຕ່&adv (ລາຄາ adj) => $1=但是+conj
(SUBJECT_START) ເຖິງ (FUTURE_MARKER) => $1=即使+conj
(time|num|clf|LOCATION|ນີ້) ຫາ|ເຖິງ (time|num|LOCATION|ວັນທີ) => $1=到+prep
(ໄປ|ມາ) ຫາ (HUMAN) => $1=找+v
(ສົ່ງ|ຂຽນ|ໂອນ OBJECT*) ຫາ (HUMAN) => $1=给+v
(ໄປ|ມາ|ກັບມາ) ຫາ (ໝໍ|ທ່ານໝໍ) => $1=看
(SUBJECT_START) ເຖິງ&!conj (ANY* ແຕ່|ກໍ|ກໍ່) => $1=虽然+conj
(start) ພໍ (PERSONAL? v) => $1=一+adv
(ກໍ|ຍັງ|PERSONAL) ພໍ (mental|ເວົ້າ|ໃຊ້|ໄປ|ກິນ) => $1=勉强能+aux

# ພັກ is "rest" or "stay".
ພັກ => $1=休息+v
ພັກ (LOCATION|ຢູ່|ຢູ່ນີ້|ຢູ່ຫັ້ນ|ນຳ|ກັບ) => $1=住
ພັກ (ອີກ|ຕື່ມ? num? ຄືນ) => $1=住
(ເຈົ້າ|ທ່ານ FUTURE_MARKER) ພັກ (ຈັກ|ດົນປານໃດ) => $1=住
(ເຂົ້າ|ໂຮງແຮມ|ເຮືອນພັກ|ຫ້ອງ|ບ່ອນ ANY*) ພັກ => $1=住
# ຕິດ is "stick", "owe", "start", "connect" or "catch".
ຕິດ (ເງິນ|money|PERSONAL) => $1=欠
ຕິດ (ILLNESS|ເຊື້ອ) => $1=感染
(machine|vehicle|ຈັກ !NOUN*) ຕິດ (FINAL|ບໍ່ໄດ້|ບໍ່) => $1=发动
(ໂທ|ໂທຫາ|ໂທລະສັບ ANY*) ຕິດ (FINAL|ບໍ່) => $1=通
(ໄຟ|ດອກໄຟ|ຫຼອດໄຟ PREVERB*) ຕິດ (FINAL|ບໍ່) => $1=亮
ຕິດ (machine|tool|ສາຍລໍ້ຟ້າ|ປລັກສຽບ|ປະຕູ|ປ່ອງຢ້ຽມ) => $1=装
ຕິດ (ຕົມ|ຂີ້ຕົມ|ຂຸມ) => $1=陷进
(HUMAN) ຕິດ (ຢູ່) => $1=被困
ຕິດ (ວຽກ|ປະຊຸມ|ທຸລະ) => $1=忙于
ຕິດ (ເຫຼົ້າ|ຢາ|ເກມ|ຢາສູບ) => $1=沉迷
# ເສຍ, ແກ່ and ອ່ອນ of a person
(kin PERSONAL|ຂອງ*) ເສຍ (FINAL|ໄດ້|ໄປ|ແຕ່|time) => $1=去世+v
ແກ່ (ກວ່າ) => $1=大+adj
(HUMAN) ອ່ອນ (ກວ່າ) => $1=小
# ຄັນ is a classifier, "if" or "itchy".
(start|conj|time) ຄັນ (PERSONAL|PREVERB|v) => $1=如果+conj
(start|HUMAN|ທີ່|PREVERB|body) ຄັນ (body|ໝົດໂຕ|FINAL|ຫຼາຍ|ບໍ່) => $1=痒+adj
(vehicle) ຄັນ => $1=辆+clf
(start|ຂ້ອຍ|PREVERB) ຄັນ (ອ້ອມ|ຕາມ|ຢູ່|ທົ່ວ) => $1=痒+v
(ບ່ອນ|body ທີ່) ຄັນ => $1=痒+adj
ຄັນ (body|ຕາມ) => $1=痒+adj

# ຢູ່ is "at", "stay" or the continuous aspect.
ຢູ່ => $1=在+v
ຢູ່ (NOMINAL|~loc|ນີ້|ນັ້ນ|ຊັ້ນ|ໃກ້|ເບື້ອງ) => $1=在+prep
ຢູ່ (ກັບ|ນຳ|ນຳກັນ|ຄົນດຽວ|num|ດົນ|ດົນປານໃດ|ໄດ້) => $1=住+v
(NOUN|det) ຢູ່ ນຳ (HUMAN) => $1=在+v $2=+symbol
(HUMAN PREVERB*) ຢູ່ ນຳ&symbol (HUMAN) => $1=住+v $2=跟+prep
(start neg) ຢູ່ ນຳ (PERSONAL) => $1=在+v $2=+symbol
ຢູ່ (ຜູ້ດຽວ) => $1=住+v
(ຢູ່|ມາ|ໄປ|ຈາກ|ແຕ່|ຮອດ|ໄວ້|ໃກ້|ແຖວ|ຈອດ|ນັ່ງ|ລົງ|ວາງ|ໃສ່) ນີ້ => $1=这里+pron+place
(ຢູ່|ມາ|ໄປ|ຮອດ|ໄວ້|ໃກ້|ແຖວ) ນັ້ນ => $1=那里+pron+place

# Position words that are also nouns or adjectives
(prep|start|v&!ລ້າງ|n) ໜ້າ (LOCATION|ປະຕູ) => $1=前面+loc
(ທຸກ|num) ໜ້າ => $1+clf
(prep|start|v&!ເຈັບ) ຫຼັງ (LOCATION|ປະຕູ|vehicle|object) => $1=后面+loc
(ເຈັບ|ປວດ) ຫຼັງ => $1=背+n+body
(ເຮືອນ|ຕຶກ|ອາຄານ) ຫຼັງ (!LOCATION) => $1+clf
(ເຈັບ|ປວດ ANY* ຮອດ|ໄປຮອດ|ຢູ່) ຫຼັງ (FINAL|ບໍ່) => $1=背+n+body
(ຢູ່|start) ໃກ້ (ກັບ? NOMINAL) => $1=附近+loc
ໃຕ້ (n) => $1=下面+loc

# Verbs that their object decides
ກິນ (drink|ແກງ) => $1=喝
(drink ANY*) ກິນ (!food) => $1=喝
ໃສ່ => $1=放+v
ໃສ່ (clothing) => $1=穿
ໃສ່ (ໝວກ|ໝວກກັນກະທົບ|ໝວກນິລະໄພ|ແວ່ນຕາ|ຖົງມື|ຜ້າປິດປາກ|ຜ້າອັດປາກ|ໜ້າກາກ|ແຫວນ|ໂມງ|ສາຍຄໍ) => $1=戴
(clothing|ລອງ !NOUN*) ໃສ່ (!NOUN) => $1=穿
ໃສ່ (ແນວອັດຫູ|ຄອນແທັກເລນ|ຕຸ້ມຫູ|ບັດ|ປ້າຍຊື່|ແວ່ນ|ສາຍແຂນ) => $1=戴
ໃສ່ (ປຸ໋ຍ|ຝຸ່ນ) => $1=施
ໃສ່ (medicine&!ນ້ຳເກືອ) => $1=上
ໃສ່ (ນ້ຳເກືອ) => $1=输
ໃສ່ (ນ້ຳມັນ num|ໃຫ້|FINAL) => $1=加
(ຕົ້ມ|ຂົ້ວ|ແກງ|ຈືນ|ໜຶ້ງ|ຕຳ|ເຝີ|ລາບ food*) ໃສ່ (EDIBLE) => $1=加
(ກະທົບ|ເນັ້ນ|ແນໃສ່|ຕຳ|ທຽບ) ໃສ່ => $1=+symbol
(START food) ໃສ່ (food|animal END) => $1=配
ໃສ່ (ຖົງ|ກ່ອງ|ແກັດ|ຕຸກ|ເປົາ) => $1=装
ໃສ່ (ສາຍນິລະໄພ|ສາຍແອວນິລະໄພ|ສາຍແອວ) => $1=系
ໃສ່ (ສູດ|ເບີ) => $1=穿
(HUMAN) ໃສ່ (ແລ້ວ? adj|ໄດ້|ບໍ່ໄດ້) => $1=穿
(ຕົກ|ລົ້ມ|ພັງ) ໃສ່ (NOMINAL) => $1=下来砸到+v
(start) ໃສ່ (ບໍ່ໄດ້|ໄດ້ FINAL|ບໍ່) => $1=穿
ຂີ່ => $1=坐+v
ຂີ່ (ລົດຈັກ|ລົດຖີບ|animal) => $1=骑
ຂັບ (ລົດຈັກ|ລົດຖີບ) => $1=骑
ຂຶ້ນ (vehicle|LOCATION|nature) => $1=上+v
(money|ລາຄາ !v*) ຂຶ້ນ => $1=涨+v
ຫຼິ້ນ (ກີຕາ|ກີຕ້າ|ເປຍໂນ) => $1=弹
ອ່ານ (ປຶ້ມ|ໜັງສືພິມ) => $1=看
ເສຍ (money|ເວລາ|ຄ່າ) => $1=花+v
(object|document|machine|money|vehicle|clothing !v*) ເສຍ (FINAL|ຢູ່|time) => $1=丢+v
ເສຍ (ຄ່າປັບໃໝ|ຄ່າປັບໄໝ|ພາສີ|ຄ່າທຳນຽມ) => $1=交+v
ເສຍ (ອາກອນ|ຄ່າ|money&!ເງິນ) => $1=交
ປ່ຽນ (GOODS|ຫ້ອງ) => $1=换
ສັ່ງ (EDIBLE|ອາຫານ|ຫຍັງ) => $1=点
ສັ່ງ (material|tool|machine|ສິນຄ້າ|ເຄື່ອງ) => $1=订
(material|tool|machine|ສິນຄ້າ|ເຄື່ອງ ANY*) ສັ່ງ => $1=订
ສັ່ງ (time|ລ່ວງໜ້າ|ໄວ້|ມາ) => $1=订
ສັ່ງ ໃຫ້ (HUMAN? v) => $1=吩咐
(ທີ່ HUMAN) ສັ່ງ (!NOUN) => $1=吩咐
ອອກ (document) => $1=开
(vehicle !v*) ອອກ (!NOUN) => $1=出发
(ເງິນເດືອນ ANY*) ອອກ => $1=发
ຂໍ (NOUN) => $1=要+v
ຕ້ອງການ (v) => $1=想+aux

# ຊື່ is "name", "be called" or "straight".
(NOMINAL|ນີ້|ນັ້ນ|time|start) ຊື່ (ວ່າ|ຫຍັງ|NOUN) => $1=叫+v
(ໃຫ້|ບໍ່) ຊື່ (FINAL) => $1+adj
(v OBJECT*) ຊື່&repeated|ຊື່ໆ (FINAL) => $1=而已+part

# Other words that a neighbour decides
(ອາກາດ !NOUN*) ເຢັນ => $1=凉快
(drink) ເຢັນ => $1=冰
(!num&!det&!n) ໂມງ => $1=手表+n+object
(v) ຂອງ (FINAL|v|prep) => $1=东西+n+object
(v|start) ຂອງ (taste|ດິບ|ມັນ|ເຢັນ|ໜັກ|ແພງ|ຖືກ|ດີ) => $1=东西+n+object
(start) ຂອງ (ໝົດ|ມາ|ຍັງ|ຊິ|ເພ|ເສຍ) => $1=东西+n+object
(PREVERB|ອັນນີ້|start) ຫຼຸດ (ໃຫ້|ໄດ້|ບໍ່ໄດ້|ແດ່|ອີກ) => $1=便宜
(object|tool|clothing|body|machine PREVERB*) ຫຼຸດ (FINAL|ຢູ່|ອອກ) => $1=掉
ຫຼຸດ (ໃຫ້|num|ໄດ້|ບໍ່ໄດ້) => $1=便宜
ບອກ (ວ່າ) => $1=说
(ທີ່ NOMINAL PREVERB*) ບອກ (!NOMINAL) => $1=说
(ລົມ|ຝົນ|ຝົນຕົກ|ແດດ|ສຽງ !NOUN*) ແຮງ|ໜັກ|ດັງ => $1=大+adj
(v&!ມີ&!ບໍ່ມີ&!ໃຊ້&!ໝົດ|medicine|drink) ແຮງ&n => $1=厉害+adj
(ຝົນ|ຫິມະ !NOUN*) ຕົກ => $1=下
(ເປີດ|ມອດ|ປິດ|ໄຕ້) ໄຟ => $1=灯
(ມີ|ບໍ່ມີ|ຕັດ|ຕໍ່|ໃຊ້|ກິນ|ເປືອງ|ປະຢັດ) ໄຟ (!ໄໝ້&!ລຸກ) => $1=电
ໄຟ (PREVERB* ຕັດ) => $1=电
(ເຮັດວຽກ|ວຽກ det?) ໜັກ => $1=辛苦
(ເຊົ່າ|ຊື້|ຂາຍ|ປຸກ|ສ້າງ) ເຮືອນ => $1=房子
ເຮືອນ (ທີ່|ຫຼັງ|adj) => $1=房子
(ເບີ|ຮັບ|ໄດ້ຮັບ|ຕູ້|ລົມ) ໂທລະສັບ => $1=电话
(ຂໍ|ຢຸດ) ພັກ => $1=休息
(event|ບຸນ ANY*) ພັກ => $1=放假
(n|start|prep|ຂອງ) ພັກ (organization|abstract|ປະຊາຊົນ) => $1=党
(ໄປ|ມາ|ນັ່ງ) ພັກ (ຢູ່ ບ່ອນຮົ່ມ|ຮົ່ມ|ກ້ອງ|ໃຕ້) => $1=休息
ເມົາ (vehicle) => $1=晕+v
(vehicle ANY?) ແລ່ນ => $1=行驶
ແລ່ນ (adj|motion|ໄດ້|ໜີ|num) => $1=跑
ຕໍ່ (!NOMINAL&!clf&!time) => $1=继续+adv+manner
(PREVERB|start|ໄປ|ມາ) ຕໍ່ (document) => $1=续+v
(ສາຍ|ສາຍໄຟ|ທໍ່ ANY*) ຕໍ່ (ໃສ່|ກັບ|ເຂົ້າ) => $1=接+v
ຕໍ່ (ສາຍ|ສາຍໄຟ|ທໍ່) => $1=接+v
(HUMAN|ຢ່າ) ຕໍ່ (ຫຼາຍ|ເກັ່ງ|ໄດ້|ບໍ່ໄດ້) => $1=还价+v
(ANY) ລະ|ດ້ວຍ (END) => $1=+part
(ຍັງ|ຍັງບໍ່ທັນ|ບໍ່ທັນ ANY*) ເທື່ອ (FINAL) => $1=+part
(num|ໜຶ່ງ) ເທື່ອ => $1=次+clf
(ຢາກ) ເປັນຫຍັງ => $1=当什么+v
(HUMAN) ເປັນຫຍັງ (FINAL|ບໍ່) => $1=怎么了+v
(!ຊິ&!ຈະ&!ຢາກ&!ຮູ້&!ວ່າ) ເປັນຫຍັງ (ບໍ່ end) => $1=有事+v
(ເຈົ້າ|ລາວ|HUMAN) ເປັນຫຍັງ ມາ (FINAL) => $1=怎么了+v
(ບໍ່ໄດ້) ເປັນຫຍັງ => $1=什么事+v
ທັງໝົດ (num|ເທົ່າໃດ|ມີ|ແມ່ນ|ລາຄາ) => $1=一共+adv
(start) ທຳອິດ => $1=首先+conj
(start) ສຸດທ້າຍ => $1+conj
(ກິນ|ທາ) ເບີ => $1=黄油
(clothing|start|ມີ|ເອົາ|ໃສ່) ເບີ (ໃຫຍ່|ນ້ອຍ) => $1=号
(start|clothing|ມີ|ມີແຕ່|ເອົາ|ໃສ່|ແຕ່|ເຫຼືອ) ເບີ (num&!digits) => $1=码+movable
(ໃສ່|ນຸ່ງ) ສູດ => $1=西装
(tool) ບາດ => $1=划伤
(v&!ແລກ&!ຮັບ&!ເປັນ&!ຈ່າຍ|START) ບາດ => $1=伤口+n
(tool|material|object) ບາດ (body|FINAL) => $1=划伤+v
(ໄປ|ມາ) ເອົາ (NOUN) => $1=取
(ຄົນ|ຜູ້|ບໍ່ໄດ້|ໃຜ) ເອົາ (FINAL) => $1=拿
(ໄປ|ມາ) ເອົາ (FINAL|time|ເອງ|ຕື່ມ|ອີກ) => $1=拿
(ເລືອກ|ຊື້|ຕັກ|ຢິບ|ຈັບ|ເກັບ|ຍ່າງ|ໄລ່) ເອົາ (ເອງ|FINAL) => $1=+symbol
ເອົາ (ຫຼາຍ FUTURE_MARKER|ຫຼຸດ|ກໍ) => $1=买
(ໄປ|ມາ|aux) ຂໍໂທດ => $1=道歉
(ເບິ່ງ) ດຸ => $1=+part
ແກ້ (clothing) => $1=脱
(clothing ANY*) ຂາດ => $1=破
ຂາດ (ໄປ? num) => $1=少了
(ນີ້|ນັ້ນ) ຂາດ (FINAL) => $1=破
(ເຊືອກ|ສາຍ|ສາຍໄຟ|ສາຍພານ|ໂສ້|ລວດ|ຂົວ|ທາງ ANY*) ຂາດ (FINAL) => $1=断
(ບ່ອນ|ຫ້ອງ|ໄຟ) ແຈ້ງ => $1=亮
(ສາຍຄໍ|ແຫວນ|ຕຸ້ມຫູ|ກ້ອງແຂນ|ສາຍແຂນ|ຫຼຽນ|ເຄື່ອງ) ເງິນ => $1=银
ຄຳ (ວ່າ|ນີ້|ນັ້ນ|ໃດ) => $1=词+n
(ສາຍຄໍ|ແຫວນ|ຕຸ້ມຫູ|ສາຍແຂນ|ຮ້ານ|ລາຄາ|ຊື້|ຂາຍ|ຂຸດ|ແຮ່) ຄຳ => $1=黄金
ບ້ານ (unknown|name|ໃດ) => $1=村
(num|ແຕ່ລະ|ທຸກ|ໝົດ|ທົ່ວ) ບ້ານ => $1=村
ບ້ານ (ນີ້|ນັ້ນ|ໃກ້ຄຽງ) => $1=村
(ໜັງ|ລະຄອນ|ນິທານ) ເລື່ອງ => $1+clf
ເກັ່ງ (NOUN) => $1=擅长+v
(ບໍ່|ບໍ່ຄ່ອຍ) ເກັ່ງ (ໃນ) => $1=擅长+v
ຟ້າວ (v) => $1=赶快+adv
ຟ້າວ (ແດ່|ແນ່) => $1=快+adj
ຖ້ວຍ|ຈອກ|ຈານ|ຖົງ|ກ່ອງ (clf&!MEASURE) => $1+n
(ເຈົ້າ|ຂ້ອຍ|HUMAN) ສະບາຍດີ (ບໍ່|ຢູ່) => $1=好+adj
(ຂ້ອຍ|kin|ລາວ|ເພິ່ນ|ກໍ|ທຸກຄົນ) ສະບາຍດີ (!ບໍ່) => $1=很好+adj+merged
(ຂຽນ|ເວົ້າ OBJECT*) ເປັນ (language) => $1=用+prep
(START) ເປັນ (ມາ|ແຕ່|ດົນ|ດົນປານໃດ) => $1=病+v
ເປັນ ແບບນີ້|ແນວນີ້ => @2+v
(HUMAN) ເປັນ (ຄືກັນ) => $1=这样
(ເຈັບ|ປວດ) ເປັນ ບາດ => $2=一阵一阵地+adv+manner
(ເຄີຍ) ເປັນ (role) => $1=当
ສົ່ງ (ອີເມວ|ຂໍ້ຄວາມ|ຮູບ|ຂໍ້ມູນ|ໄຟລ໌) => $1=发
ສົ່ງ (ຈົດໝາຍ|ພັດສະດຸ|ເງິນ) => $1=寄
(ໄປ|ມາ) ສົ່ງ (END) => $1=送你
(document|ຂໍ້ຄວາມ|ຮູບ ANY*) ສົ່ງ (ໃຫ້) => $1=发
ຈັດ (ງານ|event) => $1=举办
(event|ງານ ANY*) ຈັດ => $1=举行
(ມີ) ປະຊຸມ => $1=会议+n
ເກີດ (event|abstract|nature) => $1=发生+v
ເກີດ (kin) => $1=生
(!num&!n) ດອກ (end) => $1=+part
(money ANY*) ຄິດ => $1=算
ຄິດ (money|ລາຄາ|ເປັນ|ເທົ່າໃດ) => $1=算
ຄິດ (num|MEASURE) => $1=算
ຄິດ (ໃຫ້) => $1=算
(v ANY*) ແນ່ນອນ (FINAL) => $1=一定+adv+manner
(v) ຕໍ່ໄປ (FINAL) => $1=继续+adv+manner
(v&!motion&!mental&!ຂໍ&!ໃຫ້&!ລອງ&!ຊ່ວຍ&!ມີ OBJECT*) ເບິ່ງ (FINAL|ກ່ອນ) => $1=看看+symbol
(ຂາຍ|ຊື້|ເຊົ່າ) ດິນ => $1=地
(start) ອຸ່ນ (NOUN|ໃຫ້) => $1=加热
(ດີໃຈ|ຍິນດີ ANY*) ຮູ້ => $1=认识
ຂໍໃຫ້ (!HUMAN) => $1=祝你
ຂໍໃຫ້ (HUMAN? PREVERB* ACTION&!WISHED_ACTION) => $1=请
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
(ສຽງ|machine|ເພງ ANY*) ດັງ (ໂພດ|ຫຼາຍ|ເກີນໄປ) => $1=吵+adj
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
ຮັບ (ທັງ|ແຕ່? money) => $1=收
(ຍັງ|ບໍ່|ກຳລັງ|ຢາກ|organization) ຮັບ (ຄົນ|ຄົນງານ|ກຳມະກອນ|ພະນັກງານ) => $1=招
ຮັບ ຄືນ => $2=退货+v
(ຢູ່ນີ້|LOCATION) ຮັບ (ຄົນງານ|ກຳມະກອນ|ພະນັກງານ) => $1=招
ຮັບ (HUMAN ເຂົ້າ ເຮັດວຽກ) => $1=录用
ວາງ (money) => $1=交
ຈັກ (!~clf&!num&!n&!ໃຜ&!ໜ້ອຍ) => $1=机器+n
ຈັກ (ໜ່ວຍ ນີ້|ນັ້ນ) => $1=机器+n
(ລະຫັດ|ລະຫັດຜ່ານ|ມີ|ບໍ່ມີ|ໃຊ້|ສັນຍານ) ໄວໄຟ => $1=无线网
(ລ້ຽງ|ຊີ້ນ|ຂົນ) ແກະ => $1+n
(ເລກ|ເບີ) ສູນ => $1+num
ຕັດ (!ຜົມ&!ຜ້າ&!ເລັບ&!ເຈ້ຍ&!plant) => $1=切
ຕັດ (money) => $1=扣
ຕັດ (ນ້ຳ) => $1=停
(ໄຟ PREVERB*) ຕັດ => $1=断
ຕັດ (ໄຟ) => $1=断
(ໄປ|ມາ|ສົ່ງ|ຂົນສົ່ງ|ເດີນທາງ) ທາງ (vehicle) => $1=坐+prep
(ຮຽນ|ຮຽນເອງ|ຊື້|ສັ່ງ|ຈ່າຍ|ໂອນ|ສົ່ງ|ລົມ|ຕິດຕໍ່|ຈອງ OBJECT*) ທາງ (ໂທລະສັບ|ອິນເຕີເນັດ|ເນັດ|ອອນລາຍ|ວີແຊັດ|ອີເມວ|ແອັບ|ເຟສ|ເຟສບຸກ|ວອດແອັບ|ທະນາຄານ|ໄປສະນີ) => $1=通过+prep
ເມືອ (LOCATION) => $1=回
ໄປ (ທາງນີ້|ທາງນັ້ນ|ທາງໃດ|ທາງອື່ນ|ທາງຊ້າຍ|ທາງຂວາ) => $1=走
(start) ໄປ (vehicle&!ລົດຈັກ adj) => $1=坐
ບາງ (n|clf) => $1=有些+det
(material|ໃຊ້|ເອົາ|ຂົນ|ຕັກ|ແກ່|ຊື້|ຮ່ອນ|ປະສົມ|start conj|ກັບ?) ຊາຍ => $1=沙子
ຊາຍ (ແລະ|ຫຼື? ຍິງ|ຄົນ|ໜຸ່ມ) => $1=男
(v OBJECT*) ແກ່ (HUMAN|organization) => $1+prep
ແກ່ (FINAL|ຫຼາຍ) => $1=老+adj
ນາງ (PREVERB|speech|mental|ໄດ້|end|ກໍ) => $1=她+pron+person
(ທີມ|ແຂ່ງ|ແຂ່ງຂັນ|ຫຼິ້ນ|ການແຂ່ງຂັນ ANY*) ແພ້ => $1=输
ພົບ (ວ່າ) => $1=发现
ສັນຍາ (ວ່າ) => $1+v
ຊາວ (name) => $1=人+n
(ເຂົ້າ|ເຂົ້າໄປ|ເຂົ້າມາ|ກ້າວ|ກັບ|ກັບຄືນ|ນຳ) ສູ່ => $1=+symbol
ເຮັດ (NOUN ຂອງ? PERSONAL? ແຕກ|ເພ|ເສຍ|ເປື້ອນ|ຫັກ|ຂາດ|ຕົກ|ປຽກ) => $1=把+closed+movable
ການ|ຄວາມ (!end) => $1=+n
(ກໍ|FUTURE_MARKER|ຈຶ່ງ|ໃກ້ຊິ|ໃກ້ຈະ|ເກືອບ|ຕ້ອງ) ແລ້ວ (FINAL|ບໍ່|time|ພາຍໃນ|ກ່ອນ) => $1=做完+v
(ເຮັດ) ແລ້ວ (ໄວ|ຊ້າ|ກ່ອນ|time) => $1=完+v+movable
(ຄືຊິ|FUTURE_MARKER|ຢ້ານ) ບໍ່ ແລ້ວ (END) => $1=做不+closed $2=完+v
(HUMAN) ບໍ່ ເສຍ (END) => $1=不用 $2=付钱+v
ບໍ່ ຕ່າງກັນ ຫຼາຍ|ປານໃດ => @2=差不多+adj+merged
ຕ່ຳ (ດ້ວຍມື|ເອງ|ຜ້າ|clothing|material) => $1=织
(place PREVERB*) ເປີດ (ແຕ່|ຮອດ|ທຸກມື້|ຕະຫຼອດ) => $1=营业
(ຮ້ານ|ຕະຫຼາດ|ທະນາຄານ|ຫ້ອງການ|ຮ້ານອາຫານ|ຮ້ານຂາຍຢາ PREVERB*) ປິດ (!NOUN) => $1=关门
(ມັນ|ນັ່ງຮ້ານ|object|plant|place|material PREVERB*) ລົ້ມ => $1=倒
ລາ (num? ມື້|ອາທິດ|ເດືອນ) => $1=请假
(ຂໍ) ລາ (time|FINAL|ໄດ້) => $1=请假
(PERSONAL PREVERB*) ລາ (ແລ້ວ|ໄວ້|time) => $1=请假
ຕົກລົງ (ມາຈາກ|ຈາກ|ມາ|ໄປ|LOCATION|nature|ໃສ່) => $1=掉下来+v
(HUMAN|PREVERB) ຕົກລົງ&intj => $1=同意+v
(START) ຕົກລົງ (END|ເອົາ|PERSONAL) => $1=好的+intj
ສັກ ຢາ (num ເຂັມ) => $1=打
(num) ເຂັມ => $1+clf+unit
ລະລາຍ (ໃສ່|ໃນ|ກັບ? ນ້ຳ|drink) => $1=溶
ປວດ => $1=疼
ງົດ (EDIBLE|ຂອງ|ກິນ) => $1=忌
ເຊົາ|ຢຸດ (ACTION&!ກ່ອນ) => $1=停止
(ເຈັບ|ປວດ|ໄຂ້|ໄອ|symptom ANY*) ເຊົາ (FINAL) => $1=好
(!neg) ເຊົາ (ເຈັບ|ປວດ|ຄັນ|symptom FINAL|ບໍ່) => $1=不+adv
(ຍັງ ບໍ່) ເຊົາ (END) => $1=好
(ຝົນ|ຝົນຕົກ ANY*) ເຊົາ => $1=停
(EDIBLE|ອາຫານ ANY*) ແຕ່ງ => $1=做
ແຕ່ງ (EDIBLE) => $1=做
(HUMAN&!wh PREVERB*) ແຕ່ງ (ແລ້ວ|ກັບ|ກັນ|end) => $1=结婚
ຝາກ (HUMAN v) => $1=托
(ຊື້|ເອົາ ANY* ມາ|ໄປ) ຝາກ => $1=送给
ຝາກ (ກະເປົາ|object ໄວ້) => $1=寄存
ເລື່ອນ (!time&!ໄປ&!ເປັນ&!event&!ນັດ NOUN|loc) => $1=挪
ຮູ້ຈັກ (ວິທີ|ທາງ|ວ່າ) => $1=知道
ມັກ (ຖືກ|symptom|ລືມ|ເພ|ມາຊ້າ|ເປັນ) => $1=常常+adv
(ຖືກ&closed NOMINAL*) ຮ້າຍ => $1=骂+v
ຮ້າຍ (HUMAN|ໃຫ້) => $1=骂+v
ນອນ (ຫຼິ້ນ|ຫຼິ້ນໂທລະສັບ|ເບິ່ງ|ອ່ານ|ຟັງ) => $1=躺着
ນັ່ງ (ຖ້າ|ລໍຖ້າ|ກິນ|ເບິ່ງ|ລົມ|ຫຼິ້ນ) => $1=坐着
ຢືນ (ຖ້າ|ລໍຖ້າ|ກິນ|ເບິ່ງ|ລົມ) => $1=站着
(v&!ມີ&!ບໍ່ມີ|ໄດ້ NOUN) ເພີ່ມ (FINAL|ບໍ່) => $1=多+adv+manner
(ຊື້|ເອົາ|ຈ່າຍ|ສັ່ງ|ໄດ້|ໃຫ້) ມາ? ເພີ່ມ (FINAL|ບໍ່|num) => $2=多+adv+manner
(ຢາ|ຕາ|ຫູ) ເບື້ອງ|ຂ້າງ (ລະ) => $1=边+clf
(FUTURE_MARKER|ມັນ|fruit|body) ຊ້ຳ (FINAL) => $1=碰伤
(HUMAN PREVERB*) ຄື (kin) => $1=像+v
ຄວາມຜິດ (ຂອງ? PERSONAL) => $1=错
(ເດັກ|ເດັກນ້ອຍ|ລູກ|ອາຍຸ|ລູກຫຼ້າ|ລູກກົກ|ລູກຊາຍ|ລູກສາວ PERSONAL|ຫາກໍ|ໄດ້|ຕ່ຳ|ກວ່າ|ເກີນ|ບໍ່|ຮອດ|ເຖິງ* num) ປີ => $1=岁+clf+unit
(adj) ສຸດ&!repeated (FINAL) => $1=最+adv+degree
(adj) ສຸດ&repeated (FINAL) => $1=极了+closed
(ລາຄາ det?) ສຸດ (FINAL) => $1=最低+adj+merged
ນ້ຳຖ້ວມ (place|nature) => $1=洪水淹了+v
(ຊື້) ສອງ (ແຖມ) => $1=二
ຕາມ => $1=按+prep
ຕາມ (HUMAN|vehicle|ປ້າຍ|ປ້າຍບອກທາງ) => $1=跟着
ຕາມ (place|nature) => $1=沿着
ຕາມ (body) => $1=在
(ໄຂ້ PREVERB*) ລົງ => $1=退
(ລາຄາ|money|ຄວາມດັນ|ອຸນຫະພູມ|ນ້ຳໜັກ PREVERB*) ລົງ => $1=降
(ຊື້|ເອົາ|ກິນ|ດື່ມ|ໃຊ້|ກິນເຫຼົ້າ|ເຮັດ|ສັ່ງ NOUN?) ຫຼາຍ (v|FUTURE_MARKER|ກໍ|ບໍ່) => $1+movable
(!mental&!speech&!ລືມ&!ມີ&!ບໍ່ມີ&!ໃຊ້&!ເສຍ&!ຫາ&!ປະຢັດ&!ຮອດ&!ກຳນົດ&!ປ່ຽນ&!ໃຫ້&!ຂໍ&!ຫຍໍ້&!ຕ້ອງການ&!ແມ່ນ&!ເປັນ&!det) ເວລາ (v|adj&!ຫຼາຍ&!ໜ້ອຍ&!ດົນ&!ຫວ່າງ|PERSONAL) => $1=的时候+loc
ຍາມ (v&!ມີ|PERSONAL) => $1=的时候+loc
(HUMAN|PREVERB) ຍາມ (place|vehicle|material) => $1=看守+v
(PREDICATE OBJECT*) ຈົນ (CHANGE_OF_STATE|adj|ພັງ|ໝົດ FINAL) => $1=得+symbol
(PREDICATE|ຖືກ OBJECT*) ຈົນ (NOMINAL|neg? v) => $1=以致
(PERSONAL|ຄອບຄົວ PREVERB*) ທຸກ|ຈົນ (FINAL|ຫຼາຍ) => $1=穷+adj
ຫາຍ (ໄວ|ໄວໆ|ດີ|ແລ້ວ? ບໍ່) => $1=康复+v
(symptom|disease|ບາດ|ບາດແຜ ANY*) ຫາຍ => $1=好+v
(ມີ|ລະວັງ|ຈັບ|ແຕະ|ເຫັນ|ພົບ|ພໍ້|ເກັບ|ກູ້|ຢຽບ|ກວດຫາ) ລະເບີດ => $1=炸弹+n
ຮັກສາ (HUMAN|ILLNESS) => $1=治疗
(ຫ້າມ|ຢ່າ|ຖືກ) ຍິງ => $1+v
ປັບ (HUMAN|num|ເງິນ) => $1=罚
(HUMAN|PREVERB) ຫົວ (FINAL|PERSONAL|ຫຍັງ) => $1=笑+v
(place|material|ພື້ນ PREVERB*) ພຽງ (FINAL|ດີ|ບໍ່) => $1=平+adj
ຈັບ (ສາຍໄຟ|machine|ລະເບີດ) => $1=碰
ຈັບ (object|tool ໄວ້) => $1=扶
ຈອດ (material) => $1=焊
ຖອດ (object|machine|tool) => $1=拆
ຜ່າ (ANY* ອອກ) => $1=切
ເກັບ (fruit|ຜັກ|ເຫັດ|ດອກໄມ້) => $1=摘
(fruit ANY*) ເກັບ => $1=摘
ປ່ອຍ (ນ້ຳ|ນ້ຳເສຍ|ຄວັນ) => $1=排放
ປ່ອຍ (ໃຫ້) => $1=+symbol
ຈູດ (ໝາກກະໂພກ|ບັ້ງໄຟ|ຂີ້ເຫຍື້ອ|ປ່າ) => $1=烧
ຈູດ ບໍ່ ຕິດ => $1=点+v $2 $3=着+closed
ອາກາດ (ບໍລິສຸດ|ສົດຊື່ນ|ຖ່າຍເທ|ເປັນພິດ) => $1=空气
(ໄດ້|ຮັບ|ໄດ້ຮັບ|ໄດ້ຍິນ|ແຈ້ງ|ບອກ|ມີ|ຖ້າ|ລໍຖ້າ) ຂ່າວ => $1=消息
(ສົ່ງ|ຂໍ|ເບິ່ງ|ເກັບ|ເອົາ) ຕົວຢ່າງ => $1=样品
(start) ປົກກະຕິ (NOMINAL|v) => $1=平时+adv+sentence
(v OBJECT*) ແລ້ວແຕ່ (ACTION OBJECT* ບໍ່ໄດ້|ບໍ່) => $1=了，但是+conj
(v OBJECT*) ແລ້ວແຕ່ (NOMINAL? neg|ຍັງ) => $1=了，但是+conj
(ໃນ|ຢູ່ໃນ|ຕາມ) ໃບ (!det&!ໄມ້) => $1=单子+n+document
ຝາກເຄື່ອງ (ໄວ້) => $1=寄存东西
ເອົາໄວ້ (ACTION|ເບິ່ງ) => $1=留着
(ມີ|ມີແຕ່) ນ້ອງ (num) => $1=弟弟妹妹
ໄດ້ (ຜົວ) => $1=嫁了+v
ໄດ້ (ເມຍ) => $1=娶了+v
ໄດ້ (ລູກ|ລູກຊາຍ|ລູກສາວ) => $1=生了+v
ໄດ້ (ກິ່ນໄໝ້) => $1=闻到+v
(HUMAN) ໃຊ້ (PERSONAL ໄປ|ມາ|ໃຫ້) => $1=叫
(ບໍ່ adj) ປານ (NOMINAL|time) => $1+prep
(ຖ້າ PERSONAL?) ເຈັບ (ຢູ່ place) => $1=受伤
ຂັບລົດ ຈັກ (!~clf) => $1=骑 $2=摩托车+n+vehicle
(start) ອີກ (num ຄົນ|ອັນ|ໂຕ|ໜ່ວຍ PREDICATE|PREVERB) => $1=另外+closed
(ຂຶ້ນ|ປີນ|ຢຽບ|ຈັບ|ພາດ|ເອົາ|ຍົກ) ຂັ້ນໄດ (ມາ|ໄປ|ໄວ້|ໃຫ້) => $1=梯子
ຂັ້ນໄດ (det? ສັ້ນ|ຍາວ|ຫັກ) => $1=梯子
(num MEASURE) ປາຍ (FINAL) => $1=多+closed
(ໃຊ້|ໃສ່|ປ່ຽນ|ສາກ) ຖ່ານ (num|FINAL) => $1=电池
ເຄື່ອງ (ນີ້|ນັ້ນ ໃຊ້|ເພ|ເປີດ) => $1=机器
(ສັກຢາ|ຢາ|ວັກຊີນ|ສັກວັກຊີນ) ກັນ (disease|animal) => $1=预防+v
(start) ຊອງ (colour) => $1=袋子
(ແວ່|ໄປ|ເຂົ້າ|ຮອດ|ຢູ່|ຫາ) ປ້ຳ => $1=加油站+n+place
(HUMAN|ແຕ່|ແລະ) ໃຫຍ່ (ຢູ່ LOCATION|ໃສ) => $1=长大+v
(ກ່ອນ|ຫຼັງ|ຮອດ|ຈົນ) ມືດ|ຄ່ຳ => $1=天黑+time
(start) ຄອບຄົວ (PERSONAL ຢູ່|ສະບາຍດີ|ມາ|ໄປ) => $1=家人
(ຊື້|ຂາຍ ມາ|ໄປ) ເທົ່າໃດ (FINAL) => $1=多少钱
(ທັງ NOMINAL) ທັງ (NOMINAL) => $1=和+conj+merged
ເລື້ອຍ => $1=经常
(ນ້ຳ|ຊາຍ|ດິນຊາຍ|ຊ່ວຍ|ຊ່ວຍກັນ|ຖັງ|ບັ້ງ|ບັ້ງດັບເພີງ ກັນ?) ມອດໄຟ => $1=灭火
(PERSONAL) ຂໍ້ແນະນຳ (PERSONAL|ໃຫ້|ວ່າ) => $1=介绍+v
ຜູ້ດຽວ => $1=一个人
(ມີ kin) ຜູ້ດຽວ|ຄົນດຽວ (FINAL) => $1=一个+det
(ຮຽນ ຢູ່?) ຊັ້ນ ໃດ => $2=几 @1=年级+n
(ບໍ່) ກ່ຽວກັບ (PERSONAL) => $1=关+v
ສົ່ງຄືນ (ໃຫ້) => $1=还
(num) ຊັງ => $1=厘米+clf+unit
(num ~clf) ຂຶ້ນໄປ => $1=以上+symbol
(ໃຫ້|ມີ|ເອີ້ນ|ແຈ້ງ|ບອກ|start) ຍາດ (v|FINAL) => $1=家属+n+kin
ພິມ (ມາ|ໄປ|ໃສ່|ຂໍ້ຄວາມ|ເອົາ) => $1=打字
(ເວົ້າ|ອ່ານ|ຂຽນ|ຟັງ) ຈີນ => $1=中文+name+language
ອັນ (ທີ່) => $1=东西+n+object
ຫັກ (money|num|ຈາກ|ອອກຈາກ) => $1=扣+v+merged
(time|ໜ້າ ຈຶ່ງ|ຄ່ອຍ) ຫັກ => $1=扣+v+merged
ຫັກ (ເຄິ່ງ) => $1=掰成+v+merged
(HUMAN PREVERB*) ປະ ກັນ => $1=离婚+v
ເລີກ (ໄວ|ຊ້າ|ຈັກ|time|num) => $1=下班+v+motion
ເລີກ&motion ໄວ => $2=早+adv $1
(start) ແບບນີ້ (NOMINAL|neg|ໝົດ|ມີ|ແພງ) => $1=这种+pron
(ບໍ່ ແມ່ນ) ໃຫ້ (ກິນ|ທາ|ດື່ມ) => $1=用来+closed
(ມີ|ບໍ່ມີ) NOUN ເພີ່ມ (FINAL|ບໍ່) => $2=额外的 @1
(ແຕ່ PERSONAL) ຍັງ (END) => $1=还没有
ເຄິ່ງ ດຽວ => $1=一半+n
(num&!digits) ດຽວ => $1=+symbol
(n) ແຜງ (ລະ) => $1=盘+clf+container
(ກິນ|ກິນຢາ|ດື່ມ OBJECT|det*) ພ້ອມກັບ (NOUN) => $1=同时跟+prep
ມື້ (ທຳອິດ|ຕໍ່ໄປ|ທີ) => $1=天
(CONDITIONAL PERSONAL?) ຊື້|ເອົາ ໝົດ (FINAL) => 全+adv $1
(v) ໃໝ່&repeated (FINAL) => $1=刚+adv+manner
ທົນ (ໄດ້|ບໍ່ໄດ້|ໄຫວ|ເອົາ|ໜ້ອຍໜຶ່ງ) => $1=忍
(start) ຍ່ຽວ (ສີ|ມີ|ເປັນ) => $1=尿+n+body
ລຸກ (ບໍ່ໄດ້) => $1=起来
(ບໍ່ໄດ້|ລືມ) ເອົາ (ເງິນທອນ) => $1=拿
vehicle ຖ້ຽວ ເຊົ້າ => $3 $2=班 @1

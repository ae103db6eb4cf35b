# Chooses the Chinese for a Lao word from its context. A later rule overrides an earlier one.

GOODS = EDIBLE|clothing|object|tool|machine|material|vehicle|money|document|medicine
SUBJECT_START = start|conj|time|adv&sentence

== lo-zh senses
(START) ແມ່ນ|ເຈົ້າ|ໂດຍ (END) => $1=是的+intj

# ລາວ is "he" or "Laos".
(EDIBLE|ຄົນ|ເພງ|ເງິນ|ວັດທະນະທຳ|ລັດຖະບານ|ປະຊາຊົນ|ປີໃໝ່|ສາວ|ໜັງສື|ຊາວ|ປະເພນີ|ປະຫວັດສາດ|ເສດຖະກິດ|ກຳມະກອນ|ແຮງງານ|ນັກສຶກສາ|ສິນຄ້າ|ເມືອງ|ແບບ) ລາວ (!PREVERB&!mental) => $1=老挝+name+country
(ໄປ|ມາ|ຢູ່|ຮອດ|ທ່ຽວ|ໄປທ່ຽວ|ໃນ|ມາຈາກ|ເຂົ້າ|ທົ່ວ|ມາຮອດ|ອອກຈາກ|ແຫ່ງ) ລາວ => $1=老挝+name+country
(loc|nature|ນະຄອນຫຼວງ|ພາກເໜືອ|ພາກໃຕ້|ເສດຖະກິດ|ວັດທະນະທຳ|ປະເພນີ|ອາກາດ ຂອງ) ລາວ => $1=老挝+name+country
(country conj|-|ກັບ) ລາວ => $1=老挝+name+country
ລາວ (conj|-|ກັບ? country) => $1=老挝+name+country

# ຖືກ is "cheap", "correct" or the passive marker.
ຖືກ => $1=对+adj
(GOODS|ລາຄາ|ເຄື່ອງ|ອັນນີ້|ອັນນັ້ນ|ອັນ|ອັນໃດ|ຂາຍ|ຊື້|ຮ້ານ|ຫ້ອງ|ໂຮງແຮມ|ແຊບ|ຕະຫຼາດ ANY*) ຖືກ => $1=便宜+adj
ຖືກ (ກວ່າ|ຫຼາຍ|ທີ່ສຸດ|ແທ້) => $1=便宜+adj
ຖືກ (NOMINAL* v) => $1=被+closed

# ຄືນ is "night", "give back" or "again".
(v OBJECT*) ຄືນ => $1=回+v
(speech|ກວດ|ເຮັດ|ຂຽນ|ນັບ|ອ່ານ|ໄລ່ OBJECT*) ຄືນ => $1=重新+adv+manner
(ເອົາ|ສົ່ງ|aux OBJECT*) ຄືນ => $1=还+v
ຄືນ (GOODS|ຫ້ອງ) => $1=退+v
(num|ທຸກ) ຄືນ => $1=晚+clf+duration
ຄືນ (ລະ|ໜຶ່ງ|ດຽວ) => $1=晚+clf+duration

# ລົມ is "wind" or "talk".
(HUMAN|PREVERB|ມາ|ໄປ|ມັກ|ຂໍ) ລົມ => $1=聊+v+speech
ລົມ (ກັບ|ນຳ|ກັນ|ເລື່ອງ) => $1=聊+v+speech

# ເຂົ້າ is "rice" or "enter".
ເຂົ້າ (LOCATION|ໄປ|ມາ|ໄດ້|ບໍ່ໄດ້) => $1=进+v+motion
(ກິນ|ແຕ່ງ|ຫຸງ|ຕື່ມ|ເອົາ|ຂໍ) ເຂົ້າ => $1=饭+n+food
(ປູກ|ກ່ຽວ) ເຂົ້າ => $1=水稻+n+plant
(ຊື້|ຂາຍ|ລາຄາ|ສົ່ງອອກ) ເຂົ້າ => $1=大米+n+food

# ກັບ is "with", "return" or a box.
(SUBJECT_START|PREVERB|PERSONAL|ເດີນທາງ|ບິນ|ສົ່ງ) ກັບ (LOCATION) => $1=回+v+motion
(!num) ກັບ (FINAL|time|adv|ກ່ອນ|ໄດ້|ຈັກ|ມື້|ວັນທີ|adj) => $1=回去+v+motion
(SUBJECT_START NOMINAL+) ກັບ&prep (NOMINAL) => $1=和+conj
(GOODS num? clf?) ກັບ&prep (GOODS) => $1=和+conj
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
(time|num|clf|LOCATION|ນີ້) ຫາ|ເຖິງ (time|num|LOCATION|ວັນທີ) => $1=到+prep
(SUBJECT_START) ເຖິງ (ANY* ແຕ່|ກໍ|ກໍ່) => $1=虽然+conj
(start) ຄັນ (PERSONAL|PREVERB|v) => $1=如果+conj
(start) ພໍ (PERSONAL? v) => $1=一+adv

# ຢູ່ is "at", "stay" or the continuous aspect.
ຢູ່ (NOMINAL|loc|ນີ້|ນັ້ນ|~loc) => $1=在+prep
ຢູ່ (!NOMINAL&!~loc&!det) => $1=在+v
ຢູ່ (ກັບ|ນຳ|ນຳກັນ|ຄົນດຽວ|num|ດົນ|ດົນປານໃດ|ໄດ້) => $1=住+v
(ຢູ່|ມາ|ໄປ|ຈາກ|ແຕ່|ຮອດ|ໄວ້|ໃກ້|ແຖວ) ນີ້ => $1=这里+pron+place
(ຢູ່|ມາ|ໄປ|ຮອດ|ໄວ້|ໃກ້|ແຖວ) ນັ້ນ => $1=那里+pron+place

# Position words that are also nouns or adjectives
(prep|start|v&!ລ້າງ|n) ໜ້າ (LOCATION|ປະຕູ) => $1=前面+loc
(prep|start|v&!ເຈັບ) ຫຼັງ (LOCATION|ປະຕູ|vehicle|object) => $1=后面+loc
(ເຈັບ|ປວດ) ຫຼັງ => $1=背+n+body
(ຢູ່|start) ໃກ້ (ກັບ? NOMINAL) => $1=附近+loc
ໃຕ້ (n) => $1=下面+loc

# Verbs that their object decides
ກິນ (drink|ແກງ) => $1=喝
ໃສ່ => $1=放+v
ໃສ່ (clothing) => $1=穿
ໃສ່ (ໝວກ|ໝວກກັນກະທົບ|ໝວກນິລະໄພ|ແວ່ນຕາ|ຖົງມື|ຜ້າປິດປາກ|ຜ້າອັດປາກ|ໜ້າກາກ|ແຫວນ|ໂມງ|ສາຍຄໍ) => $1=戴
(clothing|ລອງ !NOUN*) ໃສ່ (!NOUN) => $1=穿
ຂີ່ => $1=坐+v
ຂີ່ (ລົດຈັກ|ລົດຖີບ|animal) => $1=骑
ຂຶ້ນ (vehicle|LOCATION|nature) => $1=上+v
(money|ລາຄາ !v*) ຂຶ້ນ => $1=涨+v
ຫຼິ້ນ (ກິລາ) => $1=做
ຫຼິ້ນ (ກີຕາ|ກີຕ້າ|ເປຍໂນ) => $1=弹
ອ່ານ (ປຶ້ມ|ໜັງສືພິມ) => $1=看
ເສຍ (money|ເວລາ|ຄ່າ) => $1=花+v
(object|document|machine|money|vehicle|clothing !v*) ເສຍ (FINAL|ຢູ່|time) => $1=丢+v
ປ່ຽນ (GOODS|ຫ້ອງ) => $1=换
ສັ່ງ (EDIBLE|ອາຫານ|ຫຍັງ) => $1=点
ອອກ (document) => $1=开
(vehicle !v*) ອອກ (!NOUN) => $1=出发
ຂໍ (NOUN) => $1=要+v
(ໄປ|ມາ) ຫາ (HUMAN) => $1=找+v
ຕ້ອງການ (v) => $1=想+aux

# ຊື່ is "name", "be called" or "straight".
(NOMINAL|ນີ້|start) ຊື່ (ວ່າ|ຫຍັງ|NOUN) => $1=叫+v
(ໄປ|ຍ່າງ|ຂັບ) ຊື່ (!NOMINAL) => $1=一直+adv+manner
(ອາກາດ !NOUN*) ເຢັນ => $1=凉快
(drink) ເຢັນ => $1=冰
(!num&!det&!n) ໂມງ => $1=手表+n+object
(v) ຂອງ (FINAL|v|prep) => $1=东西+n+object
(neg ANY*) ດອກ (end) => $1=+part

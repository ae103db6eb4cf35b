# Sets that several rule families use, and the features that words have from the start.

ANY = !start&!end
START = start&!embedded
END = end&!embedded
FINAL = end|part
NOUN = n|name|foreign|unknown
NOMINAL = NOUN|pron
PREDICATE = v|adj|aux
LEXICAL_VERB = v&!是&!有&!ມີ&!ແມ່ນ&!ເປັນ
ACTION = LEXICAL_VERB&!mental
PREVERB = aux|adv&!degree&!manner&!sentence
ADJUNCT = pp|adv&manner
# What can follow a verb without starting another verb phrase.
OBJECT = NOMINAL|quantity|num|det|loc|symbol
# What can follow a verb inside its verb phrase.
TAIL = OBJECT|v&!neg|adj|pp|time|adv&manner|adv&degree

PERSONAL = pron&person
HUMAN = person|kin|role
LOCATION = place|town|country|organization|located|loc
EDIBLE = food|fruit|drink
ILLNESS = symptom|disease
DURATION = quantity&duration
MEASURE = unit|currency|duration|container
ONE = 一|1|ໜຶ່ງ|ນຶ່ງ
# Nouns that a verb before them modifies: 登机手续.
VERBAL_HEAD = 手续|用品|时间|方式|方法|地点|人员|费用|费|设备|工具|材料|记录|报告|情况|经验|计划|中心|公司|合同|许可|标准|能力|条件|过程|结果|日期|地址|速度|率|者|处|室|区|单|机|站|项目|活动|服务|系统|技术|政策|协议|机构|部门|水平|目标
BEFORE = 前|之前|以前
AFTER = 后|之后|以后
CHANGE_OF_STATE = ເສຍ|ເພ|ຕາຍ|ແຕກ|ຫັກ|ຂາດ&adj
FUTURE_MARKER = ຊິ|ຈະ|ສິ
CONDITIONAL = ຖ້າ&conj|ຖ້າວ່າ|ຖ້າຫາກ|ຖ້າຫາກວ່າ|ຄັນ&conj|ຄັນວ່າ
AMOUNT = num|quantity&currency

== zh-lo features
不|没|没有|还没|未|别|先别|不要|勿|请勿|从不|不太|不用|不必|不许|不准 => $1+neg
什么|啥|谁|哪|哪个|哪些|哪里|哪儿|哪边|什么时候|啥时候|为什么|怎么|怎样|如何|怎么样|什么样|多少|几|多久|多长时间|哪天 => $1+wh
我|你|您|他|她|我们|咱们|咱|你们|他们|她们|我俩|他俩|大家|大伙|自己|谁 => $1+pron+person
这里|那里|这儿|那儿|哪里|哪儿|这边|那边|哪边 => $1+pron+place

== lo-zh features
ບໍ່|ບໍ່ໄດ້|ບໍ່ມີ|ບໍ່ທັນ|ຍັງບໍ່ທັນ|ບໍ່ຄ່ອຍ|ບໍ່ຕ້ອງ|ບໍ່ເຄີຍ|ຢ່າ|ຢ່າຟ້າວ|ຢ່າຫາກໍ|ຫ້າມ => $1+neg
ຫຍັງ|ອີ່ຫຍັງ|ໃຜ|ຜູ້ໃດ|ໃດ|ອັນໃດ|ໃສ|ບ່ອນໃດ|ທາງໃດ|ຕອນໃດ|ເມື່ອໃດ|ຍາມໃດ|ເວລາໃດ|ເປັນຫຍັງ|ແນວໃດ|ຈັ່ງໃດ|ແບບໃດ|ເທົ່າໃດ|ທໍ່ໃດ|ສ່ຳໃດ|ຈັກ|ປານໃດ|ດົນປານໃດ|ມື້ໃດ => $1+wh
ຂ້ອຍ|ຂ້າພະເຈົ້າ|ເຈົ້າ|ທ່ານ|ລາວ|ເພິ່ນ|ເຂົາ|ເຮົາ|ພວກເຮົາ|ພວກຂ້ອຍ|ພວກເຈົ້າ|ໝູ່ເຈົ້າ|ໝູ່ເຮົາ|ຂະນ້ອຍ|ເຂົາເຈົ້າ|ພວກເຂົາ|ພວກເຂົາເຈົ້າ|ທຸກຄົນ|ຕົນເອງ|ໂຕເອງ|ຕົວເອງ|ຕົນ|ໃຜ|ຜູ້ໃດ => $1+pron+person
ຢູ່ນີ້|ຢູ່ຫັ້ນ|ບ່ອນນີ້|ບ່ອນນັ້ນ|ທີ່ນີ້|ຫັ້ນ|ພີ້|ພຸ້ນ|ທາງນີ້|ທາງນັ້ນ|ທາງພຸ້ນ|ໃສ|ບ່ອນໃດ|ທາງໃດ|ທາງພີ້ => $1+pron+place

# "A 比 B adjective" is "A adjective ກວ່າ B".

== zh-lo words
(没有|没|不如 NOMINAL|time) 那么|这么 (adj) => $1=+adv+degree
比 这个|那个 adj A_LITTLE? 的 NOUN => @6 $5=ທີ່ $3 $1 $2 $4=ໜ້ອຍໜຶ່ງ
(比 ANY+) 更|还|要 (adj) => $1=+adv+degree
比较 好 (FINAL) => @2 $1=ກວ່າ
(比 ANY+ adj) 得 多 => $2+closed
(比 ANY+ adj) 多 了 => $1+closed
adj 多 了 => @1 ຂຶ້ນ $2 $3                                                # 好多了

== zh-lo prepositions
没|没有 PERSONAL v 得 adj (FINAL) => $3 $1=ບໍ່+adv $5 ເທົ່າ $2                            # 没他做得好
比 [v OBJECT*] adj => $3 $1+closed $2                                               # 比坐车快
比 OBJECT|time+ 的? 更|还|要? adj => $5 $1+closed $2                                    # 比那个便宜
比 OBJECT|time+ [v 得? adj] => $3 $1+closed $2
没有|没|不如 NOMINAL|time 的? adj (FINAL) => $1=ບໍ່+adv $4 ເທົ່າ $2                # 没有那个好
跟|和|与|像 NOMINAL|time 一样 adj => $4 $3=ຄືກັບ+closed $2
跟|和|与|像 NOMINAL|time 不? 一样 => $3 $4=ຄືກັບ+v $2

== lo-zh words
(v ANY*) FUTURE_MARKER? ດີ ກວ່າ (FINAL) => $3=比较 @2+closed                       # ໄປມື້ອື່ນດີກວ່າ
mental|ຄື&v [TAIL+] ຫຼາຍ ກວ່າ [TAIL+] => $4=比起+closed $5 ,+conj $3=更+closed $1 $2
(!adj) ຫຼາຍ ກວ່າ (num) => $2=超过+adv
ຕ່ຳ|ໜ້ອຍ ກວ່າ (num) => $2=不到+adv
ACTION [NOUN?] ກ່ອນ PERSONAL (FINAL|num) => 比 $4+closed $3=先+adv $1+closed $2                   # ມາກ່ອນຂ້ອຍ
adj ກວ່າ ນີ້ ອີກ => $2=比+closed $3+closed $4=还+adv $1+closed                            # ແພງກວ່ານີ້ອີກ

== lo-zh prepositions
adj ໄວ|ຊ້າ (ກວ່າ) => $1+closed 得 $2
ບໍ່ adj ປານ|ເທົ່າ time => $1=没有+v $4+closed $2+closed
(start) adj ກວ່າ ນີ້ (ບໍ່ມີ|ມີ|ກໍ) => $2=更 @1+n 的
ACTION ຍາກ|ງ່າຍ ກວ່າ NOMINAL => $3=比+closed $4 $2+closed $1+closed          # ຂຽນຍາກກວ່າ
ACTION adj&!ຫຼາຍ (ກວ່າ NOMINAL|time) => $1 得+symbol $2                              # ແລ່ນໄວກວ່າຂ້ອຍ
(start|NOMINAL) ບໍ່ adj ເທົ່າ|ຄື|ປານ|ສ່ຳ NOMINAL => $1=没有+v $4 $2+closed    # ລາວບໍ່ສູງເທົ່າຂ້ອຍ
(ມີ|ເອົາ|ຢາກໄດ້|ຂໍ) ອັນ|ໂຕ? adj ກວ່າ ນີ້ => $3=更 @2+n 的
adj ກວ່າ ນີ້ => $2=再 @1 一点
adj ກວ່າ NOMINAL|time|quantity ຫຼາຍ => $2=比+closed $3 $1+closed $4=多了+part
adj ກວ່າ ຢູ່? NOMINAL|time|ປົກກະຕິ|ເກົ່າ|quantity&!currency => $2=比+closed $4 $1+closed           # ແພງກວ່າອັນນັ້ນ
ດີ ກວ່າ => $2=比较 @1
adj ກວ່າ (num|currency) => $1   # ແພງກວ່າສິບພັນ
adj ກວ່າ => $2=更 @1
adj ຄື|ເທົ່າ|ເທົ່າກັບ|ສ່ຳ ກັບ? NOMINAL => $2=跟+closed $4 一样 $1+closed
[ບໍ່?] ຄື|ຄືກັນ ກັບ|ຢູ່ NOMINAL => $3=跟+closed $4 $1 $2=一样+closed

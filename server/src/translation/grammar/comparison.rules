# "A 比 B adjective" is "A adjective ກວ່າ B".

== zh-lo words
(比 ANY+) 更|还|要 (adj) => $1=+adv+degree
比较 好 (FINAL) => @2 $1=ກວ່າ
(比 ANY+ adj) 得 多 => $2+closed
(比 ANY+ adj) 多 了 => $1+closed
adj 多 了 => @1 ຂຶ້ນ $2 $3                                                # 好多了

== zh-lo prepositions
比 OBJECT|time+ adj => $3 $1+closed $2                                  # 比那个便宜
比 OBJECT|time+ [v 得? adj] => $3 $1+closed $2
没有|不如 NOMINAL|time adj (FINAL) => $1=ບໍ່+adv $3 ເທົ່າ $2                # 没有那个好
跟|和|与|像 NOMINAL|time 一样 adj => $4 $3=ຄືກັບ+closed $2
跟|和|与|像 NOMINAL|time 不? 一样 => $3 $4=ຄືກັບ+v $2

== lo-zh words
(v ANY*) ຈະ|ຊິ? ດີ ກວ່າ (FINAL) => $3=比较 @2+closed                       # ໄປມື້ອື່ນດີກວ່າ
mental [TAIL+] ຫຼາຍ ກວ່າ [TAIL+] => $4=比起+closed $5 ,+conj $3=更+closed $1 $2
(!adj) ຫຼາຍ ກວ່າ (num) => $2=超过+adv
ຕ່ຳ|ໜ້ອຍ ກວ່າ (num) => $2=不到+adv

== lo-zh prepositions
(start|NOMINAL) ບໍ່ adj ເທົ່າ|ຄື|ປານ|ສ່ຳ NOMINAL => $1=没有+v $4 $2+closed    # ລາວບໍ່ສູງເທົ່າຂ້ອຍ
(ມີ|ເອົາ|ຢາກໄດ້|ຂໍ) ອັນ|ໂຕ? adj ກວ່າ ນີ້ => $3=更 @2+n 的
adj ກວ່າ ນີ້ => $2=再 @1 一点
adj ກວ່າ NOMINAL|time|quantity ຫຼາຍ => $2=比+closed $3 $1+closed $4=多了+part
adj ກວ່າ ຢູ່? NOMINAL|time|quantity&!currency => $2=比+closed $4 $1+closed           # ແພງກວ່າອັນນັ້ນ
ດີ ກວ່າ => $2=比较 @1
adj ກວ່າ (num|currency) => $1   # ແພງກວ່າສິບພັນ
adj ກວ່າ => $2=更 @1
adj ຄື|ເທົ່າ|ເທົ່າກັບ|ສ່ຳ ກັບ? NOMINAL => $2=跟+closed $4 一样 $1+closed
[ບໍ່?] ຄື|ຄືກັນ ກັບ|ຢູ່ NOMINAL => $3=跟+closed $4 $1 $2=一样+closed

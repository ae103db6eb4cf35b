# Chooses the part of speech of a word that has several, from its neighbours.

== zh-lo categories
(num) ~clf&!clf => $1+clf                                               # 三包
(num 多|个) ~duration => $1+clf                                         # 两个月
(这|那|哪|每|各|整) ~clf&!对&!点&!块 (~n|adj|name) => $1+clf            # 这家饭店
(!num&!det&!个&!多&!上&!下&!本&!百分之) clf&~n&!个 => $1+n              # 洗碗
(!num&!det&!个&!多) clf&~v&!点 => $1+v
(的|clf&!MEASURE&!次|什么|哪些|这些|任何|没有|有) ~n&v|~n&adj (FINAL|PREDICATE|adv|conj|prep|loc) => $1+n  # 我的工作
(的) ~n&v => $1+n
(start|pron|n) ~n&v (degree&adv|是|怎么样|不太) => $1+n                 # 工作很忙
(进行|提供|接受|得到|受到|找|做|参加|注意|看|听|提出|按照|根据) ~n&v|~n&adj (FINAL|conj|loc) => $1+n  # 注意安全
(aux|不|别|不要|没|还没|先|再|一起|怎么|已经|正在|就|才|都|也) ~v&!v&!aux&!adj&!prep&!adv&!pron&!time => $1+v  # 不要点
(PERSONAL) ~v&n|~v&loc (NOMINAL|num|det|了|过) => $1+v
(很|太|非常|真|最|更|有点|有点儿|比较|挺|特别|这么|那么|不太) ~adj&!mental => $1+adj  # 很多
(这|那|num) 对 (kin|clothing|object|animal|夫妇|夫妻) => $1+clf
(这|那|num) 笔 (money|abstract|生意) => $1=ກ້ອນ+clf
(这|那|哪|num|进|出|到|下一|终点) 站 (!在&!着&!起来&!住&!好) => $1=ສະຖານີ+n+place

== lo-zh categories
(num) ~clf&!clf => $1+clf                                               # ສອງແກ້ວ
(n) ~clf&!clf&!ຄົນ&!ຫ້ອງ&!ເຄື່ອງ&!ໄມ້&!ເພງ (ນີ້|ນັ້ນ|ໃດ|ລະ|ດຽວ|ໜຶ່ງ|ນຶ່ງ) => $1+clf  # ປຶ້ມຫົວນີ້
~clf (ລະ) => $1+clf                                                     # ມື້ລະ
(aux|ບໍ່|ຢ່າ|ຫ້າມ|ບໍ່ໄດ້|ກຳລັງ|ເຄີຍ|ຫາກໍ|ຍັງບໍ່ທັນ|ຈຶ່ງ) ~v&!v&!aux&!adj&!adv&!pron&!time&!part => $1+v  # ຢາກລົມ
(start|conj|time PERSONAL) ~v&n (ແລ້ວ|NOUN|ເບິ່ງ|ໃຫ້) => $1+v                       # ຂ້ອຍວັດແລ້ວ
(ຂໍ|ເອົາ|ອອກ|ມີ|ຂຽນ) ບິນ => $1+n
(start) ບິນ (ຢູ່|ນີ້|ຂອງ|ໃບ) => $1+n
(ເອົາ|ກວດ|ເກັບ) ຍ່ຽວ => $1=尿+n+body
(ໃສ່|ໃນ) ກັບ (ນີ້|ນັ້ນ) => $1=盒子+n+object
(HUMAN|ແລ້ວ) ~v&n|~v&num (ໄວ້|ເອງ FINAL|ກໍ) => $1+v                                     # ແມ່ສານເອງ

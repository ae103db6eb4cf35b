# 是 is ແມ່ນ for identity, ເປັນ for a role, and nothing in 是…的.

== zh-lo predicates
(密码|号码|电话号码|手机号|电话|号|地址) 是 多少 => $1 $2=ຫຍັງ
是 什么 做 的 => $3 ດ້ວຍ $2
是 LOCATION&NOMINAL v 的 (FINAL) => $3 ຢູ່+v $2                           # 是哪里来的
(!neg) 是 [ADJUNCT|time|PREVERB* v|adj TAIL*] 的 (FINAL) => $2          # 我是坐车来的
(neg) 是 [ADJUNCT|time* v TAIL*] 的 (FINAL) => $1=ໄດ້+aux $2             # 不是用来卖的
(HUMAN PREVERB&!neg*) 是 (role|n&person&!determined) => $1=ເປັນ          # 我是医生
(!neg&!abstract&!的) 是 (v|adj|pp|prep|aux|多少) => $1=+adv

== lo-zh predicates
ເປັນ (disease|ພະຍາດ) => $1=得了
ເປັນ (symptom) => $1=有
(ຢາກ|FUTURE_MARKER|ເຮັດວຽກ|ມາ|ໄປ) ເປັນ (role) => $1=当
(ປ່ຽນ|ແລກ|ແປ|ແບ່ງ|ຕັດ OBJECT*) ເປັນ => $1=成
(NOMINAL) ຄື&v (NOMINAL|quantity|v) => $1=是
ລາຄາ ເທົ່າໃດ|ທໍ່ໃດ => $2=多少钱                                             # ລາຄາເທົ່າໃດ
(GOODS&!money&!document|ອັນນີ້|ອັນນັ້ນ|pp&movable|ທັງໝົດ) ເທົ່າໃດ (FINAL) => $1=多少钱  # ມື້ລະເທົ່າໃດ

== lo-zh particles
# A bare Chinese adjective implies a comparison, so a plain statement has 很.
(NOMINAL|time) adj&!merged&!wh&!ເປັນແນວໃດ&!ເປັນຈັ່ງໃດ&!ເທົ່າກັນ&!ຫຼາຍ&!symptom&!ເຈັບ&!ປວດ&!ຄືກັນ&!CHANGE_OF_STATE&!ຖືກ (END|conj) => 很 $1

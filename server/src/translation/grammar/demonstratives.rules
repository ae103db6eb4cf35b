# Demonstratives and other determiners precede the Chinese noun. Most follow the Lao noun.

DEMONSTRATIVE = 这|那|哪
LAO_DEMONSTRATIVE = ນີ້&det|ນັ້ນ&det|ໃດ

== zh-lo words
旁边|左边|右边|上面|下面|前面|后面|中间 的? 那个|这个 (!NOUN) => @3=ອັນ $1                # 旁边那个
DEMONSTRATIVE 一 (clf) => $1
下 一 clf NOUN => @4+determined $3~4 $1=ຕໍ່ໄປ
下 一 clf|NOUN => @3+n $1=ຕໍ່ໄປ                                           # 下一位
另|另外 一 clf NOUN => @4+determined $1=ອີກ $3~4 $2
你们|我们|你|我 这里|这儿 (!疼&!痛&!痒) => $2   # 你们这里

== zh-lo quantities
这个|那个|哪个 (adj|degree* 的? NOUN) => $1+det                         # 这个药
这个&det => $1=ນີ້
那个&det => $1=ນັ້ນ
哪个&det => $1=ໃດ

== zh-lo determiners
过去&det 的? DURATION => @3+time $1
DEMONSTRATIVE 种|双|套|份|批|MEASURE&clf NOUN => @3+determined $2 $1
DEMONSTRATIVE clf place|organization|abstract|event|nature|food|人 => @3+determined $2= $1  # 这家饭店
DEMONSTRATIVE clf HUMAN&n => @3+determined $2=ຄົນ $1
DEMONSTRATIVE clf&!duration&!次 NOUN => @3+determined $2~3 $1           # 这本书
这个&det|那个&det|哪个&det HUMAN&n&!人 => @2+determined ຄົນ $1
DEMONSTRATIVE DURATION|clf&duration|次 => @2+time $1
DEMONSTRATIVE clf|quantity => @2+pron $1
每 clf NOUN => @3+determined $1 $2~3
每|各|有些|有的|另 clf|NOUN|quantity => $1 @2+n+determined
(v) 些|点|点儿|一点|一点儿|一些 NOUN&!HUMAN&!abstract => @2+determined $1=ໜ້ອຍໜຶ່ງ
(v) 些|点|点儿|一点|一点儿 abstract => @2+determined $1=ໜ້ອຍໜຶ່ງ
全部|所有 的? NOUN => @3+determined $1=ທັງໝົດ
det NOUN => @2+determined $1                                            # 这个药
这些 => $1=ສິ່ງເຫຼົ່ານີ້
别的|其他 => $1=ອັນອື່ນ
det (!PREDICATE&!prep|是|有|adj|aux) => $1+pron                         # 这是
多&adj|不少|许多 的? NOUN => @3+determined $1

== lo-zh words
(!start num|currency) ~clf ນີ້|ນັ້ນ (num|ລາຄາ) => , $2 @1=个+pron   # ໂຕນີ້ແສນໜຶ່ງ ໂຕນັ້ນສອງແສນ

== lo-zh determiners
n ຄົນ|ຜູ້ LAO_DEMONSTRATIVE => $3 $2=个 @1+determined
n clf&MEASURE&!duration|ຄູ່|ຊຸດ|ແນວ|ຊະນິດ LAO_DEMONSTRATIVE => $3 $2 @1+determined
n clf&!duration LAO_DEMONSTRATIVE => $3 $2~1 @1+determined              # ປຶ້ມຫົວນີ້
n ອັນນີ້ => $2=这 个~1 @1+determined
n ແບບນີ້|ແນວນີ້ => $2=这种 @1+determined
n&determined|quantity LAO_DEMONSTRATIVE => $2 @1                        # ປຶ້ມສາມຫົວນັ້ນ
medicine|food|drink LAO_DEMONSTRATIVE => $2 个 @1+determined            # ຢານີ້
n LAO_DEMONSTRATIVE => $2 个~1 @1+determined                            # ຫ້ອງນີ້
ໂຕ|ຕົວ|ຜູ້ LAO_DEMONSTRATIVE => $2 @1=个+pron
duration&clf|ເທື່ອ|ຄັ້ງ LAO_DEMONSTRATIVE => $2 @1+time
clf LAO_DEMONSTRATIVE => $2 @1+pron
n ທຸກ|ແຕ່ລະ ~clf => $2=每 $3=个~1 @1+determined
HUMAN&n ທຸກຄົນ => $2=所有 @1+determined
n ບາງ ~clf|ຄົນ => $2=有些 $3= @1+determined
ທຸກ|ທຸກໆ|ແຕ່ລະ n => $1=每 个~2 @2+determined
ບາງ n => $1=有些 @2+determined
ທຸກ|ທຸກໆ|ແຕ່ລະ clf => $1=每 @2+pron
n ທັງໝົດ (!quantity&!num) => $2=所有 @1+determined
clf ອື່ນ => @2=别的+pron $1=
n det&!ທຸກ&!ບາງ&!ແຕ່ລະ => $2 @1+determined
ນີ້&det|ນັ້ນ&det => $1+pron

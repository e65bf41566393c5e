// The characters of Chinese personal names, by how usual they are.

export const COMMON_SURNAMES =
  '王李张刘陈杨黄赵吴周徐孙马朱胡郭何高林罗郑梁谢宋唐许韩冯邓曹彭曾肖田董袁潘于蒋蔡余杜叶程苏魏吕丁任沈' +
  '姚卢姜崔钟谭陆汪范金石廖贾夏韦付傅方白邹孟熊秦邱江尹薛闫阎段雷侯龙史陶黎贺顾毛郝龚邵万钱严覃武戴莫孔' +
  '向汤常温康施文牛樊葛邢安齐易乔伍庞颜倪庄聂章鲁岳翟殷詹申欧耿关兰焦俞左柳甘祝包宁尚符舒阮柯纪梅童凌毕' +
  '单季裴霍涂成苗谷盛曲翁冉骆蓝路游辛靳管柴蒙鲍华喻祁蒲房滕屈饶解牟艾尤阳时穆农司卓古吉缪简车项连芦麦褚' +
  '娄窦戚岑景党宫费卜冷晏席卫米柏宗瞿桂全佟应臧闵苟邬边卞姬师和仇栾隋商刁沙荣巫寇桑郎甄丛仲虞敖巩明佘池' +
  '赖洪萧';

export const RARE_SURNAMES =
  '查麻苑迟邝官封谈匡鞠惠荆乐冀郁胥南班储原栗燕楚鄢劳谌奚皮粟冼蔺楼盘满闻位厉伊仝区郜海阚花权强帅屠豆朴' +
  '盖练廉禹井祖漆巴丰支卿国狄平计索宣晋相初门云容敬来扈晁芮都普阙浦戈伏鹿薄邸雍辜羊乌母裘亓修邰赫杭况那' +
  '宿鲜印逯隆茹诸战慕危玉银亢嵇公哈湛宾戎勾茅利於呼居揭干但尉冶斯元束檀衣信展阴昝智幸奉植衡富尧闭由习卯' +
  '贝水湯钮宦蔚濮寿通郏别糜松蓬秋郗璩桓滑荀羿步汲邴弓牧隗山宓仰暴钭韶怀鄂咸籍蓟双贡莘逄堵郦沃越夔厍訾沐';

export const COMPOUND_SURNAMES =
  '欧阳 上官 司马 诸葛 东方 皇甫 尉迟 公孙 慕容 令狐 司徒 夏侯 南宫 端木 长孙 宇文 轩辕 独孤 西门 百里 呼延 闻人 申屠 淳于 澹台 钟离 第五 完颜 司空';

export const GIVEN_NAME_CHARACTERS =
  '伟芳娜敏静丽强磊军洋勇艳杰娟涛明超秀霞平刚桂英华玉萍红玲芬燕彬鹏辉建国文志海林波斌宇浩凯健俊帆帅旭宁' +
  '龙欣怡婷雪琳晶颖慧莉倩璐瑶丹梅兰凤春美佳思雨梓涵轩诗瑞小晓子一嘉晨阳博泽睿昊然豪天翔飞峰锋亮东成新兵' +
  '永庆荣德福贵祥生民忠义礼仁信武清云月秋冬菊莲珍珠琴花香蓉薇蕾莹璇琪琦妍媛婉娇娥姣馨悦萱彤瑾曦妮露茜菲' +
  '萌梦心语若可依雅淑惠素翠爱巧彩青金银宝鑫坤毅恒航源远达立力正光学世家振兴昌盛胜利安康乐良松柏森楠栋彪' +
  '虎威雄剑锐钢铭锦哲智聪贤俭勤克宏洪鸿弘广长元友有才发进江河山川润沛淼冰洁晴虹霖雯艺伊诺奕逸亦宸辰晗煜' +
  '炜烨焕灿皓晖昕昱星朗卫亚向继绍承传启开培增树根连道维君卿士少大中方芝芸茹蕊苗荷莎珊珂玮瑜瑛琼环婕娅' +
  '婧嫣姗娴芮芷沁汐淇涓滢潇澜羽翼骏驰腾跃迪凡宜容如姝柔甜欢笑齐全泉权群仪音韵紫钰钦谦诚善书舒硕顺涌泳咏' +
  '尧耀业叶益寅迎勋岩彦扬耘运哥展章昭兆珏祯真征之致舟洲竹卓宗祖佩朋鸣茂曼满玫灵凌菱岚奎魁科敬景京晋捷坚' +
  '佑希熙喜先贞孝秉炳波超朝承楚纯慈存丰风枫富刚歌冠桦怀惠吉济纪加江菁娟均钧兰黎莉亮烈临六七妹敏慕南念庭同桐伦';

export const PINYIN_SURNAMES = `
  wang li zhang liu chen yang huang zhao wu zhou xu sun ma zhu hu guo he gao lin luo zheng liang xie
  song tang han feng deng cao peng zeng xiao tian dong yuan pan yu jiang cai du ye cheng su wei lu lv
  ding ren shen yao cui zhong tan fan jin shi liao jia xia fu fang bai zou meng xiong qin qiu yin xue
  yan duan lei hou long tao gu mao hao gong shao wan qian dai mo kong xiang chang wen kang niu ge xing
  qi yi qiao pang ni nie rao ouyang lee wong chan mr mrs ms miss`;

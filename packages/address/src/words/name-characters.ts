// The characters of Chinese personal names, by how usual they are.

/** The most frequent first. */
export const COMMON_SURNAMES =
  '王李张刘陈杨黄赵吴周徐孙马朱胡郭何高林罗郑梁谢宋唐许韩冯邓曹彭曾肖田董袁潘于蒋蔡余杜叶程苏魏' +
  '吕丁任沈姚卢姜崔钟谭陆汪范金石廖贾夏韦付傅方白邹孟熊秦邱江尹薛闫阎段雷侯龙史陶黎贺顾毛郝龚邵' +
  '万钱严覃武戴莫孔向汤常温康施文牛樊葛邢安齐易乔伍庞颜倪庄聂章鲁岳翟殷詹申欧耿关兰焦俞左柳甘祝' +
  '包宁尚符舒阮柯纪梅童凌毕单季裴霍涂成苗谷盛曲翁冉骆蓝路游辛靳管柴蒙鲍华喻祁蒲房滕屈饶解牟艾尤' +
  '阳时穆农司卓古吉缪简车项连芦麦褚娄窦戚岑景党宫费卜冷晏席卫米柏宗瞿桂全佟应臧闵苟邬边卞姬师和' +
  '仇栾隋商刁沙荣巫寇桑郎甄丛仲虞敖巩明佘池赖洪萧';

export const RARE_SURNAMES =
  '查麻苑迟邝官封谈匡鞠惠荆乐冀郁胥南班储原栗燕楚鄢劳谌奚皮粟冼蔺楼盘满闻位厉伊仝区郜海阚花权强' +
  '帅屠豆朴盖练廉禹井祖漆巴丰支卿国狄平计索宣晋相初门云容敬来扈晁芮都普阙浦戈伏鹿薄邸雍辜羊乌母' +
  '裘亓修邰赫杭况那宿鲜印逯隆茹诸战慕危玉银亢嵇公哈湛宾戎勾茅利於呼居揭干但尉冶斯元束檀衣信展阴' +
  '昝智幸奉植衡富尧闭由习卯贝水钮宦蔚濮寿通郏别糜松蓬秋郗璩桓滑荀羿步汲邴弓牧隗山宓仰暴钭韶怀鄂' +
  '咸籍蓟双贡莘逄堵郦沃越夔厍訾沐';

export const COMPOUND_SURNAMES =
  '欧阳 上官 司马 诸葛 东方 皇甫 尉迟 公孙 慕容 令狐 司徒 夏侯 南宫 端木 长孙 宇文 轩辕 独孤 西门 百里 呼延 闻人 申屠 淳于 澹台 钟离 第五 完颜 司空';

export const FAVOURITE_CHARACTERS =
  '伟芳娜敏静丽强磊军洋勇艳杰娟涛明超秀霞平刚桂英华玉萍红玲芬燕彬鹏辉建国文志海林波斌宇浩凯健俊' +
  '帆帅旭宁龙欣怡婷雪琳晶颖慧莉倩璐瑶丹梅兰凤春美佳思雨梓涵轩诗瑞小晓子一嘉晨阳博泽睿昊然豪天翔' +
  '飞峰锋亮东成新兵永庆荣德福贵祥生民忠义礼仁信武清云月秋冬菊莲珍珠琴花香蓉薇蕾莹璇琪琦妍媛婉娇' +
  '娥姣馨悦萱彤瑾曦妮露茜菲萌梦心语若可依雅淑惠素翠爱巧彩青';

export const GIVEN_NAME_CHARACTERS =
  FAVOURITE_CHARACTERS +
  '金银宝鑫坤毅恒航源远达立力正光学世家' +
  '振兴昌盛胜利安康乐良松柏森楠栋彪虎威雄剑锐钢铭锦哲智聪贤俭勤克宏洪鸿弘广长元友有才发进江河山' +
  '川润沛淼冰洁晴虹霖雯艺伊诺奕逸亦宸辰晗煜炜烨焕灿皓晖昕昱星朗卫亚向继绍承传启开培增树根连道维' +
  '君卿士少大中方芝芸茹蕊苗荷莎珊珂玮瑜瑛琼环婕娅婧嫣姗娴芮芷沁汐淇涓滢潇澜羽翼骏驰腾跃迪凡宜容' +
  '如姝柔甜欢笑齐全泉权群仪音韵紫钰钦谦诚善书舒硕顺涌泳咏尧耀业叶益寅迎勋岩彦扬耘运哥展章昭兆珏' +
  '祯真征之致舟洲竹卓宗祖佩朋鸣茂曼满玫灵凌菱岚奎魁科敬景京晋捷坚佑希熙喜先贞孝秉炳朝楚纯慈存丰' +
  '风枫富歌冠桦怀吉济纪加菁均钧黎烈临六七妹慕南念庭同桐伦二三四五九铁柱本非隆渤峥婵添迅棠姿昆来' +
  '乔巍薪炎焱尉蔚韬弢湘祺麒麟骁骞锡铮钊镜阔雁靖颂鹤鹰黛佼俐俪伶儒允冲凝初励勃厚含咪品喆坦垚堃奇' +
  '妙娣嫦宽寒尚岳崇常延弛彰徽恩悠意慎懿战拓挺政斐旺晔普曙朔朴杏杭枝栩梁楷榕榆殿汉沐沙治泓津浪淳' +
  '渊湛溪滨漫炯熠猛献珺琰瑄璞甫皎盈盼祎禄秦穗竞笛筱粉绮绪翰育艾芊芹苹茵荃莺菡萃葵蓓蔓蝶行裕誉贺' +
  '赛轶通郁野钟锁闯雷霄霏霜韶飘水白高会合名言理定年石保得木原知观和能照望图影多程西其夫令印堂余' +
  '基圆举从豆米联修微千财田北眉升宫潮蒙闻尘优至丁登壮显墨创采蓝寿革幽童典序久缘越季暖岗巨棋弦屏' +
  '宣映仙畅圣惜岸奋赞默攀泰鼎爽伯逢贝研苏铃恭绣幼昂臣纲滋傲夕媚欧邦廉侨亭予蜜吟鹿碧骄朵娃俏召芯' +
  '某杨李陈桃好营团稳盟渔禅玄实柳遥橙';

/** The verbs and particles that talk is made of, and nicknames seldom are. */
export const TALK_CHARACTERS =
  '不没有是要把被给就也都还再才又别请等发寄送打托联系补改换买看问说写用在到去找让跟帮转付退拿放取过刚先很太能会该些么啥哪咋我你他她它们急';

/** What Uyghur, Tibetan and Mongolian names are spelt with. */
export const TRANSCRIPTION_CHARACTERS =
  '阿艾巴白拜布次措达德登迪顿多额尔格古哈汗合吉加江杰卡克库拉兰勒里力丽玛马买麦曼梅孟米姆木娜尼' +
  '努帕平其琪曲热仁日如肉萨桑沙斯苏塔特提图吐娃旺乌西夏亚央依伊玉扎孜卓宗才让央珠仓周旦增洛朗莫呷惹泽';

export const PINYIN_SURNAMES = `
  wang li zhang liu chen yang huang zhao wu zhou xu sun ma zhu hu guo he gao lin luo zheng liang xie
  song tang han feng deng cao peng zeng xiao tian dong yuan pan yu jiang cai du ye cheng su wei lu lv
  ding ren shen yao cui zhong tan fan jin shi liao jia xia fu fang bai zou meng xiong qin qiu yin xue
  yan duan lei hou long tao gu mao hao gong shao wan qian dai mo kong xiang chang wen kang niu ge xing
  qi yi qiao pang ni nie rao ouyang lee wong chan mr mrs ms miss`;

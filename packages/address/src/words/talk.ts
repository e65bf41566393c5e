// The words of a message that are neither name nor address.
import { GOODS_NOUN, GOODS_WORD, NUMERALS } from '../goods/vocabulary';
import { anyOf, hasChinese } from '../text/patterns';
import { detailLikeness } from './detail-likeness';
import { TALK_CHARACTERS } from './name-characters';
import { isPersonalName } from './personal-names';

// What people say around an order. A nickname can be any word, but is hardly ever about these.
const TRADE_TALK = `
  接龙 名单 信息 合计 \\d元$ 号码 [新旧]号 电话 微信 [发到现补退换有缺]货 包邮 运费 快递 付款 转账 红包 [定订]金 尾款
  [补拼跟追改加首]单 回购 复购 礼物 赠品 发票 自提 客户 顾客 同款 [一照]样$ 照旧 随[便机意] 都[行可] 可以 确认 [着很较]急`;
const WHEN =
  '^(?:白天|晚上|[上中下]午|周[末日]|工作日|[上下这](?:次|周|个月)|[年节][前后]|过[年节]|放假|等[下会]|随时|全天)';
const WHOSE = '^[给送老]?(?:本人|自[己用]|同[事学]|朋友|闺蜜|家[里人]|老家|单位|邻居|亲戚)';

const CHATTER = new RegExp(
  `^${anyOf(`
    亲亲?$ 亲爱的 [你您]好 哈喽 在[吗么不] 好[的滴哒嘞]?$ 好的 嗯 哦 收到 谢谢 多谢 感谢 辛苦 老板娘?$ 宝[子贝宝]?$ (?:姐妹?|哥)$ 美女$ 小[姐哥]{2}$
    [我你这请帮再还另已共] 那(?:[个里边儿件款就么我你行好先再]|$) 要 麻烦 以[上下] 如下 下面 [今明昨]天 新?订单 下单 换个 改[成为一] 中国$ (?:默认|公司|学校)$ 一个$ 老样子 快点 速度 [备常]用 或者?$ 打不通 [寄发送][到往至这]`)}|` +
    anyOf(
      `[吗呢吧啦哦哈呀了哒嘛哟噢呗]$ 一下 这[个里] 不是 同号 同上 复制 ${TRADE_TALK} ${WHEN} ${WHOSE}`,
    ),
);
const ENGLISH_CHATTER = /^(?:hi|hello|sorry|thanks?|ok|please|pls|china|prc|p\.?r\.?\s?china)\b/;

export const isChatter = (word: string): boolean =>
  ENGLISH_CHATTER.test(word) || (hasChinese(word) && !isPersonalName(word) && CHATTER.test(word));

/** These end the names of foods and household goods and, unlike 茶 or 电器, not those of shops. Coco酱 is someone. */
const WARE = '.[霜膏液乳露皂酱蜜枣橙柑莓蕉薯蛋肠碗盆垫枕](?<![a-z]{3}酱)';
const MERCHANDISE = new RegExp(
  `(?:${GOODS_NOUN}子?|${GOODS_WORD}|${WARE})(?:\\d{1,3}[件双条])?$|` +
    `[${NUMERALS}半几](?:(?:公?斤|[箱盒袋瓶打件罐桶片粒卷根颗克]|kg)装?$|[件盒])|\\d[元块]|(?<![\\d.])\\d\\.\\d(?![\\d.])|[红黄绿蓝紫黑白灰粉]色|.味$`,
);

/** Goods that no product list has named: 牛仔裤, 草莓2斤. */
export const isMerchandise = (word: string): boolean => MERCHANDISE.test(word);

const TALK = new RegExp(`[${TALK_CHARACTERS}]`);

/** Points at someone or somewhere that the reseller knows, and the courier does not. */
export const ALLUSION = new RegExp(
  anyOf(`
    ^(?:老[公婆爸妈]|儿[子媳]|女[儿婿]|闺女|媳妇|婆婆|公公|孩子|弟弟|妹妹)家?$ ^[娘婆新]家$ ^[店厂村]里$
    ^(?:原来|之前|以前|最新) 地方$ .的$`),
);

/** 稍等 and 有事打 are talk, but 不吃香菜 is a nickname, so such a word is only offered as the name. */
export const readsAsTalk = (word: string): boolean =>
  (TALK.test(word) || ALLUSION.test(word)) && detailLikeness(word) === 0;

/** Words that no shop or estate has in its name. */
const GRAMMAR =
  /[不没是要把被给就也还再又别请寄买找让跟帮拿很啥哪咋穿我你他她了]|(?<!美)的|[这那][个件款种]|多少|^.$/;

/** Surely talk, where `readsAsTalk` would also take 联发欣悦 for it. */
export const isSentence = (word: string): boolean =>
  GRAMMAR.test(word) && (word.length > 1 || TALK.test(word)) && detailLikeness(word) === 0;

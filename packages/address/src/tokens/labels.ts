import { anyOf, CLAIMED, HAN, matchAt } from '../text/patterns';
import type { Scanner } from './scanner';
import { type LabelField, type Token, tokenAt } from './token';

/** Forms gloss their labels: 姓名(Name):, 电话/Tel:, 地址(必填):. */
const GLOSS = '(?:\\((?:[a-z .]{2,16}|[必选]填|省市区)\\)|/ ?[a-z]{3,9})?';
const CLOSE = ` ?\\d?${GLOSS} ?[\\]"]? ?[:=]|\\]`;
const WORD_START = `(?<![a-z${HAN}])`;

/**
 * `sure` words are labels wherever they stand. `common` ones also occur in addresses (手机店), so
 * they need a colon after them, a number, or space on both sides.
 */
const label = (sure: string, common: string): RegExp =>
  new RegExp(`(${anyOf(sure)})|(?<![a-z])(?:(?:and )?my )?${anyOf(common)}(?![a-z])`, 'g');

// Apart from the labels' own patterns, so that they are compiled once, and only when needed.
const AFTER_SURE = new RegExp(`${CLOSE}|[是为](?![省市县])|就?[写填]|`, 'y');
const AFTER_COMMON = new RegExp(`${CLOSE}|[是为.]?(?=${CLAIMED})| is\\b`, 'y');
const BEFORE_SPACE = /[是为.]?(?![^\s,;|"])/y;

/** What closes a label's word; undefined if it is no label here. */
function closing({ 0: word, 1: sure, index, input }: RegExpExecArray): string | undefined {
  const end = index + word.length;
  if (sure) return matchAt(AFTER_SURE, input, end);
  // Space is not enough after a word that only ends a longer one: 小王手机.
  const endsAnotherWord = /[\u3400-\u9fff]/.test(input.charAt(index - 1));
  return (
    matchAt(AFTER_COMMON, input, end) ??
    (endsAnotherWord ? undefined : matchAt(BEFORE_SPACE, input, end))
  );
}

function findLabels(text: string, field: LabelField, pattern: RegExp): Token[] {
  const found: Token[] = [];
  pattern.lastIndex = 0;
  for (let match = pattern.exec(text); match; match = pattern.exec(text)) {
    const close = closing(match);
    if (close === undefined) continue;
    pattern.lastIndex += close.length;
    found.push(tokenAt(match.index, pattern.lastIndex, { kind: 'label', field }));
  }
  return found;
}

const RECEIVING = '(?:收[货件]人?|联系人?|买家|客户|顾客)';
const PHONE = '(?:手机号?码?|电话号?码?|方式|号码)';

const LABELS: readonly [LabelField, RegExp][] = [
  [
    'sender',
    label(
      `(?:[寄发]件|发货)(?:[人方](?:姓名|地址|${PHONE}|信息)?|${PHONE}) [寄发]件地址 退货地址 (?:紧急|备用|第二)联系人`,
      'sender',
    ),
  ],
  [
    'phone',
    label(
      `(?:${RECEIVING}|备用|虚拟|隐私)${PHONE} 手机号码? 电话号码`,
      '(?:移动|固定)?电\\s{0,4}话 手\\s{0,4}机 座机 固话 联系 有事打 微信 vx 号码 虚拟号 (?:(?:mobile|cell|tele)\\s?)?phone(?:\\s(?:number|no))? mobile tel mob',
    ),
  ],
  [
    'address',
    label(
      `(?:${RECEIVING}|详细|具体|邮寄|快递|送货|配送|家庭|发货|收获|我家?的?|新的?(?<![${HAN}].))?(?:详细)?(?<![两三四五每\\d]个|同一个)地址 所在地区? 省市区县?(?=[ :])`,
      '[地住]\\s{0,4}址 add(?=:) (?:shipping\\s|delivery\\s)?address addr',
    ),
  ],
  [
    'name',
    label(
      `${RECEIVING}?(?:姓名|名字叫?) (?:收[货件获]|联系|签收|取件)人(?:名称)?(?!信息)`,
      '(?:full\\s)?name 姓\\s{1,4}名 收\\s[货件]\\s人 recipient receiver consignee contact attn',
    ),
  ],
  [
    'addressee',
    label(
      `收[货件]人?信息 [寄发送邮]给 我[叫是] 寄(?=[${HAN}]{2,3}[\\s,]?${CLAIMED})(?<!邮寄)(?![到往这那我你他她家]|公司|单位|学校|老家|快递|顺丰)`,
      '收[货件]方? 客户 买家 (?:ship|send|deliver)\\sto to(?=:)',
    ),
  ],
  ['note', label('(?:买家|卖家|订单|团员|客户)?(?:备注|留言)', 'notes? remarks? ps')],
  [
    'goods',
    label(
      '(?:商品|产品|规格)(?:名称|信息|编码) 颜色分类 (?:[货款]号|尺码|码数|数量)(?=[a-z\\d]) (?:颜色|尺码|码数|数量)[要选是]',
      '商品 产品 货号 款号 款式 规格 颜色 尺码 尺寸 码数 型号 数量 件数 size colou?r qty quantity item',
    ),
  ],
];

/** 留下姓名电话地址 asks for the fields, and labels none of them. */
const ASKED_FOR = anyOf('姓名 名字 电话 手机号? 联系方式 (?:收货)?地址');
const LABELS_IN_A_ROW = new RegExp(`${ASKED_FOR}(?:[ +、,/和及]?${ASKED_FOR}){1,3}`, 'g');

/** Facts that a shop's order page lists beside the address, each with its value. */
const OTHER_FACT = new RegExp(
  anyOf(`
    (?:买家|微信|用户)?昵称 微信名? 旺旺号? 会员名 (?:下单|付款|支付|创建|成交|发货)时间 订单状态 (?:支付|配送)方式
    (?:订单|实付|商品)?(?:金额|总价) 实付款? 单价 运费 店铺(?:名称)? 邮箱 e-?mail 国家 country 邮编 邮政编码`) +
    ` ?: {0,3}[^\\s,;。${CLAIMED}]{0,40}(?: \\d\\d:[\\d:]{2,5})?`,
  'g',
);

/** The parts of an address form. A place runs on through them. */
const PART_LABEL = new RegExp(
  `${WORD_START}(?:所在)?${anyOf('省份? 城?市 区/?县 县/?区 地区 区域? 县 街道 乡镇 详情 小区(?:名称)? (?:楼栋|楼号|单元|门牌|房间?){1,3}号? province city district street')}"? ?:`,
  'g',
);

const HALF_NAME = new RegExp(
  `${WORD_START}(?:(?:first|last|given|family) ?name|surname|姓氏?|名) ?:`,
  'g',
);

const BUYER = /(?:下单|订[货购]|购买|付款)人:?/g;

export function claimLabels(scanner: Scanner): void {
  // Without a colon, the patterns that end in one need not even be compiled.
  const hasColon = scanner.rest.includes(':');
  if (hasColon) scanner.claim(OTHER_FACT, { kind: 'aside' });
  scanner.claim(LABELS_IN_A_ROW, { kind: 'label', field: 'addressee' });
  if (hasColon) scanner.claim(HALF_NAME, { kind: 'label', field: 'halfName' });
  // Whoever ordered is the recipient, unless another is named.
  if (/收[货件]人/.test(scanner.rest)) scanner.claim(BUYER, { kind: 'label', field: 'buyer' });
  for (const [field, pattern] of LABELS) scanner.add(findLabels(scanner.rest, field, pattern));
  if (hasColon) scanner.claim(PART_LABEL, { kind: 'label', field: 'address' });
}

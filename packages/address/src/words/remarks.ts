import { anyOf, BREAKS } from '../text/patterns';

const CARRIER = anyOf('顺丰 中通 圆通 申通 韵达 极兔 京东 邮政 德邦 ems');

/** How instructions to the seller or the courier begin. */
export const REMARK_OPENING = anyOf(`
  (?:[配派]送时?)?请 如果 没有 没货 麻烦 不要 别[放发打送] 勿 尽快 尽量 加急 急用 急件 务必 记得 一定要 谢谢 到了 到货 到付 货到 送货[前上时] 送前 派送前 提前
  放在?(?:门|快递|丰巢|菜鸟|驿站|前台|物业|保安|楼下|家|代收|自提) [发要走寄]${CARRIER} ${CARRIER}(?:到付|包邮|(?:快递)?(?![^${BREAKS})]))
  (?:周[末一二三四五六日天]|工作日|节假日|[今明后]天|[上下]午|晚上|白天)[^${BREAKS}路街村号]{0,6}?(?:[送派到发收]|在家|[有没]人)
  (?:先|提前)?打电话 电话联系 轻拿 易碎 礼[品盒]包装 包装好 贺卡 送人`);

/** A remark stands by itself or follows the address's last number, and runs to the end of its word. */
export const REMARK = new RegExp(
  `(?<![^${BREAKS}])\\d\\d?:\\d\\d(?:[-~到至]\\d\\d?:\\d\\d)?(?!\\d)[^${BREAKS}]{0,60}|` +
    `(?<![^${BREAKS}])(?:\\d\\d?月)?\\d\\d?[号日](?:[之以]?[前后再]{1,2}[送发到][^${BREAKS}]{0,60}|[送发到]货?(?![^${BREAKS}]))|` +
    `(?<=\\()[^${BREAKS}()]{2,4}代收(?=\\))|` +
    `(?<=[(\\[])${REMARK_OPENING}[^\\n)\\]\\ufffc]{0,60}|(?<![^${BREAKS}\\d号室楼)])${REMARK_OPENING}[^${BREAKS}]{0,200}`,
  'g',
);

import type { ProductInput } from '@huoyuan/contract/endpoints/listing';
import type { Category } from '@huoyuan/domain/categories';

interface Extras extends Partial<ProductInput> {
  /** Three, unless given. */
  pictures?: number;
  hasVideo?: true;
  flag?: 'deal' | 'brand';
  /** What a member of a group of three pays, in yuan. */
  groupPrice?: number;
  /** How much dearer each SKU is than the one before, in yuan. */
  step?: number;
  status?: 'draft' | 'unpublished';
}

/** Prices are in yuan. Options are written as "颜色:红色,蓝色 尺码:M,L". */
export type Goods = [
  illustration: string,
  title: string,
  category: Category,
  price: number,
  originalPrice: number,
  options: string,
  extras?: Extras,
];

export interface DemoShop {
  /** Null for the demo merchant, who has her own sign-in. */
  owner: { phone: string; displayName: string; shopName: string } | null;
  /** Begins its item codes. */
  prefix: string;
  regions: [province: string, city: string, district: string];
  street: string;
  remoteFee: number;
  /** What its products have in common. */
  usual: Extras & { description: string };
  /** Newest first. */
  goods: Goods[];
}

const SIZES = '尺码:S,M,L';
const LARGE_SIZES = '尺码:M,L,XL';
const WOMEN_SHOES = '尺码:36,37,38,39';
const MEN_SHOES = '尺码:40,41,42,43';

const deal = { flag: 'deal' } as const;
const brand = { flag: 'brand' } as const;
const factory = { section: 'factory' } as const;
const noReturns = { returnsAllowed: false };
const noForwarding = { forwardAllowed: false };
/** 新疆 and 西藏. */
const notFarWest = { freeShipExcludedRegions: ['650000', '540000'] };
/** Those two, with 青海, 内蒙古 and 海南. */
const notRemote = { freeShipExcludedRegions: ['650000', '540000', '630000', '150000', '460000'] };

const bestSeller = { pictures: 9, hasVideo: true, groupPrice: 49, ...notFarWest } as const;

// One product to a line, as in a price list.
// prettier-ignore
export const demoShops: DemoShop[] = [
  {
    owner: null,
    prefix: 'A',
    regions: ['浙江省', '杭州市', '上城区'],
    street: '杭海路 31 号 2 楼 218 档',
    remoteFee: 12,
    usual: { description: '档口现货，实物拍摄。版型正常，按平时尺码选购即可。\n建议冷水轻柔洗涤，深浅色分开。' },
    goods: [
      ['dress', '法式碎花连衣裙 收腰显瘦', 'women', 59, 129, `颜色:红色,蓝色 ${SIZES}`, bestSeller],
      ['coat', '英伦双排扣风衣 中长款女装', 'women', 168, 599, `颜色:卡其,黑色 ${SIZES}`, brand],
      ['t-shirt', '2027春季 纯棉圆领T恤', 'women', 19.9, 59, `颜色:浅蓝,白色,黑色 ${SIZES}`, deal],
      ['jeans', '高腰直筒牛仔裤 女装九分', 'women', 55, 159, `颜色:深蓝,浅蓝 ${SIZES}`, { groupPrice: 45 }],
      ['scarf', '加厚仿羊绒流苏围巾', 'accessories', 22, 69, '颜色:红色,驼色,灰色', { pictures: 6 }],
      ['womans-clothes', '娃娃领针织短袖上衣', 'women', 32, 89, `颜色:香芋紫,米白 ${SIZES}`, factory],
      ['kimono', '樱花印花家居睡袍', 'women', 48, 138, `颜色:粉色 ${LARGE_SIZES}`, { dispatchHours: 72 }],
      ['one-piece-swimsuit', '撞色连体泳衣 遮肚显瘦', 'women', 39, 119, LARGE_SIZES, noReturns],
      ['necktie', '免烫条纹衬衫 男装赠领带', 'men', 65, 299, `颜色:蓝条纹 ${LARGE_SIZES}`, brand],
      ['womans-hat', '蝴蝶结宽檐遮阳草帽', 'accessories', 55, 100, '颜色:米色,卡其', { ...deal, status: 'draft' }],
      ['shorts', '速干沙滩短裤 男装五分', 'men', 18, 49, LARGE_SIZES, { status: 'unpublished' }],
    ],
  },
  {
    owner: { phone: '13800000003', displayName: '黄志强', shopName: '狮岭皮具工坊' },
    prefix: 'B',
    regions: ['广东省', '广州市', '花都区'],
    street: '狮岭镇宝峰路 12 号',
    remoteFee: 15,
    usual: { description: '自有版房，五金加厚电镀，内里分区合理。\n每件配防尘袋，纸箱加固发货。' },
    goods: [
      ['handbag', '头层牛皮通勤手提包', 'bags', 138, 399, '颜色:棕色,黑色', { pictures: 9, ...brand }],
      ['backpack', '大容量防泼水双肩包', 'bags', 45, 129, '颜色:红色,藏青', deal],
      ['luggage', '静音万向轮行李箱', 'bags', 119, 499, '尺寸:20寸,24寸,28寸', { step: 30, ...notRemote, ...brand }],
      ['purse', '复古口金零钱包', 'bags', 12.8, 39, '颜色:玫红,墨绿', factory],
      ['briefcase', '商务真皮公文包 15寸', 'bags', 188, 899, '颜色:深棕,黑色', { ...brand, ...noForwarding }],
      ['clutch-bag', '便携贝壳化妆包', 'bags', 9.9, 29, '颜色:黄色,粉色', factory],
      ['watch', '简约皮带石英手表', 'accessories', 89, 699, '表带:棕色,黑色', brand],
    ],
  },
  {
    owner: { phone: '13800000004', displayName: '丁海生', shopName: '晋江鞋业直供' },
    prefix: 'C',
    regions: ['福建省', '泉州市', '晋江市'],
    street: '陈埭镇鞋都路 66 号',
    remoteFee: 10,
    usual: { description: '工厂直发，标准鞋码，脚背高的建议选大一码。\n防滑耐磨大底，带原装鞋盒。', ...factory },
    goods: [
      ['running-shoe', '轻量透气跑步鞋', 'shoes', 79, 259, `颜色:蓝色,灰色 ${MEN_SHOES}`, { pictures: 9, groupPrice: 65 }],
      ['high-heeled-shoe', '尖头细跟高跟鞋 7cm', 'shoes', 69, 239, `颜色:红色,黑色 ${WOMEN_SHOES}`],
      ['hiking-boot', '防水高帮登山鞋', 'shoes', 129, 699, MEN_SHOES, { ...brand, ...notFarWest }],
      ['thong-sandal', '软底防滑人字拖', 'shoes', 9.9, 35, WOMEN_SHOES, deal],
      ['womans-boot', '粗跟加绒中筒靴', 'shoes', 108, 329, WOMEN_SHOES, { dispatchHours: 96 }],
      ['mans-shoe', '牛皮系带德比鞋', 'shoes', 118, 569, MEN_SHOES, brand],
      ['flat-shoe', '浅口软皮平底单鞋', 'shoes', 42, 129, `颜色:蓝色,杏色 ${WOMEN_SHOES}`],
      ['socks', '精梳棉中筒运动袜', 'accessories', 12.9, 39, '规格:5双,10双', { step: 11, ...noReturns }],
    ],
  },
  {
    owner: { phone: '13800000005', displayName: '程青', shopName: '陶溪窑家居' },
    prefix: 'D',
    regions: ['江西省', '景德镇市', '珠山区'],
    street: '新厂西路 150 号',
    remoteFee: 18,
    usual: { description: '手工制作，每件纹理略有不同。\n泡沫加纸箱双层包装，破损包赔。' },
    goods: [
      ['teapot', '景德镇手绘陶瓷茶壶', 'home', 45.5, 98, '颜色:霁红,天青', { pictures: 9 }],
      ['teacup-without-handle', '青瓷主人杯 品茗杯', 'home', 15, 48, '', deal],
      ['amphora', '复古双耳粗陶花瓶', 'home', 36, 108, '尺寸:小号,大号', { step: 16, ...notRemote, ...factory }],
      ['bowl-with-spoon', '釉下彩汤碗 带勺', 'home', 13.5, 36, '颜色:蓝色,白色', { groupPrice: 9.9, ...factory }],
      ['candle', '大豆蜡香薰蜡烛', 'home', 16, 59, '香型:白茶,桂花,雪松'],
      ['basket', '手编藤条收纳篮', 'home', 24, 68, '尺寸:中号,大号', { step: 8, ...factory }],
      ['chopsticks', '防霉合金筷 10双装', 'home', 11.8, 39, '', deal],
      ['potted-plant', '波士顿蕨盆栽 含陶盆', 'home', 26, 58, '', { ...noReturns, ...notRemote }],
      ['kitchen-knife', '锻打不锈钢主厨刀', 'home', 58, 329, '', brand],
    ],
  },
  {
    owner: { phone: '13800000006', displayName: '骆晓燕', shopName: '义乌百汇小商品' },
    prefix: 'E',
    regions: ['浙江省', '金华市', '义乌市'],
    street: '稠州北路 999 号 3 区',
    remoteFee: 8,
    usual: { description: '一件起批，常备现货，独立包装。\n下午四点前的订单当天发出。', dispatchHours: 24 },
    goods: [
      ['teddy-bear', '领结泰迪熊毛绒公仔', 'kids', 25, 89, '尺寸:35cm,50cm', { step: 14, pictures: 6, ...deal }],
      ['headphone', '头戴式降噪蓝牙耳机', 'digital', 99, 599, '颜色:黑色,米白', { groupPrice: 85, ...brand }],
      ['lipstick', '丝绒哑光口红', 'beauty', 29, 169, '色号:正红,豆沙,枫叶', { ...brand, ...noReturns }],
      ['umbrella', '黑胶晴雨两用长柄伞', 'home', 18.8, 59, '颜色:紫色,藏青', deal],
      ['sunglasses', '偏光太阳镜 UV400', 'accessories', 23, 199, '', brand],
      ['robot', '智能编程机器人玩具', 'kids', 68, 199, '', { groupPrice: 56 }],
      ['lotion-bottle', '烟酰胺保湿身体乳 400ml', 'beauty', 19.9, 79, '', { ...deal, ...noReturns }],
      ['alarm-clock', '复古双铃静音闹钟', 'home', 14.5, 45, '颜色:红色,绿色', factory],
      ['roller-skate', '儿童双排轮滑鞋', 'kids', 88, 269, SIZES, notFarWest],
      ['keyboard', '超薄无线键盘', 'digital', 42, 129, '', factory],
      ['ribbon', '缎面蝴蝶结发夹', 'accessories', 3.9, 15, '颜色:玫红,黑色,香槟', factory],
      ['ring', '925银锆石开口戒指', 'accessories', 35, 259, '', { ...brand, ...noForwarding }],
      ['baby-bottle', '宽口径防胀气奶瓶', 'kids', 28, 119, '容量:160ml,240ml', { step: 5, ...noReturns }],
      ['radio', '复古蓝牙音箱收音机', 'digital', 56, 169, '颜色:橙色,墨绿'],
      ['kite', '彩虹菱形风筝 带线轮', 'kids', 12, 39, '', factory],
      ['red-paper-lantern', '新年红灯笼 一对装', 'home', 15.8, 49, '', factory],
      ['nail-polish', '水性可撕拉指甲油', 'beauty', 6.9, 29, '色号:樱桃红,裸粉', noReturns],
      ['folding-hand-fan', '国风竹骨折扇', 'other', 8.5, 28, '', factory],
    ],
  },
  {
    owner: { phone: '13800000007', displayName: '杨秋禾', shopName: '秋禾山货铺' },
    prefix: 'F',
    regions: ['四川省', '成都市', '蒲江县'],
    street: '鹤山街道果园路 8 号',
    remoteFee: 20,
    usual: { description: '产地直发，当季新货。请存放在阴凉干燥处，开封后尽快食用。', ...noReturns },
    goods: [
      ['tangerine', '蒲江耙耙柑 当季现摘', 'food', 26.8, 79, '规格:5斤,9斤', { step: 18, ...deal, ...notRemote }],
      ['honey-pot', '高山百花蜂蜜 500g', 'food', 38, 98, '', { groupPrice: 29.9 }],
      ['strawberry', '大凉山奶油草莓 3斤装', 'food', 49, 99, '', { dispatchHours: 24, ...notRemote }],
      ['cookie', '黑巧曲奇饼干 铁盒装', 'food', 21, 56, '口味:黑巧,抹茶', factory],
      ['chestnut', '即食甘栗仁 10袋', 'food', 19.8, 49, '', deal],
      ['moon-cake', '蛋黄莲蓉广式月饼礼盒', 'food', 52, 188, '', brand],
      ['peanuts', '蒜香带壳花生 2斤装', 'food', 16.8, 36, '', factory],
    ],
  },
];

const SURNAMES = '李王张刘杨赵黄周吴徐孙';
const GIVEN_NAMES = '晓燕 芳 思琪 磊 雨桐 丽娟 婷 佳怡 敏 海霞 欣然 倩 文静'.split(' ');
const STREETS = [
  ['浙江省', '杭州市', '西湖区', '文三路'],
  ['广东省', '深圳市', '南山区', '科苑路'],
  ['四川省', '成都市', '武侯区', '科华路'],
  ['江苏省', '南京市', '玄武区', '珠江路'],
  ['湖北省', '武汉市', '洪山区', '珞喻路'],
];

type Customer = Record<'name' | 'phone' | 'province' | 'city' | 'district' | 'detail', string>;

/** Made-up people, no two with the same phone. */
export function madeUpCustomers(count: number): Customer[] {
  return Array.from({ length: count }, (_, n) => {
    const [province = '', city = '', district = '', street] = STREETS[n % STREETS.length] ?? [];
    return {
      name: `${SURNAMES[n % SURNAMES.length]}${GIVEN_NAMES[n % GIVEN_NAMES.length]}`,
      phone: String(13_900_001_234 + n * 17),
      province,
      city,
      district,
      detail: `${street}${18 + ((n * 7) % 300)}号`,
    };
  });
}

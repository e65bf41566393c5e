import type { Category } from '@huoyuan/domain/categories';
import { defineStrings } from '../../i18n/strings';

export const categoryNames = defineStrings<Record<Category, string>>({
  en: {
    women: 'Womenswear',
    men: 'Menswear',
    kids: 'Kids and toys',
    shoes: 'Shoes',
    bags: 'Bags',
    accessories: 'Accessories',
    beauty: 'Beauty',
    home: 'Household',
    food: 'Food',
    digital: 'Electronics',
    other: 'Other',
  },
  zh: {
    women: '女装',
    men: '男装',
    kids: '母婴玩具',
    shoes: '鞋靴',
    bags: '箱包',
    accessories: '配饰',
    beauty: '美妆个护',
    home: '家居百货',
    food: '食品',
    digital: '数码',
    other: '其他',
  },
});

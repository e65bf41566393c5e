import { defineStrings } from '../../../i18n/strings';

export const shopStrings = defineStrings({
  en: {
    title: 'Shop settings',
    setupTitle: 'Finish setting up your shop',
    saveAndGoOn: 'Save and continue',
    rating: 'Rating',
    ratingHint: 'From on-time dispatch and cancellations',
    noRating: 'None yet',
    remoteFee: 'Remote fee',
    remoteFeeHint: 'Charged once per order to a region that a product excludes from free shipping.',
    remoteFeeInvalid: 'Enter an amount, such as 12',
    returnAddress: 'Return address',
    returnAddressHint: 'A reseller sees it only after you approve her return.',
  },
  zh: {
    title: '店铺设置',
    setupTitle: '完善店铺信息',
    saveAndGoOn: '保存并继续',
    rating: '店铺评分',
    ratingHint: '根据按时发货和取消订单情况计算',
    noRating: '暂无',
    remoteFee: '偏远地区运费',
    remoteFeeHint: '发往商品不包邮地区时，每个订单收取一次。',
    remoteFeeInvalid: '请输入金额，例如 12',
    returnAddress: '退货地址',
    returnAddressHint: '仅在你同意退货后向分销商展示。',
  },
});

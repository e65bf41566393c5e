import type { SheetLayout } from '../sheets/find-columns';

/** 收件人电话, 收货人电话, 收货电话 and so on, then the bare word, which may be somebody else's. */
function ofRecipient(...words: string[]): string[] {
  const owners = ['收件人', '收货人', '收件', '收货', '收方', 'Recipient ', '联系人', '客户', ''];
  return owners.flatMap((owner) => words.map((word) => owner + word)).filter(Boolean);
}

const headers = {
  name: ofRecipient('', '姓名', '名字', 'Name'),
  phone: [
    ...ofRecipient('手机', '手机号', '手机号码', '电话', '电话号码', '联系电话', '联系方式'),
    ...ofRecipient('Phone', 'Phone number', 'Mobile', 'Tel'),
  ],
  extension: ['分机号', '分机', 'Extension', 'Ext'],
  // 详细地址 is the whole address in some sheets, and what follows the regions in others.
  address: [
    '收货地址',
    ...ofRecipient('完整地址', '地址', 'Address', '信息', '详细地址', 'Detail'),
  ],
  regions: ['省市区', '省市区县', '所在地区', '地区', 'Region'],
  province: ofRecipient('省', '省份', 'Province'),
  city: ofRecipient('市', '城市', 'City'),
  district: ofRecipient('区', '区县', '县区', '县', 'District'),
  street: ['街道', '乡镇', '街道乡镇', '乡镇街道', '街道镇', 'Street'],
  detail: ofRecipient('详细地址', 'Detail'),
  itemCode: ['货号', '商品编码', '商品货号', '款号', 'Item code'],
  product: [
    ...['商品', '商品名称', '物品名', '物品名称', '品名', '产品', '产品名称', 'Product', 'Goods'],
    ...['商品标题', '商品名', '宝贝标题', '宝贝名称', '货品名称', 'Product name', 'Item name'],
  ],
  variant: ['规格', '规格名称', '商品规格', '颜色尺码', '款式', 'Variant'],
  colour: ['颜色', '颜色分类', 'Colour', 'Color'],
  size: ['尺码', '尺寸', '码数', '鞋码', 'Size'],
  // 商品总数 and the like are asked about, as they may count a whole order on each of its rows.
  quantity: [
    ...['数量', '商品数量', '购买数量', '订购数量', '物品数量', '件数', 'Quantity', 'Qty'],
    ...['下单数量', '宝贝数量', '购买件数', '份数'],
  ],
  note: ['备注', '订单备注', 'Note', 'Notes', 'Remark', 'Remarks'],
  customerNote: ['团员备注', '买家留言', '买家备注', '留言'],
};

export type OrderCells = Record<keyof typeof headers, string>;

export const orderLayout: SheetLayout<keyof OrderCells> = {
  headers,
  required: ['address'],
  keepsErrors: ['quantity'],
};

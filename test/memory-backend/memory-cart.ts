import { randomUUID } from 'node:crypto';
import type { Address } from '@huoyuan/contract/address';
import type { CartSku } from '@huoyuan/contract/endpoints/cart';
import { type CartLine, mergeLines, splitLine } from '@huoyuan/domain/cart';
import { type Handlers, Refusal } from './handlers';

/** One reseller's cart, over the SKUs and recipients that a test makes. */
export class MemoryCart {
  lines: CartLine[] = [];
  private readonly skus: CartSku[] = [];
  private readonly addresses: Address[] = [];

  readonly handlers: Handlers = {
    getCart: () => ({ lines: this.lines, skus: this.skus, addresses: this.addresses }),
    addCartLines: ({ lines }) =>
      this.save([...this.lines, ...lines.map((line) => ({ ...line, id: randomUUID() }))]),
    changeCartLine: ({ lineId, addressIds, ...changes }) => {
      const line = this.lines.find(({ id }) => id === lineId);
      if (!line) return new Refusal('notFound');
      const shares = splitLine({ ...line, ...changes }, addressIds ?? [line.addressId]).map(
        (share, index) => ({ ...share, id: index === 0 ? lineId : randomUUID() }),
      );
      return this.save(this.lines.flatMap((other) => (other === line ? shares : other)));
    },
    removeCartLines: ({ lineIds }) =>
      this.save(this.lines.filter(({ id }) => !lineIds.includes(id))),
  };

  /** ¥59 and resold at ¥70.80, from a shop of its own that charges ¥12 for 新疆. */
  newSku(overrides: Partial<CartSku> = {}) {
    const sku = {
      id: randomUUID(),
      productId: randomUUID(),
      merchantId: randomUUID(),
      shopName: '小满女装',
      title: '法式碎花连衣裙',
      variant: '红色 / M',
      thumbnailPath: '/media/dress.jpg',
      price: 5900,
      resalePrice: 7080,
      stock: 500,
      isOnSale: true,
      remoteFee: 1200,
      freeShipExcludedRegions: ['650000'],
      returnsAllowed: true,
      dispatchHours: 48,
      ...overrides,
    };
    this.skus.push(sku);
    return sku;
  }

  newRecipient(overrides: Partial<Address> = {}) {
    const address = {
      id: randomUUID(),
      name: '李明',
      phone: '13800001234',
      phoneExtension: '',
      provinceCode: '330000',
      province: '浙江省',
      city: '杭州市',
      district: '西湖区',
      detail: '文三路1号',
      isRemote: false,
      isOwn: false,
      inBook: true,
      ...overrides,
    };
    this.addresses.push(address);
    return address;
  }

  private save(lines: CartLine[]) {
    this.lines = mergeLines(lines);
    return {};
  }
}

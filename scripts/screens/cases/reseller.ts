import { longestAddress, NAMED } from '../longest';
import { t } from '../words';
import {
  alsoEmpty,
  button,
  checkbox,
  chooseCsv,
  from,
  radio,
  row,
  shown,
  startAt,
  tab,
  type,
} from './case';

const { name, phone, province, city, district, detail } = longestAddress('迪丽热巴');
const ONE_MESSAGE = `收件人：${name} 电话：${phone} 地址：${province}${city}${district}${detail}`;
const MESSAGES = [
  `1. ${ONE_MESSAGE} 燕麦色 9999件`,
  '2. 陈露 13900009021 朝阳区建设街18号2-401 红色L',
  '3. 李明 13900009022 杭州市西湖区文三路1号',
].join('\n');

const sheetHeaded = (quantity: string): string[] => [
  `地址,${quantity},订单状态`,
  `${ONE_MESSAGE},9999,未发货，买家已申请退款`,
  '李明 13900009022 杭州市西湖区文三路1号,2,等待买家付款',
];

const home = startAt('reseller');
const search = from(home, button(t.catalogue.search));
const results = from(search, type(t.catalogue.search, '新款'));
const product = from(home, row(NAMED.coat));
const forward = from(product, button(t.forwarding.forward));
const addToCart = from(product, button(t.cart.addToCart));
const paste = from(product, row(t.paste.title));
const review = from(paste, type(t.paste.messages, MESSAGES), button(t.address.recognise));
const mall = from(home, row(t.catalogue.groupMallHint));
const openGroups = from(mall, tab(t.groups.tabs.open));
const myGroups = from(mall, tab(t.groups.tabs.mine));
const group = from(openGroups, row('XXXL'));
const myGroup = from(myGroups, row(NAMED.coat));
const startGroup = from(mall, row(NAMED.coat));

const live = from(home, tab(t.shell.tabs.LiveList));
const room = from(live, row(NAMED.stream));

const selection = from(home, tab(t.shell.tabs.Selection));
const picking = from(selection, button(t.selection.pickSeveral), checkbox(t.selection.selectAll));
const queue = from(picking, button(t.forwarding.forwardCount(4)));

const cart = from(home, tab(t.shell.tabs.Cart));
const cartLine = from(cart, row(NAMED.inCart));

const orders = from(home, tab(t.shell.tabs.Orders));
const unpaid = from(orders, tab(t.orders.tabs.unpaid));
const toShip = from(orders, tab(t.orders.tabs.toShip));
const shipped = from(orders, tab(t.orders.tabs.shipped));
const delivered = from(orders, tab(t.orders.tabs.delivered));
const returns = from(orders, tab(t.orders.tabs.returns));
const cancelled = from(orders, tab(t.orders.tabs.cancelled));
const paidOrder = from(toShip, row(NAMED.paid));
const shippedOrder = from(shipped, row(NAMED.shipped));
const returnedOrder = from(returns, row(NAMED.approved));
const logistics = from(shippedOrder, button(t.logistics.shareLogistics));

const settings = from(home, button(t.account.settings));
const book = from(settings, button(t.address.addressBook));
const addAddress = from(book, button(t.address.addAddress));
const editAddress = from(book, row(NAMED.inCart));

export const resellerCases = {
  Home: alsoEmpty(home),
  'Home.deals': alsoEmpty(from(home, tab(t.catalogue.sections.deal))),
  'Home.brands': alsoEmpty(from(home, tab(t.catalogue.sections.brand))),
  'Home.factory': alsoEmpty(from(home, tab(t.catalogue.sections.factory))),
  Search: search,
  'Search.results': alsoEmpty(results),
  'Search.price': from(results, button(t.catalogue.price)),
  Product: product,
  'Product.add-to-cart': addToCart,
  Forward: forward,
  'Forward.merged': from(forward, radio(t.forwarding.modes.merged)),
  ForwardQueue: queue,
  'ForwardQueue.list': from(queue, button(t.forwarding.place(1, 4))),
  PasteOrders: paste,
  'PasteOrders.review': review,
  'PasteOrders.waiting': from(review, button(t.paste.pasteMore)),
  'PasteOrders.column': from(
    paste,
    chooseCsv(t.paste.importSheet, sheetHeaded('宝贝总数量')),
    shown(t.paste.noColumn),
  ),
  'PasteOrders.status': from(
    paste,
    chooseCsv(t.paste.importSheet, sheetHeaded('数量')),
    shown(t.paste.orderAnyway),
  ),
  'PasteOrders.recipient': from(review, row(name)),
  'PasteOrders.goods': from(review, row('× 9999')),
  'PasteOrders.product': alsoEmpty(from(cart, button(t.paste.title), row(t.paste.anyProduct))),

  GroupMall: alsoEmpty(mall),
  'GroupMall.open': alsoEmpty(openGroups),
  'GroupMall.mine': alsoEmpty(myGroups),
  StartGroup: startGroup,
  'StartGroup.quote': from(startGroup, row(t.groups.chooseRecipient), row(NAMED.inCart)),
  Group: group,
  'Group.mine': myGroup,
  'Group.invite': from(myGroup, button(t.groups.invite)),
  JoinGroup: from(group, button(t.groups.join), row(NAMED.inCart)),

  LiveList: alsoEmpty(live),
  LiveRoom: room,
  'LiveRoom.products': from(room, row(t.live.pinnedProducts)),
  'LiveRoom.message': from(room, row(NAMED.chat)),
  'LiveRoom.more': from(room, button(t.room.more)),

  Selection: { ...alsoEmpty(selection), loadsAtStart: true },
  'Selection.history': alsoEmpty(from(selection, tab(t.selection.history))),
  'Selection.terms': from(selection, row(t.selection.editOf(NAMED.coat))),
  'Selection.picking': picking,
  'Selection.markup': from(picking, button(t.selection.markup)),
  Storefront: alsoEmpty(from(selection, button(t.storefront.title))),

  Cart: { ...alsoEmpty(cart), loadsAtStart: true },
  'Cart.waiting': from(review, button(t.kit.back), button(t.kit.back), tab(t.shell.tabs.Cart)),
  'Cart.line': cartLine,
  'Cart.unpaid': from(cart, button(t.checkout.payNow)),
  Checkout: from(cart, button(t.cart.checkout)),
  Pay: from(unpaid, button(t.orders.pay)),

  Orders: alsoEmpty(orders),
  'Orders.unpaid': alsoEmpty(unpaid),
  'Orders.to-ship': alsoEmpty(toShip),
  'Orders.shipped': alsoEmpty(shipped),
  'Orders.delivered': alsoEmpty(delivered),
  'Orders.returns': alsoEmpty(returns),
  'Orders.cancelled': alsoEmpty(cancelled),
  'Orders.search': alsoEmpty(from(orders, type(t.orders.search, NAMED.late))),
  Order: shippedOrder,
  'Order.paid': paidOrder,
  'Order.cancel': from(paidOrder, row(t.order.cancel)),
  'Order.cancelled': from(cancelled, row(NAMED.cancelled)),
  'Order.returned': returnedOrder,
  CorrectAddress: from(paidOrder, row(t.orders.correctAddress)),
  ShareLogistics: logistics,
  'ShareLogistics.image': from(logistics, radio(t.logistics.forms.image)),
  'ShareLogistics.link': from(logistics, radio(t.logistics.forms.link)),
  RequestReturn: from(delivered, row(NAMED.delivered), button(t.returns.request)),
  'Return.reseller': from(returnedOrder, row(t.returns.states.approved)),
  Earnings: alsoEmpty(from(orders, button(t.reports.earnings))),
  Inbox: alsoEmpty(from(home, row(t.inbox.inbox))),

  Settings: settings,
  EditAccount: from(settings, row(t.account.senderName)),
  SetPassword: from(settings, row(t.account.password)),
  PrivacyNotice: from(settings, button(t.privacy.notice)),
  DeleteAccount: alsoEmpty(from(settings, button(t.privacy.deleteAccount))),
  AddressBook: alsoEmpty(book),
  AddAddress: addAddress,
  'AddAddress.several': from(
    addAddress,
    type(t.address.pasteLabel, MESSAGES),
    button(t.address.recognise),
  ),
  EditAddress: editAddress,
  'EditAddress.region': from(editAddress, row(t.address.fields.city)),
  RecipientPicker: from(addToCart, row(t.cart.recipients)),
  'RecipientPicker.split': from(cartLine, button(t.cart.split)),
};

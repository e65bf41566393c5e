import { NOTICES } from '@huoyuan/domain/notices';
import { longestTrackingNo, NAMED } from '../longest';
import { t } from '../words';
import {
  alsoEmpty,
  button,
  from,
  onlyEmpty,
  radio,
  row,
  startAt,
  type Step,
  tab,
  type,
} from './case';

const PASTED_NUMBERS = `订单号,快递单号\nH1,${longestTrackingNo()}\nH2,7.5E+12`;

/** As a last step, it spares the tap before it the failing server. */
function heading(name: typeof t.bulk.title): Step {
  return (page, language) => page.getByRole('heading', { name: name[language] }).waitFor();
}

const orders = startAt('merchant');
const shipped = from(orders, tab(t.shipping.stages.shipped));
const shippedOrder = from(shipped, row(NAMED.shipped));
const bulkShip = from(orders, button(t.bulk.title));
const pasted = from(bulkShip, type(t.bulk.paste, PASTED_NUMBERS), button(t.bulk.preview));

const products = from(orders, tab(t.shell.tabs.MerchantProducts));
const editor = from(products, row(NAMED.coat));

const returns = from(orders, tab(t.shell.tabs.ReturnsInbox));
const closedReturns = from(returns, tab(t.returns.stages.closed));

const goLive = from(orders, tab(t.shell.tabs.GoLive));
const ownRoom = from(goLive, button(t.goLive.openRoom));

const inbox = from(orders, row(t.inbox.inbox));
const settings = from(orders, button(t.account.settings));
const statement = from(settings, button(t.reports.statement));

export const merchantCases = {
  MerchantOrders: alsoEmpty(orders),
  'MerchantOrders.shipped': alsoEmpty(shipped),
  'MerchantOrders.delivered': alsoEmpty(from(orders, tab(t.shipping.stages.delivered))),
  'MerchantOrders.cancelled': alsoEmpty(from(orders, tab(t.shipping.stages.cancelled))),
  'MerchantOrders.search': alsoEmpty(from(orders, type(t.orders.search, NAMED.paid))),
  'MerchantOrders.ship': from(
    orders,
    button(t.shipping.ship),
    type(t.shipping.trackingNumber, longestTrackingNo()),
  ),
  MerchantOrder: from(orders, row(NAMED.late)),
  'MerchantOrder.shipped': shippedOrder,
  'MerchantOrder.event': from(shippedOrder, button(t.events.addEvent)),
  PickList: from(orders, button(t.shipping.pickList)),
  BulkShip: bulkShip,
  'BulkShip.exchanges': from(returns, tab(t.returns.stages.toSend), button(t.bulk.title)),
  'BulkShip.pasted': pasted,
  'BulkShip.preview': from(pasted, heading(t.bulk.previewTitle)),

  MerchantProducts: alsoEmpty(products),
  'MerchantProducts.on-sale': alsoEmpty(from(products, tab(t.listing.tabs.published))),
  'MerchantProducts.drafts': alsoEmpty(from(products, tab(t.listing.tabs.draft))),
  'MerchantProducts.off-sale': alsoEmpty(from(products, tab(t.listing.tabs.unpublished))),
  ProductEditor: editor,
  'ProductEditor.new': onlyEmpty(from(products, button(t.listing.newProduct))),
  'ProductEditor.group': from(editor, row(t.editor.groupBuy)),
  'ProductEditor.regions': from(editor, row(t.editor.excludedRegions)),
  ShopSettings: alsoEmpty(from(settings, button(t.shop.title))),

  ReturnsInbox: alsoEmpty(returns),
  'ReturnsInbox.awaited': alsoEmpty(from(returns, tab(t.returns.stages.toReceive))),
  'ReturnsInbox.to-send': alsoEmpty(from(returns, tab(t.returns.stages.toSend))),
  'ReturnsInbox.closed': alsoEmpty(closedReturns),
  'ReturnsInbox.reject': from(returns, button(t.returns.reject)),
  Return: from(returns, row(NAMED.coat)),
  'Return.exchanged': from(closedReturns, row(NAMED.coat)),

  GoLive: alsoEmpty(goLive),
  'GoLive.pins': alsoEmpty(from(goLive, row(t.goLive.pin))),
  'LiveRoom.host': ownRoom,
  'LiveRoom.host-pins': from(ownRoom, row(t.live.pinnedProducts), heading(t.live.pinnedProducts)),

  'Inbox.merchant': inbox,
  Notice: from(inbox, row(NOTICES.order_late.title)),
  'Settings.merchant': settings,
  Statement: alsoEmpty(statement),
  'Statement.dates': from(statement, radio(t.reports.chooseDays)),
};

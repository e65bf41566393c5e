/** Today's deals are found by `products_by_deal_day`. */
export const dealIndex = `
  drop index products_newest_deals;
`;

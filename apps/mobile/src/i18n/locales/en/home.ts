export const home = {
  stamps: 'Stamps',
  redemptions: 'Rewards redeemed',
  orders: 'New orders',
  reservations: 'Reservations',
  newOrder: 'New on-site order',
  newReservation: 'New reservation',
  scan: 'Scan a card',
  scanHint: 'Add stamps or redeem a reward',
  shortcuts: 'Shortcuts',
  findCustomer: 'Find a customer',
};

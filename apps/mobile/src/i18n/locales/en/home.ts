export const home = {
  stamps: 'Stamps',
  redemptions: 'Rewards redeemed',
  scan: 'Scan a card',
  scanHint: 'Add stamps or redeem a reward',
  shortcuts: 'Shortcuts',
  findCustomer: 'Find a customer',
};

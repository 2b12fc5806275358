import type * as en from '../en/home';

export const home: typeof en.home = {
  stamps: 'Möhürlər',
  redemptions: 'Verilən hədiyyələr',
  orders: 'Yeni sifarişlər',
  reservations: 'Rezervlər',
  newOrder: 'Yerində yeni sifariş',
  newReservation: 'Yeni rezerv',
  scan: 'Kartı skan et',
  scanHint: 'Möhür vurun və ya hədiyyə verin',
  shortcuts: 'Qısa yollar',
  findCustomer: 'Müştəri axtar',
};

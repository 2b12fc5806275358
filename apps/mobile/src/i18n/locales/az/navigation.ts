import type * as en from '../en/navigation';

export const navigation: typeof en.navigation = {
  home: 'Əsas',
  orders: 'Sifarişlər',
  reservations: 'Rezervlər',
  waiting: '{{title}}, {{waiting}} gözləyir',
  arrivals: { orders: 'Yeni onlayn sifariş', reservations: 'Yeni rezerv sorğusu' },
  view: 'Bax',
  business: 'Biznes',
  scan: 'Skan',
  more: 'Digər',
  customers: 'Müştərilər',
  grow: 'İnkişaf',
  account: 'Hesab',
  noBranchMessage: 'Bunun üçün aktiv filial lazımdır. Filialları sahibkar “Digər” bölməsində idarə edir.',
  noAccess: 'İcazə yoxdur',
  notAllowedTitle: 'Bu bölmə rolunuza aid deyil',
  notAllowedMessage: 'Lazımdırsa, sahibkara müraciət edin.',
  goHome: 'Əsas səhifəyə keç',
};

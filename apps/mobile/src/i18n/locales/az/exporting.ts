import type * as en from '../en/exporting';

export const exporting: typeof en.exporting = {
  title: 'İxrac',
  kinds: {
    customers: 'Müştərilər',
    menu: 'Menyu',
    orders: 'Sifarişlər',
    reservations: 'Rezervlər',
    responses: 'Rəylər',
    analytics: 'Analitika',
  },
  contents: {
    customers: 'Kartları və möhürləri ilə',
    menu: 'Məhsul, ölçü və qiymətlər',
    orders: 'Məhsulları və məbləği ilə',
    reservations: 'Keçmiş və qarşıdakı',
    responses: 'Bal, səs və şərhlər',
    analytics: 'Filialların müqayisəsi',
  },
  fileNames: {
    customers: 'musteriler',
    menu: 'menyu',
    orders: 'sifarisler',
    reservations: 'rezervler',
    responses: 'reyler',
    analytics: 'analitika',
  },
  format: 'Excel və digər cədvəl proqramlarında açılan CSV faylı alacaqsınız.',
  share: 'İxrac et və paylaş',
  preparing: 'Fayl hazırlanır…',
  failed: 'Faylı saxlamaq olmadı. Bağlantını və boş yaddaşı yoxlayıb yenidən cəhd edin.',
};

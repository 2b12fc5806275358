import type * as en from '../en/counter';

export const scan: typeof en.scan = {
  aim: 'Kameranı QR koda yönəldin',
  paused: 'Skan dayandırılıb',
  torchOn: 'Fənəri yandır',
  torchOff: 'Fənəri söndür',
  enterCode: 'Kodu yaz',
  useCamera: 'Kamera',
  code: 'Kartın kodu',
  codeHint: 'QR kodun altındakı on simvol.',
  findCard: 'Kartı tap',
  cameraDenied: 'Mohur üçün kamera bağlıdır. Kartları skan etmək üçün Ayarlarda icazə verin.',
  offline: 'Bağlantı yoxdur. Bərpa olunanadək möhür vurmaq və hədiyyə vermək mümkün deyil.',
  customer: 'Müştəri',
  next: 'Növbəti müştəri',
  completed: 'Kart doldu!',
  cardFilled: 'Kart doldu',
  earned_one: '{{name}} hədiyyə qazandı',
  earned_other: '{{name}} {{count}} hədiyyə qazandı',
};

export const stamps: typeof en.stamps = {
  count: 'Möhürlər',
  add_one: 'Möhür vur',
  add_other: '{{count}} möhür vur',
  added_one: 'Möhür vuruldu',
  added_other: '{{count}} möhür vuruldu',
  unanswered: 'Cavab gəlmədi. Rahat təkrarlayın: möhür iki dəfə vurulmayacaq.',
  tryAgain: 'Yenidən cəhd et',
  undoTitle: 'Möhür geri alınsın?',
  undoMessage: 'Kart əvvəlki vəziyyətinə qayıdacaq, bu möhürlə qazanılan hədiyyə isə ləğv olunacaq.',
  undo: 'Möhürü geri al',
  undone: 'Möhür geri alındı',
};

export const rewards: typeof en.rewards = {
  title: 'Hədiyyələr',
  statuses: { available: 'Aktiv', used: 'Verilib', expired: 'Vaxtı bitib' },
  until: 'Son tarix: {{date}}',
  neverExpires: 'Müddətsiz',
  expiring: 'Vaxtı {{days}} günə bitənlər',
  noneExpiringTitle: 'Xatırlatmağa ehtiyac yoxdur',
  noneExpiringMessage: 'Növbəti {{days}} gündə heç bir hədiyyənin vaxtı bitmir.',
  redeem: 'Hədiyyəni ver',
  redeemed: 'Hədiyyə verildi: {{reward}}',
  showEarlier_one: 'Əvvəlki {{count}} hədiyyə',
  showEarlier_other: 'Əvvəlki {{count}} hədiyyə',
  undoTitle: 'Hədiyyənin verilməsi geri alınsın?',
  undoMessage: 'Hədiyyə eyni son tarixlə müştərinin kartına qayıdacaq.',
  undo: 'Karta qaytar',
  undone: 'Hədiyyə karta qaytarıldı',
  emptyTitles: {
    available: 'Gözləyən hədiyyə yoxdur',
    used: 'Hələ hədiyyə verilməyib',
    expired: 'Vaxtı bitən hədiyyə yoxdur',
  },
  emptyMessage: 'Müştəri kartını möhürlərlə doldurduqda hədiyyə qazanır.',
};

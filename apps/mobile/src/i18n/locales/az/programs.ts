import type * as en from '../en/programs';

export const programs: typeof en.programs = {
  title: 'Loyallıq proqramları',
  add: 'Yeni proqram',
  addFirst: 'Proqram yarat',
  edit: 'Proqrama düzəliş',
  emptyTitle: 'Hələ proqram yoxdur',
  noneAtBranch: 'Burada aktiv proqram yoxdur',
  emptyMessage:
    'Hədiyyəni və onun üçün lazım olan möhür sayını seçin. Dərhal möhür vurmağa başlaya bilərsiniz.',
  askManager: 'Menecerdən bu filialda loyallıq proqramı açmasını xahiş edin.',
  stampCount_one: '{{count}} möhür',
  stampCount_other: '{{count}} möhür',
  previewName: 'Kartınız',
  previewReward: 'Hədiyyəniz',
  name: 'Proqramın adı',
  reward: 'Hədiyyə',
  rewardHint: 'Dolu karta nə verilir, məsələn, pulsuz qəhvə.',
  stampsRequired: 'Kartdakı möhür sayı',
  validity: 'Hədiyyə neçə gün etibarlıdır',
  validityHint: '0 yazsanız, hədiyyə müddətsiz olur.',
  terms: 'Şərtlər',
  termsHint: 'İstəyə bağlıdır. Müştərilər bunu kartlarında görür.',
  statuses: { draft: 'Qaralama', active: 'Aktiv', archived: 'Arxivdə' },
  statusHints: {
    draft: 'Müştərilər hələ görmür və qoşula bilmir.',
    active: 'Müştərilər qoşulub möhür toplaya bilər.',
    archived: 'Yeni möhür vurulmur. Qazanılmış hədiyyələri vermək olar.',
  },
  affects_one: 'Bu, {{count}} açıq karta təsir edir.',
  affects_other: 'Bu, {{count}} açıq karta təsir edir.',
  issues_one: 'Yadda saxladıqda {{count}} hədiyyə yaranacaq.',
  issues_other: 'Yadda saxladıqda {{count}} hədiyyə yaranacaq.',
  lowerTitle: 'Möhür sayı azaldılsın?',
  lowerMessage:
    '{{stampsRequired}} və daha çox möhürü olan kartlar hədiyyəni indi qazanacaq. Bunu geri almaq olmur.',
  lower: 'Saxla və hədiyyələri yarat',
};

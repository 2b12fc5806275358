import type * as en from '../en/branches';

export const branches: typeof en.branches = {
  add: 'Yeni filial',
  edit: 'Filiala düzəliş',
  name: 'Filialın adı',
  address: 'Ünvan',
  timeZone: 'Saat qurşağı',
  searchCity: 'Şəhər axtarın',
  hours: 'İş saatları',
  closed: 'Bağlıdır',
  openThisDay: 'İş günüdür',
  period: 'Aralıq {{number}}',
  addPeriod: 'Aralıq əlavə et',
  removePeriod: '{{label}}: sil',
  closesNextDay: 'Ertəsi gün bağlanır',
  copyToAll: 'Bütün günlərə köçür',
  note: 'İş rejimi qeydi',
  noteHint:
    'İstəyə bağlıdır. Müştərilər onu iş saatları ilə birgə görür, məsələn, “Mətbəx 22:00-da bağlanır”.',
  active: 'Aktiv',
  activeHint: 'Möhür vurulur, sifariş və rezerv qəbul edilir.',
  deactivateTitle: '{{name}} deaktiv edilsin?',
  deactivateMessage:
    'Burada möhür, sifariş və rezervlər dayanacaq. Tarixçə qalır və filialı yenidən aktiv edə bilərsiniz.',
  deactivate: 'Deaktiv et',
  states: {
    open: 'İndi açıqdır',
    closed: 'İndi bağlıdır',
    noHours: 'İş saatı yoxdur',
    deactivated: 'Deaktiv',
  },
  askOwner: 'Aktiv filialınız yoxdur. Sahibkardan sizi filiala təyin etməsini xahiş edin.',
  none: {
    title: 'Hələ filial yoxdur',
    message:
      'Möhürlər, sifarişlər və işçilər filiala bağlıdır. Müştərilərə xidmət etdiyiniz məkanı əlavə edin.',
    action: 'İlk filialı əlavə et',
  },
  allDeactivated: {
    title: 'Aktiv filial yoxdur',
    message: 'İşə davam etmək üçün filiallardan birini aktiv edin və ya yenisini əlavə edin.',
    action: 'Filiallara keç',
  },
};

export const timeZonePlaces: typeof en.timeZonePlaces = {
  Africa: 'Afrika',
  America: 'Amerika',
  Antarctica: 'Antarktida',
  Arctic: 'Arktika',
  Asia: 'Asiya',
  Atlantic: 'Atlantik okean',
  Australia: 'Avstraliya',
  Europe: 'Avropa',
  Indian: 'Hind okeanı',
  Pacific: 'Sakit okean',
  Almaty: 'Almatı',
  Ashgabat: 'Aşqabad',
  Baku: 'Bakı',
  Dubai: 'Dubay',
  Istanbul: 'İstanbul',
  Kyiv: 'Kiyev',
  Moscow: 'Moskva',
  New_York: 'Nyu-York',
  Tashkent: 'Daşkənd',
};

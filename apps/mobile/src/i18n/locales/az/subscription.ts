import type * as en from '../en/subscription';

export const subscription: typeof en.subscription = {
  title: 'Abunəlik',
  plan: 'Tarifiniz',
  paymentMethod: 'Ödəniş üsulu',
  cardEnding: 'sonu {{last4}}',
  noCard: 'Kart əlavə edilməyib',
  noneTitle: 'Hələ abunəlik yoxdur',
  noneMessage:
    'Mohur nümayəndəniz abunəliyi açandan sonra tarifiniz və növbəti ödəniş tarixi burada görünəcək.',
  active: {
    label: 'Aktiv',
    date: 'Növbəti ödəniş tarixi',
    advice: 'Tarifi və ya kartı dəyişmək üçün Mohur nümayəndənizlə əlaqə saxlayın.',
  },
  past_due: {
    label: 'Ödəniş gecikir',
    date: 'Ödəniş tarixi',
    advice: 'Son ödəniş alınmadı. Borcu ödəmək üçün Mohur nümayəndənizlə əlaqə saxlayın.',
  },
  canceled: {
    label: 'Ləğv edilib',
    date: 'Bitmə tarixi',
    advice: 'Daha ödəniş tutulmayacaq. Bərpa etmək üçün Mohur nümayəndənizlə əlaqə saxlayın.',
  },
};

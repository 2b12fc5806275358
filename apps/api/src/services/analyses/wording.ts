import type { ThemeKey } from '@mohur/contract';

const english = {
  language: 'en',
  decimalSeparator: '.',
  themes: {
    food: 'Food',
    drinks: 'Drinks',
    service: 'Service',
    waiting: 'Waiting time',
    price: 'Price',
    ambience: 'Ambience',
    cleanliness: 'Cleanliness',
    room: 'Rooms',
    facilities: 'Facilities',
    location: 'Location',
    general: 'The visit overall',
  } satisfies Record<ThemeKey, string>,
  comments: (count: number): string => (count === 1 ? '1 comment' : `${count} comments`),
  liked: (themes: string) => `What guests like most: ${themes}.`,
  nothingLiked: 'No comment praises anything in particular.',
  fixFirst: (theme: string) => `Fix first: ${theme}.`,
  fixNext: (theme: string) => `After that: ${theme}.`,
  nothingToFix: 'No comment names anything to fix.',
  noComments: 'Guests wrote no comments in this period.',
  rating: (now: string) => `The average rating is ${now}.`,
  ratingHeld: (now: string) => `The average rating held at ${now}, as in the period before.`,
  ratingRose: (now: string, before: string) =>
    `The average rating rose to ${now} from ${before} in the period before.`,
  ratingFell: (now: string, before: string) =>
    `The average rating fell to ${now} from ${before} in the period before.`,
};
export type Wording = typeof english;

const azerbaijani: Wording = {
  language: 'az',
  decimalSeparator: ',',
  themes: {
    food: 'Yeməklər',
    drinks: 'İçkilər',
    service: 'Xidmət',
    waiting: 'Gözləmə vaxtı',
    price: 'Qiymət',
    ambience: 'Ab-hava',
    cleanliness: 'Təmizlik',
    room: 'Otaqlar',
    facilities: 'Şərait',
    location: 'Yerləşmə',
    general: 'Ümumi təəssürat',
  },
  comments: (count) => `${count} şərh`,
  liked: (themes) => `Qonaqların ən çox bəyəndiyi: ${themes}.`,
  nothingLiked: 'Şərhlərdə xüsusi təriflənən bir şey yoxdur.',
  fixFirst: (theme) => `İlk növbədə düzəldin: ${theme}.`,
  fixNext: (theme) => `Daha sonra: ${theme}.`,
  nothingToFix: 'Şərhlərdə düzəldiləsi bir şey göstərilməyib.',
  noComments: 'Bu dövrdə qonaqlar şərh yazmayıb.',
  rating: (now) => `Orta bal ${now} olub.`,
  ratingHeld: (now) => `Orta bal əvvəlki dövrdəki kimi ${now} olaraq qalıb.`,
  ratingRose: (now, before) => `Orta bal yüksəlib: əvvəlki dövrdə ${before} idi, indi ${now} olub.`,
  ratingFell: (now, before) => `Orta bal düşüb: əvvəlki dövrdə ${before} idi, indi ${now} olub.`,
};

export const analysisWording = { en: english, az: azerbaijani };

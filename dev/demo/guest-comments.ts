type GuestComment = [language: string, rating: number, text: string];

export const kindWords: GuestComment[] = [
  ['az', 5, 'Qəhvə əladır, baristalar çox mehribandır.'],
  ['az', 5, 'Paxlava təzə və çox dadlı idi. Təşəkkürlər!'],
  ['az', 5, 'cay cox etirli idi, murebbe de ela'],
  ['az', 5, 'Sakit və rahat məkandır, işləmək üçün tez-tez gəlirəm.'],
  ['az', 4, 'Səhər yeməyi doyumludur, qiymətlər də münasibdir.'],
  ['az', 5, 'Kapuçinonu çox bəyəndim.'],
  ['az', 4, 'Desertlər ləzzətlidir, amma bir az bahadır.'],
  ['az', 5, 'Hər yer tərtəmizdir, işçilər gülərüzdür.'],
  ['az', 4, 'qehve yaxsidir, sadece internet zeifdir'],
  ['en', 5, 'Best flat white I have had in Baku.'],
  ['en', 5, 'Lovely terrace and very friendly staff.'],
  ['en', 4, 'Tasty breakfast, though the music was a bit loud.'],
  ['en', 5, 'The tea set with jam is wonderful.'],
  ['ru', 5, 'Очень вкусный кофе и приветливый персонал.'],
  ['ru', 5, 'Уютная атмосфера, свежая выпечка.'],
  ['ru', 4, 'Завтрак отличный, но с парковкой сложно.'],
];

export const grumbles: GuestComment[] = [
  ['az', 2, 'Sifarişi 25 dəqiqə gözlədik.'],
  ['az', 3, 'Qəhvə dadlıdır, amma səhərlər növbə çox uzundur.'],
  ['az', 2, 'sifaris cox gec geldi, cay da soyuq idi'],
  ['az', 2, 'Masa təmiz deyildi.'],
  ['az', 3, 'Qiymətlər son vaxtlar çox bahadır.'],
  ['en', 3, 'Good latte, but the queue at lunchtime is too long.'],
  ['en', 1, 'We waited half an hour and the croissant was stale.'],
  ['ru', 2, 'Очень долго ждали заказ.'],
  ['ru', 3, 'Кофе хороший, но вайфай не работает.'],
];

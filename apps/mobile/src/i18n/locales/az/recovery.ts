import type * as en from '../en/recovery';

export const recovery: typeof en.recovery = {
  title: 'Xəta baş verdi',
  message: 'Yadda saxladığınız hər şey yerindədir. Məlumatlar yenidən yüklənəcək, hesabınız açıq qalacaq.',
  action: 'Yenidən başlat',
  accessChanged: 'Rolunuz və ya filiallarınız dəyişib.',
};

export const update: typeof en.update = {
  title: 'Yeniləmə lazımdır',
  message: 'Bu versiya artıq dəstəklənmir. Yeniləyəndə heç nə itməyəcək.',
  action: 'Tətbiqi yenilə',
  checkAgain: 'Yenidən yoxla',
  storeFailed: 'Mağaza açılmadı. Orada Mohur Business tətbiqini axtarın.',
};

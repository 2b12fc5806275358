export const accountErrors = {
  wrong_password: 'Hazırkı şifrəniz bu deyil.',
  reset_code_invalid: 'Kod səhvdir, istifadə olunub və ya vaxtı bitib. Yenisini istəyin.',
  default_language_missing: 'Əsas dil seçdiyiniz dillər arasında olmalıdır.',
  too_many_branches: 'Bir biznesin ən çoxu {{limit}} filialı ola bilər.',
  time_zone_unknown: 'Saat qurşağını siyahıdan seçin.',
};

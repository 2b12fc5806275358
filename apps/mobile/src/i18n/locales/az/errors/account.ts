export const accountErrors = {
  wrong_password: 'Hazırkı şifrəniz bu deyil.',
  reset_code_invalid: 'Kod səhvdir, istifadə olunub və ya vaxtı bitib. Yenisini istəyin.',
};

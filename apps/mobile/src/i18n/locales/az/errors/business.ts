export const businessErrors = {
  default_language_missing: 'Əsas dil seçdiyiniz dillər arasında olmalıdır.',
  too_many_branches: 'Bir biznesin ən çoxu {{limit}} filialı ola bilər.',
  time_zone_unknown: 'Saat qurşağını siyahıdan seçin.',
};

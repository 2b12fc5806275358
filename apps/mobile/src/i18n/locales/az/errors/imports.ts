export const importErrors = {
  import_too_large: 'Ən çoxu 10 MB həcmində fayl seçin.',
  import_too_many_rows: 'Faylda ən çoxu 50 000 sətir ola bilər. Onu hissələrə bölün.',
  import_workbook_too_large:
    'Bu Excel faylı açılanda həddən artıq böyük olur. Vərəqi “CSV UTF-8” kimi saxlayıb onu seçin.',
  import_workbook_unreadable:
    'Bu fayl cədvəl kimi açılmır. Onu yenidən .xlsx və ya “CSV UTF-8” kimi saxlayın.',
  import_not_utf8: 'Bu fayl UTF-8 mətni deyil. Cədvəl proqramında onu “CSV UTF-8” və ya .xlsx kimi saxlayın.',
  import_row_broken: 'Sətir {{row}} oxunmur. Orada bağlanmamış dırnaq işarəsi olub-olmadığını yoxlayın.',
  import_no_table: 'Bu faylda cədvəl yoxdur. Sütun başlıqları və onların altında sətirlər olmalıdır.',
  import_column_unknown: 'Faylda “{{column}}” adlı sütun yoxdur.',
  import_needs_name: 'Adın yazıldığı sütunu seçin.',
  import_needs_price: 'Qiymətin yazıldığı sütunu seçin.',
  import_needs_phone: 'Telefon nömrəsinin yazıldığı sütunu seçin.',
  import_needs_program: 'Başlanğıc möhürlərinin aid olduğu proqramı seçin.',
  import_needs_branch: 'Menyunu idxal etməzdən əvvəl filial əlavə edin.',
  import_too_many_rewards:
    'Bu möhürlər 100 000-dən çox hədiyyə qazandırır. Sütunda xal yox, möhür sayı olduğunu yoxlayın.',
};

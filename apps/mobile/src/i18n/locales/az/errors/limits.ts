export const limitErrors = {
  too_many_campaigns: 'Biznesin ən çox {{limit}} bitməmiş kampaniyası ola bilər.',
  too_many_forms: 'Biznesin ən çox {{limit}} rəy sorğusu ola bilər.',
  too_many_groups: 'Biznesin ən çox {{limit}} müştəri qrupu ola bilər.',
  too_many_images: 'Biznes ən çox {{limit}} şəkil saxlaya bilər.',
  too_many_members: 'Komandada ən çox {{limit}} nəfər ola bilər.',
  too_many_programs: 'Biznesin ən çox {{limit}} proqramı ola bilər.',
};

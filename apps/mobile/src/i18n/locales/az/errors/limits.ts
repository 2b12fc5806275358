export const limitErrors = {
  too_many_campaigns: 'Biznesin ən çoxu {{limit}} bitməmiş kampaniyası ola bilər.',
  too_many_forms: 'Biznesin ən çoxu {{limit}} rəy anketi ola bilər.',
  too_many_groups: 'Biznesin ən çoxu {{limit}} müştəri qrupu ola bilər.',
  too_many_images: 'Biznes ən çoxu {{limit}} şəkil saxlaya bilər.',
  too_many_members: 'Komandada ən çoxu {{limit}} nəfər ola bilər.',
  too_many_programs: 'Biznesin ən çoxu {{limit}} proqramı ola bilər.',
};

export const menuErrors = {
  category_not_empty: 'Bu kateqoriyada hələ məhsul var ({{products}}).',
  too_many_categories: 'Menyuda ən çoxu {{limit}} kateqoriya ola bilər.',
  too_many_products: 'Menyuda ən çoxu {{limit}} məhsul ola bilər.',
  product_not_at_branch: 'Bu məhsul bu filialın menyusunda yoxdur.',
  price_too_high: 'Bu qiymət həddən artıq yüksəkdir.',
  price_below_zero: 'Ən ucuz seçimlərlə qiymət sıfırdan aşağı düşür.',
};

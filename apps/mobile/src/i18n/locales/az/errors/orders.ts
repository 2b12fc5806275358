export const orderErrors = {
  product_unavailable: '{{name}} hazırda satışda yoxdur.',
  options_invalid: '{{name}} üçün seçimləri yenidən edin.',
  order_moved: 'Bu sifariş artıq başqa mərhələdədir.',
  order_locked: 'Hazır, tamamlanmış və ya ləğv edilmiş sifarişi dəyişmək olmur.',
  order_changed: 'Bu sifarişi indicə başqası dəyişib. Yoxlayıb yenidən cəhd edin.',
  order_customer_fixed: 'Onlayn sifarişin müştərisini dəyişmək olmur.',
  ordering_off: 'Bu filial onlayn sifariş qəbul etmir.',
  ordering_paused: 'Bu filial onlayn sifarişlərə fasilə verib.',
  ordering_closed: 'Bu filial hazırda bağlıdır.',
};

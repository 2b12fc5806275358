export const reservationErrors = {
  reservation_overlap: '{{label}} həmin vaxt artıq tutulub.',
  reservation_move_refused: 'Rezervin indiki vəziyyəti buna imkan vermir.',
  reservation_not_started: 'Rezerv başlamamış qonağın gəlmədiyini qeyd etmək olmur.',
  reservation_closed: 'Bu rezerv bağlanıb, onu dəyişmək olmur.',
  reservation_ends_first: 'Bitmə vaxtı başlama vaxtından sonra olmalıdır.',
  reservation_too_long: 'Rezerv ən çoxu bir il davam edə bilər.',
  reservation_in_past: 'Həmin vaxt artıq keçib.',
  time_skipped: 'Bu filialda belə vaxt yoxdur: həmin gecə saatlar irəli çəkilir.',
  resource_label_taken: 'Bu filialda həmin ad artıq istifadə olunur.',
  too_many_resources: 'Bir filialda ən çoxu {{limit}} masa, otaq və xidmət ola bilər.',
};

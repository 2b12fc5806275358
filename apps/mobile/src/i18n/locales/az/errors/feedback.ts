export const feedbackErrors = {
  form_needs_question: 'Ən azı bir sual əlavə edin.',
  vote_needs_options: 'Səsvermə üçün ən azı iki variant yazın.',
  option_repeated: 'İki variant eyni cür yazılıb.',
  question_kind_fixed: 'Yadda saxlanılmış sualın növünü dəyişmək olmur. Yeni sual əlavə edin.',
  form_not_active: 'Bu anket cavab qəbul etmir.',
  form_has_responses: 'Bu anketin cavabları var, ona görə onu yalnız söndürmək olar.',
  too_few_responses: 'Təhlil üçün ən azı {{needed}} cavab lazımdır. Bu dövrdə {{found}} cavab var.',
  model_failed: 'Süni intellekt modeli vaxtında yararlı cavab vermədi. Yenidən cəhd edin.',
};

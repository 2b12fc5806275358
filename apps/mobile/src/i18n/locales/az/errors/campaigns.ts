export const campaignErrors = {
  campaign_ends_before_start: 'Bitmə vaxtı başlama vaxtından sonra olmalıdır.',
  campaign_needs_group: 'Qrup seçin.',
  campaign_end_passed: 'Bu bitmə vaxtı artıq keçib. Daha gec vaxt seçin.',
  campaign_ended: 'Bu kampaniya bitib.',
  campaign_started: 'Başlamış kampaniyanın növü, başlama vaxtı və auditoriyası dəyişdirilə bilməz.',
  campaign_seen: 'Müştərilər bu kampaniyadan artıq xəbərdar ola bilər. Silmək əvəzinə onu bitirin.',
  push_already_sent: 'Bu kampaniyanın bildirişi artıq göndərilib.',
  push_audience_changed: 'Kampaniyanın auditoriyası indicə dəyişdirilib. Yoxlayıb yenidən göndərin.',
  push_not_set_up: 'Bu serverdə bildiriş xidməti qurulmayıb, heç nə göndərilmədi.',
  push_needs_text: 'Bildiriş üçün əsas dilinizdə başlıq və mətn lazımdır.',
  push_no_recipients: 'Bu auditoriyada müştəri tətbiqində bildirişləri açıq olan heç kim yoxdur.',
};

export const teamErrors = {
  already_on_team: 'Bu şəxs artıq komandadadır və ya dəvət olunub.',
  last_owner: 'Biznes sahibkarsız qala bilməz. Əvvəlcə başqa birini sahibkar edin.',
  not_invited: 'Bu şəxsin gözləyən dəvəti yoxdur.',
  member_revoked: 'Bu şəxsin girişi bağlanıb. Onu yenidən dəvət edin.',
};

export const groupErrors = {
  group_in_use: 'Bu qrup kampaniyada istifadə olunur, ona görə silinə bilməz.',
  group_rule_and_picks: 'Qrup ya qaydalarla, ya da seçilmiş müştərilərlə qurulur.',
};

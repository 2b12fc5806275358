import type * as en from '../en/setup';

export const setup: typeof en.setup = {
  title: 'İlk addımlar',
  progress: '{{finished}}/{{total}} addım tamamlanıb',
  start: 'Başla',
  continue: 'Davam et',
  hide: 'İlk addımları gizlət',
  hideTitle: 'Addımlar gizlədilsin?',
  hideMessage: 'Onların hər birini “Digər” bölməsindən edə bilərsiniz.',
  hideAction: 'Gizlət',
  steps: {
    profile: { label: 'Profili doldurun', hint: 'Loqo, örtük şəkli, əlaqə', done: 'Profil hazırdır' },
    branch: { label: 'Filial əlavə edin', hint: 'Ünvan və iş saatları', done: 'Filial əlavə edildi' },
    program: { label: 'Proqram yaradın', hint: 'Neçə möhürə hansı hədiyyə', done: 'Proqram hazırdır' },
    team: { label: 'İşçi dəvət edin', hint: 'E-poçtla qoşulurlar', done: 'Dəvət göndərildi' },
  },
};

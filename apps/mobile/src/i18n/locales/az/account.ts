import type * as en from '../en/account';

export const account: typeof en.account = {
  summary: 'Ad, dil və şifrə',
  rename: 'Adı dəyiş',
  nameHint: 'Komandanız bu adı vurduğunuz möhürlərin yanında görür.',
  language: 'Tətbiqin dili',
  changePassword: 'Şifrəni dəyiş',
  currentPassword: 'Hazırkı şifrə',
  endsOtherSignIns: 'Bu telefonda hesabınız açıq qalacaq, digər telefonlarda isə hesabdan çıxış ediləcək.',
  delete: 'Hesabımı sil',
  deleteExplanation:
    'Adınız, e-poçtunuz və şifrəniz silinəcək. Vurduğunuz möhürlər və götürdüyünüz sifarişlər adınız olmadan biznesdə qalacaq.',
  deleteTitle: 'Hesabınız silinsin?',
  deleteMessage: 'Bunu geri almaq olmur. Qayıtmaq üçün yeni dəvət lazım olacaq.',
  deleteAction: 'Bəli, sil',
  deleted: 'Hesabınız silindi',
  forgot: 'Şifrəni unutmusunuz?',
  forgotMessage: 'Yeni şifrə seçmək üçün e-poçtunuza kod göndərəcəyik.',
  sendCode: 'Kodu göndər',
  haveCode: 'Kodum var',
  codeSent: '{{email}} ünvanı ilə hesab varsa, kod göndərildi. Kod bir saat etibarlıdır.',
  resetTitle: 'Yeni şifrə seçin',
  resetCode: 'Məktubdakı kod',
  saveAndSignIn: 'Saxla və daxil ol',
};

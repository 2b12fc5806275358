import type * as en from '../en/auth';

export const auth: typeof en.auth = {
  tagline: 'Möhürlər, sifarişlər və rezervlər bir yerdə.',
  email: 'E-poçt',
  password: 'Şifrə',
  signIn: 'Daxil ol',
  sessionExpired: 'Sessiyanız bitib. Qaldığınız yerdən davam etmək üçün daxil olun.',
  haveInvitation: 'Dəvətim var',
  invitationTitle: 'Komandaya qoşulun',
  invitationMessage: 'Dəvət məktubundakı kodu daxil edin, sonra adınızı yazıb şifrə seçin.',
  invitationCode: 'Dəvət kodu',
  yourName: 'Adınız',
  newPassword: 'Yeni şifrə',
  passwordHint: 'Ən azı 8 simvol.',
  join: 'Qoşul',
  noBusinessTitle: 'Aktiv biznes hesabı yoxdur',
  noBusinessMessage:
    'İşçisinizsə, sahibkardan sizi yenidən dəvət etməsini xahiş edin. Sahibkarsınızsa, hesabınızı açan Mohur nümayəndəsi ilə əlaqə saxlayın.',
  backToSignIn: 'Girişə qayıt',
  signOut: 'Hesabdan çıx',
  signOutAction: 'Bəli, çıx',
  signOutTitle: 'Hesabdan çıxırsınız?',
  signOutMessage: 'Saxlanılmış siyahılar bu telefondan silinəcək. Qayıtmaq üçün şifrəniz lazım olacaq.',
};

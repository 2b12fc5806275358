import { formatCode } from '@mohur/contract';
import { handoverPage } from './handover-page';

interface PasswordReset {
  link: string;
  code: string;
}

export const passwordResetMail = {
  en: ({ link, code }: PasswordReset) => ({
    subject: 'Choose a new Mohur Business password',
    text: `To choose a new password, open this link on your phone:
${link}

Or enter this code in the app: ${formatCode(code)}

It works once, for an hour. If you didn't ask for it, ignore this mail: your password stays as it is.`,
  }),
  az: ({ link, code }: PasswordReset) => ({
    subject: 'Mohur Business üçün yeni şifrə seçin',
    text: `Yeni şifrə seçmək üçün bu keçidi telefonunuzda açın:
${link}

Və ya tətbiqdə bu kodu daxil edin: ${formatCode(code)}

Kod bir saat ərzində, bir dəfə işləyir. Bunu siz istəməmisinizsə, məktubu nəzərə almayın: şifrəniz dəyişməyəcək.`,
  }),
};

export const passwordResetPage = (code: string) =>
  handoverPage('reset-password', code, [
    {
      language: 'az',
      title: 'Yeni şifrə seçin',
      button: 'Tətbiqdə aç',
      instruction:
        'Və ya tətbiqdə “Şifrəni unutmusunuz?”, sonra “Kodum var” düyməsinə toxunub bu kodu daxil edin.',
    },
    {
      language: 'en',
      title: 'Choose a new password',
      button: 'Open in the app',
      instruction: 'Or tap “Forgot your password?” in the app, then “I have a code”, and enter this code.',
    },
  ]);

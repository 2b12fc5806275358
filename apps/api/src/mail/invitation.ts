import { formatCode } from '@mohur/contract';
import { handoverPage } from './handover-page';

interface Invitation {
  businessName: string;
  link: string;
  code: string;
}

export const invitationMail = {
  en: ({ businessName, link, code }: Invitation) => ({
    subject: `Join ${businessName} on Mohur Business`,
    text: `You have been invited to ${businessName} on Mohur Business.

Open this link on your phone:
${link}

Or tap "I have an invitation" in the app and enter ${formatCode(code)}.

The invitation works once, for seven days.`,
  }),
  az: ({ businessName, link, code }: Invitation) => ({
    subject: `${businessName} sizi Mohur Business-ə dəvət edir`,
    text: `${businessName} sizi Mohur Business-də komandasına dəvət edir.

Bu keçidi telefonunuzda açın:
${link}

Və ya tətbiqdə "Dəvətim var" düyməsinə toxunub bu kodu daxil edin: ${formatCode(code)}

Dəvət yeddi gün ərzində, bir dəfə işləyir.`,
  }),
};

export const invitationPage = (code: string) =>
  handoverPage('invitation', code, [
    {
      language: 'az',
      title: 'Komandaya dəvət olunmusunuz',
      button: 'Tətbiqdə aç',
      instruction: 'Və ya tətbiqdə “Dəvətim var” düyməsinə toxunub bu kodu daxil edin.',
    },
    {
      language: 'en',
      title: 'You’re invited to the team',
      button: 'Open in the app',
      instruction: 'Or tap “I have an invitation” in the app and enter this code.',
    },
  ]);

import { z } from 'zod';
import { contentLanguage, contentLanguages, type LocalizedText } from './languages';
import { id, instant } from './values';

export const pushErrors = {
  push_already_sent: { status: 409, message: "This campaign's push has already been sent." },
  push_audience_changed: {
    status: 409,
    message: 'Someone has just changed who this campaign is for. Check it and send again.',
  },
  push_not_set_up: { status: 409, message: "Push isn't set up on this server, so nothing was sent." },
  push_needs_text: { status: 422, message: 'A push needs a title and a message in your main language.' },
  push_no_recipients: {
    status: 422,
    message: 'Nobody in this audience has the customer app with notifications on.',
  },
};

/** The languages that have both a title and a body. Readers of any other get the default language. */
export function pushMessagesOf(campaign: { title: LocalizedText; body: LocalizedText }) {
  return contentLanguages.flatMap((language) => {
    const title = campaign.title[language];
    const body = campaign.body[language];
    return title && body ? [{ language, title, body }] : [];
  });
}

const pushAudience = z.object({ audienceType: z.enum(['all', 'group']), groupId: id.nullable() });
export type PushAudience = z.infer<typeof pushAudience>;

/** The audience that the sender confirmed. When given, a campaign that now has another is not sent. */
export const pushInput = pushAudience.partial().nullish();

export const pushResultSchema = z.object({ deliveries: z.int() });
export type PushResult = z.infer<typeof pushResultSchema>;

const pushMessage = z.object({ language: contentLanguage, title: z.string(), body: z.string() });

export const pushPreviewSchema = z.object({
  recipients: z.int(),
  messages: z.array(pushMessage.extend({ recipients: z.int() })),
});
export type PushPreview = z.infer<typeof pushPreviewSchema>;

export const deliveryStatuses = ['queued', 'sent', 'failed'] as const;
export type DeliveryStatus = (typeof deliveryStatuses)[number];

export const deliveryCountsSchema = z.record(z.enum(deliveryStatuses), z.int());
export type DeliveryCounts = z.infer<typeof deliveryCountsSchema>;

export const deliverySchema = pushMessage.extend({
  id,
  campaignId: id,
  customerId: id,
  status: z.enum(deliveryStatuses),
  settledAt: instant.nullable(),
});
export type Delivery = z.infer<typeof deliverySchema>;

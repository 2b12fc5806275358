export const subscription = {
  title: 'Subscription',
  plan: 'Your plan',
  paymentMethod: 'Payment method',
  cardEnding: 'ending in {{last4}}',
  noCard: 'No card on file',
  noneTitle: 'No subscription yet',
  noneMessage: 'Your plan and next billing date will show here once your Mohur representative sets them up.',
  active: {
    label: 'Active',
    date: 'Next billing date',
    advice: 'To change your plan or card, contact your Mohur representative.',
  },
  past_due: {
    label: 'Payment overdue',
    date: 'Billing date',
    advice: "The last payment didn't go through. Contact your Mohur representative to settle it.",
  },
  canceled: {
    label: 'Cancelled',
    date: 'End of the last period',
    advice: "You won't be billed again. To renew, contact your Mohur representative.",
  },
};

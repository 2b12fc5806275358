export const campaignErrors = {};

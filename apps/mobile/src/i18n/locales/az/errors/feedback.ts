export const feedbackErrors = {};

export const recovery = {
  title: 'Something went wrong',
  message: 'Everything you saved is safe. Reloading fetches fresh data and keeps you signed in.',
  action: 'Reload the app',
  accessChanged: 'Your role or branches have changed.',
};

export const update = {
  title: 'Update needed',
  message: 'This version no longer works with Mohur. Nothing is lost when you update.',
  action: 'Update the app',
  checkAgain: 'Check again',
  storeFailed: "Couldn't open the store. Search for Mohur Business there.",
};

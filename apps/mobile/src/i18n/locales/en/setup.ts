export const setup = {
  title: 'Getting started',
  progress: '{{finished}} of {{total}} steps done',
  start: 'Start',
  continue: 'Continue',
  hide: 'Hide Getting started',
  hideTitle: 'Hide these steps?',
  hideMessage: 'You can still do each of them from More.',
  hideAction: 'Hide',
  steps: {
    profile: { label: 'Fill in your profile', hint: 'Logo, cover and contacts', done: 'Profile saved' },
    branch: { label: 'Add a branch', hint: 'Address and opening hours', done: 'Branch added' },
    program: {
      label: 'Create a programme',
      hint: 'How many stamps, and for what reward',
      done: 'Programme created',
    },
    team: { label: 'Invite your team', hint: 'They join by email', done: 'Team invited' },
  },
};

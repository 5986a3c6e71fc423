export const onboarding = {
  headline: { before: 'Just drive.', accented: 'Every trip', after: 'counts itself.' },
  pitch: 'Get a Drive Score for each drive, and climb a weekly league with your friends.',
  promises: { routes: 'Routes stay private', speed: 'Speed is never shown', account: 'No email' },
  privacy: 'How your data is handled',
  progress: (step: number, steps: number) => `Step ${step} of ${steps}`,
  handle: {
    label: 'Handle',
    help: 'Your public name: 3–20 letters, digits or _',
    known: 'Welcome back: this phone still has your account. To start afresh, delete it later in Settings.',
    tooShort: 'A handle has at least 3 characters.',
    tooLong: 'A handle has at most 20 characters.',
    badCharacters: 'Use only the letters A to Z, digits and underscores.',
    taken: 'That handle is taken. Try another.',
  },
  car: { title: 'Pick your car', help: 'It stands beside your handle. You can add a photo later.', skip: 'Skip' },
  mode: { title: 'How should drives start?', help: 'You can change this in Settings at any time.' },
  account: {
    title: 'One last step',
    help: 'Your account needs no email or password. It belongs to this phone, and cannot be moved to another.',
    create: 'Create account',
    failed: (reason: string) => `Your account was not created. ${reason}`,
  },
};

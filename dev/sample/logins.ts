/** Anyone can also sign in with any other address: its code arrives in the preview's mailbox. */
export const SAMPLE_LOGINS = {
  newcomer: { userId: 'sample-newcomer', email: 'nell@cragling.example', name: 'Nell', role: 'New climber' },
  regular: { userId: 'sample-regular', email: 'rosa@cragling.example', name: 'Rosa Marsh', role: 'Regular' },
  steward: { userId: 'sample-steward', email: 'sam@cragling.example', name: 'Sam Okoye', role: 'Steward' },
  organizer: {
    userId: 'sample-organizer',
    email: 'omar@cragling.example',
    name: 'Omar Haddad',
    role: 'Organizer',
  },
} as const;

export const SAMPLE_CHALLENGE_CODES = {
  active: 'ALDER234',
  upcoming: 'BLOCKS56',
  ended: 'TOWERS78',
} as const;

import type { GateMode, Role } from '@/domain/teams';

export const GATES = {
  open: { icon: 'lock-open-outline', name: 'Open to all', meaning: 'Anyone can join at once.' },
  approval: {
    icon: 'lock-closed-outline',
    name: 'By approval',
    meaning: 'A steward approves each request to join.',
  },
} as const satisfies Record<GateMode, object>;

export const ROLE_NAMES: Record<Role, string> = { steward: 'Steward', member: 'Member' };

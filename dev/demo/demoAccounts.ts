import type { Role } from '@jurat/domain/model/firm';

export interface DemoAccount {
  displayName: string;
  email: string;
  password: string;
  role: Role;
}

function defineAccount(displayName: string, email: string, role: Role): DemoAccount {
  return { displayName, email, password: 'demo-password', role };
}

export const AMARA = defineAccount('Amara Okafor', 'amara@example.org', 'admin');
export const PRIYA = defineAccount('Priya Nair', 'priya@example.org', 'clerk');
export const TOM = defineAccount('Tom Lindqvist', 'tom@example.org', 'officer');
export const INES = defineAccount('Inès Moreau', 'ines@example.org', 'officer');

export const DEMO_ACCOUNTS = [AMARA, PRIYA, TOM, INES];

import type { Role } from '@walkboard/domain/permissions';

export const DEMO_COMPANY = 'Harbor Line Movers';
export const EMPTY_COMPANY = 'Fresh Start Moving';
export const EMPTY_OWNER = 'owner@freshstart.test';

/** The first of each role has that role's test login. */
export const DEMO_PEOPLE: Record<Role, [string, ...string[]]> = {
  owner: ['Nora Castellano'],
  manager: ['Desmond Okafor'],
  dispatcher: ['Tess Lindqvist'],
  foreman: ['Marcus Bell', 'Rafael Ibáñez', 'Joanna Pike', 'Viktor Hale'],
  driver: ['Andre Wallace', 'Celia Navarro', 'Tom Brandt', 'Kwame Asante', 'Yusuf Demir'],
  helper: [
    'José Medina',
    'Liam Foley',
    'Darnell Price',
    'Minh Tran',
    'Paola Reyes',
    'Eli Novak',
    'Sam Whitaker',
    'Ivan Petrov',
  ],
};

export const loginOf = (role: Role) => `${role}@harborline.test`;

export const TEST_LOGINS = [
  ...Object.entries(DEMO_PEOPLE).map(([role, [name]]) => ({
    email: loginOf(role as Role),
    who: `${name}, ${DEMO_COMPANY}`,
  })),
  { email: EMPTY_OWNER, who: `${EMPTY_COMPANY}, an empty company` },
];

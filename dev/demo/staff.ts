import { ROLES } from '@walkboard/domain/permissions';
import type { Demo } from './demo';
import { DEMO_PEOPLE, loginOf } from './people';

const FOREMAN_WITHOUT_LICENCE = 'Viktor Hale';
const SPANISH_SPEAKERS = ['Rafael Ibáñez', 'Paola Reyes'];

export async function addStaff(demo: Demo): Promise<void> {
  await demo.db
    .updateTable('companies')
    .set({ phone: '+17185550100', taxRateBps: 825 })
    .where('id', '=', demo.owner.company.id)
    .execute();
  demo.people.push(demo.owner.user);
  for (const role of ROLES.filter((each) => each !== 'owner')) {
    for (const [index, name] of DEMO_PEOPLE[role].entries()) {
      const body = {
        name,
        role,
        email:
          index === 0 ? loginOf(role) : `${name.normalize('NFD').replace(/ .*|\W/g, '')}@harborline.test`,
        phone: `(347) 555-0${110 + demo.people.length}`,
        canDrive: role === 'driver' || (role === 'foreman' && name !== FOREMAN_WITHOUT_LICENCE),
        language: SPANISH_SPEAKERS.includes(name) ? 'es' : 'en',
      } as const;
      demo.people.push(await demo.owner.call('createUser', { body }));
    }
  }
}

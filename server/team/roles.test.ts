import { beforeEach, expect, test } from 'vitest';
import { emptyShop } from '../../test/support/emptyShop';
import { untilBlocked } from '../../test/support/locks';
import { newPerson, newPhone, type Person } from '../../test/support/people';
import { setRole } from './roles';

const server = await emptyShop();
let owner: Person;
beforeEach(async () => {
  await server.sql('delete from users');
  owner = await newPerson(server, 'staff', 'Meena Verma');
});

test('a number that has never signed in can be made a courier', async () => {
  await owner.post('/staff/team', { phone: '098765 43210', role: 'courier', name: 'Raju' });
  expect((await owner.get('/staff/team')).items).toMatchObject([
    { name: 'Meena Verma', role: 'staff' },
    { name: 'Raju', role: 'courier', phone: '+919876543210' },
  ]);
});

test('a role holds at once, ends at once, and leaves the name that its holder chose', async () => {
  const { phone, try: ramesh } = await newPerson(server);
  expect((await ramesh.post('/staff/team', { phone, role: 'staff' })).status).toBe(403);
  const member = await owner.post('/staff/team', { phone, role: 'staff', name: 'Someone' });
  expect(member.name).toBe('Ramesh Yadav');
  expect((await ramesh.get('/staff/team')).status).toBe(200);
  await owner.post('/staff/team', { phone, role: 'buyer' });
  expect((await ramesh.get('/staff/team')).status).toBe(403);
});

test.each(['buyer', 'courier'])('the last staff account cannot become a %s', async (role) => {
  expect((await owner.try.post('/staff/team', { phone: owner.phone, role })).code).toBe(
    'last_staff',
  );
  await owner.post('/staff/team', { phone: newPhone(), role: 'staff' });
  expect(await owner.post('/staff/team', { phone: owner.phone, role })).toMatchObject({ role });
});

test('when the only two staff remove each other at once, one stays', async () => {
  const partner = await newPerson(server, 'staff');
  const { rival } = await server.shop.transaction(async (tx) => {
    await setRole(
      tx,
      { id: owner.id, at: server.shop.now() },
      { phone: partner.phone, role: 'buyer' },
    );
    const rival = partner.try.post('/staff/team', { phone: owner.phone, role: 'buyer' });
    await untilBlocked(server);
    return { rival };
  });
  expect((await rival).code).toBe('last_staff');
  expect((await owner.get('/staff/team')).items).toMatchObject([{ id: owner.id }]);
});

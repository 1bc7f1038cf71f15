import * as z from 'zod';
import { Phone, Role, User } from '../accounts/api';
import { freeText } from '../api/fields';
import { pageOf } from '../api/paging';
import { route } from '../api/route';

const Member = User.pick({ id: true, phone: true, name: true, role: true });
export type Member = z.output<typeof Member>;

export const RoleGrant = z.object({
  phone: Phone,
  /** `buyer` takes someone off the team. */
  role: Role,
  /** Names an account that has no name yet. */
  name: freeText(80).optional(),
});
export type RoleGrant = z.output<typeof RoleGrant>;

export const teamRoutes = {
  list: route({
    method: 'GET',
    path: '/staff/team',
    access: 'staff',
    summary: 'All staff and couriers',
    reply: pageOf(Member),
  }),
  setRole: route({
    method: 'POST',
    path: '/staff/team',
    access: 'staff',
    summary: "Set the role of a phone's account, making the account if it is new",
    body: RoleGrant,
    reply: Member,
  }),
};

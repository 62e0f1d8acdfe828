import { field, joi } from '@rafiq/rules/common/schema';
import { preferencesSchema, withPreferences } from '@rafiq/rules/profile/preferences';
import { profileSchema } from '@rafiq/rules/profile/profile';
import { ofMember, signedIn, staff } from '../core/access.js';
import { json } from '../core/db/sql.js';
import { memberNamed, presentMember, selectMembers } from '../members/queries.js';

async function saveProfile({ db, member, body, today, emit }) {
  if (Object.keys(body).length) {
    await db.updateTable('members').set(body).where('id', '=', member.id).execute();
    emit(member.userId, 'member.updated', { id: member.id });
  }
  const saved = await selectMembers(db).where('id', '=', member.id).executeTakeFirst();
  return presentMember(saved, today);
}

async function savePreferences({ db, actor, body }) {
  const user = await db
    .selectFrom('users')
    .select('preferences')
    .where('id', '=', actor.id)
    .forNoKeyUpdate()
    .executeTakeFirst();
  const preferences = withPreferences(user.preferences, body);
  await db
    .updateTable('users')
    .set({ preferences: json(preferences) })
    .where('id', '=', actor.id)
    .execute();
  return preferences;
}

const routes = [
  {
    method: 'PATCH',
    url: '/members/:memberId/profile',
    summary: 'Change a family member’s blood type, allergies or height',
    access: ofMember(),
    body: profileSchema,
    handler: saveProfile,
  },
  {
    method: 'PATCH',
    url: '/me/preferences',
    summary: 'Change the user’s units or silenced notification topics',
    access: signedIn,
    body: preferencesSchema,
    handler: savePreferences,
  },
  {
    method: 'GET',
    url: '/staff/profile',
    summary: 'A member’s patient profile',
    office: 'members profile',
    access: staff(['care']),
    query: joi.object({ memberId: field.text(64).required() }),
    async handler({ db, query, today }) {
      const member = await memberNamed(db, query.memberId);
      return { ...presentMember(member, today), memberId: member.id };
    },
  },
];

const texts = {
  errors: {
    alertsAlwaysOn: {
      en: 'Health alerts cannot be turned off.',
      ar: 'لا يمكن إيقاف التنبيهات الصحية.',
    },
  },
};

async function seed({ family, principal, spouse, child }) {
  const profiles = [
    [principal, { bloodType: 'O+', allergies: ['Penicillin'], heightCm: 176 }],
    [spouse, { bloodType: 'A+', heightCm: 163 }],
    [child, { bloodType: 'O+', allergies: ['Peanuts', 'Dust mites'], heightCm: 122 }],
  ];
  for (const [{ id }, profile] of profiles) await family.patch(`/members/${id}/profile`, profile);
}

export default { routes, texts: [texts], demo: { order: 70, seed } };

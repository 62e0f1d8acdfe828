import { coverStatus, currentCover } from '@rafiq/rules/members/cover';
import { coversOf, familyOf } from './queries.js';

/** One card for each of these family members, from the cover that is in force or ended last. */
export async function cardsOf(ctx, memberIds) {
  const [family, covers] = await Promise.all([familyOf(ctx), coversOf(ctx.db, memberIds)]);
  return family.flatMap(({ id, memberNo, fullName, fullNameAr }) => {
    const cover = currentCover(
      covers.filter(({ memberId }) => memberId === id),
      ctx.today,
    );
    if (!cover) return [];
    return {
      memberId: id,
      policyId: cover.id,
      cardNo: memberNo,
      memberNo,
      fullName,
      fullNameAr,
      policyNo: cover.policyNo,
      class: cover.class,
      networkTier: cover.networkTier,
      status: coverStatus(cover, ctx.today),
      issuedAt: cover.startDate,
      expiresAt: cover.endDate,
    };
  });
}

/** A stored notification in both languages. Its texts are at `notifications.<kind>`. */
export function presentNotification(
  translate,
  { id, memberId, topic, kind, params, link, createdAt },
) {
  const text = (language, part) => translate[language](`notifications.${kind}.${part}`, params);
  return {
    id,
    memberId,
    topic,
    kind,
    link,
    createdAt,
    title: text('en', 'title'),
    titleAr: text('ar', 'title'),
    body: text('en', 'body'),
    bodyAr: text('ar', 'body'),
  };
}

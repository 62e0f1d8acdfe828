/** A link in an article, a step or a chat message opens only inside the app or over HTTPS. */
export const isSafeLink = url => /^(rafiq:\/\/[a-z]|https:\/\/[^\s/])\S*$/.test(url);

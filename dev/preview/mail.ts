/** The deep link that the landing page of a sign-in e-mail opens. */
export function getSignInDeepLink(mailText: string): string {
  const token = /#token=(\S+)/.exec(mailText)?.[1];
  return `gatecue://auth/verify?token=${token}`;
}

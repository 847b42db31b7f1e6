/** Returns what the app keeps in its token store while `user` is signed in. */
export function serializeSession(user: { id: string; token: string }): string {
  return JSON.stringify({ token: user.token, userId: user.id });
}

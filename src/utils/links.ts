/** Returns the token of a doodle link anywhere in `text`. Any other text is the server's to read as an invite. */
export function findDoodleLinkToken(text: string): string | null {
  return /\/d\/([\w-]{16,})/.exec(text)?.[1] ?? null;
}

export function formatInviteCode(inviteCode: string): string {
  return `${inviteCode.slice(0, 4)} ${inviteCode.slice(4)}`;
}

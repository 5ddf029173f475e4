import appConfig from '@/app.json';
import type { Invitation } from '@/types/sync';

const JOIN_LINK_PREFIX = `${appConfig.expo.scheme}://join?code=`;

export function createJoinLink(code: string): string {
  return `${JOIN_LINK_PREFIX}${code}`;
}

export function createInvitationMessage(folderName: string, code: string): string {
  return [
    `Log reps with me in “${folderName}” on Backspot.`,
    `Open Folders, tap “Join with a code” and enter ${code}, or open this link:`,
    createJoinLink(code),
  ].join('\n');
}

/** The code in a pasted join link or invitation message. Any other `text` is returned unchanged. */
export function extractJoinCode(text: string): string {
  const [, textAfterPrefix] = text.split(JOIN_LINK_PREFIX);
  return textAfterPrefix?.match(/^\w+/)?.[0] ?? text;
}

export function isInvitationExpired({ codeExpiresAt }: Invitation, now: Date): boolean {
  return new Date(codeExpiresAt) <= now;
}

import { createHash } from 'node:crypto';

/** Who a request claims to be; membership is not yet checked. */
export interface Caller {
  folderId: string;
  memberId: string;
}

/** A confirmed member who is writing a record. */
export interface Writer {
  memberId: string;
  isOwner: boolean;
}

/** `memberId` is the version 8 UUID (RFC 9562) of sha256("folderId:deviceId"). */
export function identifyCaller(folderId: string, deviceId: string): Caller {
  const digest = createHash('sha256').update(`${folderId}:${deviceId}`).digest();
  digest[6] = (digest.readUInt8(6) & 0x0f) | 0x80;
  digest[8] = (digest.readUInt8(8) & 0x3f) | 0x80;
  const memberId = digest
    .toString('hex', 0, 16)
    .replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
  return { folderId, memberId };
}

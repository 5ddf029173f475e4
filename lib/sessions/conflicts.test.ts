import { buildStoredSession, buildTarget } from '@/test/support/builders';

import { resolveSession, resolveTarget } from './conflicts';

const LOW_MEMBER_ID = '00000000-0000-8000-8000-000000000000';
const HIGH_MEMBER_ID = 'ffffffff-0000-8000-8000-000000000000';
const EARLIER = '2027-01-09T18:00:00.000Z';
const LATER = '2027-01-09T19:00:00.000Z';

describe('resolveTarget', () => {
  const stored = buildTarget({ revision: 2, updatedBy: HIGH_MEMBER_ID, order: 3 });

  it('takes a higher revision and keeps the local order', () => {
    const incoming = { ...stored, name: 'Cupie', revision: 3, updatedBy: null, order: 0 };
    expect(resolveTarget(stored, incoming)).toEqual({ ...incoming, order: 3 });
  });

  it('ignores a lower revision', () => {
    expect(resolveTarget(stored, { ...stored, name: 'Cupie', revision: 1 })).toBe(stored);
  });

  it.each([LOW_MEMBER_ID, HIGH_MEMBER_ID])("takes the server's tied copy by %s", (updatedBy) => {
    expect(resolveTarget(stored, { ...stored, name: 'Cupie', updatedBy }).name).toBe('Cupie');
  });

  it("ignores a backup's tied copy", () => {
    expect(resolveTarget(stored, { ...stored, name: 'Cupie', updatedBy: null })).toBe(stored);
  });

  it('returns the stored target for a copy that differs only in order', () => {
    expect(resolveTarget(stored, { ...stored, order: 0 })).toBe(stored);
  });
});

describe('resolveSession', () => {
  it('keeps the earliest startedAt and the latest endedAt in either order', () => {
    const opened = buildStoredSession([], { startedAt: EARLIER });
    const ended = { ...opened, startedAt: LATER, endedAt: LATER };
    expect(resolveSession(opened, ended)).toEqual({ ...opened, endedAt: LATER });
    expect(resolveSession(ended, opened)).toEqual({ ...opened, endedAt: LATER });
  });

  it('replaces a placeholder', () => {
    const session = buildStoredSession([], { startedAt: EARLIER });
    expect(resolveSession({ ...session, isPlaceholder: true }, session)).toEqual(session);
  });
});

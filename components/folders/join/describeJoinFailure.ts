import { millisecondsInMinute } from 'date-fns/constants';

import type { JoinResult } from '@/lib/sync/join';
import { formatCount } from '@/lib/text/format';

/** Null when `result` is not a failure. */
export function describeJoinFailure(result: JoinResult): { title: string; message: string } | null {
  switch (result.status) {
    case 'joined':
    case 'needs_confirmation':
      return null;
    case 'not_found':
      return {
        title: 'Folder not found',
        message: 'Check the code, or ask for it again. It may have expired or been replaced.',
      };
    case 'offline':
      return {
        title: 'Connect to join',
        message: 'Joining needs Wi-Fi or mobile data. After that, you can log offline.',
      };
    case 'rate_limited': {
      const minuteCount = Math.max(1, Math.ceil(result.retryAfterMs / millisecondsInMinute));
      return {
        title: 'Too many tries',
        message: `Check the code and try again in ${formatCount(minuteCount, 'minute')}.`,
      };
    }
    case 'folder_full':
      return {
        title: 'This folder is full',
        message: 'Ask its owner to remove someone and send you the new code.',
      };
    case 'server_error':
      return {
        title: 'Couldn’t join right now',
        message: 'The server had a problem. Try again in a moment.',
      };
  }
}

import type { ReactElement } from 'react';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { createJoinLink } from '../invitation';

const QR_CODE_SIZE = 145;

/** Black on white in both themes, with a quiet zone of four modules, as scanners expect. */
export function JoinQrCode({ code }: { code: string }): ReactElement {
  return (
    <View
      accessible
      accessibilityIgnoresInvertColors
      role="img"
      aria-label="QR code that opens Join in Backspot"
      className="self-center rounded-2xl border border-border bg-white p-5"
    >
      <QRCode value={createJoinLink(code)} size={QR_CODE_SIZE} />
    </View>
  );
}

import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { PAGE_MARGIN } from '@/theme/sizing';
import { useTheme } from '@/theme/ThemeProvider';

const MAX_SIZE = 256;
const QUIET_ZONE_MODULE_COUNT = 4;
/** A ticket code needs at least a version 6 symbol. A larger one only gets a wider margin. */
const MIN_SYMBOL_MODULE_COUNT = 41;

/** Black on white in both themes, because many scanners cannot read an inverted code. */
export function TicketCode({ ticketCode }: { ticketCode: string }): ReactElement {
  const { colors } = useTheme();
  const size = Math.min(MAX_SIZE, useWindowDimensions().width - 4 * PAGE_MARGIN);
  return (
    <View accessible role="img" aria-label="Ticket QR code" className="overflow-hidden rounded-md">
      <QRCode
        value={ticketCode}
        size={size}
        quietZone={(size * QUIET_ZONE_MODULE_COUNT) / MIN_SYMBOL_MODULE_COUNT}
        color={colors.qrForeground}
        backgroundColor={colors.qrBackground}
      />
    </View>
  );
}

import { useEffect, useState, type CSSProperties, type ReactElement } from 'react';

import type { CameraViewProps } from '@/device';
import { COLORS } from '@/theme/colors';
import { MIN_TOUCH_TARGET } from '@/theme/sizing';
import { FONT_FAMILIES, TYPOGRAPHY } from '@/theme/typography';

const INPUT_STYLE: CSSProperties = {
  position: 'absolute',
  top: '38%',
  left: '50%',
  transform: 'translate(-50%, -50%)',
  width: 176,
  height: MIN_TOUCH_TARGET,
  padding: '0 14px',
  boxSizing: 'border-box',
  border: 'none',
  borderRadius: MIN_TOUCH_TARGET / 2,
  background: COLORS.dark.shade,
  color: COLORS.dark.text,
  font: `${TYPOGRAPHY.supporting.fontSize}px ${FONT_FAMILIES.regular}`,
  textAlign: 'center',
};

/** Scans a code that is pasted anywhere on the page, or typed and submitted with Enter. */
export function BrowserCameraView({ isTorchOn, onCodeScanned }: CameraViewProps): ReactElement {
  const [code, setCode] = useState('');

  useEffect(() => {
    function handlePaste(event: ClipboardEvent): void {
      const isInOtherField =
        event.target instanceof HTMLInputElement && event.target.name !== 'ticketCode';
      const text = event.clipboardData?.getData('text').trim();
      if (isInOtherField || !text) return;
      event.preventDefault();
      onCodeScanned(text);
    }
    document.addEventListener('paste', handlePaste);
    return () => document.removeEventListener('paste', handlePaste);
  }, [onCodeScanned]);

  const centerColor = isTorchOn ? COLORS.light.textTertiary : COLORS.dark.outline;
  const background = `radial-gradient(circle at 50% 38%, ${centerColor}, ${COLORS.dark.background})`;
  return (
    <form
      style={{ position: 'absolute', inset: 0, background }}
      onSubmit={(event) => {
        event.preventDefault();
        if (code.trim()) onCodeScanned(code.trim());
        setCode('');
      }}
    >
      <input
        name="ticketCode"
        aria-label="Ticket code"
        placeholder="Paste a ticket code"
        autoComplete="off"
        style={INPUT_STYLE}
        value={code}
        onChange={(event) => setCode(event.target.value)}
      />
    </form>
  );
}

import { etc, getPublicKey, hashes, sign, verify } from '@noble/ed25519';
import { sha512 } from '@noble/hashes/sha2.js';
import { base64urlnopad, hex } from '@scure/base';

// Hermes has no Web Crypto, which the library would otherwise hash with.
hashes.sha512 = sha512;

const TICKET_CODE_PATTERN = /^[\w-]{108}$/;
const VERSION_BYTE_COUNT = 1;
const SIGNATURE_OFFSET = VERSION_BYTE_COUNT + 16;

function formatUuid(bytes: Uint8Array): string {
  return hex.encode(bytes).replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
}

/** Returns the registration ID, or null unless the school signed `ticketCode` for `eventId`. */
export function verifyTicketCode(
  ticketCode: string,
  eventId: string,
  publicKeyHex: string,
): string | null {
  if (!TICKET_CODE_PATTERN.test(ticketCode)) return null;
  const payload = base64urlnopad.decode(ticketCode);
  const message = etc.concatBytes(
    payload.subarray(0, SIGNATURE_OFFSET),
    hex.decode(eventId.replaceAll('-', '')),
  );
  const signature = payload.subarray(SIGNATURE_OFFSET);
  return verify(signature, message, hex.decode(publicKeyHex), { zip215: false })
    ? formatUuid(payload.subarray(VERSION_BYTE_COUNT, SIGNATURE_OFFSET))
    : null;
}

/** Builds the curve's tables, which would otherwise slow the first scan about tenfold. */
export function warmTicketVerifier(): void {
  const bytes = new Uint8Array(32);
  verify(sign(bytes, bytes), bytes, getPublicKey(bytes));
}

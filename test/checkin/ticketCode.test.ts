import { TICKET } from '@test/factories/rosters';

import { verifyTicketCode } from '@/lib/checkin/ticketCode';

const { ticketCode, eventId, publicKey, registrationId } = TICKET;

test('a ticket signed by the server gives its registration ID', () => {
  expect(verifyTicketCode(ticketCode, eventId, publicKey)).toBe(registrationId);
});

test('a ticket with any one character changed fails', () => {
  const changedCodes = [...ticketCode].map(
    (character, index) =>
      ticketCode.slice(0, index) + (character === 'A' ? 'B' : 'A') + ticketCode.slice(index + 1),
  );

  expect(changedCodes.filter((code) => verifyTicketCode(code, eventId, publicKey))).toEqual([]);
});

test('a ticket for another event fails', () => {
  expect(verifyTicketCode(ticketCode, registrationId, publicKey)).toBeNull();
});

test('a ticket of another school fails', () => {
  const otherPublicKey = 'd75a980182b10ab7d54bfed3c964073a0ee172f3daa62325af021a68f707511a';

  expect(verifyTicketCode(ticketCode, eventId, otherPublicKey)).toBeNull();
});

test.each(['', 'hello', `${ticketCode}\n`, '_'.repeat(108)])('the code %j fails', (code) => {
  expect(verifyTicketCode(code, eventId, publicKey)).toBeNull();
});

import { openApp, screen } from '.';

export async function scanCard(member, card, deviceOverrides = {}) {
  const phone = await openApp(member, '/scan', deviceOverrides);
  await screen.findByText("Point at the customer's QR code");
  await phone.showToCamera(card.code);
  return phone;
}

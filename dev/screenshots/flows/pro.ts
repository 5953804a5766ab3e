import type { Phone } from '../phone';

async function openPaywall(phone: Phone, query: string): Promise<void> {
  await phone.openApp(query);
  await phone.tap('Settings');
  await phone.tap('Get Pindown Pro');
}

export async function capturePro(phone: Phone): Promise<void> {
  const buyButton = phone.findControl(/^Buy Pro/);

  await openPaywall(phone, 'api=fake');
  await phone.saveScreenshot('paywall');
  await phone.tap('Restore purchase');
  await phone.saveScreenshot('paywall-nothing-to-restore');
  await phone.tap(buyButton);
  await phone.saveScreenshot('paywall-purchased');

  for (const billingMode of ['pending', 'refuse']) {
    await openPaywall(phone, `api=fake&billing=${billingMode}`);
    await phone.tap(buyButton);
    await phone.saveScreenshot(`paywall-${billingMode}`);
  }

  await openPaywall(phone, 'api=fake&billing=unreachable');
  await phone.saveScreenshot('paywall-unreachable');
}

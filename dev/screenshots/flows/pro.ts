import type { AppDriver } from '../appDriver';

async function openPaywall(driver: AppDriver, query: string): Promise<void> {
  await driver.openApp(query);
  await driver.tapTarget('Settings');
  await driver.tapTarget('Get Pindown Pro');
}

export async function capturePro(driver: AppDriver): Promise<void> {
  const buyButton = driver.findControl(/^Buy Pro/);

  await openPaywall(driver, 'api=fake');
  await driver.saveScreenshot('paywall');
  await driver.tapTarget('Restore purchase');
  await driver.saveScreenshot('paywall-nothing-to-restore');
  await driver.tapTarget(buyButton);
  await driver.saveScreenshot('paywall-purchased');

  for (const billingMode of ['pending', 'refuse']) {
    await openPaywall(driver, `api=fake&billing=${billingMode}`);
    await driver.tapTarget(buyButton);
    await driver.saveScreenshot(`paywall-${billingMode}`);
  }

  await openPaywall(driver, 'api=fake&billing=unreachable');
  await driver.saveScreenshot('paywall-unreachable');
}

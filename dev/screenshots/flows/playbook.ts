import type { Phone } from '@/dev/screenshots/phone';

export async function capturePlaybook(phone: Phone): Promise<void> {
  await phone.openApp('sample&api=fake');
  await phone.saveScreenshot('playbook');
}

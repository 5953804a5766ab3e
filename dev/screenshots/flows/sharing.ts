import type { Phone } from '@/dev/screenshots/phone';

export async function captureSharing(phone: Phone): Promise<void> {
  await phone.openApp('sample&api=fake');
}

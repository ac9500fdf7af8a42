import { expect } from '@playwright/test';
import type { Phone } from './phone';

/** Taps the button and answers the picker with this file. */
export async function pick(phone: Phone, button: string, buffer: Buffer, mimeType = 'image/png') {
  const [chooser] = await Promise.all([phone.page.waitForEvent('filechooser'), phone.tap(button)]);
  await chooser.setFiles({ name: 'picked', mimeType, buffer });
}

export async function dragStats(phone: Phone, right: number, down: number) {
  const { mouse } = phone.page;
  const { x, y } = await phone.role('figure').boundingBox();
  await mouse.move(x + 20, y + 20);
  await mouse.down();
  await mouse.move(x + 21, y + 20);
  await mouse.move(x + 20 + right, y + 20 + down, { steps: 3 });
  await mouse.up();
}

/** Where the preview shows the stats, in the pixels of the exported card. */
export async function statsBox(phone: Phone) {
  const card = await phone.role('group', 'Card preview').boundingBox();
  const { x, y, width, height } = await phone.role('figure').boundingBox();
  const scale = 1080 / card.width;
  const [left, top] = [(x - card.x) * scale, (y - card.y) * scale];
  return { left, top, right: left + width * scale, bottom: top + height * scale };
}

/** Taps the button and returns the file that the share sheet receives. */
export async function shareWith(phone: Phone, button: string) {
  const { page } = phone;
  await page.evaluate(() => preview.lastShared.setState(null, true));
  await phone.tap(button);
  await page.waitForFunction(() => preview.lastShared.getState());
  const { mimeType, dataUrl } = await page.evaluate(async () => {
    const shared = preview.lastShared.getState();
    const reader = new FileReader();
    reader.readAsDataURL(await (await fetch(shared.uri)).blob());
    await new Promise((resolve) => (reader.onload = resolve));
    return { ...shared, dataUrl: reader.result };
  });
  await expect(phone.button(button)).toBeEnabled();
  return { mimeType, file: Buffer.from(dataUrl.split(',')[1], 'base64') };
}

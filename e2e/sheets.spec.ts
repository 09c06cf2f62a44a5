import { expect, test } from './support/fixtures';

test.beforeEach(async ({ device }) => {
  await device.openApp();
  await device.pressButton('Server address');
  await device.getField('Server address').click();
});

test('a tap above a sheet closes it', async ({ device }) => {
  await device.page.touchscreen.tap(200, 200);

  await expect(device.page.getByRole('dialog')).toBeHidden();
});

test('a drag downwards closes a sheet', async ({ device }) => {
  await device.dragBy(device.page.getByRole('dialog').getByText('Server address').first(), 0, 220);

  await expect(device.page.getByRole('dialog')).toBeHidden();
});

test('a sheet that focuses its input rests on the bottom edge', async ({ device }) => {
  const measureBottomGap = async () => {
    const { y, height } = await device.getButton('Save').boundingBox();
    return device.page.viewportSize().height - y - height;
  };

  await expect.poll(measureBottomGap).toBeLessThan(50);
});

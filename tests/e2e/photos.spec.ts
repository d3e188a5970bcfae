import { urlOf } from '../../dev/stack/address';
import { storedGuide } from '../support/guides';
import { button, expect, field, test } from './support/app';
import { answer, openAsSteward, problem, saveSheet } from './support/editing';

/** An Exif segment: turn a quarter clockwise, and a GPS directory that says 48°24′ N. */
const EXIF = Buffer.from(
  [
    'ffe1 0064 457869660000 4d4d002a00000008',
    '0002 011200030000000100060000 882500040000000100000026 00000000',
    '0002 00010002000000024e000000 000200050000000300000044 00000000',
    '0000003000000001 0000001800000001 0000000000000001',
  ]
    .join('')
    .replaceAll(' ', ''),
  'hex',
);

async function taggedJpeg(page, width = 60, height = 40) {
  const dataUrl = await page.evaluate(
    (size) => Object.assign(document.createElement('canvas'), size).toDataURL('image/jpeg'),
    { width, height },
  );
  const plain = Buffer.from(dataUrl.split(',')[1], 'base64');
  return Buffer.concat([plain.subarray(0, 2), EXIF, plain.subarray(2)]);
}

async function pick(page, buffer, name = 'crag.jpg') {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, 'Pick photo').click()]);
  await chooser.setFiles({ name, mimeType: 'image/jpeg', buffer });
}

/** Gives the address of the photo that `act` uploads. */
async function uploadBy(page, act) {
  const [response] = await Promise.all([
    page.waitForResponse((sent) => sent.request().method() === 'PUT'),
    act(),
  ]);
  await expect(button(page, 'Remove photo')).toBeVisible();
  return response.url();
}

const addressOf = (key) => `${urlOf('desk')}/media/${key}`;
const isStored = async (url) => (await fetch(url)).ok;
const hasTags = async (url) => Buffer.from(await (await fetch(url)).arrayBuffer()).includes('Exif');

test('a failed upload offers Retry and Drop, and loses nothing else in the form @stewards', async ({
  page,
}) => {
  const { crag } = await openAsSteward(page, 'manage/wall-0');
  const photo = await taggedJpeg(page);
  async function failToUpload() {
    await page.route('**/media/*', (upload) => upload.abort(), { times: 1 });
    await pick(page, photo);
    await expect(problem(page).first()).toContainText('wasn’t uploaded');
  }

  await button(page, /^Main Wall.*Edit the wall/).click();
  await field(page, 'Wall name').fill('North Face');
  await failToUpload();
  await button(page, 'Save wall').click();
  await expect(problem(page).last()).toContainText('Retry or drop it, then save');
  const url = await uploadBy(page, () => button(page, 'Retry').click());
  await expect(problem(page)).toHaveCount(0);

  await failToUpload();
  await button(page, 'Drop').click();
  await saveSheet(page, 'Save wall');
  const [wall] = (await storedGuide(crag.id)).walls;
  expect([wall.name, addressOf(wall.topoPhotoKey)]).toEqual(['North Face', url]);
  expect([await isStored(url), await hasTags(url)]).toEqual([true, false]);

  await test.step('without a store the controls are absent, and an edit keeps the topo', async () => {
    await page.evaluate(() => (window.desk.services.media = null));
    await button(page, /^North Face.*Edit the wall/).click();
    await field(page, 'Wall name').fill('South Face');
    await expect(button(page, /photo$/)).toHaveCount(0);
    await saveSheet(page, 'Save wall');
    expect((await storedGuide(crag.id)).walls).toEqual([{ ...wall, name: 'South Face' }]);
  });
});

test('photos are refused over 10 MB, stored at 2048 px without tags, and removed once unused @stewards', async ({
  page,
}) => {
  const { crag } = await openAsSteward(page, 'manage');
  const openDetails = () => button(page, /Edit the details/).click();
  const [small, large] = [await taggedJpeg(page), await taggedJpeg(page, 2400, 600)];

  await openDetails();
  await pick(page, Buffer.concat([small], 11 * 1024 * 1024), 'panorama.jpg');
  await expect(problem(page)).toHaveText('“panorama.jpg” is 11 MB. A photo can be at most 10 MB.');

  const first = await uploadBy(page, () => pick(page, large));
  await button(page, 'Save crag').click();
  const size = await page.evaluate(async (url) => {
    const { width, height } = await createImageBitmap(await (await fetch(url)).blob());
    return { width, height };
  }, first);
  expect(size).toEqual({ width: 512, height: 2048 });
  expect(await hasTags(first)).toBe(false);

  await openDetails();
  const abandoned = await uploadBy(page, () => pick(page, small));
  await button(page, 'Back').click();
  await answer(page, 'Discard');
  await expect.poll(() => isStored(abandoned)).toBe(false);

  await openDetails();
  const second = await uploadBy(page, () => pick(page, small));
  expect(await isStored(first)).toBe(true);
  await button(page, 'Save crag').click();
  await expect.poll(() => isStored(first)).toBe(false);
  expect(addressOf((await storedGuide(crag.id)).crag.heroPhotoKey)).toBe(second);
  expect(await isStored(second)).toBe(true);
});

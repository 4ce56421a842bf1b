import {
  createTestLayer,
  createTestLayers,
  createTestProject,
  createUrduText,
} from '../../tests/support/photo-fixtures';
import { expect, getButton, openApp, saveScreenshot, seedRecords, setDevSwitch, test } from '../support/app';
import { addText, dragElement, openDraft, pickGalleryPhoto, selectLayer } from '../support/photo-text';
import { seedUserMessages } from '../support/quick-messages';

const COUPLET = 'ستاروں سے آگے جہاں اور بھی ہیں\nابھی عشق کے امتحاں اور بھی ہیں';

test('captures the start screen and its errors', async ({ page }) => {
  await openApp(page, '/photo-text', { switches: { camera: 'denied', photoFile: 'unreadable' } });
  await expect(page.getByText('No drafts yet')).toBeVisible();
  await saveScreenshot(page, 'photo-start');

  await page.getByRole('radio', { name: 'Status' }).click();
  await getButton(page, 'Camera').click();
  await expect(getButton(page, 'Open settings')).toBeVisible();
  await saveScreenshot(page, 'photo-start-camera-denied');

  await pickGalleryPhoto(page, 'Desert');
  await expect(page.getByText('Couldn’t open that file')).toBeVisible();
  await saveScreenshot(page, 'photo-start-unreadable');

  await setDevSwitch(page, 'camera', 'unavailable');
  await getButton(page, 'Camera').click();
  await expect(page.getByText('Couldn’t open the camera')).toBeVisible();
  await saveScreenshot(page, 'photo-start-camera-unavailable');
});

test('captures the drafts that cannot be opened', async ({ page }) => {
  const project = createTestProject({ sourceUri: 'deleted.jpeg', backgroundColors: null });
  await seedRecords(page, 'photo-projects', { [project.id]: project });
  await openApp(page, `/photo-text/${project.id}`);
  await expect(page.getByText('Photo not found')).toBeVisible();
  await saveScreenshot(page, 'photo-draft-photo-missing');

  await page.goto('/photo-text/unknown');
  await expect(page.getByText('Draft not found')).toBeVisible();
  await saveScreenshot(page, 'photo-draft-not-found');
});

test('captures the editor and the drafts', async ({ page }) => {
  await seedRecords(page, 'photo-projects', {
    verse: createTestProject({
      id: 'verse',
      backgroundColors: ['#F6ECD6', '#F6ECD6'],
      layers: [createTestLayer({ text: COUPLET, color: '#7F1D3A', sizePt: 70 })],
    }),
    greeting: createTestProject({
      id: 'greeting',
      backgroundColors: ['#0E8A5F', '#03301F'],
      layers: [createTestLayer({ text: 'جمعہ مبارک', sizePt: 190 })],
    }),
  });
  await openApp(page, '/photo-text');
  await pickGalleryPhoto(page, 'Crescent');
  await expect(page.getByTestId('picture').locator('img')).toBeAttached();
  await saveScreenshot(page, 'photo-editor-empty');

  await addText(page, 'عید مبارک');
  await dragElement(page, page.getByTestId('resize-handle'), { x: 38, y: 4 });
  await saveScreenshot(page, 'photo-editor-font');

  await page.getByRole('tab', { name: 'Colour' }).click();
  await page.getByRole('radio', { name: 'Cream' }).click();
  await saveScreenshot(page, 'photo-editor-colour');

  await page.getByRole('tab', { name: 'Stroke' }).click();
  await page.getByRole('radio', { name: 'Black' }).click();
  await saveScreenshot(page, 'photo-editor-stroke');

  await getButton(page, 'Finish styling').click();
  await getButton(page, 'Save').click();
  await saveScreenshot(page, 'photo-editor-saving');
  await expect(page.getByText('Saved to your gallery')).toBeVisible();
  await saveScreenshot(page, 'photo-editor-saved');

  await getButton(page, 'Back').click();
  await getButton(page, 'Delete draft: عید مبارک').scrollIntoViewIfNeeded();
  await expect(page.getByText('Saved to your gallery')).toBeHidden();
  await saveScreenshot(page, 'photo-start-drafts');

  await getButton(page, 'Delete draft: عید مبارک').click();
  await getButton(page, 'Delete').click({ trial: true });
  await saveScreenshot(page, 'photo-start-delete');
});

test('captures the text entry form', async ({ page }) => {
  await openDraft(page, createTestProject({ layers: [] }));
  await getButton(page, 'Add text').click();
  await page.getByLabel('Text on the picture').fill(COUPLET);
  await saveScreenshot(page, 'photo-text-entry');

  await page.getByLabel('Text on the picture').fill(createUrduText(520));
  await saveScreenshot(page, 'photo-text-entry-too-long');

  await getButton(page, 'Back').click();
  await getButton(page, 'Discard').click({ trial: true });
  await saveScreenshot(page, 'photo-text-entry-discard');
});

test('captures the layer limit and the failed saves', async ({ page }) => {
  await openDraft(
    page,
    createTestProject({ backgroundColors: ['#0B8FB0', '#15246B'], layers: createTestLayers(20) }),
  );
  await getButton(page, 'Add text').click();
  await saveScreenshot(page, 'photo-editor-layer-limit');

  await setDevSwitch(page, 'photoExport', 'fails');
  await getButton(page, 'Save').click();
  await expect(page.getByText('Couldn’t save the picture')).toBeVisible();
  await saveScreenshot(page, 'photo-editor-save-failed');

  await setDevSwitch(page, 'photoSavePermission', 'denied');
  await getButton(page, 'Save').click();
  await getButton(page, 'Open settings').click({ trial: true });
  await saveScreenshot(page, 'photo-editor-save-denied');
});

test('captures a quick message on a picture', async ({ page }) => {
  await seedUserMessages(page, [createUrduText(1000), COUPLET]);
  await openApp(page, '/photo-text?messageId=seeded-0');
  await expect(page.getByText('Choose a picture for this text')).toBeVisible();
  await saveScreenshot(page, 'photo-start-incoming-text');

  await page.getByRole('radio', { name: 'Status' }).click();
  await getButton(page, 'Emerald background').click();
  await expect(page.getByTestId('picture')).toBeVisible();
  await saveScreenshot(page, 'photo-editor-long-message');

  await page.goto('/photo-text?messageId=seeded-1');
  await getButton(page, 'Paper background').click();
  await selectLayer(page, COUPLET);
  await page.getByRole('radio', { name: 'Naskh' }).click();
  await saveScreenshot(page, 'photo-editor-naskh');
});

import { fireEvent, screen } from '@testing-library/react-native';
import { createKeyboardStatusMock } from '@tests/support/keyboard-status';
import { createTestServices, pressButton, renderApp } from '@tests/support/render-app';

function renderSetup(keyboardStatus) {
  return renderApp('/setup', createTestServices({ keyboardStatus }));
}

test("explains Android's data collection warning in step 1", async () => {
  await renderSetup(createKeyboardStatusMock('notEnabled'));

  expect(screen.getByText(/may collect all the text you type/)).toBeOnTheScreen();
});

test('shows the globe key instructions on iOS', async () => {
  await renderSetup(createKeyboardStatusMock('enabled', 'ios'));

  expect(screen.getByText(/hold the globe key/)).toBeOnTheScreen();
});

test('completes a step when the system reports it', async () => {
  const keyboardStatus = createKeyboardStatusMock('notEnabled');
  await renderSetup(keyboardStatus);

  keyboardStatus.getStatus.mockResolvedValue('enabled');

  expect(await screen.findByLabelText('1 of 3 steps done')).toBeOnTheScreen();
});

test('completes the practice step on Urdu text', async () => {
  await renderSetup(createKeyboardStatusMock('active'));

  await fireEvent.changeText(screen.getByLabelText('Practice text'), 'آپ');

  expect(screen.getByLabelText('3 of 3 steps done')).toBeOnTheScreen();
});

test.each([
  ['Skip', 'notEnabled'],
  ['Finish', 'active'],
])('ends on Home after %s', async (buttonName, status) => {
  const app = await renderSetup(createKeyboardStatusMock(status));

  await pressButton(buttonName);

  expect(app.getPathname()).toBe('/');
});

export function createKeyboardStatusMock(status, platform = 'android') {
  return {
    platform,
    getStatus: jest.fn().mockResolvedValue(status),
    openInputSettings: jest.fn(),
    selectKeyboard: jest.fn(),
  };
}

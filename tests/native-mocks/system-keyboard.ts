jest.mock('../../modules/system-keyboard', () => ({
  SystemKeyboard: {
    getKeyboardStatus: jest.fn(async () => 'notEnabled'),
    showInputMethodPicker: jest.fn(async () => {}),
    playKeySound: jest.fn(async () => {}),
    setKeepScreenOn: jest.fn(async () => {}),
    openSystemSettings: jest.fn(async () => {}),
    openAppUrl: jest.fn(async () => {}),
    isActivityResumed: jest.fn(async () => true),
    writeSharedFile: jest.fn(async () => {}),
    excludeStoresFromBackup: jest.fn(async () => {}),
  },
}));

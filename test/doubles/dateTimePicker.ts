/** The real package throws on import under the Android preset, which has no `RNCDatePicker` module. */
export default jest.fn(() => null);

export const DateTimePickerAndroid = { open: jest.fn() };

import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, Dimensions, TextInput } from 'react-native';

import { createApp } from '@/app/createApp';

export const PHONE = { width: 390, height: 844 };
export const TABLET = { width: 1180, height: 820 };

/** A date is typed into it, as into a text field. */
const TypedDate = ({ label, value, onChange }) => (
  <TextInput aria-label={label} value={value} onChangeText={onChange} />
);

/** Does something, and lets all the promises that it starts run to their end. */
export const settled = (work: () => unknown = () => {}) =>
  act(async () => {
    work();
    await new Promise((resolve) => setTimeout(resolve, 5));
  });

export function setWindow(size) {
  const window = { ...size, scale: 2, fontScale: 1 };
  Dimensions.set({ window, screen: window });
}

export async function renderApp(services, size = PHONE) {
  setWindow(size);
  jest.mocked(AppState.addEventListener).mockClear();
  const App = createApp({ DatePicker: TypedDate, ...services });
  render(<App />);
  await settled();
}

export const button = (name) => screen.getByRole('button', { name });

export async function tap(...names) {
  for (const name of names) await settled(() => fireEvent.press(button(name)));
}

export const toggle = (name) =>
  settled(() => fireEvent.press(screen.getByRole('switch', { name })));
export const choose = (name) => settled(() => fireEvent.press(screen.getByRole('radio', { name })));

export async function fill(values) {
  for (const [label, text] of Object.entries(values)) {
    await settled(() => fireEvent.changeText(screen.getByLabelText(label), text));
  }
}

export const returnToApp = () =>
  settled(() =>
    [...jest.mocked(AppState.addEventListener).mock.calls].forEach(([, listener]) =>
      listener('active'),
    ),
  );

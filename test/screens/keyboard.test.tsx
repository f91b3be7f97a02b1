import { screen } from '@testing-library/react-native';

import { PHONE, renderApp, tap } from '../support/renderApp';
import { testServices } from '../support/testServices';

const LANDSCAPE_PHONE = { width: PHONE.height, height: PHONE.width };

/** The library's mock renders `KeyboardStickyView` as a `View` that keeps its props. */
const getStickyFooter = () => screen.root.find(({ props }) => props.offset?.opened !== undefined);

test('the Save footer follows the keyboard in portrait', async () => {
  await renderApp(testServices(), PHONE);
  await tap('Add vehicle');
  expect(getStickyFooter().props.enabled).toBe(true);
});

test('the Save footer stays behind the keyboard on a phone in landscape', async () => {
  await renderApp(testServices(), LANDSCAPE_PHONE);
  await tap('Add vehicle');
  expect(getStickyFooter().props.enabled).toBe(false);
});

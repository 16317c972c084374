import { fireEvent, screen } from '@testing-library/react-native';
import { Modal, TextInput } from 'react-native';
import { editSettings } from '../../store/settings/commands';
import { meanwhile, tap, typeInto } from '../../tests/support/openApp';
import { weighIn } from '../../tests/support/weighInLog';
import { openLog } from '../../tests/support/weighInSteps';

const { focus } = TextInput.prototype;
const focused = () => focus.mock.contexts.map(({ props }) => props);

async function openForm(entries, settings = {}) {
  const { device } = await openLog(entries);
  await meanwhile(() => device.store.dispatch(editSettings(() => settings)));
  focus.mockClear();
  await tap('Add weigh-in');
}
const showSheet = () => fireEvent(screen.UNSAFE_getByType(Modal), 'show');

test('the weight is focused by a call, which selects it, once the sheet shows', async () => {
  await openForm([weighIn('2026-03-01', 82.4)]);
  expect(focused()).toEqual([]);
  showSheet();
  // React Native ignores `focus()` on an input that `autoFocus` has already focused.
  expect(focused()).toMatchObject([
    { value: '82.4', selectTextOnFocus: true, autoFocus: false },
  ]);
});

test('typing the first stones leaves the focus in their box', async () => {
  await openForm([], { weightUnit: 'lb', inStones: true });
  showSheet();
  const [{ 'aria-label': stones }] = focused();
  expect(stones).toMatch(/stones/i);
  await typeInto(stones, '1');
  expect(focused()).toHaveLength(1);
});

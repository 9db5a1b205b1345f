import {
  act,
  fireEvent,
  isHiddenFromAccessibility,
  screen,
  within,
} from '@testing-library/react-native';
import { DeviceEventEmitter, Dimensions } from 'react-native';
import type { ReactTestInstance } from 'react-test-renderer';

import { advanceTime, services } from './app';

type Name = string | RegExp;

const SHEET_ENTRY_MS = 250;
export const AUTOSAVE_DELAY_MS = 800;

/** A string matches the whole accessible name, or its part before a comma. */
function matchName(name: Name) {
  return typeof name === 'string' ? new RegExp(`^${name}(,|$)`) : name;
}

export function getAccessibleName(element: ReactTestInstance) {
  return (
    element.props.accessibilityLabel ??
    element.props['aria-label'] ??
    within(element).queryAllByText(/./)[0]?.props.children
  );
}

/** Unlike the name option of getByRole, this ignores the text inside a labelled control. */
function listControls(name: Name, role: string) {
  return screen
    .queryAllByRole(role, { includeHiddenElements: true })
    .filter(
      (element) =>
        matchName(name).test(getAccessibleName(element)) && !isHiddenFromAccessibility(element),
    );
}

/** Returns accessible names in screen order. */
export function listControlNames(name: Name, role = 'button') {
  return listControls(name, role).map(getAccessibleName);
}

export function queryControl(name: Name, role = 'button') {
  return listControls(name, role)[0] ?? null;
}

export function getControl(name: Name, role = 'button') {
  const controls = listControls(name, role);
  if (controls.length === 1) return controls[0];
  throw new Error(
    `expected 1 ${role} named ${name}, received ${controls.length} among: ${listControlNames(/./, role).join(' | ')}`,
  );
}

export function getInput(label: string) {
  const inputs = screen
    .getAllByLabelText(label)
    .filter((element) => String(element.type) === 'TextInput');
  if (inputs.length !== 1)
    throw new Error(`expected 1 input with label "${label}", received ${inputs.length}`);
  return inputs[0];
}

async function finishInteraction() {
  await advanceTime();
  if (screen.UNSAFE_queryAllByProps({ role: 'dialog' }).length > 0)
    await advanceTime(SHEET_ENTRY_MS);
}

export async function press(name: Name, role = 'button') {
  fireEvent.press(getControl(name, role));
  await finishInteraction();
}

/** The second press arrives before the screen has updated. */
export async function doubleTap(name: Name) {
  const control = getControl(name);
  await act(async () => {
    fireEvent.press(control);
    await jest.advanceTimersByTimeAsync(50);
    fireEvent.press(control);
  });
  await finishInteraction();
}

export async function openTab(name: string) {
  fireEvent.press(within(screen.getByLabelText('Main')).getByRole('tab', { name }));
  await finishInteraction();
}

export async function typeText(label: string, text: string) {
  fireEvent(getInput(label), 'focus');
  fireEvent.changeText(getInput(label), text);
  await advanceTime();
}

export async function pressReturn(label: string) {
  fireEvent(getInput(label), 'submitEditing');
  await advanceTime();
}

export async function blurInput(label: string) {
  fireEvent(getInput(label), 'blur');
  await advanceTime(200);
}

export async function setSwitch(name: Name, isOn: boolean) {
  fireEvent(getControl(name, 'switch'), 'valueChange', isOn);
  await finishInteraction();
}

/** Presses the control that opens a picker, and chooses `value` in the platform's way. */
export async function pickValue(name: Name, value: string, role = 'button') {
  services.dateTimePicker.openDialog?.mockResolvedValueOnce(value);
  await press(name, role);
  if (services.dateTimePicker.presentation === 'dialog') return;
  await typeText('Picker value', value);
  await press('Done');
}

export async function pressAndroidBack() {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  await finishInteraction();
}

export async function swipePage(scope: string, direction: 'previous' | 'next') {
  const { width } = Dimensions.get('window');
  const pager = screen.getByTestId(`${scope}-pager`);
  for (const pagePosition of direction === 'next' ? [1.5, 2, 1] : [0.4, 0, 1]) {
    fireEvent.scroll(pager, { nativeEvent: { contentOffset: { x: pagePosition * width } } });
    await finishInteraction();
  }
}

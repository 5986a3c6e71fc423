import { render, screen } from '@testing-library/react';
import userEvent from '@testing-library/user-event';
import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { expect, onTestFinished, test, vi } from 'vitest';
import { AppearanceProvider } from '@/contexts/AppearanceContext';
import { Button, ConfirmSheet, Field, Segments, showToast, SwitchRow, ToastHost, Txt } from '.';

const show = (ui, language = 'en') =>
  render(
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <AppearanceProvider theme="dark" language={language} units="km">
        {ui}
      </AppearanceProvider>
    </SafeAreaInsetsContext>,
  );

test('a busy button cannot be pressed again', async () => {
  const onPress = vi.fn();
  show(<Button label="Save" busy onPress={onPress} />);
  await userEvent.click(screen.getByRole('button', { name: 'Save' }), { pointerEventsCheck: 0 });
  expect(onPress).not.toHaveBeenCalled();
});

test('segments and switches tell their state without colour', async () => {
  function Choices() {
    const [units, setUnits] = useState('km');
    const [isOn, setIsOn] = useState(false);
    const segments = ['km', 'mi'].map((value) => ({ value, label: value }));
    return (
      <>
        <Segments label="Units" segments={segments} value={units} onChange={setUnits} />
        <SwitchRow title="Share" isOn={isOn} onChange={setIsOn} />
      </>
    );
  }
  show(<Choices />);
  await userEvent.click(screen.getByRole('radio', { name: 'mi' }));
  await userEvent.click(screen.getByRole('switch', { name: 'Share' }));
  expect(screen.getByRole('radio', { name: 'mi' })).toBeChecked();
  expect(screen.getByRole('radio', { name: 'km' })).not.toBeChecked();
  expect(screen.getByRole('switch')).toBeChecked();
});

test('a field announces its error in place of its help', () => {
  const announce = vi.spyOn(AccessibilityInfo, 'announceForAccessibility');
  show(<Field label="Handle" help="3 to 20 characters" error="Taken" />);
  expect(screen.getByRole('alert')).toHaveTextContent('Taken');
  expect(screen.queryByText('3 to 20 characters')).toBeNull();
  expect(screen.getByRole('textbox')).toBeInvalid();
  expect(announce).toHaveBeenLastCalledWith('Taken');
});

test('a confirmation can be cancelled, in the chosen language', async () => {
  const [onClose, onPress] = [vi.fn(), vi.fn()];
  show(
    <ConfirmSheet isOpen title="Delete?" help="For good" confirm={{ label: 'Yes', onPress }} onClose={onClose} />,
    'ja',
  );
  await userEvent.click(await screen.findByText('キャンセル'));
  expect(onClose).toHaveBeenCalledOnce();
  expect(onPress).not.toHaveBeenCalled();
});

test('a toast is announced', async () => {
  const announce = vi.spyOn(AccessibilityInfo, 'announceForAccessibility');
  show(<ToastHost />);
  showToast('Trip too short');
  expect(await screen.findByRole('alert')).toHaveTextContent('Trip too short');
  expect(announce).toHaveBeenLastCalledWith('Trip too short');
});

test('text follows the text size up to double, and a large figure stays as it is', () => {
  document.documentElement.style.fontSize = '48px';
  onTestFinished(() => void document.documentElement.style.removeProperty('font-size'));
  show(
    <>
      <Txt>Body</Txt>
      <Txt size="hero">Figure</Txt>
    </>,
  );
  expect(screen.getByText('Body').style).toMatchObject({ fontSize: '32px', lineHeight: '48px' });
  expect(screen.getByText('Figure').style.fontSize).toBe('48px');
});

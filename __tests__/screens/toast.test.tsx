import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { buildTask } from '../../test-support/factories';
import { pressControl, renderApp } from '../../test-support/renderApp';

beforeEach(async () => {
  const tasks = ['Buy milk', 'Call Maya'].map(title => buildTask({ title, dueDate: '2027-01-12' }));
  await renderApp({ records: { task: tasks } });
  await pressControl('checkbox', 'Buy milk');
});

it('dismisses a toast when its message is pressed', async () => {
  await fireEvent.press(screen.getByText('Task completed'));

  expect(screen.queryByText('Task completed')).toBeNull();
});

it('announces a toast that repeats the previous message', async () => {
  AccessibilityInfo.announceForAccessibility.mockClear();

  await pressControl('checkbox', 'Call Maya');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Task completed');
});

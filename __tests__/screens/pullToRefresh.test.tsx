import { act } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { advanceTime, renderApp } from '../../test-support/renderApp';

it('requests changes when the list is pulled down', async () => {
  const { api } = await renderApp();
  const requestCountBeforePull = api.listRequests('GET /sync').length;

  // The preset's RefreshControl mock passes no props to its host view, and exposes its instance instead.
  await act(() => RefreshControl.latestRef.props.onRefresh());
  await advanceTime(100);

  expect(api.listRequests('GET /sync').length).toBeGreaterThan(requestCountBeforePull);
});

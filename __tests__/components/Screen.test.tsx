import { fireEvent, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { Screen } from '../../src/components/screen/Screen';
import { ScreenScrollView } from '../../src/components/screen/ScreenScrollView';

it('keeps the caret clear of a tall footer on the keyboard', async () => {
  await render(
    <Screen header={<View />} footer={<View testID="footer" />}>
      <ScreenScrollView />
    </Screen>,
  );

  await fireEvent(screen.getByTestId('footer').parent, 'layout', {
    nativeEvent: { layout: { height: 150 } },
  });

  const [scrollView] = screen.container.queryAll(({ props }) => 'bottomOffset' in props);
  expect(scrollView).toHaveProp('bottomOffset', 254);
});

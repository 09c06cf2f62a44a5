import { render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { ControlRow } from '../../src/components/ControlRow';
import { FormRow } from '../../src/components/FormRow';
import { ListRow } from '../../src/components/ListRow';
import { MetaLine } from '../../src/components/MetaLine';
import { Text } from '../../src/components/Text';

describe.each([
  { fontScale: 1, isStacked: false },
  { fontScale: 2, isStacked: true },
])('at font scale $fontScale', ({ fontScale, isStacked }) => {
  const position = isStacked ? 'below' : 'beside';

  beforeEach(() => {
    jest.spyOn(Dimensions, 'get').mockReturnValue({ width: 360, height: 780, scale: 3, fontScale });
  });

  it(`shows a form row's value ${position} its label`, async () => {
    await render(<FormRow label="Due" value="Today" />);

    expect(screen.getByText('Due').parent).toHaveTextContent(isStacked ? 'DueToday' : 'Due');
  });

  it(`shows a control ${position} its row's content`, async () => {
    await render(
      <ControlRow control={<Text>Restore</Text>}>
        <Text>Garden</Text>
      </ControlRow>,
    );

    expect(screen.getByText('Restore').parent).toHaveTextContent(
      isStacked ? 'Restore' : 'GardenRestore',
    );
  });

  it(`shows a list row's badge ${position} its title`, async () => {
    await render(<ListRow title="Garden" badge={{ label: 'Paused' }} />);

    expect(screen.getByText('Garden').parent).toHaveTextContent(
      isStacked ? 'GardenPaused' : 'Garden',
    );
  });
});

it('limits the font scale to 200%', async () => {
  await render(<Text>Garden</Text>);

  expect(screen.getByText('Garden')).toHaveProp('maxFontSizeMultiplier', 2);
});

it('scales an icon with the line of text that contains it', async () => {
  await render(<MetaLine parts={[{ icon: 'repeat', text: 'Daily' }]} />);

  const [icon] = screen.container.queryAll(({ props }) => props['aria-hidden']);
  expect(icon).toHaveProp('allowFontScaling', true);
});

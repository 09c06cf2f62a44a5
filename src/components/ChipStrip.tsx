import type { ReactNode } from 'react';
import { Chip } from './Chip';
import { ChipScrollView } from './ChipScrollView';

export interface ChipOption<Key extends string = string> {
  key: Key;
  label: string;
  count: number;
}

interface ChipStripProps<Key extends string> {
  options: ChipOption<Key>[];
  selectedKey: Key | undefined;
  onSelect: (key: Key) => void;
}

/** One choice among chips in a row that scrolls sideways. */
export function ChipStrip<Key extends string>({
  options,
  selectedKey,
  onSelect,
}: ChipStripProps<Key>): ReactNode {
  return (
    <ChipScrollView>
      {options.map(({ key, label, count }) => (
        <Chip
          key={key}
          role="radio"
          label={count > 0 ? `${label} ${count}` : label}
          isSelected={key === selectedKey}
          onPress={() => onSelect(key)}
        />
      ))}
    </ChipScrollView>
  );
}

import { useState } from 'react';
import { type ChipOption, ChipStrip } from '../ChipStrip';
import type { ListItem } from './ScreenList';

export interface ListSection extends ChipOption {
  items: ListItem[];
}

/** A chip for each section, followed by the items of the selected one. The first is selected initially. */
export function useSectionItems(sections: ListSection[]): ListItem[] {
  const [selectedKey, setSelectedKey] = useState<string>();
  const section = sections.find(({ key }) => key === selectedKey) ?? sections[0];
  return [
    {
      key: 'section-chips',
      element: (
        <ChipStrip options={sections} selectedKey={section?.key} onSelect={setSelectedKey} />
      ),
    },
    ...(section?.items ?? []),
  ];
}

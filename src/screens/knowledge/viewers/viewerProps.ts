import type { ReactNode } from 'react';
import type { KnowledgeItem } from '../../../api/types';
import type { Action } from '../../../components/IconButton';
import type { ScreenHeaderProps } from '../../../components/screen/ScreenHeader';
import type { ItemLocation } from '../../../domain/itemLocation';

/** A viewer renders the whole screen of an item, because each has its own layout and footer. */
export interface ViewerProps {
  item: KnowledgeItem;
  /** Where to open the item. */
  location: ItemLocation;
  header: ScreenHeaderProps;
  /** The item's links and status. */
  overview: ReactNode;
  /** Opens the note or the link, or shares the file. */
  sourceAction: Action;
}

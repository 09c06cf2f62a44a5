import type { KnowledgeItem } from '../../api/types';
import type { IconName } from '../../components/Icon';
import type { Hue } from '../../theme/palette';

export interface Tile {
  icon: IconName;
  hue: Hue;
}

export const TILES_BY_ITEM_TYPE: Record<KnowledgeItem['type'], Tile> = {
  document: { icon: 'file-document-outline', hue: 'blue' },
  note: { icon: 'note-text-outline', hue: 'amber' },
  image: { icon: 'image-outline', hue: 'green' },
  audio: { icon: 'waveform', hue: 'violet' },
  video: { icon: 'play-box-outline', hue: 'gray' },
  link: { icon: 'web', hue: 'gray' },
};

import { Fragment, type ReactNode } from 'react';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface VisibleMetaPart {
  text: string;
  /** Replaces `text` for a screen reader when `icon` carries part of the meaning. */
  accessibilityLabel?: string;
  icon?: IconName;
  iconTint?: string;
  isDanger?: boolean;
}

/** False, null and undefined parts are skipped, so callers can write `condition && { text }`. */
export type MetaPart = VisibleMetaPart | false | null | undefined;

const isVisible = (part: MetaPart): part is VisibleMetaPart => Boolean(part);

export function getMetaLabel(parts: MetaPart[]): string {
  return parts
    .filter(isVisible)
    .map(part => part.accessibilityLabel ?? part.text)
    .join(', ');
}

interface MetaLineProps {
  parts: MetaPart[];
  /** The colour of every part on a muted fill, where grey and red text have too little contrast. */
  color?: 'secondaryText';
}

/** The grey line under a row's title. */
export function MetaLine({ parts, color }: MetaLineProps): ReactNode {
  const visibleParts = parts.filter(isVisible);
  if (visibleParts.length === 0) {
    return null;
  }
  return (
    <Text variant="subtitle" color={color ?? 'mutedText'} numberOfLines={2}>
      {visibleParts.map(({ text, icon, iconTint, isDanger }, index) => (
        <Fragment key={index}>
          {index > 0 && ' · '}
          {icon && <Icon name={icon} size={13} color="mutedText" tint={iconTint} isInline />}
          <Text variant="subtitle" color={color ?? (isDanger ? 'danger' : 'mutedText')}>
            {icon ? `\u00a0${text}` : text}
          </Text>
        </Fragment>
      ))}
    </Text>
  );
}

import type { ReactNode } from 'react';
import { RowCard } from './Card';
import { FormRow } from './FormRow';

/** The last card of a screen, which deletes the screen's record. */
export function DeleteCard({ label, onPress }: { label: string; onPress: () => void }): ReactNode {
  return (
    <RowCard>
      <FormRow icon="trash-can-outline" label={label} isDestructive onPress={onPress} />
    </RowCard>
  );
}

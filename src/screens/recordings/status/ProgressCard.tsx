import type { ComponentProps, ReactNode } from 'react';
import { Card } from '../../../components/Card';
import { ProgressRow } from '../../../components/ProgressRow';
import { Text } from '../../../components/Text';

interface ProgressCardProps extends Omit<ComponentProps<typeof ProgressRow>, 'variant'> {
  hint: string;
}

export function ProgressCard({ hint, ...rowProps }: ProgressCardProps): ReactNode {
  return (
    <Card>
      <ProgressRow variant="plain" {...rowProps} />
      <Text variant="subtitle" color="mutedText">
        {hint}
      </Text>
    </Card>
  );
}

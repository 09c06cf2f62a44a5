import { type ReactNode, useState } from 'react';
import type { Schemas } from '../../api/types';
import { TokenLabelStep } from './TokenLabelStep';
import { TokenSecretStep } from './TokenSecretStep';

/** The secret exists only in this component's state, never in the store or in a route parameter. */
export function NewMcpTokenScreen(): ReactNode {
  const [credentials, setCredentials] = useState<Schemas['McpCredentials'] | null>(null);
  return credentials ? (
    <TokenSecretStep credentials={credentials} />
  ) : (
    <TokenLabelStep onCreated={setCredentials} />
  );
}

export class AgentDeletedEvent {
  constructor(readonly agentId: string) {}
}

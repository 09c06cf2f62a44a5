// SCAFFOLD
export interface PushService {}

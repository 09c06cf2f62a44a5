import { FakeAiServer } from './fake-ai/fake-ai-server.js';
import { FakeSmtpServer } from './fake-smtp-server.js';

export interface Fakes {
  smtp: FakeSmtpServer;
  ai: FakeAiServer;
  /** Points the production adapters at the fakes, except those for which `environment` names a real server. */
  settings: NodeJS.ProcessEnv;
  stop: () => Promise<void>;
}

export async function startFakes(environment: NodeJS.ProcessEnv): Promise<Fakes> {
  const smtp = new FakeSmtpServer();
  const ai = new FakeAiServer();
  const [smtpSettings, aiSettings] = await Promise.all([smtp.start(), ai.start()]);
  return {
    smtp,
    ai,
    settings: {
      ...(!environment.SMTP_URL && smtpSettings),
      ...(!environment.AI_BASE_URL && aiSettings),
    },
    stop: async () => {
      await Promise.all([smtp.stop(), ai.stop()]);
    },
  };
}

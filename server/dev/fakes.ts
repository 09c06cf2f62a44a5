import { FakeAiServer } from './fake-ai/fake-ai-server.js';
import { FakeGoogleServer } from './fake-google/fake-google-server.js';
import { FakeSmtpServer } from './fake-smtp-server.js';

export interface Fakes {
  smtp: FakeSmtpServer;
  ai: FakeAiServer;
  google: FakeGoogleServer;
  /** Points the production adapters at the fakes, except those for which `environment` names a real server. */
  settings: NodeJS.ProcessEnv;
  stop: () => Promise<void>;
}

export async function startFakes(environment: NodeJS.ProcessEnv): Promise<Fakes> {
  const smtp = new FakeSmtpServer();
  const ai = new FakeAiServer();
  const google = new FakeGoogleServer();
  const [smtpSettings, aiSettings, googleSettings] = await Promise.all([
    smtp.start(),
    ai.start(),
    google.start(),
  ]);
  return {
    smtp,
    ai,
    google,
    settings: {
      ...(!environment.SMTP_URL && smtpSettings),
      ...(!environment.AI_BASE_URL && aiSettings),
      ...(!environment.GOOGLE_CLIENT_IDS && googleSettings),
    },
    stop: async () => {
      await Promise.all([smtp.stop(), ai.stop(), google.stop()]);
    },
  };
}

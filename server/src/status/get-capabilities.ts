import type { Config } from '../config/config.js';
import type { Capabilities } from './status.dto.js';

export function getCapabilities(config: Config): Capabilities {
  const [googleWebClientId = null] = config.GOOGLE_CLIENT_IDS;
  return {
    ai: Boolean(config.AI_BASE_URL),
    embeddings: Boolean(
      config.EMBEDDING_MODEL && (config.EMBEDDING_BASE_URL ?? config.AI_BASE_URL),
    ),
    transcription: Boolean(
      config.TRANSCRIPTION_MODEL && (config.TRANSCRIPTION_BASE_URL ?? config.AI_BASE_URL),
    ),
    googleSignIn: googleWebClientId !== null,
    googleCalendar: googleWebClientId !== null && Boolean(config.GOOGLE_CLIENT_SECRET),
    googleWebClientId,
    upgradeUrl: config.UPGRADE_URL ?? null,
    privacyPolicyUrl: config.PRIVACY_POLICY_URL ?? null,
  };
}

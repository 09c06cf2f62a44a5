import {
  type ConfigureParams,
  GoogleSignin,
  type User,
} from '@react-native-google-signin/google-signin';
import { Platform } from 'react-native';
import { googleIosClientId } from '../../../app.json';
import { GOOGLE_CALENDAR_SCOPE } from '../../../server/src/domain/google-scope';
import type { GoogleSignIn } from '../GoogleSignIn';

async function chooseAccount(options: ConfigureParams): Promise<User | null> {
  GoogleSignin.configure({ ...options, iosClientId: googleIosClientId });
  await GoogleSignin.hasPlayServices();
  const { data: user } = await GoogleSignin.signIn();
  // The SDK would otherwise keep its tokens on the phone and skip the account chooser next time.
  await GoogleSignin.signOut();
  return user;
}

function getCredential(user: User, name: 'idToken' | 'serverAuthCode'): string {
  const credential = user[name];
  if (!credential) {
    throw new Error(`Google returned no ${name}; webClientId must name a web OAuth client`);
  }
  return credential;
}

export function createNativeGoogleSignIn(): GoogleSignIn {
  return {
    // Android identifies its client by package name and signing certificate.
    isSupported: Platform.OS === 'android' || googleIosClientId !== '',
    async requestIdentity(webClientId) {
      const user = await chooseAccount({ webClientId });
      return user && { email: user.user.email, idToken: getCredential(user, 'idToken') };
    },
    async requestCalendarCode(webClientId) {
      const user = await chooseAccount({
        webClientId,
        scopes: [GOOGLE_CALENDAR_SCOPE],
        offlineAccess: true,
        forceCodeForRefreshToken: true,
      });
      return user && getCredential(user, 'serverAuthCode');
    },
  };
}

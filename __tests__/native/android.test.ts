import { name as appName } from '../../app.json';
import { LANGUAGE_NAMES } from '../../src/i18n/locales';
import { DARK_PALETTE, LIGHT_PALETTE, LOGO_COLORS } from '../../src/theme/palette';
import { readProjectFile, readXmlFile } from '../../test-support/nativeProjects';

const MAIN_DIRECTORY = 'android/app/src/main';
const { manifest } = readXmlFile(`${MAIN_DIRECTORY}/AndroidManifest.xml`);
const { application } = manifest;
const mainActivity = readProjectFile(`${MAIN_DIRECTORY}/java/app/daykeel/MainActivity.kt`);
const buildScript = readProjectFile('android/app/build.gradle');

function listPermissions(mergeRule) {
  return manifest['uses-permission']
    .filter(permission => (permission['tools:node'] ?? 'merge') === mergeRule)
    .map(permission => permission['android:name'].replace('android.permission.', ''));
}

function readResource(path) {
  return readXmlFile(`${MAIN_DIRECTORY}/res/${path}.xml`);
}

function readColors(directory) {
  const colors = readResource(`${directory}/colors`).resources.color;
  return Object.fromEntries(colors.map(color => [color.name, color['#text']]));
}

describe('the manifest', () => {
  it('requests the permissions for sync, reminders and recording, and no others', () => {
    expect(listPermissions('merge')).toEqual([
      'INTERNET',
      'ACCESS_LOCAL_NETWORK',
      'POST_NOTIFICATIONS',
      'USE_EXACT_ALARM',
      'RECORD_AUDIO',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_MICROPHONE',
    ]);
  });

  it('removes the shared-storage and biometric permissions that libraries add', () => {
    expect(listPermissions('remove')).toEqual([
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
      'DOWNLOAD_WITHOUT_NOTIFICATION',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
    ]);
  });

  it('gives the foreground service the microphone type', () => {
    expect(application.service).toContainEqual({
      'android:name': 'app.notifee.core.ForegroundService',
      'android:exported': 'false',
      'android:foregroundServiceType': 'microphone',
    });
  });

  it('takes the cleartext setting from the build type', () => {
    expect(application['android:usesCleartextTraffic']).toBe('${usesCleartextTraffic}');
  });

  it('keeps the data out of backups and device transfers', () => {
    expect(application).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });

  it('links the list of languages', () => {
    expect(application['android:localeConfig']).toBe('@xml/locale_config');
  });

  it('has the soft input mode that react-native-keyboard-controller requires', () => {
    expect(application.activity['android:windowSoftInputMode']).toBe('adjustResize');
  });

  it('keeps the activity when the theme changes', () => {
    expect(application.activity['android:configChanges'].split('|')).toContain('uiMode');
  });

  it('registers the daykeel URL scheme', () => {
    expect(application.activity['intent-filter']).toContainEqual(
      expect.objectContaining({ data: { 'android:scheme': 'daykeel' } }),
    );
  });
});

describe('the activity', () => {
  it('starts the component that index.js registers', () => {
    expect(mainActivity).toContain(`getMainComponentName(): String = "${appName}"`);
  });

  it('installs the fragment factory of react-native-screens before it restores its state', () => {
    expect(mainActivity).toMatch(/RNScreensFragmentFactory\(\)\s+super\.onCreate/);
  });

  it('moves to the background when Back is pressed on the first screen', () => {
    expect(mainActivity).toMatch(/invokeDefaultOnBackPressed\(\) \{\s+moveTaskToBack\(true\)/);
  });

  it('restyles the navigation bar when the theme changes', () => {
    expect(mainActivity).toMatch(/onConfigurationChanged.*isAppearanceLightNavigationBars/s);
  });
});

describe('the release build', () => {
  it('is signed with the release key only', () => {
    const [, releaseBuildType] = /buildTypes \{.*?release \{(.*)/s.exec(buildScript);

    expect(releaseBuildType.match(/signingConfigs\.\w+/g)).toEqual(['signingConfigs.release']);
  });

  it('takes its version from package.json', () => {
    expect(buildScript).toContain('versionName packageJson.version');
  });
});

describe('the resources', () => {
  it("list the app's languages", () => {
    const locales = readResource('xml/locale_config')['locale-config'].locale;

    expect(locales.map(locale => locale['android:name'])).toEqual(Object.keys(LANGUAGE_NAMES));
  });

  it.each([
    ['values', LIGHT_PALETTE],
    ['values-night', DARK_PALETTE],
  ])('repeat the palette in %s', (directory, { canvas, link }) => {
    expect(readColors(directory)).toMatchObject({ canvas, link });
  });

  it('repeat the colours of the logo', () => {
    expect(readColors('values')).toMatchObject({
      logo_background: LOGO_COLORS.background,
      logo_sail: LOGO_COLORS.sail,
      logo_hull: LOGO_COLORS.hull,
    });
  });

  it.each(['ic_launcher_foreground', 'ic_notification', 'launch_logo'])(
    'draw the paths of the Logo component in %s',
    name => {
      const logoPaths = readProjectFile('src/components/Logo.tsx').match(/(?<= d=")[^"]+/g);

      const paths = readResource(`drawable/${name}`).vector.group.path;

      expect(paths.map(path => path['android:pathData'])).toEqual(
        expect.arrayContaining(logoPaths),
      );
    },
  );

  it.each(['ic_launcher', 'ic_launcher_round'])('give %s a monochrome layer', name => {
    expect(readResource(`mipmap-anydpi-v26/${name}`)['adaptive-icon'].monochrome).toEqual({
      'android:drawable': '@drawable/ic_launcher_foreground',
    });
  });
});

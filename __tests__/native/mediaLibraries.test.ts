// Asserts what the native services assume about their libraries, so that an upgrade that changes it fails here.
import plist from 'plist';
import { readProjectFile, readXmlFile } from '../../test-support/nativeProjects';

const GRADLE_PLUGIN_DIRECTORY =
  'node_modules/@react-native/gradle-plugin/react-native-gradle-plugin/src/main/kotlin/com/facebook/react/utils';

describe('react-native-pdf', () => {
  it('gets its Android viewer from JitPack, which the React Native Gradle plugin adds by default', () => {
    expect(readProjectFile(`${GRADLE_PLUGIN_DIRECTORY}/PropertyUtils.kt`)).toContain(
      'INCLUDE_JITPACK_REPOSITORY_DEFAULT = true',
    );
  });

  it('needs no packaging rule, because that plugin resolves the duplicate libc++', () => {
    expect(readProjectFile(`${GRADLE_PLUGIN_DIRECTORY}/NdkConfiguratorUtils.kt`)).toContain(
      '"**/libc++_shared.so"',
    );
  });
});

describe('react-native-video', () => {
  it.each(['MODULE', 'COMPONENT'])('has the legacy %s interop that it needs on iOS', kind => {
    const variable = `ENV['RCT_REMOVE_LEGACY_${kind}_INTEROP']`;

    expect(readProjectFile('node_modules/react-native/scripts/react_native_pods.rb')).toContain(
      `${variable} = ${variable} == '1' ? '1' : '0'`,
    );
  });
});

describe('react-native-share', () => {
  it('exposes the whole cache through its FileProvider', () => {
    const { paths } = readXmlFile(
      'node_modules/react-native-share/android/src/main/res/xml/share_download_paths.xml',
    );

    expect(paths['cache-path'].path).toBe('/');
  });
});

describe('react-native-image-picker', () => {
  it('names its Android copies with the prefix that nativeFilePicker removes', () => {
    expect(
      readProjectFile(
        'node_modules/react-native-image-picker/android/src/main/java/com/imagepicker/Utils.java',
      ),
    ).toContain('fileNamePrefix = "rn_image_picker_lib_temp_"');
  });

  it('has the manifest entry that installs the Photo Picker backport', () => {
    const { application } = readXmlFile('android/app/src/main/AndroidManifest.xml').manifest;

    expect(application.service.map(service => service['meta-data'])).toContainEqual({
      'android:name': 'photopicker_activity:0:required',
      'android:value': '',
    });
  });
});

describe('react-native-notify-kit', () => {
  const { manifest } = readXmlFile(
    'node_modules/react-native-notify-kit/android/src/main/AndroidManifest.xml',
  );

  it('declares the foreground service to which the app adds the microphone type', () => {
    expect(manifest.application.service).toContainEqual({
      'android:name': 'app.notifee.core.ForegroundService',
      'android:exported': 'false',
    });
  });

  it('requests the permission to reschedule reminders after a restart', () => {
    expect(manifest['uses-permission']).toContainEqual({
      'android:name': 'android.permission.RECEIVE_BOOT_COMPLETED',
    });
  });

  it("uses UserDefaults without a privacy manifest of its own, so the app's gives the reason", () => {
    const privacyManifest = plist.parse(readProjectFile('ios/Daykeel/PrivacyInfo.xcprivacy'));

    expect(privacyManifest.NSPrivacyAccessedAPITypes).toContainEqual({
      NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryUserDefaults',
      NSPrivacyAccessedAPITypeReasons: ['CA92.1'],
    });
  });
});

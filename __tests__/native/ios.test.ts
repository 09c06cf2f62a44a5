import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import plist from 'plist';
import xcode from 'xcode';
import { name as appName, googleIosClientId } from '../../app.json';
import { version } from '../../package.json';
import { LANGUAGE_NAMES } from '../../src/i18n/locales';
import { DARK_PALETTE, LIGHT_PALETTE } from '../../src/theme/palette';
import { readProjectFile, ROOT_DIRECTORY } from '../../test-support/nativeProjects';

const USAGE_DESCRIPTION_KEYS = [
  'NSCameraUsageDescription',
  'NSLocalNetworkUsageDescription',
  'NSMicrophoneUsageDescription',
  'NSPhotoLibraryAddUsageDescription',
  'NSPhotoLibraryUsageDescription',
];
const ASSET_DIRECTORY = 'ios/Daykeel/Images.xcassets';
const FONT_DIRECTORY = 'node_modules/@react-native-vector-icons/material-design-icons/fonts';
const PNG_COLOR_TYPE_RGB = 2;

const infoPlist = plist.parse(readProjectFile('ios/Daykeel/Info.plist'));
const privacyManifest = plist.parse(readProjectFile('ios/Daykeel/PrivacyInfo.xcprivacy'));
const podfile = readProjectFile('ios/Podfile');
const project = xcode
  .project(join(ROOT_DIRECTORY, 'ios/Daykeel.xcodeproj/project.pbxproj'))
  .parseSync();

function readPngHeader(path) {
  const bytes = readProjectFile(path, null);
  return { width: bytes.readUInt32BE(16), height: bytes.readUInt32BE(20), colorType: bytes[25] };
}

describe('Info.plist', () => {
  it('describes the permissions that the app uses, and no others', () => {
    const keys = Object.keys(infoPlist).filter(key => key.endsWith('UsageDescription'));

    expect(keys).toEqual(USAGE_DESCRIPTION_KEYS);
  });

  it.each(['en', 'ru', 'es'])('has every usage description in %s', language => {
    const strings = readProjectFile(`ios/Daykeel/${language}.lproj/InfoPlist.strings`);

    expect(strings.match(/\w+(?=" = ".+";$)/gm)).toEqual(USAGE_DESCRIPTION_KEYS);
  });

  it("lists the app's languages", () => {
    expect(infoPlist.CFBundleLocalizations).toEqual(Object.keys(LANGUAGE_NAMES));
  });

  it('allows recording in the background', () => {
    expect(infoPlist.UIBackgroundModes).toEqual(['audio']);
  });

  it('registers the font that the icon package ships', () => {
    expect(infoPlist.UIAppFonts).toEqual(readdirSync(join(ROOT_DIRECTORY, FONT_DIRECTORY)));
  });

  it('has no exception from App Transport Security', () => {
    expect(infoPlist).not.toHaveProperty('NSAppTransportSecurity');
  });

  it('registers the daykeel URL scheme, and the reversed googleIosClientId if it is set', () => {
    const googleScheme = googleIosClientId.split('.').reverse().join('.');

    const schemes = infoPlist.CFBundleURLTypes.flatMap(type => type.CFBundleURLSchemes);

    expect(schemes).toEqual(['daykeel', googleScheme].filter(Boolean));
  });

  it('lets view controllers set the status bar, as the iOS 27 SDK requires', () => {
    expect(infoPlist.UIViewControllerBasedStatusBarAppearance).toBe(true);
  });
});

describe('the Podfile', () => {
  it('compiles the handlers of the permissions that the app requests', () => {
    expect(podfile).toContain("setup_permissions(['Camera', 'Microphone'])");
  });

  it.each(['GoogleUtilities', 'RecaptchaInterop'])('builds %s as a module', pod => {
    expect(podfile).toContain(`pod '${pod}', :modular_headers => true`);
  });
});

describe('the Xcode project', () => {
  it.each(['InfoPlist.strings', 'PrivacyInfo.xcprivacy'])('copies %s into the app', fileName => {
    const { files } = project.pbxResourcesBuildPhaseObj(project.getFirstTarget().uuid);

    expect(files.map(file => file.comment)).toContain(`${fileName} in Resources`);
  });

  it('has a variant of InfoPlist.strings for each language', () => {
    const groupKey = project.findPBXVariantGroupKey({ name: 'InfoPlist.strings' });

    const { children } = project.getPBXVariantGroupByKey(groupKey);

    expect(children.map(child => child.comment)).toEqual(['en', 'ru', 'es']);
  });

  it.each(['Debug', 'Release'])('has the version of package.json in %s', configuration => {
    expect(project.getBuildProperty('MARKETING_VERSION', configuration)).toBe(version);
  });

  it('starts the component that index.js registers', () => {
    expect(readProjectFile('ios/Daykeel/SceneDelegate.swift')).toContain(
      `withModuleName: "${appName}"`,
    );
  });
});

describe('the privacy manifest', () => {
  it('declares no tracking', () => {
    expect(privacyManifest.NSPrivacyTracking).toBe(false);
  });

  it('lists the data that the server stores', () => {
    const dataTypes = privacyManifest.NSPrivacyCollectedDataTypes.map(entry =>
      entry.NSPrivacyCollectedDataType.replace('NSPrivacyCollectedDataType', ''),
    );

    expect(dataTypes).toEqual([
      'Name',
      'EmailAddress',
      'UserID',
      'PhotosorVideos',
      'AudioData',
      'OtherUserContent',
      'PurchaseHistory',
    ]);
  });
});

describe('the asset catalog', () => {
  it('has a 1024-pixel icon without an alpha channel', () => {
    expect(readPngHeader(`${ASSET_DIRECTORY}/AppIcon.appiconset/AppIcon.png`)).toEqual({
      width: 1024,
      height: 1024,
      colorType: PNG_COLOR_TYPE_RGB,
    });
  });

  it('gives the launch screen the light and dark canvas colours', () => {
    const { colors } = JSON.parse(
      readProjectFile(`${ASSET_DIRECTORY}/Canvas.colorset/Contents.json`),
    );

    const hexColors = colors
      .map(entry => entry.color.components)
      .map(({ red, green, blue }) => `#${red}${green}${blue}`.replaceAll('0x', '').toLowerCase());

    expect(hexColors).toEqual([LIGHT_PALETTE.canvas, DARK_PALETTE.canvas]);
  });
});

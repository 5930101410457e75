import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { PROJECT_ROOT } from './reactNativeCli';

/** Strips comments, so that a commented-out setting does not pass, and whitespace between XML elements. */
function readSource(relativePath: string): string {
    return readFileSync(path.join(PROJECT_ROOT, relativePath), 'utf8')
        .replace(/<!--.*?-->|^\s*\/\/[^\n]*/gms, '')
        .replace(/>\s+</g, '><');
}

const { version, dependencies } = JSON.parse(readSource('package.json')) as { version: string; dependencies: object };

describe('Android project', () => {
    const readMainSource = (relativePath: string) => readSource(`android/app/src/main/${relativePath}`);
    const manifest = readMainSource('AndroidManifest.xml');
    const activity = readMainSource('java/app/rubrica/treasury/MainActivity.kt');
    const application = readMainSource('java/app/rubrica/treasury/MainApplication.kt');
    const networkConfig = readMainSource('res/xml/network_security_config.xml');
    const buildScript = readSource('android/app/build.gradle');

    test('installs an HTTP client without retries or a cache before React Native loads', () => {
        expect(application).toMatch(/setOkHttpClientFactory \{ createHttpClient\(\) \}.*loadReactNative\(this\)/s);
        expect(application).toMatch(/createClientBuilder\(\)\s*\.retryOnConnectionFailure\(false\)/);
        expect(application).not.toContain('.cache(');
    });

    test('forbids cleartext and user certificate authorities in release', () => {
        expect(manifest).toContain('android:networkSecurityConfig="@xml/network_security_config"');
        expect(networkConfig).toContain('<base-config cleartextTrafficPermitted="false">');
        expect(networkConfig).not.toMatch(/cleartextTrafficPermitted="true"|src="user"/);
    });

    test.each(['cloud-backup', 'device-transfer'])('excludes app data from %s', (section) => {
        const rules = readMainSource('res/xml/data_extraction_rules.xml').split(section)[1];
        expect(manifest).toContain('android:allowBackup="false"');
        expect(manifest).toContain('android:dataExtractionRules="@xml/data_extraction_rules"');
        expect(rules?.match(/(?<=<exclude domain=")\w+/g)).toEqual([
            'root',
            'file',
            'database',
            'sharedpref',
            'external'
        ]);
    });

    test('blocks screen capture', () => {
        expect(activity).toContain('window.addFlags(WindowManager.LayoutParams.FLAG_SECURE)');
    });

    test('sets the fragment factory before the activity restores its fragments', () => {
        expect(activity).toMatch(/fragmentFactory = RNScreensFragmentFactory\(\).*super\.onCreate/s);
    });

    test('requests only the permissions in use, including those that libraries declare', () => {
        const libraryManifests = Object.keys(dependencies)
            .map((packageName) => `node_modules/${packageName}/android/src/main/AndroidManifest.xml`)
            .filter((manifestPath) => existsSync(path.join(PROJECT_ROOT, manifestPath)))
            .map(readSource);
        const permissions = new Set([manifest, ...libraryManifests].join().match(/(?<=\.permission\.)\w+/g));
        manifest.match(/\w+(?=" tools:node="remove")/g)?.forEach((permission) => permissions.delete(permission));
        expect(permissions).toEqual(
            new Set(['ACCESS_NETWORK_STATE', 'INTERNET', 'USE_BIOMETRIC', 'USE_FINGERPRINT', 'VIBRATE'])
        );
    });

    test('signs only the debug build with the debug key', () => {
        expect(buildScript.match(/\w+(?= \{[^{}]*signingConfigs\.debug)/g)).toEqual(['debug']);
    });

    test('handles the rubrica scheme', () => {
        expect(manifest).toContain('<data android:scheme="rubrica" />');
    });

    test('has the version of package.json', () => {
        expect(buildScript).toContain(`versionName "${version}"`);
    });
});

describe('iOS project', () => {
    const infoPlist = readSource('ios/Rubrica/Info.plist');
    const appDelegate = readSource('ios/Rubrica/AppDelegate.swift');
    const xcodeProject = readSource('ios/Rubrica.xcodeproj/project.pbxproj');

    test('disables the URL cache before React Native starts', () => {
        expect(appDelegate).toMatch(
            /URLCache\.shared = URLCache\(memoryCapacity: 0, diskCapacity: 0.*startReactNative/s
        );
    });

    test('has no App Transport Security exception', () => {
        expect(infoPlist).not.toMatch(/<key>NSAllows\w+<\/key><true\/>|NSExceptionDomains/);
    });

    test('excludes AsyncStorage from backups', () => {
        expect(infoPlist).toContain('<key>RCTAsyncStorageExcludeFromBackup</key><true/>');
    });

    test.each(['en', 'pt-BR'])('has every usage description in %s', (language) => {
        const strings = readSource(`ios/Rubrica/${language}.lproj/InfoPlist.strings`);
        const expectedKeys = infoPlist.match(/NS\w+UsageDescription/g);
        expect(expectedKeys).toContain('NSFaceIDUsageDescription');
        expect(strings.match(/\w+(?=" = ".+";)/g)).toEqual(expectedKeys);
    });

    test('bundles and registers every font', () => {
        const fileNames = readdirSync(path.join(PROJECT_ROOT, 'src/assets/fonts'));
        const expectedFonts = new Set(fileNames.filter((fileName) => fileName.endsWith('.ttf')));
        expect(new Set(infoPlist.match(/[\w-]+\.ttf/g))).toEqual(expectedFonts);
        expect(new Set(xcodeProject.match(/[\w-]+\.ttf(?= in Resources \*\/,)/g))).toEqual(expectedFonts);
    });

    test('handles the rubrica scheme', () => {
        expect(infoPlist).toContain('<key>CFBundleURLSchemes</key><array><string>rubrica</string></array>');
        expect(appDelegate).toMatch(/launchOptions\[\.url\] = url.*openURLContexts.*RCTLinkingManager\.application/s);
    });

    test('has the version of package.json', () => {
        expect(xcodeProject.match(/(?<=MARKETING_VERSION = )[^;]+/g)).toEqual([version, version]);
    });
});

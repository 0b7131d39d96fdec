/** Generates both native projects in a temporary directory and asserts on the output. No platform SDK is needed. */
import { execFileSync } from "node:child_process";
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import plist from "@expo/plist";
import { AndroidConfig } from "expo/config-plugins";

const projectDirectory = mkdtempSync(path.join(tmpdir(), "unlit-prebuild-"));
const readText = (file) => readFileSync(path.join(projectDirectory, file), "utf8");
const readPlist = (file) => plist.parse(readText(`ios/${file}`));
const listAttribute = (elements, name) => elements.map((element) => element.$[name]);

async function readManifest(variant) {
  const file = path.join(projectDirectory, `android/app/src/${variant}/AndroidManifest.xml`);
  return (await AndroidConfig.Manifest.readAndroidManifestAsync(file)).manifest;
}

beforeAll(() => {
  for (const entry of ["package.json", "app.config.js", "plugins", "assets"])
    cpSync(entry, path.join(projectDirectory, entry), { recursive: true });
  symlinkSync(path.resolve("node_modules"), path.join(projectDirectory, "node_modules"), "junction");
  execFileSync(process.execPath, [require.resolve("expo/bin/cli"), "prebuild", "--no-install"], {
    cwd: projectDirectory,
    stdio: "pipe",
  });
});

afterAll(() => rmSync(projectDirectory, { recursive: true }));

describe("Android", () => {
  test("the release variant removes the network, overlay and storage permissions", async () => {
    const removals = (await readManifest("release"))["uses-permission"].filter(({ $ }) => $["tools:node"] === "remove");
    const removedNames = listAttribute(removals, "android:name");
    const declaredNames = listAttribute((await readManifest("main"))["uses-permission"], "android:name");
    expect(removedNames).toEqual(
      expect.arrayContaining(
        ["INTERNET", "SYSTEM_ALERT_WINDOW", "READ_EXTERNAL_STORAGE", "WRITE_EXTERNAL_STORAGE"].map(
          (name) => `android.permission.${name}`
        )
      )
    );
    expect(declaredNames.filter((name) => !removedNames.includes(name))).toEqual([
      "android.permission.SCHEDULE_EXACT_ALARM",
      "android.permission.VIBRATE",
    ]);
  });

  test("backups are off and the URL scheme is registered", async () => {
    const manifest = await readManifest("main");
    expect(manifest.application[0].$["android:allowBackup"]).toBe("false");
    expect(AndroidConfig.Scheme.getSchemesFromManifest({ manifest })).toEqual(["quitapp"]);
  });

  test("MainActivity drops a redelivered link before Expo reads the intent, and any link afterwards", () => {
    const activity = readText("android/app/src/main/java/app/unlit/MainActivity.kt").replace(/^\s*\/\/.*\n/gm, "");
    expect(activity).toMatch(
      /FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY.*\s+if \(savedInstanceState != null \|\| isFromHistory\) intent\.data = null\s+super\.onCreate\(null\)\s+intent\.data = null\s+}/
    );
  });

  test("the installed widget library gives each click area a distinct PendingIntent", () => {
    const source = readText(
      "node_modules/react-native-android-widget/android/src/main/java/com/reactnativeandroidwidget/RNWidget.java"
    );
    const [method] = source.match(/void registerClickTask[^]*?PendingIntent\.getBroadcast/);
    expect(method).toMatch(/intent\.setData\(.*clickableView\.getId\(\)/);
  });

  test.each(["SmallWidget", "MediumWidget"])("%s has a receiver and a periodic update", async (name) => {
    expect(listAttribute((await readManifest("main")).application[0].receiver, "android:name")).toContain(
      `.widget.${name}`
    );
    expect(readText(`android/app/src/main/java/app/unlit/widget/${name}.java`)).toContain(
      `class ${name} extends RNWidgetProvider`
    );
    expect(readText(`android/app/src/main/res/xml/widgetprovider_${name.toLowerCase()}.xml`)).toContain(
      'updatePeriodMillis="1800000"'
    );
  });
});

describe("iOS", () => {
  test.each(["Unlit", "ExpoWidgetsTarget"])("%s is entitled to the app group and nothing else", (target) => {
    expect(readPlist(`${target}/${target}.entitlements`)).toEqual({
      "com.apple.security.application-groups": ["group.app.unlit"],
    });
  });

  test("the URL scheme is registered, without Live Activities or background modes", () => {
    const info = readPlist("Unlit/Info.plist");
    expect(info.CFBundleURLTypes[0].CFBundleURLSchemes).toContain("quitapp");
    expect(Object.keys(info).filter((key) => /LiveActivities|UIBackgroundModes/.test(key))).toEqual([]);
  });

  test("the scene delegate, not the app delegate, starts React Native", () => {
    const { UISceneConfigurations } = readPlist("Unlit/Info.plist").UIApplicationSceneManifest;
    expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toMatchObject([
      { UISceneDelegateClassName: "EXExpoAppSceneDelegate" },
    ]);
    const appDelegate = readText("ios/Unlit/AppDelegate.swift");
    expect(appDelegate).toContain("ExpoReactNativeFactoryProvider");
    expect(appDelegate).not.toContain("startReactNative");
  });

  test("the privacy manifest declares no collection and no tracking", () => {
    expect(readPlist("Unlit/PrivacyInfo.xcprivacy")).toMatchObject({
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyTracking: false,
    });
  });

  test("the widget target offers the small and medium families", () => {
    expect(readText("ios/Unlit.xcodeproj/project.pbxproj")).toContain("com.apple.product-type.app-extension");
    expect(readText("ios/ExpoWidgetsTarget/TodayWidget.swift")).toContain(
      ".supportedFamilies([.systemSmall, .systemMedium])"
    );
  });
});

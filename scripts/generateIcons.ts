/** Writes the launcher and notification icons of both native projects from the brand mark. */
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';
import { THEMES } from '../src/constants/theme';
import { PROJECT_ROOT } from './reactNativeTools';

const MARK_PATH = join(PROJECT_ROOT, 'assets/brand/mark.svg');
const MARK_SIZE = 96;
const IOS_ICON_PATH = join(
  PROJECT_ROOT,
  'ios/Jurat/Images.xcassets/AppIcon.appiconset/AppIcon.png',
);
const ANDROID_RESOURCE_DIRECTORY = join(PROJECT_ROOT, 'android/app/src/main/res');

/** For Android 7, which has no adaptive icons. */
const LEGACY_ICON_SIZE_BY_DENSITY = { mdpi: 48, hdpi: 72, xhdpi: 96, xxhdpi: 144, xxxhdpi: 192 };

/** Writes the mark's paths, without its background, centred in a viewport of `viewportSize`. */
function writeVectorDrawable(name: string, sizeDp: number, viewportSize: number): void {
  const offset = (viewportSize - MARK_SIZE) / 2;
  const paths = [...readFileSync(MARK_PATH, 'utf8').matchAll(/ d="([^"]+)"/g)].map(
    ([, pathData]) => `        <path android:fillColor="#FFFFFF" android:pathData="${pathData}" />`,
  );
  writeFileSync(
    join(ANDROID_RESOURCE_DIRECTORY, `drawable/${name}.xml`),
    `<!-- Generated from assets/brand/mark.svg by "npm run icons". -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${sizeDp}dp"
    android:height="${sizeDp}dp"
    android:viewportWidth="${viewportSize}"
    android:viewportHeight="${viewportSize}">
    <group android:translateX="${offset}" android:translateY="${offset}">
${paths.join('\n')}
    </group>
</vector>
`,
  );
}

async function generateIcons(): Promise<void> {
  // The App Store rejects transparency, and iOS rounds the corners itself.
  await sharp(MARK_PATH)
    .resize(1024)
    .flatten({ background: THEMES.light.colors.accent })
    .toFile(IOS_ICON_PATH);

  for (const [density, size] of Object.entries(LEGACY_ICON_SIZE_BY_DENSITY)) {
    const outputPath = join(ANDROID_RESOURCE_DIRECTORY, `mipmap-${density}/ic_launcher.png`);
    await sharp(MARK_PATH).resize(size).toFile(outputPath);
  }

  // A launcher shows at most the central two thirds of an adaptive icon, often as a circle.
  writeVectorDrawable('ic_launcher_foreground', 108, 156);
  writeVectorDrawable('ic_notification', 24, 68);
}

void generateIcons();

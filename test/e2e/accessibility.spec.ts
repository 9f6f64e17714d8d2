import { expectAccessibleScreen, getControls } from './support/accessibilityChecks';
import { getButton, openCase, pressRow } from './support/commonSteps';
import type { Device } from './support/device';
import { expect, test } from './support/fixtures';
import { getReportInput } from './support/reportSteps';

const FINDING_TITLE = 'Water damage, second-floor flat';

test('sign-in is accessible', async ({ openDevice }) => {
  const device = await openDevice('iPhone');

  await getButton(device, 'Sign in').click();

  await expectAccessibleScreen(device, 'sign-in with field errors');
});

test.describe('signed in', () => {
  let device: Device;

  /** Waits for `contentText`, so that the check does not run on a loading state. */
  async function openTab(name: string, contentText: string) {
    await device.getByRole('tab', { name }).click();
    await device.getByText(contentText).last().waitFor();
  }

  test.beforeEach(async ({ openDemoDevice }) => {
    device = await openDemoDevice(undefined, { reducedMotion: 'reduce' });
  });

  test('the four tabs and Team are accessible', async () => {
    await openTab('Cases', FINDING_TITLE);
    await expectAccessibleScreen(device, 'Cases');
    await openTab('Agenda', 'Overdue ·');
    await expectAccessibleScreen(device, 'Agenda');
    await openTab('Activity', 'Reports finalised');
    await expectAccessibleScreen(device, 'Activity');
    await openTab('Settings', 'Sign out');
    await expectAccessibleScreen(device, 'Settings');
    await pressRow(device, 'Team');
    await device.getByText('Invite code').last().waitFor();
    await expectAccessibleScreen(device, 'Team');
  });

  test('the case form is accessible', async () => {
    await getButton(device, 'New case').click();
    await getButton(device, 'Save case').click();

    await expectAccessibleScreen(device, 'case form with field errors');
  });

  test('the five sections of a case are accessible', async () => {
    await openCase(device, FINDING_TITLE);
    await openTab('Photos', 'Street door');
    await expectAccessibleScreen(device, 'Photos');
    await openTab('Documents', 'Check-in inventory');
    await expectAccessibleScreen(device, 'Documents');
    await openTab('Notes', 'Site observation');
    await expectAccessibleScreen(device, 'Notes');
    await openTab('Reports', 'No report yet');
    await expectAccessibleScreen(device, 'Reports');
    await openTab('History', 'left the site');
    await expectAccessibleScreen(device, 'History');
  });

  test('the camera, viewer and editors are accessible', async () => {
    await device.setAirplaneMode(true);
    await openCase(device, FINDING_TITLE);
    await getButton(device, 'Add photo').click();
    await getButton(device, 'Take photo').click();
    await getButton(device, 'View the last photo').waitFor();
    await expectAccessibleScreen(device, 'camera');
    await getButton(device, 'View the last photo').click();
    await getButton(device, 'Details').waitFor();
    await expectAccessibleScreen(device, 'viewer');
    await getButton(device, 'Close').click();
    await getButton(device, 'Done').click();
    await getButton(device, 'Add note').click();
    await getButton(device, 'Save note').waitFor();
    await expectAccessibleScreen(device, 'note editor');
    await getButton(device, 'Close').click();
    await openTab('Reports', 'No report yet');
    await getButton(device, 'Add report').click();
    await getReportInput(device).fill('I arrived at [time].');
    await expectAccessibleScreen(device, 'report editor');
  });

  test('a sheet is accessible, and holds every focusable control', async () => {
    await openCase(device, 'Serve claim form');
    await getButton(device, 'Record attempt').click();
    await device.getByRole('radio', { name: 'Left with someone' }).click();

    await expectAccessibleScreen(device, 'attempt sheet');
    const sheetControlCount = await getControls(device.getByRole('dialog')).count();
    await expect(getControls(device)).toHaveCount(sheetControlCount);
  });
});

import { fetchAuditEvents } from '../../../test/helpers/apiClient';
import { setUpFakeServer } from '../../../test/helpers/setUpFakeServer';
import { addSyncedCase } from '../../../test/helpers/testDevice';
import { createI18n } from '../../i18n/createI18n';
import { getCalendarDate, getMonthOfDate } from '../calendar';
import { shareActivityCsv } from './activityExport';

const firm = setUpFakeServer();
let device;

beforeEach(async () => {
  device = await firm.createAdminDevice();
  await addSyncedCase(device, { title: '=Party wall' });
});

async function shareCurrentMonth(language) {
  await shareActivityCsv(device.session, {
    month: getMonthOfDate(getCalendarDate(new Date())),
    i18n: createI18n(language),
    getAssigneeName: () => '@Inès',
  });
  return device.platform.sharing.sharedFiles[0].content.toString();
}

it('writes the counts in the language of the app', async () => {
  expect(await shareCurrentMonth('fr')).toContain(
    `"Responsable";"Dossiers créés";"Dossiers clos";"Rapports finalisés";"Photos ajoutées"\r\n"'@Inès";1;0;0;0`,
  );
});

it('lists each counted item with its reference and title as text', async () => {
  expect(await shareCurrentMonth('en')).toMatch(
    /"Case opened","[-\d :]+","\t\d{4}-0001","'=Party wall","Harbour Lettings"/,
  );
});

it('records the export in the audit trail', async () => {
  await shareCurrentMonth('en');

  await device.session.exportAudit.sendPendingExports();

  expect(JSON.stringify(await fetchAuditEvents(firm.admin))).toContain('activity_csv');
});

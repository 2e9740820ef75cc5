import { readFileSync } from 'node:fs';
import path from 'node:path';
import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';
import { getApplicationRowLabels, getStatusText, launchApp, simulateEvent } from '../harness/app';

/** Queues a tap at 10:05. DaycoatKit's tests prove that it writes the same bytes. */
function enqueueFixture(services: FakeServices, fileName: string) {
  const contents = readFileSync(path.join(__dirname, '../fixtures/pendingLogs', fileName), 'utf8');
  services.pendingLogQueue.contentsByFileName.set(fileName, contents);
}

it.each([
  ['widget', '10:05, Quick log, Widget'],
  ['watch', '10:05, Quick log, Watch'],
  ['shortcut', '10:05, SPF 50, Shortcut'],
  ['liveActivity', '10:05, Quick log, Live Activity'],
])('check 12, %s: Today shows the new entry with its source', async (source, expectedLabel) => {
  const services = createFakeServices();
  enqueueFixture(services, `${source}.json`);

  await launchApp({ services, now: '2027-06-15T10:30' });

  expect(getApplicationRowLabels()).toEqual([expectedLabel]);
});

it('check 12, widget: Today counts down from the tap on return to the app', async () => {
  const { services } = await launchApp({ now: '2027-06-15T10:00' });
  services.lifecycle.enterBackground();
  enqueueFixture(services, 'widget.json');
  services.clock.setNowSilently('2027-06-15T11:05');

  await simulateEvent(() => services.lifecycle.enterForeground());

  expect(getStatusText()).toBe('Reapply by 12:05, 1 hour left, Last applied 10:05');
});

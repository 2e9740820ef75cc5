import { FakeClock } from '../../test/fakes/FakeClock';

const OFFSET_KEY = 'preview/clockOffsetMs';

/** The browser's clock plus an offset that the dev panel sets. The offset survives a reload. */
export class PreviewClock extends FakeClock {
  constructor() {
    super(new Date());
    let lastMinute = this.getNow().getMinutes();
    setInterval(() => {
      if (this.getNow().getMinutes() !== lastMinute) {
        lastMinute = this.getNow().getMinutes();
        this.emitChange();
      }
    }, 1000);
  }

  override getNow(): Date {
    return new Date(Date.now() + Number(localStorage.getItem(OFFSET_KEY)));
  }

  override setNowSilently(now: Date | string): void {
    localStorage.setItem(OFFSET_KEY, `${new Date(now).getTime() - Date.now()}`);
  }
}

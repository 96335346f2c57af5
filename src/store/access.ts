import type { SystemPage } from '../../modules/device-apps/src';
import { device } from '../services/device';
import { save } from './persistence';
import { usePhone } from './phone';
import { attempt, openSheet } from './ui';

const NO_PAGE = "That page of the phone's settings couldn't be opened.";

/** If the phone does not answer, the last answer stands. */
export async function readAccess(): Promise<void> {
  await Promise.all([device.getAccess(), device.isDefaultHome()]).then(
    ([access, isDefaultHome]) => usePhone.setState({ access, isDefaultHome }),
    () => {},
  );
}

export async function readBadges(): Promise<void> {
  await device.badgeCounts().then(
    ({ counts }) => usePhone.setState({ badges: new Map(Object.entries(counts)) }),
    () => {},
  );
}

export const openSystemPage = (page: SystemPage): Promise<void> =>
  attempt(() => device.openSystemPage(page), NO_PAGE);

/** Saves first, since Android may start the launcher afresh once it is the home app. */
export const becomeHomeApp = (): Promise<void> =>
  attempt(() => save().then(() => device.requestDefaultHome()), NO_PAGE);

export const lockPhone = (): Promise<void> =>
  attempt(async () => {
    if (!(await device.lockScreen()).permission) openSheet({ kind: 'lock' });
  }, "The screen couldn't be locked.");

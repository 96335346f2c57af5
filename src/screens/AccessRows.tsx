import type { ReactElement } from 'react';

import { Group } from '../components/Group';
import { Row } from '../components/Row';
import { openSystemPage } from '../store/access';
import { usePhone } from '../store/phone';

const NEEDS = [
  {
    page: 'usage',
    icon: 'hourglass-outline',
    title: 'Usage access',
    detail: 'For app timers and screen time',
  },
  {
    page: 'notifications',
    icon: 'notifications-outline',
    title: 'Notification access',
    detail: 'For badges. Counts only, never content',
  },
] as const;

/** The two optional permissions, each with the way to its page in the phone's settings. */
export function AccessRows({ title }: { title?: string }): ReactElement {
  const access = usePhone((phone) => phone.access);
  const lacksOne = NEEDS.some(({ page }) => !access[page]);
  return (
    <Group title={title}>
      {NEEDS.map(({ page, ...row }) => (
        <Row
          key={page}
          {...row}
          value={access[page] ? 'On' : 'Allow'}
          leadsOn
          onPress={() => openSystemPage(page)}
        />
      ))}
      {lacksOne && (
        <Row
          icon="help-circle-outline"
          title="Switch greyed out?"
          detail="In App info, open the ⋮ menu and allow restricted settings"
          leadsOn
          onPress={() => openSystemPage('appInfo')}
        />
      )}
    </Group>
  );
}

/** Stands where a feature is off for want of usage access. */
export function NeedsUsageAccess({ detail }: { detail: string }): ReactElement | null {
  if (usePhone((phone) => phone.access.usage)) return null;
  return (
    <Group>
      <Row
        icon="hourglass-outline"
        title="Needs usage access"
        detail={detail}
        value="Allow"
        leadsOn
        onPress={() => openSystemPage('usage')}
      />
    </Group>
  );
}

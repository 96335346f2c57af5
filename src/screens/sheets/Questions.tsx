import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { Heading } from '../../components/Heading';
import { openSystemPage } from '../../store/access';
import { closeSheet, closing } from '../../store/ui';
import { removeWidget } from '../../store/widgets';

export function WidgetMenu({ widgetId }: { widgetId: string }): ReactElement {
  return (
    <>
      <Heading title="Take this widget off Home?">You can add it again in Settings.</Heading>
      <Button title="Remove widget" onPress={closing(() => removeWidget(widgetId))} />
      <Button kind="tinted" title="Cancel" onPress={closeSheet} />
    </>
  );
}

export function LockExplanation(): ReactElement {
  return (
    <>
      <Heading title="Lock the screen with a gesture">
        Android lets only an accessibility service do this. Ours locks the screen and does nothing
        else: it cannot see what is on the screen or what you type.
      </Heading>
      <Button title="Open accessibility settings" onPress={closing(() => openSystemPage('lock'))} />
      <Button kind="tinted" title="Cancel" onPress={closeSheet} />
    </>
  );
}

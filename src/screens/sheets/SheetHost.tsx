import { useCallback, useState, type ReactElement } from 'react';

import { Sheet } from '../../components/Sheet';
import { closeSheet, useUi, type SheetRequest } from '../../store/ui';
import { AppMenu } from './AppMenu';
import { DetoxDurations } from './DetoxDurations';
import { FolderChoice } from './FolderChoice';
import { FolderSheet } from './FolderSheet';
import { HideQuestion } from './HideQuestion';
import { ModeSwitcher } from './ModeSwitcher';
import { LockExplanation, WidgetMenu } from './Questions';
import { TimerSheet } from './TimerSheet';

function contentOf(request: SheetRequest): ReactElement {
  switch (request.kind) {
    case 'modes':
      return <ModeSwitcher />;
    case 'detox':
      return <DetoxDurations />;
    case 'app':
      return <AppMenu appId={request.appId} />;
    case 'hide':
      return <HideQuestion appId={request.appId} />;
    case 'chooseFolder':
      return <FolderChoice appId={request.appId} />;
    case 'folder':
      return <FolderSheet folderId={request.folderId} />;
    case 'timer':
      return <TimerSheet reading={request.reading} />;
    case 'widget':
      return <WidgetMenu widgetId={request.widgetId} />;
    case 'lock':
      return <LockExplanation />;
  }
}

/** Shows the sheet that is asked for, and keeps the last one's content while it slides away. */
export function SheetHost(): ReactElement | null {
  const request = useUi((ui) => ui.sheet);
  const [shown, setShown] = useState({
    request,
    content: request && contentOf(request),
    opening: 0,
  });
  if (request !== shown.request) {
    const isOpening = request !== null && shown.request === null;
    setShown({
      request,
      content: request ? contentOf(request) : shown.content,
      opening: shown.opening + (isOpening ? 1 : 0),
    });
  }

  const { opening } = shown;
  const forget = useCallback(
    () =>
      setShown((now) =>
        now.opening === opening && !now.request ? { ...now, content: null } : now,
      ),
    [opening],
  );
  return (
    shown.content && (
      <Sheet key={opening} isOpen={request !== null} onClose={closeSheet} onGone={forget}>
        {shown.content}
      </Sheet>
    )
  );
}

import { useEffect, useState, type ReactElement } from 'react';

import type { WidgetProvider } from '../../../modules/device-apps/src';
import { Choices } from '../../components/Choices';
import { Group } from '../../components/Group';
import { IconButton } from '../../components/IconButton';
import { Page } from '../../components/Page';
import { Row } from '../../components/Row';
import { MODE_NAMES } from '../../domain/modes';
import { widgetsOf } from '../../domain/widgets';
import { device } from '../../services/device';
import { useStored } from '../../store/stored';
import { attempt } from '../../store/ui';
import { addWidget, removeWidget } from '../../store/widgets';
import { useTheme } from '../../theme/ThemeProvider';

export function WidgetsScreen(): ReactElement {
  const theme = useTheme();
  const [modeId, setModeId] = useState(useStored.getState().active.modeId);
  const placed = widgetsOf(
    useStored((state) => state.widgets),
    modeId,
  );
  const [providers, setProviders] = useState<WidgetProvider[]>();
  useEffect(() => {
    void attempt(
      () => device.listWidgetProviders().then(setProviders),
      "The phone's widgets couldn't be listed.",
    );
  }, []);

  return (
    <Page title="Widgets">
      <Choices label="Mode" names={MODE_NAMES} chosen={modeId} onChoose={setModeId} />
      <Group
        title={`In ${MODE_NAMES[modeId]}`}
        note={placed.length === 0 ? 'None yet. Pick one below.' : undefined}
      >
        {placed.map(({ id, providerId }) => {
          const title =
            providers?.find((provider) => provider.providerId === providerId)?.label ?? 'Widget';
          const remove = (
            <IconButton
              label={`Remove ${title}`}
              icon="remove-circle-outline"
              color={theme.secondary}
              onPress={() => removeWidget(id)}
            />
          );
          return <Row key={id} title={title} actions={remove} />;
        })}
      </Group>
      <Group
        title="Available"
        note={providers?.length === 0 ? 'None of your apps offers a widget.' : undefined}
      >
        {providers?.map((provider) => (
          <Row
            key={provider.providerId}
            icon="add"
            title={provider.label}
            detail={provider.appLabel}
            aria-label={`Add ${provider.label}, ${provider.appLabel}`}
            onPress={() => addWidget(modeId, provider)}
          />
        ))}
      </Group>
    </Page>
  );
}

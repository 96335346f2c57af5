import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Fade } from '../../components/Fade';
import type { HomeModel } from '../../hooks/useHomeModel';
import { durations } from '../../theme/motion';
import type { Backdrop } from '../../theme/wallpapers';
import { RunActionContext, type HomeAction } from './controls';
import { HomeScene } from './HomeScene';

/** The longest that the old Home waits for the new one's photo. */
const PHOTO_WAIT_MS = 400;

interface Look {
  model: HomeModel;
  backdrop: Backdrop;
}

interface Props extends Look {
  ownsBars: boolean;
  onAction: (action: HomeAction) => void;
  onOverflow: (overflows: boolean) => void;
}

interface Layers {
  live: Look & { key: number };
  leaving?: Look & { key: number };
  isLiveDrawn: boolean;
}

/**
 * On a mode switch the old Home stays whole on top, wallpaper and text together, and fades once the
 * new one is drawn beneath it.
 */
export function CrossFade({
  model,
  backdrop,
  ownsBars,
  onAction,
  onOverflow,
}: Props): ReactElement {
  const [{ live, leaving, isLiveDrawn }, setLayers] = useState<Layers>({
    live: { model, backdrop, key: 0 },
    isLiveDrawn: true,
  });
  if (model.modeId !== live.model.modeId) {
    setLayers({
      live: { model, backdrop, key: live.key + 1 },
      leaving: live,
      isLiveDrawn: !backdrop.photo,
    });
  } else if (model !== live.model || backdrop !== live.backdrop) {
    setLayers({ live: { model, backdrop, key: live.key }, leaving, isLiveDrawn });
  }

  const onPhotoShown = useCallback(
    () => setLayers((layers) => ({ ...layers, isLiveDrawn: true })),
    [],
  );
  useEffect(() => {
    if (!leaving) return undefined;
    const timer = isLiveDrawn
      ? setTimeout(
          () => setLayers((layers) => ({ ...layers, leaving: undefined })),
          durations.leave,
        )
      : setTimeout(onPhotoShown, PHOTO_WAIT_MS);
    return () => clearTimeout(timer);
  }, [leaving, isLiveDrawn, onPhotoShown]);

  return (
    <>
      {(leaving ? [live, leaving] : [live]).map(({ key, ...look }) => {
        const isLive = key === live.key;
        return (
          <Fade
            key={key}
            testID={isLive ? undefined : 'home-leaving'}
            startsVisible
            isVisible={isLive || !isLiveDrawn}
            aria-hidden={!isLive}
            needsOffscreenAlphaCompositing={!isLive}
            style={[StyleSheet.absoluteFill, !isLive && styles.leaving]}
          >
            <RunActionContext value={isLive ? onAction : null}>
              <HomeScene
                {...look}
                ownsBars={ownsBars}
                onPhotoShown={onPhotoShown}
                onOverflow={onOverflow}
              />
            </RunActionContext>
          </Fade>
        );
      })}
    </>
  );
}

const styles = StyleSheet.create({ leaving: { pointerEvents: 'none' } });

import { create } from 'zustand';

import { changeMode } from '../domain/items';
import type { StoredState, WallpaperTarget } from '../domain/types';
import { photoUri } from '../domain/wallpaper/choice';
import type { Focus, Size } from '../domain/wallpaper/geometry';
import { packSample } from '../domain/wallpaper/sample';
import type { Picture } from '../services/bitmaps';
import { discardTemporary } from '../services/photoFiles';
import { pickPhoto, takeUnclaimedPhoto } from '../services/photoPicker';
import {
  cropToScreen,
  keep,
  makeWorkingCopy,
  type KeptPhoto,
  type SampledPicture,
} from '../services/photos';
import { usePhone } from './phone';
import { changeSetup } from './setup';
import { useStored } from './stored';
import { Telemetry } from './telemetry';
import { messageFor } from './ui';

const UNREADABLE = "This file can't be read as a photo. Your wallpaper hasn't changed.";

/** A built-in wallpaper's URI, or the working copy of a photo. */
export type Candidate = string | SampledPicture;

interface DraftState {
  candidate: Candidate | null;
  isWorking: boolean;
  error: string | null;
}

/** The wallpaper that is being chosen. Nothing is stored until it is applied. */
export const useDraft = create<DraftState>(() => ({
  candidate: null,
  isWorking: false,
  error: null,
}));

/** Goes up when the owner moves on, so that work still under way knows to throw its result away. */
let drafts = 0;
/** The working copy that `applyDraft` is reading, which it will discard itself. */
let applying: Candidate | undefined;

export function setCandidate(candidate: Candidate | null, error: string | null = null): void {
  const previous = useDraft.getState().candidate;
  drafts++;
  useDraft.setState({ candidate, isWorking: false, error });
  if (previous && typeof previous !== 'string' && previous !== applying) {
    discardTemporary(previous.uri);
  }
}

async function draftFrom(pick: () => Promise<Picture | undefined>, screen: Size): Promise<void> {
  setCandidate(null);
  const draft = drafts;
  let photo;
  try {
    photo = await pick().finally(() => useStored.setState({ pickingFor: null }));
    if (!photo || draft !== drafts) return;
    useDraft.setState({ isWorking: true });
    const copy = await makeWorkingCopy(photo, screen);
    if (draft === drafts) setCandidate(copy);
    else discardTemporary(copy.uri);
  } catch (error) {
    if (draft === drafts) setCandidate(null, messageFor(error, UNREADABLE));
  } finally {
    if (photo) discardTemporary(photo.uri);
  }
}

export function choosePhoto(target: WallpaperTarget, screen: Size): Promise<void> {
  useStored.setState({ pickingFor: target });
  return draftFrom(pickPhoto, screen);
}

/** Goes on with a photo that was picked while Android had ended the launcher. */
export async function resumePhotoChoice(screen: Size): Promise<WallpaperTarget | null> {
  const { pickingFor } = useStored.getState();
  if (pickingFor) await draftFrom(takeUnclaimedPhoto, screen);
  return useDraft.getState().candidate ? pickingFor : null;
}

/** Call it in the same step as the change that uses the photos, or the clean-up will take them. */
export function adoptPhotos(state: StoredState, kept: KeptPhoto[]): StoredState['photos'] {
  usePhone.setState(({ photoSources }) => ({
    photoSources: new Map([
      ...photoSources,
      ...kept.map(({ id, source }) => [id, source] as const),
    ]),
  }));
  return {
    ...state.photos,
    ...Object.fromEntries(kept.map(({ id, sample }) => [id, packSample(sample)])),
  };
}

export function setWallpaper(
  target: WallpaperTarget,
  uri: string | null,
  kept: KeptPhoto[] = [],
): void {
  changeSetup((state) => ({
    photos: adoptPhotos(state, kept),
    ...(target === 'global'
      ? { settings: { ...state.settings, globalWallpaperUri: uri } }
      : { modes: changeMode(state.modes, target, { wallpaperUri: uri }) }),
  }));
  Telemetry.track('wallpaperSet');
}

/** Resolves to whether the wallpaper changed. It finishes even if the owner leaves meanwhile. */
export async function applyDraft(
  target: WallpaperTarget,
  screen: Size,
  focus: Focus,
): Promise<boolean> {
  const { candidate, isWorking } = useDraft.getState();
  if (candidate === null || isWorking) return false;
  if (typeof candidate === 'string') {
    setWallpaper(target, candidate);
    return true;
  }
  applying = candidate;
  useDraft.setState({ isWorking: true });
  try {
    const photo = await keep(await cropToScreen(candidate, screen, focus));
    setWallpaper(target, photoUri(photo.id), [photo]);
    return true;
  } catch (error) {
    setCandidate(
      null,
      messageFor(error, "The photo couldn't be prepared. Your wallpaper hasn't changed."),
    );
    return false;
  } finally {
    applying = undefined;
    if (useDraft.getState().candidate !== candidate) discardTemporary(candidate.uri);
  }
}

/** A kept photo that will not draw falls back down the order, like one that is missing. */
export function reportBrokenPhoto(source: string): void {
  usePhone.setState(({ photoSources }) => ({
    photoSources: new Map([...photoSources].filter(([, other]) => other !== source)),
  }));
}

import { useState } from 'react';

import type { StoredState } from '../domain/types';
import { useStored } from '../store/stored';

/** The state when a sheet opened, so that its rows do not change as it slides away. */
export const useStateAtOpening = (): StoredState => useState(useStored.getState)[0];

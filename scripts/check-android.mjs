// Checks all of the Android side that can be checked without Android's SDK.
import { checkGeneratedProject } from './android/generated-project.mjs';
import { runLinters } from './android/linters.mjs';

await checkGeneratedProject();
runLinters();

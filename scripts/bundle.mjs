// Builds the release bundles into build/. Fails when one exceeds its size budget, or when the panel
// or the headless task evaluates a module that only the app's window needs.
import {printResults} from './printResults.mjs';
import {checkRelease} from './release/checkRelease.mjs';

printResults(await checkRelease());

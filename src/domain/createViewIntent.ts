import type {IntentRequest} from './intent';

export function createViewIntent(uri: string): IntentRequest {
  return {action: 'android.intent.action.VIEW', data: uri};
}

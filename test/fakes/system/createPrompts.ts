import type {HomeWidgetKind} from '../../../src/device/HomeWidgets';
import type {RuntimePermissionKey} from '../../../src/domain/permission';
import type {Picture} from '../content/pictures';
import type {PhoneContext} from '../core/createContext';

export interface TextFile {
  name: string;
  text: string;
  /** Overrides the size that the file picker reports. */
  sizeBytes?: number;
}

interface PromptTypes {
  runtimePermission: {
    details: {permission: RuntimePermissionKey};
    answer: 'allow' | 'deny' | 'denyAlways' | 'dismiss';
  };
  captureConsent: {details: object; answer: boolean};
  purchase: {details: {price: string}; answer: 'success' | 'pending' | 'failure' | 'cancel'};
  gallery: {details: {pictures: readonly Picture[]}; answer: Picture | null};
  openFile: {details: {files: readonly TextFile[]}; answer: TextFile | null};
  saveFile: {details: {file: TextFile}; answer: boolean};
  share: {details: {text: string}; answer: boolean};
  pinWidget: {details: {kind: HomeWidgetKind}; answer: boolean};
  addTile: {details: object; answer: boolean};
}

export type PromptType = keyof PromptTypes;
type Answer<Type extends PromptType> = PromptTypes[Type]['answer'];

export type Prompt<Type extends PromptType = PromptType> = {
  [Key in Type]: PromptTypes[Key]['details'] & {
    type: Key;
    answer(answer: Answer<Key>): void;
    dismiss(): void;
  };
}[Type];

const DISMISSAL_ANSWERS: {[Type in PromptType]: Answer<Type>} = {
  runtimePermission: 'dismiss',
  captureConsent: false,
  purchase: 'cancel',
  gallery: null,
  openFile: null,
  saveFile: false,
  share: false,
  pinWidget: false,
  addTile: false,
};

/** The system dialogs that wait for the user. Each pauses the Activity below it. */
export function createPrompts(context: PhoneContext) {
  const queuedAnswers: {type: PromptType; answer: unknown}[] = [];
  let prompts: Prompt[] = [];

  const getCurrent = () => prompts.at(-1) ?? null;

  function answerCurrent<Type extends PromptType>(type: Type, answer: Answer<Type>) {
    const prompt = getCurrent();
    if (prompt?.type !== type) {
      throw new Error(`Expected a "${type}" prompt, but the phone shows ${prompt?.type ?? 'none'}`);
    }
    (prompt as Prompt<Type>).answer(answer);
  }

  /** `applyAnswer` runs before the Activity resumes, as an Activity result does. */
  function show<Type extends PromptType, Result>(
    type: Type,
    details: PromptTypes[Type]['details'],
    applyAnswer: (answer: Answer<Type>) => Result,
  ): Promise<Result> {
    return new Promise(resolve => {
      function answer(value: Answer<Type>) {
        if (prompts.includes(prompt)) {
          prompts = prompts.filter(other => other !== prompt);
          resolve(applyAnswer(value));
          context.publishChanges();
        }
      }
      const dismiss = () => answer(DISMISSAL_ANSWERS[type]);
      const prompt = {...details, type, answer, dismiss} as Prompt;
      prompts.push(prompt);
      context.events.focusLost.emit();

      const queuedIndex = queuedAnswers.findIndex(queued => queued.type === type);
      const [queued] = queuedIndex < 0 ? [] : queuedAnswers.splice(queuedIndex, 1);
      if (queued) {
        Promise.resolve().then(() => answer(queued.answer as Answer<Type>));
      }
    });
  }

  context.events.processKilled.subscribe(() => (prompts = []));

  return {
    show,
    dismissAll: () => [...prompts].forEach(prompt => prompt.dismiss()),
    controls: {
      getCurrent,
      /** Throws unless the current prompt has this `type`. */
      answer: answerCurrent,
      /** Answers the next prompt of this `type` as soon as it appears. */
      queueAnswer<Type extends PromptType>(type: Type, answer: Answer<Type>) {
        queuedAnswers.push({type, answer});
      },
    },
  };
}

export type Prompts = ReturnType<typeof createPrompts>;

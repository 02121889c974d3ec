import type {Prompt} from '../../test/fakes/system/createPrompts';
import {Dialog} from './Dialog';
import {PERMISSION_NAMES} from './permissionNames';

/** Stands in for each system dialog that waits for the user. */
export function PromptDialog({prompt}: {prompt: Prompt}) {
  switch (prompt.type) {
    case 'runtimePermission':
      return (
        <Dialog
          prompt={prompt}
          title={`Allow Sidelight to use ${PERMISSION_NAMES[prompt.permission]}?`}
          answers={{Allow: 'allow', 'Don’t allow': 'deny', 'Don’t ask again': 'denyAlways'}}
        />
      );
    case 'captureConsent':
      return (
        <Dialog
          prompt={prompt}
          title="Start recording with Sidelight?"
          answers={{'Start now': true, Cancel: false}}
        />
      );
    case 'purchase':
      return (
        <Dialog
          prompt={prompt}
          title={`Sidelight Pro, ${prompt.price}`}
          answers={{
            Pay: 'success',
            'Pay later in cash': 'pending',
            'Use a declined card': 'failure',
            Cancel: 'cancel',
          }}
        >
          <p>A simulated purchase. Nothing is charged.</p>
        </Dialog>
      );
    case 'gallery':
      return (
        <Dialog prompt={prompt} title="Choose a picture" answers={{Cancel: null}}>
          <div className="gallery">
            {prompt.pictures.map((picture, index) => (
              <button key={index} onClick={() => prompt.answer(picture)}>
                <img alt={picture.name} src={picture.uri} />
              </button>
            ))}
          </div>
        </Dialog>
      );
    case 'openFile':
      return (
        <Dialog
          prompt={prompt}
          title="Open a file"
          answers={{
            ...Object.fromEntries(prompt.files.map(file => [file.name, file])),
            Cancel: null,
          }}
        >
          {prompt.files.length === 0 && <p>No file has been saved on this phone yet.</p>}
        </Dialog>
      );
    case 'saveFile':
      return (
        <Dialog prompt={prompt} title="Save to Downloads" answers={{Save: true, Cancel: false}}>
          <p>{prompt.file.name}</p>
        </Dialog>
      );
    case 'share':
      return (
        <Dialog prompt={prompt} title="Share text" answers={{Send: true, Cancel: false}}>
          <p>{prompt.text}</p>
        </Dialog>
      );
    case 'pinWidget':
      return (
        <Dialog prompt={prompt} title="Add to home screen?" answers={{Add: true, Cancel: false}} />
      );
    case 'addTile':
      return (
        <Dialog
          prompt={prompt}
          title="Add Sidelight to Quick Settings?"
          answers={{'Add tile': true, 'Don’t add tile': false}}
        />
      );
  }
}

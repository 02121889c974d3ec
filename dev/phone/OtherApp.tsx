import {Layer} from './Layer';
import type {PhoneProps} from './PhoneProps';

const FEED_ROW_COUNT = 9;

// Each digit selects a block color; a dot is an empty cell.
const GAME_BOARD = [
  '...11...',
  '....11..',
  '........',
  '........',
  '........',
  '2.......',
  '2.....33',
  '2244..33',
  '1144.222',
].join('');

/** Stands in for every installed app: a game board for a game, and a feed for the others. */
export function OtherApp({phone, packageName}: PhoneProps & {packageName: string}) {
  const app = phone.apps.getInstalled().find(other => other.packageName === packageName);
  const label = app?.label ?? packageName;

  if (app?.isGame) {
    return (
      <Layer label={label} className="game dark-surface">
        <h1>{label}</h1>
        <div className="game-board">
          {[...GAME_BOARD].map((cell, index) => (
            <span key={index} data-block={cell} />
          ))}
        </div>
      </Layer>
    );
  }
  return (
    <Layer label={label} className="page">
      <h1>{label}</h1>
      {Array.from({length: FEED_ROW_COUNT}, (_, index) => (
        <div key={index} className="feed-row">
          <img alt="" src={app?.iconUri} style={{filter: `hue-rotate(${index * 47}deg)`}} />
        </div>
      ))}
    </Layer>
  );
}

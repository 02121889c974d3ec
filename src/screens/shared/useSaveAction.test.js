import {screen} from '@testing-library/react-native';
import {pressButton} from '../../../test/support/appActions';
import {renderControls} from '../../../test/support/renderControls';
import {Button} from '../../components/Button';
import {useSaveAction} from './useSaveAction';

function SaveButton({save, onResult}) {
  const runSave = useSaveAction();
  return <Button title="Save" onPress={() => onResult(runSave(save))} />;
}

test('a save that throws is shown and reported as failed', async () => {
  const onResult = jest.fn();
  const save = () => {
    throw new Error('Storage is full');
  };
  await renderControls(<SaveButton save={save} onResult={onResult} />);

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(/Couldn't save/);
  expect(onResult).toHaveBeenCalledWith(false);
});

import {screen} from '@testing-library/react-native';
import {pressButton} from '../../test/support/appActions';
import {renderControls} from '../../test/support/renderControls';
import {runAndSettle} from '../../test/support/startPhone';
import {Button} from './Button';
import {useSnackbar} from './useSnackbar';

function MessageButton({title, message}) {
  const showSnackbar = useSnackbar();
  return <Button title={title} onPress={() => showSnackbar(message)} />;
}

test('the action runs once and removes the snackbar', async () => {
  const undo = jest.fn();
  const message = {text: 'Deleted', action: {title: 'Undo', onPress: undo}};
  await renderControls(<MessageButton title="Delete" message={message} />);
  await pressButton('Delete');

  await pressButton('Undo');

  expect(undo).toHaveBeenCalledTimes(1);
  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});

test('a message disappears by itself', async () => {
  await renderControls(<MessageButton title="Save" message={{text: 'Saved'}} />);
  await pressButton('Save');

  await runAndSettle(undefined, 5000);

  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});

test('a repeated message restarts the timeout', async () => {
  await renderControls(<MessageButton title="Save" message={{text: 'Saved'}} />);
  await pressButton('Save');
  await runAndSettle(undefined, 3000);

  await pressButton('Save');
  await runAndSettle(undefined, 3000);

  expect(screen.getByRole('alert')).toHaveTextContent('Saved');
});

import {screen} from '@testing-library/react-native';
import {useState} from 'react';
import {installBackButton, pressButton} from '../../test/support/appActions';
import {renderControls} from '../../test/support/renderControls';
import {Button} from './Button';
import {Sheet} from './Sheet';
import {Text} from './Text';

function SheetOwner({title, children}) {
  const [isOpen, setIsOpen] = useState(false);
  const [pressCount, setPressCount] = useState(0);
  return (
    <>
      <Button title={`Open ${title}`} onPress={() => setIsOpen(true)} />
      <Sheet title={title} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <Button title="Count" onPress={() => setPressCount(pressCount + 1)} />
        <Text>{`Pressed ${pressCount}`}</Text>
        {children}
      </Sheet>
    </>
  );
}

test('an open sheet hides the screen from TalkBack', async () => {
  await renderControls(<SheetOwner title="Sizes" />);

  await pressButton('Open Sizes');

  expect(screen.queryByRole('button', {name: 'Open Sizes'})).not.toBeOnTheScreen();
});

test("the content follows its owner's state", async () => {
  await renderControls(<SheetOwner title="Sizes" />);
  await pressButton('Open Sizes');

  await pressButton('Count');

  expect(screen.getByText('Pressed 1')).toBeOnTheScreen();
});

test('a tap on the scrim unmounts the sheet', async () => {
  await renderControls(<SheetOwner title="Sizes" />);
  await pressButton('Open Sizes');

  await pressButton('Dismiss');

  expect(screen.queryByText('Sizes', {includeHiddenElements: true})).not.toBeOnTheScreen();
});

test('Back closes only the top one of two sheets', async () => {
  const pressBack = installBackButton();
  await renderControls(
    <SheetOwner title="Outer">
      <SheetOwner title="Inner" />
    </SheetOwner>,
  );
  await pressButton('Open Outer');
  await pressButton('Open Inner');

  await pressBack();

  expect(screen.getByRole('heading')).toHaveTextContent('Outer');
});

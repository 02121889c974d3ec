import {NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {screen} from '@testing-library/react-native';
import {pressButton} from '../../../test/support/appActions';
import {renderControls} from '../../../test/support/renderControls';
import {Button} from '../../components/Button';
import {StackScreen} from './StackScreen';
import {useDiscardGuard} from './useDiscardGuard';

const Stack = createNativeStackNavigator();

const ListScreen = () => <StackScreen title="List" />;

function EditorScreen({route}) {
  const {discardDialog, leaveScreen} = useDiscardGuard(route.params.hasUnsavedChanges);
  return (
    <StackScreen title="Editor">
      <Button title="Save" onPress={leaveScreen} />
      {discardDialog}
    </StackScreen>
  );
}

function renderEditor(params) {
  return renderControls(
    <NavigationContainer initialState={{routes: [{name: 'List'}, {name: 'Editor', params}]}}>
      <Stack.Navigator screenOptions={{headerShown: false}}>
        <Stack.Screen name="List" component={ListScreen} />
        <Stack.Screen name="Editor" component={EditorScreen} />
      </Stack.Navigator>
    </NavigationContainer>,
  );
}

test('Back leaves at once when nothing has changed', async () => {
  await renderEditor({hasUnsavedChanges: false});

  await pressButton('Back');

  expect(screen.getByRole('heading')).toHaveTextContent('List');
});

test.each([
  ['Keep editing', 'Editor'],
  ['Discard', 'List'],
])('with unsaved changes, Back and then "%s" shows the %s', async (answer, expectedTitle) => {
  await renderEditor({hasUnsavedChanges: true});

  await pressButton('Back');
  await pressButton(answer);

  expect(screen.getByRole('heading')).toHaveTextContent(expectedTitle);
});

test('leaveScreen skips the question', async () => {
  await renderEditor({hasUnsavedChanges: true});

  await pressButton('Save');

  expect(screen.getByRole('heading')).toHaveTextContent('List');
});

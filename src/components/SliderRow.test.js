import {fireEvent, screen} from '@testing-library/react-native';
import {renderControls} from '../../test/support/renderControls';
import {SliderRow} from './SliderRow';

async function renderSlider() {
  const onCommit = jest.fn();
  await renderControls(
    <SliderRow title="Blur" value={5} min={0} max={25} onChange={() => {}} onCommit={onCommit} />,
  );
  return {slider: screen.getByRole('slider', {name: 'Blur'}), onCommit};
}

test('a drag commits only its final value', async () => {
  const {slider, onCommit} = await renderSlider();

  await fireEvent(slider, 'slidingStart', 5);
  await fireEvent(slider, 'valueChange', 9);
  await fireEvent(slider, 'valueChange', 12);
  await fireEvent(slider, 'slidingComplete', 12);

  expect(onCommit.mock.calls).toEqual([[12]]);
});

test('a TalkBack adjustment commits at once', async () => {
  const {slider, onCommit} = await renderSlider();

  await fireEvent(slider, 'valueChange', 6);

  expect(onCommit.mock.calls).toEqual([[6]]);
});

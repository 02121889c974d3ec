import {createElement} from 'react';
import {AppRegistry} from 'react-native';
import {createAndroidDevice} from './src/native/createAndroidDevice';
import {runHeadlessTask} from './src/services/runHeadlessTask';
import {startRuntime} from './src/services/startRuntime';

// Started before any root: a notification action can be the only reason that the process runs.
const runtime = startRuntime(createAndroidDevice());

// Each root is loaded when Android first starts it, so the panel's process never evaluates the app.
AppRegistry.registerComponent('Sidelight', () => {
  const {App} = require('./src/App');
  const {Blur} = require('./src/native/views/Blur');
  const {QrCamera} = require('./src/native/views/QrCamera');
  const activityViews = {Blur, QrCamera};
  return () => createElement(App, {runtime, activityViews});
});

AppRegistry.registerComponent('SidelightPanel', () => {
  const {PanelRoot} = require('./src/panel/PanelRoot');
  return () => createElement(PanelRoot, {runtime});
});

AppRegistry.registerHeadlessTask('SidelightTask', () => event => runHeadlessTask(runtime, event));

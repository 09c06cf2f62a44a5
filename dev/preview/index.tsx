import type { ReactNode } from 'react';
import { AppRegistry } from 'react-native';
import { App } from '../../App';
import { createBrowserServices } from '../browser/createBrowserServices';
import { reportLayoutOfMovedViews } from './reportLayoutOfMovedViews';
import { suppressClickAfterGesture } from './suppressClickAfterGesture';

declare const apiUrl: string;

// A phone's TextInput has setSelection; react-native-web exposes the DOM element, which lacks it.
Object.assign(HTMLTextAreaElement.prototype, {
  setSelection: HTMLTextAreaElement.prototype.setSelectionRange,
});

reportLayoutOfMovedViews();
suppressClickAfterGesture();

const services = createBrowserServices(apiUrl);
// Browser tests reach the fakes through this.
Object.assign(window, { services });

function PreviewApp(): ReactNode {
  return <App services={services} />;
}

AppRegistry.registerComponent('Daykeel', () => PreviewApp);
// react-native-web takes a DOM element where React Native's types expect a root tag.
AppRegistry.runApplication('Daykeel', {
  rootTag: document.getElementById('root') as never,
  initialProps: {},
});

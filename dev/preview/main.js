import './preview.css';

import App from '@madang/mobile/App';
import { AppRegistry } from 'react-native';

import { createPreviewServices } from './createPreviewServices.js';

AppRegistry.registerComponent('Madang', () => App);
AppRegistry.runApplication('Madang', {
    rootTag: document.getElementById('root'),
    initialProps: { services: createPreviewServices() },
});

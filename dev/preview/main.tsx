import './preview.css';

import {createRoot} from 'react-dom/client';

import {App} from '../../src/App';
import {browserDeviceServices} from './browserDeviceServices';

createRoot(document.getElementById('root') as HTMLElement).render(
  <App deviceServices={browserDeviceServices} />,
);

import {createRoot} from 'react-dom/client';
import {DevPanel} from './dev-panel';
import './panel.css';

createRoot(document.getElementById('root') as HTMLElement).render(<DevPanel />);
